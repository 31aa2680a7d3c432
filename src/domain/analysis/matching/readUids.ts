import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

/** A GUID without punctuation. PAF and its successors append a four-digit checksum. */
const GUID_PATTERN = /^[0-9A-F]{32}(?:[0-9A-F]{4})?$/;
const GUID_LENGTH = 32;
const PUNCTUATION = /[{}\s-]/g;

/** An empty value, a null GUID, or a record number, which is as unstable as an xref. */
const NON_IDENTIFYING_PATTERN = /^(?:0*|I?\d{1,7})$/;

export interface OwnedUids<Owner> {
  readonly owner: Owner;
  readonly uids: readonly string[];
}

/** Returns the people who have a UID, in file order, with their UIDs in one notation. */
export function* readUids(tree: FamilyTree): ChunkedTask<OwnedUids<Person>[]> {
  const entries: { owner: Person; uids: string[] }[] = [];
  let lineIndex = 0;
  yield* forEachInBatches(tree.uidOwners, (owner) => {
    const uid = normalizeUid(tree.uidValues[lineIndex++] ?? '');
    if (!isIdentifying(uid)) return;
    const lastEntry = entries.at(-1);
    if (lastEntry?.owner === owner) lastEntry.uids.push(uid);
    else entries.push({ owner, uids: [uid] });
  });
  return entries;
}

/**
 * Returns the UIDs of `person`, except those whose value another person's record repeats. Values
 * are compared as written, because normalizing all of them would block the caller.
 */
export function readUniqueUids({ uidOwners, uidValues }: FamilyTree, person: Person): string[] {
  const startIndex = uidOwners.indexOf(person);
  if (startIndex < 0) return [];
  const endIndex = uidOwners.lastIndexOf(person) + 1;
  return uidValues
    .slice(startIndex, endIndex)
    .filter(
      (value) => uidValues.indexOf(value) >= startIndex && !uidValues.includes(value, endIndex),
    )
    .map(normalizeUid)
    .filter(isIdentifying);
}

function normalizeUid(value: string): string {
  const uid = value.replace(PUNCTUATION, '').toUpperCase();
  return GUID_PATTERN.test(uid) ? uid.slice(0, GUID_LENGTH) : uid;
}

function isIdentifying(uid: string): boolean {
  return !NON_IDENTIFYING_PATTERN.test(uid);
}
