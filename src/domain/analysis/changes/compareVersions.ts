import type { ChangedPerson, RemovedPerson } from './Change';
import { findDifferences } from './findDifferences';
import { pairRemainingPeople } from './pairRemainingPeople';
import type { ChunkedFile } from '../../gedcom/scanChunks';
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

/** Compares another file with `tree`. It reads that file chunk by chunk and never builds its tree. */
export function* compareVersions(
  previousFile: ChunkedFile,
  tree: FamilyTree,
): ChunkedTask<VersionComparison> {
  const match = yield* scaleProgress(matchVersions(previousFile, tree), 0, 0.7);
  const pairing = yield* scaleProgress(pairRemainingPeople(match), 0.7, 0.75);
  const { changesByPerson, removed } = yield* scaleProgress(
    findDifferences(previousFile, match.previous, pairing, tree),
    0.75,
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
