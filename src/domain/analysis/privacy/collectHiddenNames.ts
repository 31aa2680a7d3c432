import type { HiddenPeople } from './hiddenPeopleIndex';
import { NameSet } from './NameSet';
import { getNameParts, type NameParts } from './nameWords';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { readNames } from '../evidence/readNames';

const BATCH_SIZE = 100;

export interface HiddenNames {
  readonly hiddenNames: NameSet;
  /** The further names and nicknames of hidden people. */
  readonly otherNames: ReadonlyMap<Person, readonly NameParts[]>;
}

export function* collectHiddenNames(
  tree: FamilyTree,
  hiddenPeople: HiddenPeople,
): ChunkedTask<HiddenNames> {
  const filtering = filterInBatches(tree.otherNameOwners, (person) => hiddenPeople.has(person));
  const owners = yield* scaleProgress(filtering, 0, 0.05);
  const otherNames = new Map<Person, NameParts[]>();
  const reading = forEachRecord(tree, owners, (record, person) => {
    const names = readNames(record).filter(({ kind }) => kind !== 'primary');
    otherNames.set(person, names.map(getNameParts));
  });
  yield* scaleProgress(reading, 0.05, 0.5);

  const hiddenNames = new NameSet();
  function addIfHidden(person: Person): void {
    if (hiddenPeople.has(person)) hiddenNames.addPerson(person, otherNames.get(person));
  }
  yield* scaleProgress(forEachInBatches(tree.people, addIfHidden, BATCH_SIZE), 0.5, 1);
  return { hiddenNames, otherNames };
}
