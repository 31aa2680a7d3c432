import {
  getCollateralDegree,
  getGenerationGap,
  isLineKinship,
  type FixedTerm,
  type Kinship,
  type LineKinship,
  type LineTerm,
} from '@/domain/analysis/relationship/kinship';
import type { Pedigree, Sex } from '@/domain/model/records';

import { createGenitiveFormatter, type KinshipForms } from './createGenitiveFormatter';
import type { KinshipFormatter } from './KinshipFormatter';
import { joinWords, selectByCount, type NumberForms } from './wordForms';

type Gender = 'masculine' | 'feminine' | 'neuter';

interface Noun {
  readonly gender: Gender;
  readonly nominative: string;
  readonly genitive: string;
}

/** Without a noun for `U`, an unknown sex gets both others: "Onkel oder Tante". */
interface Nouns {
  readonly M: Noun;
  readonly F: Noun;
  readonly U?: Noun;
}

interface NounPhrase {
  /** Adjectives without their endings. */
  readonly adjectiveStems: readonly string[];
  /** The first part of a compound noun: "Stiefgroß". */
  readonly prefix: string;
  readonly nouns: Nouns;
  readonly complement: string | null;
}

/** The article and the adjective ending of one form, by gender. */
type Declension = Record<Gender, readonly [article: string, adjectiveEnding: string]>;

const GRANDPARENT_GAP = 2;
/** Above this count, the name reads "3-facher Urgroßvater". */
const MAX_REPEATED_UR_COUNT = 2;

const PARENT: Nouns = {
  M: createMasculine('Vater', 's'),
  F: createFeminine('Mutter'),
  U: createMasculine('Elternteil', 's'),
};
const CHILD: Nouns = {
  M: createMasculine('Sohn', 'es'),
  F: createFeminine('Tochter'),
  U: createNeuter('Kind', 'es'),
};
const SIBLING: Nouns = { M: createMasculine('Bruder', 's'), F: createFeminine('Schwester') };
const SPOUSE: Nouns = {
  M: createMasculine('Ehemann', 's'),
  F: createFeminine('Ehefrau'),
  U: createMasculine('Ehepartner', 's'),
};
const PARTNER: Nouns = { M: createMasculine('Partner', 's'), F: createFeminine('Partnerin') };
const PERSON = createFeminine('Person');

const LINE_NOUNS: Record<LineTerm, Nouns> = {
  parent: PARENT,
  ancestor: PARENT,
  child: CHILD,
  descendant: {
    M: createMasculine('Enkel', 's'),
    F: createFeminine('Enkelin'),
    U: createNeuter('Enkelkind', 'es'),
  },
  sibling: SIBLING,
  cousin: { M: createMasculine('Cousin', 's'), F: createFeminine('Cousine') },
  olderCollateral: { M: createMasculine('Onkel', 's'), F: createFeminine('Tante') },
  youngerCollateral: { M: createMasculine('Neffe', 'n'), F: createFeminine('Nichte') },
};

const FIXED_PHRASES: Record<FixedTerm, NounPhrase> = {
  self: { ...createPhrase({ M: PERSON, F: PERSON, U: PERSON }), adjectiveStems: ['gleich'] },
  spouse: createPhrase(SPOUSE),
  formerSpouse: { ...createPhrase(SPOUSE), adjectiveStems: ['früher'] },
  partner: createPhrase(PARTNER),
  formerPartner: { ...createPhrase(PARTNER), adjectiveStems: ['früher'] },
  parentInLaw: createPhrase(PARENT, 'Schwieger'),
  childInLaw: createPhrase(CHILD, 'Schwieger'),
  siblingInLaw: createPhrase({
    M: createMasculine('Schwager', 's'),
    F: createFeminine('Schwägerin'),
  }),
  stepparent: createPhrase(PARENT, 'Stief'),
  stepchild: createPhrase(CHILD, 'Stief'),
  stepsibling: createPhrase(SIBLING, 'Stief'),
};

const PEDIGREE_PREFIXES: Record<Pedigree, string> = {
  birth: '',
  adopted: 'Adoptiv',
  foster: 'Pflege',
  step: 'Stief',
  other: '',
};

const PLAIN: Declension = { masculine: ['', 'er'], feminine: ['', 'e'], neuter: ['', 'es'] };
const DEFINITE: Declension = {
  masculine: ['der', 'e'],
  feminine: ['die', 'e'],
  neuter: ['das', 'e'],
};
const GENITIVE: Declension = {
  masculine: ['des', 'en'],
  feminine: ['der', 'en'],
  neuter: ['des', 'en'],
};
const YOURS: Declension = {
  masculine: ['Ihr', 'er'],
  feminine: ['Ihre', 'e'],
  neuter: ['Ihr', 'es'],
};
const YOURS_GENITIVE: Declension = {
  masculine: ['Ihres', 'en'],
  feminine: ['Ihrer', 'en'],
  neuter: ['Ihres', 'en'],
};

