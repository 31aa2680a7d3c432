import type { Kinship } from '@/domain/analysis/relationship/kinship';

import type { KinshipFormatter, KinshipLength } from './KinshipFormatter';

export interface KinshipForms {
  /** "oncle" */
  readonly plain: string;
  /** "l’oncle" */
  readonly definite: string;
  /** "de l’oncle" */
  readonly genitive: string;
  /** "votre oncle" */
  readonly yours: string;
  /** "de votre oncle" */
  readonly yoursGenitive: string;
  /** "de son oncle", as in "Décès de son oncle" */
  readonly eventRelative: string;
}

interface KinshipGrammar extends Pick<KinshipFormatter, 'formatGenerationName'> {
  readonly inflectKinship: (kinship: Kinship, length: KinshipLength) => KinshipForms;
}

/** For a language in which each owner follows as a genitive: "die Ehefrau des Bruders". */
export function createGenitiveFormatter({
  inflectKinship,
  formatGenerationName,
}: KinshipGrammar): KinshipFormatter {
  function formatChain(
    chain: readonly Kinship[],
    length: KinshipLength,
    selectForm: (index: number) => keyof KinshipForms,
  ): string {
    return chain
      .map((kinship, index) => inflectKinship(kinship, length)[selectForm(index)])
      .reverse()
      .join(' ');
  }

  return {
    formatName: (chain, length) =>
      formatChain(chain, length, (index) => (index === chain.length - 1 ? 'plain' : 'genitive')),
    formatPredicate: (chain, length) =>
      formatChain(chain, length, (index) => (index === chain.length - 1 ? 'definite' : 'genitive')),
    formatYourRelative: (chain) =>
      formatChain(chain, 'compact', (index) => {
        const isHead = index === chain.length - 1;
        if (index === 0) return isHead ? 'yours' : 'yoursGenitive';
        return isHead ? 'definite' : 'genitive';
      }),
    formatEventRelative: (kinship) => inflectKinship(kinship, 'compact').eventRelative,
    formatGenerationName,
    needsShortForm: () => false,
  };
}
