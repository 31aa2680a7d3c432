import type { ChangedPerson, RemovedPerson } from './Change';
import { findDifferences } from './findDifferences';
import { pairRemainingPeople } from './pairRemainingPeople';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { matchVersions } from '../matching/matchVersions';
import { nameOrderIndex } from '../surnames/surnameIndex';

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

  const addedPeople = new Set<Person>();
  yield* scaleProgress(
    forEachInBatches(pairing.added, (person) => addedPeople.add(person)),
    1,
    1,
  );
  const { people: peopleInNameOrder } = yield* scaleProgress(nameOrderIndex.load(tree), 1, 1);
  const added: Person[] = [];
  const changed: ChangedPerson[] = [];
  const listing = forEachInBatches(peopleInNameOrder, (person) => {
    const changes = changesByPerson.get(person);
    if (changes) changed.push({ person, changes });
    if (addedPeople.has(person)) added.push(person);
  });
  yield* scaleProgress(listing, 1, 1);
  return { added, changed, removed, isSameTree: match.isSameTree };
}
