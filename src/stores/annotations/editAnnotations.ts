import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import type { Person } from '@/domain/model/records';
import { getPairKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import type { OpenFile } from '../OpenFile';
import { getNoteText, isFlagSet, setFlag, setNote, setPairFlag } from './annotatedPerson';
import type { Draft } from './createDraft';
import { getFileAnnotations } from './fileAnnotations';
import { collapsePeople } from './mergePeople';

/** The user edits the joined text of all notes on `person`, so `text` replaces each of them. */
export function editNote(draft: Draft, file: OpenFile, person: Person, text: string): void {
  const owners = listLinkedPeople(draft, file, person).filter((other) => getNoteText(other) !== '');
  const storedText = text.trim() === '' ? '' : text;
  if (owners.length === 0 && storedText !== '') owners.push(findOrAddPerson(draft, file, person));
  const editedPeople = owners.map((owner) => setNote(owner, storedText, draft.timestamp));
  collapsePeople(editedPeople).forEach((editedPerson) => draft.putPerson(editedPerson));
}

export function toggleBookmark(draft: Draft, file: OpenFile, person: Person): void {
  const owners = listLinkedPeople(draft, file, person).filter((other) => isFlagSet(other.bookmark));
  for (const owner of owners) draft.putPerson(setFlag(owner, 'bookmark', draft.deletedFlag));
  if (owners.length === 0)
    draft.putPerson(setFlag(findOrAddPerson(draft, file, person), 'bookmark', draft.activeFlag));
}

/** A null `person` clears the file's home person. */
export function setHomePerson(draft: Draft, file: OpenFile, person: Person | null): void {
  const newOwner = person && findOrAddPerson(draft, file, person);
  if (newOwner) draft.putPerson(setFlag(newOwner, 'home', draft.activeFlag));
  const { peopleByXref } = getFileAnnotations(draft.records, file.fileHash);
  for (const other of [...peopleByXref.values()].flat()) {
    if (other !== newOwner && isFlagSet(other.home))
      draft.putPerson(setFlag(other, 'home', draft.deletedFlag));
  }
}

export function dismissPair(draft: Draft, file: OpenFile, first: Person, second: Person): void {
  // `other` is written before the flag that refers to them.
  const other = findOrAddPerson(draft, file, second);
  draft.putPerson(setPairFlag(findOrAddPerson(draft, file, first), other.id, draft.activeFlag));
}

export function undismissPair(draft: Draft, file: OpenFile, first: Person, second: Person): void {
  const { dismissedPairsByKey } = getFileAnnotations(draft.records, file.fileHash);
  const pairs = dismissedPairsByKey.get(getPairKey(first.xref, second.xref)) ?? [];
  for (const { owner, otherId } of pairs) {
    draft.putPerson(setPairFlag(draft.getLatest(owner), otherId, draft.deletedFlag));
  }
}

function listLinkedPeople(
  { records }: Draft,
  { fileHash }: OpenFile,
  { xref }: Person,
): readonly AnnotatedPerson[] {
  return getFileAnnotations(records, fileHash).peopleByXref.get(xref) ?? [];
}

/** A manual link may yet be moved, which must not take the new annotation along. */
function findOrAddPerson(draft: Draft, file: OpenFile, person: Person): AnnotatedPerson {
  const people = listLinkedPeople(draft, file, person);
  return (
    people.find(({ hasManualLink }) => !hasManualLink) ??
    people[0] ??
    draft.addPerson(file.fileHash, person.xref, createFingerprint(file.tree, person))
  );
}
