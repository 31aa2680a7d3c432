import {
  getCollateralDegree,
  getGenerationGap,
  isLineKinship,
  type FixedTerm,
  type Kinship,
  type LineKinship,
} from '@/domain/analysis/relationship/kinship';
import type { Pedigree } from '@/domain/model/records';

import type { KinshipFormatter, KinshipLength } from './KinshipFormatter';
import {
  repeatForm,
  selectByCount,
  selectBySex,
  type NumberForms,
  type SexForms,
} from './wordForms';

const GRANDPARENT_GAP = 2;
/** Above this count, a compact name reads "3rd great-grandfather". */
const MAX_COMPACT_GREAT_COUNT = 2;
/** Above this count, the repeated prefixes are hard to count. */
const MAX_READABLE_GREAT_COUNT = 3;

const FIXED_NOUNS: Record<FixedTerm, SexForms> = {
  self: repeatForm('same person'),
  spouse: ['husband', 'wife', 'spouse'],
  formerSpouse: ['former husband', 'former wife', 'former spouse'],
  partner: repeatForm('partner'),
  formerPartner: repeatForm('former partner'),
  parentInLaw: ['father-in-law', 'mother-in-law', 'parent-in-law'],
  childInLaw: ['son-in-law', 'daughter-in-law', 'child-in-law'],
  siblingInLaw: ['brother-in-law', 'sister-in-law', 'sibling-in-law'],
  stepparent: ['stepfather', 'stepmother', 'stepparent'],
  stepchild: ['stepson', 'stepdaughter', 'stepchild'],
  stepsibling: ['stepbrother', 'stepsister', 'stepsibling'],
};

const LINE_NOUNS: Record<Exclude<LineKinship['term'], 'cousin'>, SexForms> = {
  parent: ['father', 'mother', 'parent'],
  ancestor: ['father', 'mother', 'parent'],
  child: ['son', 'daughter', 'child'],
  descendant: ['son', 'daughter', 'child'],
  sibling: ['brother', 'sister', 'sibling'],
  olderCollateral: ['uncle', 'aunt', 'aunt/uncle'],
  youngerCollateral: ['nephew', 'niece', 'niece/nephew'],
};

const PEDIGREE_PREFIXES: Record<Pedigree, string> = {
  birth: '',
  adopted: 'adoptive ',
  foster: 'foster ',
  step: 'step-',
  other: 'non-biological ',
};

const ORDINAL_WORDS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];
const REMOVAL_WORDS = ['once', 'twice'];

const GENERATION_NAMES: readonly NumberForms[] = [
  ['child', 'children'],
  ['grandchild', 'grandchildren'],
  ['great-grandchild', 'great-grandch.'],
];

export const englishKinship: KinshipFormatter = {
  formatName: (chain, length) => formatNouns(chain, length).reverse().join(' of '),
  formatPredicate: (chain, length) => formatNouns(chain, length).join('’s '),
  formatYourRelative: (chain) => `your ${formatNouns(chain, 'compact').join('’s ')}`,
  formatEventRelative: (kinship) => formatNoun(kinship, 'compact'),
  formatGenerationName,
  needsShortForm: (kinship) =>
    isLineKinship(kinship) && countGreatPrefixes(kinship) > MAX_READABLE_GREAT_COUNT,
};

function formatNouns(chain: readonly Kinship[], length: KinshipLength): string[] {
  return chain.map((kinship) => formatNoun(kinship, length));
}

function formatNoun(kinship: Kinship, length: KinshipLength): string {
  if (!isLineKinship(kinship)) return selectBySex(FIXED_NOUNS[kinship.term], kinship.sex);
  const { term, sex, pedigree, isHalf } = kinship;
  const isAdoptee = pedigree === 'adopted' && kinship.firstDistance === 0;
  const pedigreePrefix = isAdoptee ? 'adopted ' : PEDIGREE_PREFIXES[pedigree];
  if (term === 'cousin' || getCollateralDegree(kinship) > 1) {
    return pedigreePrefix + formatCousin(kinship);
  }
  const prefix = (isHalf ? 'half-' : '') + formatGenerationPrefix(kinship, length);
  return pedigreePrefix + prefix + selectBySex(LINE_NOUNS[term], sex);
}

function formatGenerationPrefix(kinship: LineKinship, length: KinshipLength): string {
  if (getGenerationGap(kinship) < GRANDPARENT_GAP) return '';
  const greatCount = countGreatPrefixes(kinship);
  return length === 'compact' && greatCount > MAX_COMPACT_GREAT_COUNT
    ? `${formatOrdinal(greatCount)} great-grand`
    : `${'great-'.repeat(greatCount)}grand`;
}

function countGreatPrefixes(kinship: LineKinship): number {
  const isCousin = getCollateralDegree(kinship) > 1;
  return isCousin ? 0 : Math.max(getGenerationGap(kinship) - GRANDPARENT_GAP, 0);
}

function formatCousin(kinship: LineKinship): string {
  const degree = getCollateralDegree(kinship) - 1;
  const ordinal = ORDINAL_WORDS[degree - 1] ?? formatOrdinal(degree);
  const cousin = `${kinship.isHalf ? 'half ' : ''}${ordinal} cousin`;
  const gap = getGenerationGap(kinship);
  return gap === 0 ? cousin : `${cousin} ${REMOVAL_WORDS[gap - 1] ?? `${gap} times`} removed`;
}

function formatGenerationName(generation: number, personCount: number): string {
  const name = GENERATION_NAMES[generation - 1];
  if (name) return selectByCount(name, personCount);
  const noun = selectByCount(['great-grandchild', 'great-grandch.'], personCount);
  return `${formatOrdinal(generation - GRANDPARENT_GAP)} ${noun}`;
}

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}
