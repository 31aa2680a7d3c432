import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import { readNode } from '../../gedcom/lines/readNode';
import type { FamilyTree } from '../../model/FamilyTree';
import { RESTRICTION_TAGS, type GedNode } from '../../model/GedNode';
import type { RecordLocation } from '../../model/RecordLocation';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** `parsePerson` lists the people who have one of these in `FamilyTree.restrictionOwners`. */
const RESTRICTING_NOTICE = /confidential|privacy/i;

/** Returns whether RESN, or the `_PRIV` flag of some programs, marks `node` as not to be shared. */
export function isRestricted(node: GedNode): boolean {
  return node.children.some(
    ({ tag, value }) =>
      (tag === 'RESN' && RESTRICTING_NOTICE.test(value)) ||
      (tag === '_PRIV' && value.trim().toUpperCase() !== 'N'),
  );
}

/** `records` must be in file order. */
export function* findRestrictedRecords<Location extends RecordLocation>(
  tree: FamilyTree,
  records: readonly Location[],
): ChunkedTask<Set<Location>> {
  const restrictedRecords = new Set<Location>();
  yield* forEachMatchingRecord(tree, records, RESTRICTION_TAGS, (reader, record) => {
    if (isRestricted(readNode(reader))) restrictedRecords.add(record);
  });
  return restrictedRecords;
}
