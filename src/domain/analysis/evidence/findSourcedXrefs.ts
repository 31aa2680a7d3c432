import { findCitationNodes } from './findCitationNodes';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** Returns the xrefs of those of `people` whose own record cites a source. */
export function* findSourcedXrefs(
  tree: FamilyTree,
  people: readonly Person[],
): ChunkedTask<ReadonlySet<string>> {
  const xrefs = new Set<string>();
  yield* forEachRecord(tree, people, (record, person) => {
    if (findCitationNodes(record).length > 0) xrefs.add(person.xref);
  });
  return xrefs;
}
