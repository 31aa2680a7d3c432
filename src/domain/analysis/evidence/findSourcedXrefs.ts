import { findCitationNodes } from './findCitationNodes';
import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** Returns the xrefs of those of `people` with a citation on their record or a FAMS family. */
export function* findSourcedXrefs(
  tree: FamilyTree,
  people: readonly Person[],
): ChunkedTask<ReadonlySet<string>> {
  const sourcedRecords = new Set<Person | Family>();
  yield* forEachRecord(tree, [...new Set(people.flatMap(getOwnRecords))], (node, record) => {
    if (findCitationNodes(inlineLinkedRecords(tree, node)).length > 0) sourcedRecords.add(record);
  });
  const sourcedPeople = people.filter((person) =>
    getOwnRecords(person).some((record) => sourcedRecords.has(record)),
  );
  return new Set(sourcedPeople.map((person) => person.xref));
}

function getOwnRecords(person: Person): (Person | Family)[] {
  return [person, ...person.familyAsSpouse];
}
