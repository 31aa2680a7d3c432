import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import { appendToGroup } from '@/domain/appendToGroup';
import { getFileKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import { getLinkedXref } from './annotatedPerson';
import { getAnnotationIndex } from './annotationIndex';
import type { Draft } from './createDraft';
import { getFileAnnotations } from './fileAnnotations';
import { collapsePeople } from './mergePeople';

export interface Link {
  readonly personId: string;
  readonly xref: string;
  /** That of the person at `xref`. */
  readonly fingerprint: PersonFingerprint;
}

/** Adds certain matches. It leaves out a person about whom the user has decided in the meantime. */
export function addMatchedLinks(draft: Draft, fileHash: string, links: readonly Link[]): void {
  const fileKey = getFileKey(fileHash);
  const { peopleById } = getAnnotationIndex(draft.records);
  const addedPeopleByXref = new Map<string, AnnotatedPerson[]>();
  for (const link of links) {
    const person = peopleById.get(link.personId);
    if (person?.id === link.personId && !(fileKey in person.links))
      appendToGroup(addedPeopleByXref, link.xref, setLink(person, fileKey, link));
  }
  for (const [xref, people] of addedPeopleByXref) putAtXref(draft, fileHash, xref, people);
}

/** Adds or changes one link as the user chose. */
export function setManualLink(draft: Draft, fileHash: string, link: Link): void {
  const fileKey = getFileKey(fileHash);
  const person = getAnnotationIndex(draft.records).peopleById.get(link.personId);
  if (!person || getLinkedXref(person, fileKey) === link.xref) return;
  const unlinkedPerson = { ...clearLink(person, fileKey), hasManualLink: true };
  putAtXref(draft, fileHash, link.xref, [setLink(unlinkedPerson, fileKey, link)]);
}

/** Replaces the fingerprints of the people who still have the given links. */
export function refreshFingerprints(draft: Draft, fileKey: string, links: readonly Link[]): void {
  const { peopleById } = getAnnotationIndex(draft.records);
  for (const { personId, xref, fingerprint } of links) {
    const person = peopleById.get(personId);
    if (person && getLinkedXref(person, fileKey) === xref)
      draft.putPerson({ ...person, fingerprint });
  }
}

/** Marks the person as skipped in the file, with the fingerprint that they had without the link. */
export function clearLink(person: AnnotatedPerson, fileKey: string): AnnotatedPerson {
  const links = { ...person.links, [fileKey]: null };
  if (person.beforeLink?.fileKey !== fileKey) return { ...person, links };
  return { ...person, links, fingerprint: person.beforeLink.fingerprint, beforeLink: undefined };
}

function setLink(person: AnnotatedPerson, fileKey: string, link: Link): AnnotatedPerson {
  const { fingerprint, hasManualLink } = person;
  const links = { ...person.links, [fileKey]: link.xref };
  const linkedPerson = { ...person, links, fingerprint: link.fingerprint };
  // Most matches are of an unchanged person, whose second fingerprint would only double the record.
  if (!hasManualLink && haveSameNameAndDates(fingerprint, link.fingerprint)) return linkedPerson;
  return { ...linkedPerson, beforeLink: { fileKey, fingerprint } };
}

function haveSameNameAndDates(first: PersonFingerprint, second: PersonFingerprint): boolean {
  return (
    first.fullName === second.fullName &&
    first.birthDate === second.birthDate &&
    first.deathDate === second.deathDate
  );
}

function putAtXref(
  draft: Draft,
  fileHash: string,
  xref: string,
  addedPeople: readonly AnnotatedPerson[],
): void {
  const linkedPeople = getFileAnnotations(draft.records, fileHash).peopleByXref.get(xref) ?? [];
  for (const person of collapsePeople([...linkedPeople, ...addedPeople])) {
    if (!linkedPeople.includes(person)) draft.putPerson(person);
  }
}