const GENERATION_NAMES: readonly NumberForms[] = [
  ['Kind', 'Kinder'],
  ['Enkelkind', 'Enkel'],
  ['Urenkelkind', 'Urenkel'],
  ['Ururenkelkind', 'Ururenkel'],
];

export const germanKinship: KinshipFormatter = createGenitiveFormatter({
  inflectKinship,
  formatGenerationName,
});

function inflectKinship(kinship: Kinship): KinshipForms {
  const phrase = isLineKinship(kinship) ? getLinePhrase(kinship) : FIXED_PHRASES[kinship.term];

  function declinePhrase(declension: Declension, nounCase: 'nominative' | 'genitive'): string {
    const alternatives = listNouns(phrase.nouns, kinship.sex).map((noun) => {
      const [article, ending] = declension[noun.gender];
      const adjectives = phrase.adjectiveStems.map((stem) => stem + ending);
      return joinWords([article, ...adjectives, joinCompound(phrase.prefix, noun[nounCase])]);
    });
    return joinWords([alternatives.join(' oder '), phrase.complement]);
  }

  const genitive = declinePhrase(GENITIVE, 'genitive');
  return {
    plain: declinePhrase(PLAIN, 'nominative'),
    definite: declinePhrase(DEFINITE, 'nominative'),
    genitive,
    yours: declinePhrase(YOURS, 'nominative'),
    yoursGenitive: declinePhrase(YOURS_GENITIVE, 'genitive'),
    eventRelative: genitive,
  };
}

function getLinePhrase(kinship: LineKinship): NounPhrase {
  const { term, pedigree, isHalf } = kinship;
  const gap = getGenerationGap(kinship);
  const urCount = Math.max(gap - GRANDPARENT_GAP, 0);
  const isCounted = urCount > MAX_REPEATED_UR_COUNT;
  const urPrefix = urCount === 0 ? '' : `Ur${'ur'.repeat(isCounted ? 0 : urCount - 1)}`;
  const grandPrefix = gap >= GRANDPARENT_GAP && term !== 'descendant' ? 'Groß' : '';
  const linkPrefix = isHalf ? 'Halb' : PEDIGREE_PREFIXES[pedigree];
  // A hyphen keeps "Adoptiv-Urgroßvater" legible.
  const prefix =
    linkPrefix && urPrefix
      ? `${linkPrefix}-${joinCompound(urPrefix, grandPrefix)}`
      : joinCompound(linkPrefix + urPrefix, grandPrefix);
  // A cousin has the degree of their parent, who is an uncle or an aunt.
  const degree = getCollateralDegree(kinship) - (term === 'cousin' ? 1 : 0);
  return {
    adjectiveStems: [
      ...(pedigree === 'other' ? ['nicht leiblich'] : []),
      ...(isCounted ? [`${urCount}-fach`] : []),
    ],
    prefix,
    nouns: LINE_NOUNS[term],
    complement: degree > 1 ? `${degree}.\u00a0Grades` : null,
  };
}

function formatGenerationName(generation: number, personCount: number): string {
  const urCount = generation - GRANDPARENT_GAP;
  const countedName: NumberForms = [`${urCount}-faches Urenkelkind`, `${urCount}-fache Urenkel`];
  return selectByCount(GENERATION_NAMES[generation - 1] ?? countedName, personCount);
}

function listNouns(nouns: Nouns, sex: Sex): Noun[] {
  const noun = nouns[sex];
  return noun ? [noun] : [nouns.M, nouns.F];
}

function joinCompound(prefix: string, noun: string): string {
  return prefix === '' ? noun : prefix + noun.toLowerCase();
}

function createPhrase(nouns: Nouns, prefix = ''): NounPhrase {
  return { adjectiveStems: [], prefix, nouns, complement: null };
}

function createMasculine(nominative: string, genitiveEnding: string): Noun {
  return { gender: 'masculine', nominative, genitive: nominative + genitiveEnding };
}

function createFeminine(nominative: string): Noun {
  return { gender: 'feminine', nominative, genitive: nominative };
}

function createNeuter(nominative: string, genitiveEnding: string): Noun {
  return { gender: 'neuter', nominative, genitive: nominative + genitiveEnding };
}
