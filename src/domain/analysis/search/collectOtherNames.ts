import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { readNames } from '../evidence/readNames';

/** Reads the further names and nicknames of everyone who has any. */
export function* collectOtherNames(tree: FamilyTree): ChunkedTask<Map<Person, string[]>> {
  const namesByPerson = new Map<Person, string[]>();
  yield* forEachRecord(tree, tree.otherNameOwners, (record, person) => {
    const names = readNames(record).flatMap(({ kind, text }) => (kind === 'primary' ? [] : text));
    if (names.length > 0) namesByPerson.set(person, names);
  });
  return namesByPerson;
}
