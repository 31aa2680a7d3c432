import type { FamilySpec, TreeSpec } from './buildGedcomText';
import { buildFamiliesAtDistances, buildLine, listRelationships } from './buildRelationships';

const FIRST_MARRIAGE = { husband: 'first', wife: 'woman' };
const SECOND_MARRIAGE = { husband: 'man', wife: 'second' };

function buildCase(sex: string, families: FamilySpec[]): TreeSpec {
  return { people: { second: { sex }, man: { sex: 'M' }, woman: { sex: 'F' } }, families };
}

function buildBloodCase(sex: string, firstDistance: number, secondDistance: number): TreeSpec {
  return buildCase(sex, buildFamiliesAtDistances(firstDistance, secondDistance));
}

function buildHalfCase(sex: string, firstDistance: number, secondDistance: number): TreeSpec {
  return buildCase(sex, [
    ...buildLine('first', 'man', firstDistance),
    ...buildLine('second', 'man', secondDistance),
  ]);
}

/** In each tree, the person `second` is the named relative of the person `first`. */
const KINSHIP_CASES = {
  father: buildBloodCase('M', 1, 0),
  'parent of unknown sex': buildBloodCase('U', 1, 0),
  grandmother: buildBloodCase('F', 2, 0),
  'great-grandfather': buildBloodCase('M', 3, 0),
  '2nd great-grandmother': buildBloodCase('F', 4, 0),
  '3rd great-grandfather': buildBloodCase('M', 5, 0),
  '10th great-grandmother': buildBloodCase('F', 12, 0),
  daughter: buildBloodCase('F', 0, 1),
  'grandchild of unknown sex': buildBloodCase('U', 0, 2),
  'great-granddaughter': buildBloodCase('F', 0, 3),
  '4th great-grandson': buildBloodCase('M', 0, 6),
  sister: buildBloodCase('F', 1, 1),
  uncle: buildBloodCase('M', 2, 1),
  'aunt or uncle': buildBloodCase('U', 2, 1),
  grandaunt: buildBloodCase('F', 3, 1),
  'great-granduncle': buildBloodCase('M', 4, 1),
  '4th great-grandaunt': buildBloodCase('F', 7, 1),
  nephew: buildBloodCase('M', 1, 2),
  grandniece: buildBloodCase('F', 1, 3),
  'first cousin (male)': buildBloodCase('M', 2, 2),
  'second cousin (female)': buildBloodCase('F', 3, 3),
  '12th cousin (male)': buildBloodCase('M', 13, 13),
  'male first cousin of a parent': buildBloodCase('M', 3, 2),
  'daughter of a first cousin': buildBloodCase('F', 2, 3),
  'female first cousin of a grandparent': buildBloodCase('F', 4, 2),
  'grandson of a second cousin': buildBloodCase('M', 3, 5),
  'male third cousin of a 4th great-grandparent': buildBloodCase('M', 10, 4),
  'half-sister': buildHalfCase('F', 1, 1),
  'half-uncle': buildHalfCase('M', 2, 1),
  'half first cousin (female)': buildHalfCase('F', 2, 2),
  'adoptive mother': buildCase('F', [
    { wife: 'second', children: ['first'], lines: ['2 _MREL Adopted'] },
  ]),
  'foster son': buildCase('M', [
    { wife: 'first', children: ['second'], lines: ['2 _MREL Foster'] },
  ]),
  'step-grandfather': buildCase('M', [
    { husband: 'second', children: ['man'], lines: ['2 _FREL Step'] },
    { husband: 'man', children: ['first'] },
  ]),
  'non-biological father': buildCase('M', [
    { husband: 'second', children: ['first'], lines: ['2 _FREL Guardian'] },
  ]),
  stepmother: buildCase('F', [SECOND_MARRIAGE, { husband: 'man', children: ['first'] }]),
  stepson: buildCase('M', [FIRST_MARRIAGE, { wife: 'woman', children: ['second'] }]),
  stepsister: buildCase('F', [
    { husband: 'man', children: ['first'] },
    { husband: 'man', wife: 'woman' },
    { wife: 'woman', children: ['second'] },
  ]),
  wife: buildCase('F', [{ husband: 'first', wife: 'second' }]),
  'former husband': buildCase('M', [{ husband: 'second', wife: 'first', lines: ['1 DIV Y'] }]),
  'partner (male)': buildCase('M', [{ husband: 'second', wife: 'first', lines: ['1 _NMR'] }]),
  'mother-in-law': buildCase('F', [FIRST_MARRIAGE, { wife: 'second', children: ['woman'] }]),
  'daughter-in-law': buildCase('F', [SECOND_MARRIAGE, { husband: 'first', children: ['man'] }]),
  'brother-in-law': buildCase('M', [FIRST_MARRIAGE, { children: ['woman', 'second'] }]),
  'wife of uncle': buildCase('F', [
    SECOND_MARRIAGE,
    { children: ['parent', 'man'] },
    { wife: 'parent', children: ['first'] },
  ]),
  'grandmother of wife': buildCase('F', [FIRST_MARRIAGE, ...buildLine('woman', 'second', 2)]),
  'wife of brother of wife': buildCase('F', [
    FIRST_MARRIAGE,
    SECOND_MARRIAGE,
    { children: ['woman', 'man'] },
  ]),
} satisfies Record<string, TreeSpec>;

export type KinshipCase = keyof typeof KINSHIP_CASES;

/** Returns the closest relationship that the calculator finds in the tree of `kinshipCase`. */
export function findCaseRelationship(kinshipCase: KinshipCase) {
  return listRelationships(KINSHIP_CASES[kinshipCase])[0];
}
