import { createFingerprint } from './createFingerprint';
import { createMatchSide } from './MatchSide';
import type { PersonFingerprint } from './PersonFingerprint';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** `createFingerprint` for many people, as a chunked task. */
export function* createFingerprints(
  tree: FamilyTree,
  people: readonly Person[],
): ChunkedTask<Map<Person, PersonFingerprint>> {
  yield* scaleProgress(createMatchSide(tree), 0, 0.5);
  const fingerprints = new Map<Person, PersonFingerprint>();
  const creation = forEachInBatches(
    people,
    (person) => fingerprints.set(person, createFingerprint(tree, person)),
    1,
  );
  yield* scaleProgress(creation, 0.5, 1);
  return fingerprints;
}
