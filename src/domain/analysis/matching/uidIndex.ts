import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';

/** A GUID without punctuation. PAF and its successors append a four-digit checksum. */
const GUID_PATTERN = /^[0-9A-F]{32}(?:[0-9A-F]{4})?$/;
const GUID_LENGTH = 32;
const PUNCTUATION = /[{}\s-]/g;

/** An empty value, a null GUID, or a record number, which is as unstable as an xref. */
const NON_IDENTIFYING_PATTERN = /^(?:0*|I?\d{1,7})$/;
const NO_UIDS: readonly string[] = [];

/** The UIDs of a tree, in one notation. */
export interface UidIndex {
  /** Null for a UID that two people have. */
  readonly peopleByUid: ReadonlyMap<string, Person | null>;
  readonly uidsByPersonIndex: readonly (readonly string[] | undefined)[];
}

export const uidIndex = defineTreeIndex(buildUidIndex);

/** Returns the UIDs of `person` that nobody else in the tree has. */
export function getUniqueUids(index: UidIndex, person: Person): readonly string[] {
  const uids = index.uidsByPersonIndex[person.index];
  return uids ? uids.filter((uid) => index.peopleByUid.get(uid)) : NO_UIDS;
}

/** Returns the person who has any of `uids`, or null unless there is exactly one. */
export function findUidOwner(index: UidIndex, uids: readonly string[]): Person | null {
  let owner: Person | null = null;
  for (const uid of uids) {
    const person = index.peopleByUid.get(uid);
    if (person === undefined) continue;
    if (person === null || (owner && owner !== person)) return null;
    owner = person;
  }
  return owner;
}

/** Returns whether both lists have UIDs, and none in common. */
export function areUidsDisjoint(first: readonly string[], second: readonly string[]): boolean {
  return first.length > 0 && second.length > 0 && !first.some((uid) => second.includes(uid));
}

function* buildUidIndex(tree: FamilyTree): ChunkedTask<UidIndex> {
  const peopleByUid = new Map<string, Person | null>();
  const uidsByPersonIndex = new Array<string[] | undefined>(tree.people.length);
  let lineIndex = 0;
  yield* forEachInBatches(tree.uidOwners, (owner) => {
    const uid = normalizeUid(tree.uidValues[lineIndex++] ?? '');
    const earlierOwner = peopleByUid.get(uid);
    if (earlierOwner === owner || NON_IDENTIFYING_PATTERN.test(uid)) return;
    peopleByUid.set(uid, earlierOwner === undefined ? owner : null);
    (uidsByPersonIndex[owner.index] ??= []).push(uid);
  });
  return { peopleByUid, uidsByPersonIndex };
}

function normalizeUid(value: string): string {
  const uid = value.replace(PUNCTUATION, '').toUpperCase();
  return GUID_PATTERN.test(uid) ? uid.slice(0, GUID_LENGTH) : uid;
}
