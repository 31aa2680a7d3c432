import { getFileKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import {
  getLinkedXref,
  getNoteText,
  hasLink,
  hasNoteOrBookmark,
  isFlagSet,
  listLinkedFileKeys,
  setFlag,
  setNote,
  setPairFlag,
} from './annotatedPerson';
import { getAnnotationIndex } from './annotationIndex';
import type { Draft } from './createDraft';
import { clearLink } from './editLinks';
import { getFileAnnotations } from './fileAnnotations';

/** Skips the person in the file. With their last link, their annotations are deleted. */
export function removeLink(draft: Draft, fileKey: string, personId: string): void {
  const storedPerson = getAnnotationIndex(draft.records).peopleById.get(personId);
  if (!storedPerson) return;
  const person = clearLink(draft.getLatest(storedPerson), fileKey);
  draft.putPerson(hasLink(person) ? person : deleteAnnotations(draft, person));
}

export function removeFileLinks(draft: Draft, fileKey: string): void {
  for (const person of getAnnotationIndex(draft.records).people) {
    if (getLinkedXref(person, fileKey) !== null) removeLink(draft, fileKey, person.id);
  }
}

/** Removes the file's notes and bookmarks, and keeps its home person and its dismissed pairs. */
export function removeNotesAndBookmarks(draft: Draft, fileHash: string): void {
  const { peopleByXref } = getFileAnnotations(draft.records, fileHash);
  const people = [...peopleByXref.values()].flat().filter(hasNoteOrBookmark);
  const sharedPeople = new Set(people.filter((person) => listLinkedFileKeys(person).length > 1));
  copyHomeAndPairs(draft, fileHash, sharedPeople);
  for (const person of people) {
    if (sharedPeople.has(person)) removeLink(draft, getFileKey(fileHash), person.id);
    else draft.putPerson(deleteNoteAndBookmark(draft, draft.getLatest(person)));
  }
}

/** Gives the file records of its own for the flags that it would lose with the links of `people`. */
function copyHomeAndPairs(
  draft: Draft,
  fileHash: string,
  people: ReadonlySet<AnnotatedPerson>,
): void {
  const { peopleByXref, dismissedPairsByKey } = getFileAnnotations(draft.records, fileHash);
  const copies = new Map<AnnotatedPerson, AnnotatedPerson>();

  function getRemainingPerson(person: AnnotatedPerson, xref: string): AnnotatedPerson {
    if (people.has(person) && !copies.has(person))
      copies.set(person, draft.addPerson(fileHash, xref, person.fingerprint));
    return draft.getLatest(copies.get(person) ?? person);
  }

  for (const [xref, linkedPeople] of peopleByXref) {
    for (const person of linkedPeople) {
      if (people.has(person) && person.home?.isSet)
        draft.putPerson(setFlag(getRemainingPerson(person, xref), 'home', person.home));
    }
  }
  for (const pair of [...dismissedPairsByKey.values()].flat()) {
    if (!people.has(pair.owner) && !people.has(pair.other)) continue;
    const otherId = getRemainingPerson(pair.other, pair.otherXref).id;
    const owner = getRemainingPerson(pair.owner, pair.ownerXref);
    draft.putPerson(setPairFlag(owner, otherId, pair.flag));
  }
}

function deleteNoteAndBookmark(draft: Draft, person: AnnotatedPerson): AnnotatedPerson {
  const withoutNote = getNoteText(person) === '' ? person : setNote(person, '', draft.timestamp);
  if (!isFlagSet(person.bookmark)) return withoutNote;
  return setFlag(withoutNote, 'bookmark', draft.deletedFlag);
}

/** The person's dismissed pairs need no tombstone: a pair counts only while both have a link. */
function deleteAnnotations(draft: Draft, person: AnnotatedPerson): AnnotatedPerson {
  const withoutHome = isFlagSet(person.home) ? setFlag(person, 'home', draft.deletedFlag) : person;
  return deleteNoteAndBookmark(draft, withoutHome);
}
