import {
  getCollateralDegree,
  getGenerationGap,
  isLineKinship,
  type FixedTerm,
  type Kinship,
  type LineKinship,
} from '@/domain/analysis/relationship/kinship';
import type { Pedigree } from '@/domain/model/records';

import { createGenitiveFormatter, type KinshipForms } from './createGenitiveFormatter';
import { requiresElision } from './frenchElision';
import type { KinshipFormatter, KinshipLength } from './KinshipFormatter';
import {
  joinWords,
  prefixForms,
  repeatForm,
  selectByCount,
  selectBySex,
  type NumberForms,
  type SexForms,
} from './wordForms';

interface NounPhrase {
  readonly noun: SexForms;
  /** Follows the noun and its adjective: "au 3e degré". */
  readonly complement?: string;
}

interface GenerationNouns {
  /** Index 0 is a generation gap of 1. */
  readonly named: readonly SexForms[];
  /** Takes the number of the generation, beyond the named ones. */
  readonly counted: SexForms;
}

const FIXED_NOUNS: Record<FixedTerm, SexForms> = {
  self: repeatForm('même personne'),
  spouse: ['époux', 'épouse', 'conjoint'],
  formerSpouse: ['ex-époux', 'ex-épouse', 'ex-conjoint'],
  partner: ['compagnon', 'compagne', 'partenaire'],
  formerPartner: ['ex-compagnon', 'ex-compagne', 'ex-partenaire'],
  parentInLaw: ['beau-père', 'belle-mère', 'beau-parent'],
  childInLaw: ['gendre', 'bru'],
  siblingInLaw: ['beau-frère', 'belle-sœur'],
  stepparent: ['beau-père', 'belle-mère', 'beau-parent'],
  stepchild: ['beau-fils', 'belle-fille'],
  stepsibling: ['quasi-frère', 'quasi-sœur'],
};

const ANCESTORS: GenerationNouns = {
  named: [
    ['père', 'mère', 'parent'],
    ['grand-père', 'grand-mère', 'grand-parent'],
    ['arrière-grand-père', 'arrière-grand-mère', 'arrière-grand-parent'],
    ['trisaïeul', 'trisaïeule', 'trisaïeul(e)'],
  ],
  counted: repeatForm('ancêtre'),
};

const DESCENDANTS: GenerationNouns = {
  named: [
    ['fils', 'fille', 'enfant'],
    ['petit-fils', 'petite-fille', 'petit-enfant'],
    ['arrière-petit-fils', 'arrière-petite-fille', 'arrière-petit-enfant'],
  ],
  counted: ['descendant', 'descendante', 'descendant(e)'],
};

const UNCLES: GenerationNouns = {
  named: [
    ['oncle', 'tante'],
    ['grand-oncle', 'grand-tante', 'grand-oncle/tante'],
    ['arrière-grand-oncle', 'arrière-grand-tante', 'arrière-grand-oncle/tante'],
  ],
  counted: ['grand-oncle', 'grand-tante', 'grand-oncle/tante'],
};

const NEPHEWS: GenerationNouns = {
  named: [
    ['neveu', 'nièce'],
    ['petit-neveu', 'petite-nièce'],
    ['arrière-petit-neveu', 'arrière-petite-nièce', 'arrière-petit-neveu/nièce'],
  ],
  counted: ['petit-neveu', 'petite-nièce'],
};

const COUSIN: SexForms = ['cousin', 'cousine', 'cousin(e)'];
/** Index 0 is a first cousin. */
const NAMED_COUSINS: readonly SexForms[] = [
  ['cousin germain', 'cousine germaine', 'cousin(e) germain(e)'],
  ['cousin issu de germain', 'cousine issue de germain', 'cousin(e) issu(e) de germain'],
];

const PEDIGREE_MODIFIERS: Record<Exclude<Pedigree, 'birth'>, SexForms> = {
  adopted: ['adoptif', 'adoptive', 'adoptif'],
  foster: repeatForm('d’accueil'),
  step: repeatForm('par alliance'),
  other: repeatForm('non biologique'),
};
const FOSTERED: SexForms = ['accueilli', 'accueillie', 'accueilli'];

