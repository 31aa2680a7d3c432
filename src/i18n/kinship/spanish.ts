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
import type { KinshipFormatter } from './KinshipFormatter';
import {
  inflectStem,
  joinWords,
  prefixForms,
  repeatForm,
  selectByCount,
  selectBySex,
  type NumberForms,
  type SexForms,
} from './wordForms';

const FIXED_NOUNS: Record<FixedTerm, SexForms> = {
  self: repeatForm('misma persona'),
  spouse: ['esposo', 'esposa', 'cónyuge'],
  formerSpouse: ['exesposo', 'exesposa', 'excónyuge'],
  partner: repeatForm('pareja'),
  formerPartner: repeatForm('expareja'),
  parentInLaw: ['suegro', 'suegra'],
  childInLaw: ['yerno', 'nuera'],
  siblingInLaw: ['cuñado', 'cuñada'],
  stepparent: ['padrastro', 'madrastra'],
  stepchild: ['hijastro', 'hijastra'],
  stepsibling: ['hermanastro', 'hermanastra'],
};

/** These nouns are feminine for a man too. */
const FEMININE_TERMS: readonly Kinship['term'][] = ['self', 'partner', 'formerPartner'];

const GRANDPARENT_GAP = 2;
/** Index 0 is `GRANDPARENT_GAP`. Beyond these, an ordinal counts: "4.º abuelo". */
const GENERATION_PREFIXES = ['', 'bis', 'tatara'];

/** Index 0 is the second degree. */
const DEGREE_STEMS = ['segund', 'tercer', 'cuart', 'quint', 'sext', 'séptim', 'octav', 'noven'];

const PEDIGREE_MODIFIERS: Record<Exclude<Pedigree, 'birth'>, SexForms> = {
  adopted: inflectStem('adoptiv'),
  foster: repeatForm('de acogida'),
  step: repeatForm('por afinidad'),
  other: inflectStem('no biológic'),
};

const GENERATION_NAMES: readonly NumberForms[] = [
  ['hijo/a', 'hijos'],
  ['nieto/a', 'nietos'],
  ['bisnieto/a', 'bisnietos'],
  ['tataranieto/a', 'tataranietos'],
];

export const spanishKinship: KinshipFormatter = createGenitiveFormatter({
  inflectKinship,
  formatGenerationName,
});

function inflectKinship(kinship: Kinship): KinshipForms {
  const plain = isLineKinship(kinship)
    ? formatLineNoun(kinship)
    : selectBySex(FIXED_NOUNS[kinship.term], kinship.sex);
  const isFeminine = kinship.sex === 'F' || FEMININE_TERMS.includes(kinship.term);
  return {
    plain,
    definite: `${isFeminine ? 'la' : 'el'} ${plain}`,
    genitive: `${isFeminine ? 'de la' : 'del'} ${plain}`,
    yours: `tu ${plain}`,
    yoursGenitive: `de tu ${plain}`,
    eventRelative: `de su ${plain}`,
  };
}

function formatLineNoun(kinship: LineKinship): string {
  const { term, sex, pedigree, isHalf } = kinship;
  const gap = getGenerationGap(kinship);
  const isCounted = gap - GRANDPARENT_GAP >= GENERATION_PREFIXES.length;
  const noun = getNoun(term, gap);
  const words = [
    isCounted ? inflectOrdinal(gap - 1) : null,
    isHalf ? prefixForms(noun, 'medio ', 'media ') : noun,
    getDegreeAdjective(kinship),
    pedigree === 'birth' ? null : PEDIGREE_MODIFIERS[pedigree],
  ];
  return joinWords(words.map((forms) => forms && selectBySex(forms, sex)));
}

function getNoun(term: LineTerm, gap: number): SexForms {
  const prefix = GENERATION_PREFIXES[gap - GRANDPARENT_GAP] ?? '';
  // "tatara" and "abuelo" share their vowel.
  const grandparent = prefixForms(['abuelo', 'abuela'], prefix.replace(/a$/, ''));
  const grandchild = prefixForms(['nieto', 'nieta'], prefix);
  switch (term) {
    case 'parent':
      return ['padre', 'madre'];
    case 'ancestor':
      return grandparent;
    case 'child':
      return ['hijo', 'hija'];
    case 'descendant':
      return grandchild;
    case 'sibling':
      return ['hermano', 'hermana'];
    case 'cousin':
      return ['primo', 'prima'];
    case 'olderCollateral':
      return gap === 1 ? ['tío', 'tía'] : prefixForms(grandparent, 'tío ', 'tía ');
    case 'youngerCollateral':
      return gap === 1 ? ['sobrino', 'sobrina'] : prefixForms(grandchild, 'sobrino ', 'sobrina ');
  }
}

/** A cousin has the degree of their parent: a "primo segundo" is the son of a "tío segundo". */
function getDegreeAdjective(kinship: LineKinship): SexForms | null {
  const isCousin = kinship.term === 'cousin';
  const degree = getCollateralDegree(kinship) - (isCousin ? 1 : 0);
  if (degree <= 1) return isCousin ? inflectStem('herman') : null;
  const stem = DEGREE_STEMS[degree - 2];
  return stem ? inflectStem(stem) : inflectOrdinal(degree);
}

function formatGenerationName(generation: number, personCount: number): string {
  const countedName: NumberForms = [`${generation - 1}.º nieto/a`, `${generation - 1}.os nietos`];
  return selectByCount(GENERATION_NAMES[generation - 1] ?? countedName, personCount);
}

function inflectOrdinal(value: number): SexForms {
  return [`${value}.º`, `${value}.ª`, `${value}.º`];
}
