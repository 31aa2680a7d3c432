import * as fc from 'fast-check';

import {
  findRelationships,
  listFoundRelationships,
} from '@/domain/analysis/relationship/findRelationships';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import type { FamilySpec, TreeSpec } from './buildGedcomText';
import { buildTree, getPerson } from './buildTree';

/** Returns what the person `second` of `spec` is to its person `first`. */
export function relatePeople(spec: TreeSpec, firstId = 'first', secondId = 'second') {
  const tree = buildTree(spec);
  return runTaskToCompletion(
    findRelationships(getPerson(tree, firstId), getPerson(tree, secondId)),
  );
}

/** Returns the blood relationships, then the link by marriage or adoption. */
export function listRelationships(spec: TreeSpec, firstId?: string, secondId?: string) {
  return listFoundRelationships(relatePeople(spec, firstId, secondId));
}

/** Returns `distance` families, from the one of `descendantId` up to the one of `ancestorId`. */
export function buildLine(
  descendantId: string,
  ancestorId: string,
  distance: number,
): FamilySpec[] {
  return Array.from({ length: distance }, (_, generation) => ({
    husband: generation === distance - 1 ? ancestorId : `${descendantId}${generation + 1}`,
    children: [generation === 0 ? descendantId : `${descendantId}${generation}`],
  }));
}

/** Returns families in which `first` and `second` have these distances to a common ancestor. */
export function buildFamiliesAtDistances(
  firstDistance: number,
  secondDistance: number,
): FamilySpec[] {
  if (secondDistance === 0) return buildLine('first', 'second', firstDistance);
  if (firstDistance === 0) return buildLine('second', 'first', secondDistance);
  const firstTopId = firstDistance === 1 ? 'first' : 'firstTop';
  const secondTopId = secondDistance === 1 ? 'second' : 'secondTop';
  return [
    { husband: 'rootFather', wife: 'rootMother', children: [firstTopId, secondTopId] },
    ...buildLine('first', firstTopId, firstDistance - 1),
    ...buildLine('second', secondTopId, secondDistance - 1),
  ];
}

const idArbitrary = fc.constantFrom('first', 'second', ...'abcdefghij');
const partnerArbitrary = fc.option(idArbitrary, { nil: undefined });
const pedigreeLinesArbitrary = fc.constantFrom([], [], [], ['2 _FREL Step'], ['2 _MREL Adopted']);

/** Random families of 12 people, with remarriages, non-birth links and ancestor cycles. */
export const intermarriedTreeArbitrary: fc.Arbitrary<TreeSpec> = fc
  .array(
    fc.record({
      husband: partnerArbitrary,
      wife: partnerArbitrary,
      children: fc.uniqueArray(idArbitrary, { maxLength: 3 }),
      lines: pedigreeLinesArbitrary.map((lines) => [...lines]),
    }),
    { minLength: 3, maxLength: 8 },
  )
  .map((families) => ({ people: { first: {}, second: {} }, families }));
