import type { AnnotatedPerson, Flag, Note } from '@/storage/schemas';

/** Returns an empty string for a missing, deleted or blank note. */
export function getNoteText({ note }: AnnotatedPerson): string {
  return note && note.text.trim() !== '' ? note.text : '';
}

export function isFlagSet(flag: Flag | undefined): boolean {
  return flag?.isSet === true;
}

export function hasNoteOrBookmark(person: AnnotatedPerson): boolean {
  return getNoteText(person) !== '' || isFlagSet(person.bookmark);
}

/** Returns null when the person has no link in the file. */
export function getLinkedXref({ links }: AnnotatedPerson, fileKey: string): string | null {
  return links[fileKey] ?? null;
}

/** Returns the keys of the files in which the person has a link, the oldest link first. */
export function listLinkedFileKeys({ links }: AnnotatedPerson): string[] {
  return Object.keys(links).filter((fileKey) => links[fileKey] !== null);
}

export function hasLink({ links }: AnnotatedPerson): boolean {
  return Object.values(links).some((xref) => xref !== null);
}

/** Returns the person's id, and those of the records that were merged into theirs. */
export function listPersonIds({ id, mergedIds = [] }: AnnotatedPerson): string[] {
  return [id, ...mergedIds];
}

export function setNote(person: AnnotatedPerson, text: string, updatedAt: string): AnnotatedPerson {
  return { ...person, note: { ...person.note, text, updatedAt } };
}

export function setFlag(
  person: AnnotatedPerson,
  name: 'bookmark' | 'home',
  flag: Flag,
): AnnotatedPerson {
  return { ...person, [name]: { ...person[name], ...flag } };
}

export function setPairFlag(person: AnnotatedPerson, otherId: string, flag: Flag): AnnotatedPerson {
  const { dismissedPairs = {} } = person;
  const pairFlag = { ...dismissedPairs[otherId], ...flag };
  return { ...person, dismissedPairs: { ...dismissedPairs, [otherId]: pairFlag } };
}

/** Sorts the oldest first. A missing annotation precedes all others. */
export function compareUpdateTimes(first?: Flag | Note, second?: Flag | Note): number {
  const [firstTime, secondTime] = [first?.updatedAt ?? '', second?.updatedAt ?? ''];
  if (firstTime === secondTime) return 0;
  return firstTime < secondTime ? -1 : 1;
}
