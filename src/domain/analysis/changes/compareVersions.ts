import type { ChangedPerson, RemovedPerson } from './Change';
import { findDifferences } from './findDifferences';
import { pairRemainingPeople } from './pairRemainingPeople';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { matchVersions } from '../matching/matchVersions';
import { searchIndex } from '../search/searchIndex';

export interface VersionComparison {
  /** In name order. */
  readonly added: readonly Person[];
  /** In name order. */
  readonly changed: readonly ChangedPerson[];
  /** In the order of the previous file. */
  readonly removed: readonly RemovedPerson[];
  readonly isSameTree: boolean;
}

export function* compareVersions(
  previousTree: FamilyTree,
  tree: FamilyTree,
): ChunkedTask<VersionComparison> {
  const match = yield* scaleProgress(matchVersions(previousTree, tree), 0, 0.7);
  const pairing = yield* scaleProgress(pairRemainingPeople(match), 0.7, 0.8);
  const { changesByPerson, removed } = yield* scaleProgress(
    findDifferences(previousTree, pairing),
    0.8,
    1,
  );

  const addedIndexes = new Set<number>();
  yield* scaleProgress(
    forEachInBatches(pairing.added, ({ index }) => addedIndexes.add(index)),
    1,
    1,
  );
  const { people: peopleInNameOrder } = yield* scaleProgress(searchIndex.load(tree), 1, 1);
  const added: Person[] = [];
  const changed: ChangedPerson[] = [];
  const listing = forEachInBatches(peopleInNameOrder, (person) => {
    const changes = changesByPerson.get(person);
    if (changes) changed.push({ person, changes });
    if (addedIndexes.has(person.index)) added.push(person);
  });
  yield* scaleProgress(listing, 1, 1);
  return { added, changed, removed, isSameTree: match.isSameTree };
}
