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
  self: repeatForm('mesma pessoa'),
  spouse: ['marido', 'esposa', 'cônjuge'],
  formerSpouse: ['ex-marido', 'ex-esposa', 'ex-cônjuge'],
  partner: inflectStem('companheir'),
  formerPartner: inflectStem('ex-companheir'),
  parentInLaw: inflectStem('sogr'),
  childInLaw: ['genro', 'nora'],
  siblingInLaw: inflectStem('cunhad'),
  stepparent: ['padrasto', 'madrasta'],
  stepchild: inflectStem('entead'),
  stepsibling: ['irmão por afinidade', 'irmã por afinidade', 'irmão/irmã por afinidade'],
};

const GRANDPARENT_GAP = 2;
/** Index 0 is `GRANDPARENT_GAP`. Beyond these, an ordinal counts: "5º avô". */
const GENERATION_PREFIXES = [
  { ancestor: '', descendant: '' },
  { ancestor: 'bis', descendant: 'bis' },
  { ancestor: 'tris', descendant: 'tri' },
  { ancestor: 'tetr', descendant: 'tetra' },
];

const PEDIGREE_MODIFIERS: Record<Exclude<Pedigree, 'birth'>, SexForms> = {
  adopted: inflectStem('adotiv'),
  foster: repeatForm('de criação'),
  step: repeatForm('por afinidade'),
  other: inflectStem('não biológic'),
};

const GENERATION_NAMES: readonly NumberForms[] = [
  ['filho/a', 'filhos'],
  ['neto/a', 'netos'],
  ['bisneto/a', 'bisnetos'],
  ['trineto/a', 'trinetos'],
  ['tetraneto/a', 'tetranetos'],
];

export const portugueseKinship: KinshipFormatter = createGenitiveFormatter({
  inflectKinship,
  formatGenerationName,
});

function inflectKinship(kinship: Kinship): KinshipForms {
  const plain = isLineKinship(kinship)
    ? formatLineNoun(kinship)
    : selectBySex(FIXED_NOUNS[kinship.term], kinship.sex);
  const isFeminine = kinship.sex === 'F' || kinship.term === 'self';
  const genitive = `${isFeminine ? 'da' : 'do'} ${plain}`;
  return {
    plain,
    definite: `${isFeminine ? 'a' : 'o'} ${plain}`,
    genitive,
    yours: `${isFeminine ? 'sua' : 'seu'} ${plain}`,
    yoursGenitive: `${isFeminine ? 'da sua' : 'do seu'} ${plain}`,
    eventRelative: genitive,
  };
}

function formatLineNoun(kinship: LineKinship): string {
  const { term, sex, pedigree, isHalf } = kinship;
  const gap = getGenerationGap(kinship);
  const isCounted = gap - GRANDPARENT_GAP >= GENERATION_PREFIXES.length;
  const noun = getNoun(term, gap);
  // A cousin has the degree of their parent, who is an uncle or an aunt.
  const degree = getCollateralDegree(kinship) - (term === 'cousin' ? 1 : 0);
  return joinWords([
    isCounted ? `${gap - 1}${sex === 'F' ? 'ª' : 'º'}` : null,
    selectBySex(isHalf ? prefixForms(noun, 'meio-', 'meia-') : noun, sex),
    pedigree === 'birth' ? null : selectBySex(PEDIGREE_MODIFIERS[pedigree], sex),
    degree > 1 ? `de ${degree}º grau` : null,
  ]);
}

function getNoun(term: LineTerm, gap: number): SexForms {
  const prefixes = GENERATION_PREFIXES[gap - GRANDPARENT_GAP];
  const grandparent = prefixForms(['avô', 'avó'], prefixes?.ancestor ?? '');
  const grandchild = prefixForms(['neto', 'neta'], prefixes?.descendant ?? '');
  switch (term) {
    case 'parent':
      return ['pai', 'mãe'];
    case 'ancestor':
      return grandparent;
    case 'child':
      return ['filho', 'filha'];
    case 'descendant':
      return grandchild;
    case 'sibling':
      return ['irmão', 'irmã'];
    case 'cousin':
      return ['primo', 'prima'];
    case 'olderCollateral':
      return gap === 1 ? ['tio', 'tia'] : prefixForms(grandparent, 'tio-', 'tia-');
    case 'youngerCollateral':
      return gap === 1
        ? ['sobrinho', 'sobrinha']
        : prefixForms(grandchild, 'sobrinho-', 'sobrinha-');
  }
}

function formatGenerationName(generation: number, personCount: number): string {
  const countedName: NumberForms = [`${generation - 1}º neto/a`, `${generation - 1}ºs netos`];
  return selectByCount(GENERATION_NAMES[generation - 1] ?? countedName, personCount);
}
