import {
  getCollateralDegree,
  getGenerationGap,
  isLineKinship,
  type FixedTerm,
  type Kinship,
  type LineKinship,
  type LineTerm,
} from '@/domain/analysis/relationship/kinship';
import type { Pedigree } from '@/domain/model/records';

import { createGenitiveFormatter, type KinshipForms } from './createGenitiveFormatter';
import type { KinshipFormatter, KinshipLength } from './KinshipFormatter';
import {
  inflectStem,
  joinWords,
  repeatForm,
  selectByCount,
  selectBySex,
  type NumberForms,
  type SexForms,
} from './wordForms';

interface GenerationNouns {
  /** By generation gap. */
  readonly named: Readonly<Partial<Record<number, SexForms>>>;
  /** Takes the number of the generation, beyond the named ones. */
  readonly counted: SexForms;
}

const FIXED_NOUNS: Record<FixedTerm, SexForms> = {
  self: repeatForm('stessa persona'),
  spouse: ['marito', 'moglie', 'coniuge'],
  formerSpouse: ['ex marito', 'ex moglie', 'ex coniuge'],
  partner: ['compagno', 'compagna', 'partner'],
  formerPartner: ['ex compagno', 'ex compagna', 'ex partner'],
  parentInLaw: inflectStem('suocer'),
  childInLaw: ['genero', 'nuora'],
  siblingInLaw: inflectStem('cognat'),
  stepparent: ['patrigno', 'matrigna'],
  stepchild: inflectStem('figliastr'),
  stepsibling: ['fratello acquisito', 'sorella acquisita', 'fratello/sorella acquisito/a'],
};

const ANCESTORS: GenerationNouns = {
  named: {
    1: ['padre', 'madre', 'genitore'],
    2: inflectStem('nonn'),
    3: inflectStem('bisnonn'),
    4: inflectStem('trisnonn'),
  },
  counted: inflectStem('antenat'),
};

const DESCENDANTS: GenerationNouns = {
  named: {
    1: inflectStem('figli'),
    // "Nipote" alone is also a nephew or a niece.
    2: inflectStem('nipote dirett'),
    3: repeatForm('bisnipote'),
    4: repeatForm('trisnipote'),
  },
  counted: repeatForm('discendente'),
};

const UNCLES: GenerationNouns = {
  named: { 1: inflectStem('zi'), 2: inflectStem('prozi') },
  counted: inflectStem('prozi'),
};

const NEPHEWS: GenerationNouns = {
  named: { 1: repeatForm('nipote'), 2: repeatForm('pronipote') },
  counted: repeatForm('pronipote'),
};

const GENERATION_NOUNS: Record<Exclude<LineTerm, 'sibling' | 'cousin'>, GenerationNouns> = {
  parent: ANCESTORS,
  ancestor: ANCESTORS,
  child: DESCENDANTS,
  descendant: DESCENDANTS,
  olderCollateral: UNCLES,
  youngerCollateral: NEPHEWS,
};

const PEDIGREE_MODIFIERS: Record<Exclude<Pedigree, 'birth'>, SexForms> = {
  adopted: inflectStem('adottiv'),
  foster: inflectStem('affidatari'),
  step: inflectStem('acquisit'),
  other: inflectStem('non biologic'),
};

/** Unmodified, these take a possessive without an article: "tuo zio", but "il tuo prozio". */
const NOUN_WITHOUT_ARTICLE =
  /^(?:padre|madre|fratello|sorella|marito|moglie|genero|nuora|nipote|(?:figli|nonn|zi|cugin|suocer|cognat)[oa])$/;

const GENERATION_NAMES: readonly NumberForms[] = [
  ['figlio/a', 'figli'],
  ['nipote', 'nipoti'],
  ['bisnipote', 'bisnipoti'],
  ['trisnipote', 'trisnipoti'],
];

export const italianKinship: KinshipFormatter = createGenitiveFormatter({
  inflectKinship,
  formatGenerationName,
});

function inflectKinship(kinship: Kinship, length: KinshipLength): KinshipForms {
  const plain = isLineKinship(kinship)
    ? formatLineNoun(kinship, length)
    : selectBySex(FIXED_NOUNS[kinship.term], kinship.sex);
  const isFeminine = kinship.sex === 'F' || kinship.term === 'self';
  const { definite, genitive } = prependArticles(plain, isFeminine);
  const possessed = `${isFeminine ? 'tua' : 'tuo'} ${plain}`;
  const yours = NOUN_WITHOUT_ARTICLE.test(plain)
    ? { definite: possessed, genitive: `di ${possessed}` }
    : prependArticles(possessed, isFeminine);
  return {
    plain,
    definite,
    genitive,
    yours: yours.definite,
    yoursGenitive: yours.genitive,
    eventRelative: genitive,
  };
}

function prependArticles(
  text: string,
  isFeminine: boolean,
): Pick<KinshipForms, 'definite' | 'genitive'> {
  if (/^[aeiou]/.test(text)) return { definite: `l’${text}`, genitive: `dell’${text}` };
  if (isFeminine) return { definite: `la ${text}`, genitive: `della ${text}` };
  if (text.startsWith('z')) return { definite: `lo ${text}`, genitive: `dello ${text}` };
  return { definite: `il ${text}`, genitive: `del ${text}` };
}

function formatLineNoun(kinship: LineKinship, length: KinshipLength): string {
  const { term, sex, isHalf } = kinship;
  const modifier = formatModifier(kinship);
  if (term === 'sibling') {
    return isHalf
      ? selectBySex(['fratellastro', 'sorellastra'], sex)
      : joinWords([selectBySex(['fratello', 'sorella'], sex), modifier]);
  }
  const degree = getCollateralDegree(kinship);
  if (term === 'cousin') {
    return joinWords([selectBySex(inflectStem('cugin'), sex), modifier, formatDegree(degree - 1)]);
  }
  const gap = getGenerationGap(kinship);
  const { named, counted } = GENERATION_NOUNS[term];
  const noun = selectBySex(named[gap] ?? counted, sex);
  const phrase = joinWords([noun, modifier, formatDegree(degree)]);
  if (named[gap]) return phrase;
  const generation = formatGeneration(gap, length);
  return degree > 1 ? `${phrase} (${generation})` : `${phrase} di ${generation}`;
}

function formatModifier({ sex, pedigree, isHalf, firstDistance }: LineKinship): string | null {
  if (pedigree === 'birth') return isHalf ? 'unilaterale' : null;
  if (pedigree === 'foster' && firstDistance === 0) return 'in affido';
  return selectBySex(PEDIGREE_MODIFIERS[pedigree], sex);
}

function formatDegree(degree: number): string | null {
  return degree > 1 ? `di ${degree}º grado` : null;
}

function formatGenerationName(generation: number, personCount: number): string {
  const name = GENERATION_NAMES[generation - 1];
  return name ? selectByCount(name, personCount) : `di ${formatGeneration(generation, 'compact')}`;
}

function formatGeneration(gap: number, length: KinshipLength): string {
  return `${gap}ª ${length === 'compact' ? 'gen.' : 'generazione'}`;
}