const GENERATION_NAMES: readonly NumberForms[] = [
  ['enfant', 'enfants'],
  ['petit-enfant', 'petits-enfants'],
  ['arr.-petit-enfant', 'arr.-petits-enfants'],
];

export const frenchKinship: KinshipFormatter = createGenitiveFormatter({
  inflectKinship,
  formatGenerationName,
});

function inflectKinship(kinship: Kinship, length: KinshipLength): KinshipForms {
  const plain = isLineKinship(kinship)
    ? formatLineNoun(kinship, length)
    : selectBySex(FIXED_NOUNS[kinship.term], kinship.sex);
  const isFeminine = kinship.sex === 'F' || kinship.term === 'self';
  const isElided = requiresElision(plain);
  const definite = isElided ? `l’${plain}` : `${isFeminine ? 'la' : 'le'} ${plain}`;
  return {
    plain,
    definite,
    genitive: isFeminine || isElided ? `de ${definite}` : `du ${plain}`,
    yours: `votre ${plain}`,
    yoursGenitive: `de votre ${plain}`,
    eventRelative: `de ${isFeminine && !isElided ? 'sa' : 'son'} ${plain}`,
  };
}

function formatLineNoun(kinship: LineKinship, length: KinshipLength): string {
  const { noun, complement } = getNounPhrase(kinship, length);
  const head = selectBySex(kinship.isHalf ? prefixForms(noun, 'demi-') : noun, kinship.sex);
  return joinWords([head, formatPedigree(kinship), complement]);
}

function formatPedigree({ pedigree, sex, firstDistance }: LineKinship): string | null {
  if (pedigree === 'birth') return null;
  const isFostered = pedigree === 'foster' && firstDistance === 0;
  return selectBySex(isFostered ? FOSTERED : PEDIGREE_MODIFIERS[pedigree], sex);
}

function getNounPhrase(kinship: LineKinship, length: KinshipLength): NounPhrase {
  const gap = getGenerationGap(kinship);
  const degree = getCollateralDegree(kinship);
  switch (kinship.term) {
    case 'parent':
    case 'ancestor':
      return getGenerationPhrase(ANCESTORS, gap, length);
    case 'child':
    case 'descendant':
      return getGenerationPhrase(DESCENDANTS, gap, length);
    case 'sibling':
      return { noun: ['frère', 'sœur'] };
    case 'cousin':
      return getCousinPhrase(degree - 1);
    case 'olderCollateral':
    case 'youngerCollateral': {
      const nouns = kinship.term === 'olderCollateral' ? UNCLES : NEPHEWS;
      if (degree === 1) return getGenerationPhrase(nouns, gap, length);
      // A parent's first cousin, or a first cousin's child.
      if (degree === 2 && gap === 1) {
        return { ...getGenerationPhrase(nouns, gap, length), complement: 'à la mode de Bretagne' };
      }
      return getUnequalCousinPhrase(kinship);
    }
  }
}

function getGenerationPhrase(
  { named, counted }: GenerationNouns,
  gap: number,
  length: KinshipLength,
): NounPhrase {
  const noun = named[gap - 1];
  return noun ? { noun } : { noun: counted, complement: formatGeneration(gap, length) };
}

function getCousinPhrase(cousinDegree: number): NounPhrase {
  const noun = NAMED_COUSINS[cousinDegree - 1];
  return noun ? { noun } : { noun: COUSIN, complement: `au ${formatOrdinal(cousinDegree)} degré` };
}

/** States the degree of each line, the relative's first: "cousin du 2e au 3e degré". */
function getUnequalCousinPhrase({ firstDistance, secondDistance }: LineKinship): NounPhrase {
  const range = `du ${formatOrdinal(secondDistance - 1)} au ${formatOrdinal(firstDistance - 1)}`;
  return { noun: COUSIN, complement: `${range} degré` };
}

function formatGenerationName(generation: number, personCount: number): string {
  const name = GENERATION_NAMES[generation - 1];
  return name ? selectByCount(name, personCount) : formatGeneration(generation, 'compact');
}

function formatGeneration(gap: number, length: KinshipLength): string {
  return `à la ${gap}e ${length === 'compact' ? 'gén.' : 'génération'}`;
}

function formatOrdinal(value: number): string {
  return value === 1 ? '1er' : `${value}e`;
}
