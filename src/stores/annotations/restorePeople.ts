import { appendToGroup } from '@/domain/appendToGroup';
import { getPairKey } from '@/storage/recordIds';
import type { AnnotatedPerson, Flag } from '@/storage/schemas';

import {
  compareUpdateTimes,
  getNoteText,
  hasLink,
  listLinkedFileKeys,
  listPersonIds,
} from './annotatedPerson';
import { getAnnotationIndex } from './annotationIndex';
import type { Draft } from './createDraft';
import { canMergePeople, mergePeople } from './mergePeople';

/** What to do with an annotation or a link that the user deleted after the backup was made. */
export type DeletedAnnotationPolicy = 'keepDeleted' | 'restoreDeleted';

/** Merges the people of a backup into the stored ones. It deletes nothing and moves no link. */
export function restorePeople(
  draft: Draft,
  backupPeople: readonly AnnotatedPerson[],
  policy: DeletedAnnotationPolicy,
): void {
  const { people, peopleById: storedPeopleById, storedPairs } = getAnnotationIndex(draft.records);
  const peopleById = new Map(storedPeopleById);
  const idsByLink = new Map<string, string[]>();
  for (const person of people) {
    for (const linkKey of listLinkKeys(person)) appendToGroup(idsByLink, linkKey, person.id);
  }
  const pairFlagsByKey = new Map<string, Flag[]>();
  for (const { owner, other, flag } of storedPairs) {
    appendToGroup(pairFlagsByKey, getPairKey(owner.id, other.id), flag);
  }

  function listPeople(ids: readonly string[]): AnnotatedPerson[] {
    return [...new Set(ids.flatMap((id) => peopleById.get(id) ?? []))];
  }

  /** Without a common id, a common link shows a person who was annotated on two devices. */
  function findStoredPerson(person: AnnotatedPerson): AnnotatedPerson | undefined {
    const samePeople = listPeople(listPersonIds(person));
    if (samePeople.length > 0) return samePeople.reduce(mergePeople);
    const ids = listLinkKeys(person).flatMap((linkKey) => idsByLink.get(linkKey) ?? []);
    return listPeople(ids).find((other) => canMergePeople(other, person));
  }

  function omitDeletedPairs(person: AnnotatedPerson): AnnotatedPerson {
    if (!person.dismissedPairs) return person;
    const resolveId = (id: string): string => storedPeopleById.get(id)?.id ?? id;
    const entries = Object.entries(person.dismissedPairs).filter(([otherId, flag]) => {
      const storedFlags = pairFlagsByKey.get(getPairKey(resolveId(person.id), resolveId(otherId)));
      return !storedFlags?.some((storedFlag) => isDeletedSince(storedFlag, flag));
    });
    return { ...person, dismissedPairs: Object.fromEntries(entries) };
  }

  function restorePerson(person: AnnotatedPerson, stored: AnnotatedPerson): AnnotatedPerson {
    if (policy === 'keepDeleted') {
      const merged = mergePeople(stored, omitDeletedAnnotations(omitDeletedPairs(person), stored));
      return hasLink(merged) ? merged : stored;
    }
    const merged = mergePeople(stored, person);
    const links = { ...merged.links };
    for (const [fileKey, xref] of Object.entries(person.links)) links[fileKey] ??= xref;
    return { ...merged, links };
  }

  for (const person of backupPeople) {
    const storedPerson = findStoredPerson(person);
    const restoredPerson = storedPerson ? restorePerson(person, storedPerson) : person;
    for (const id of listPersonIds(restoredPerson)) peopleById.set(id, restoredPerson);
    draft.putPerson(restoredPerson);
  }
}

function listLinkKeys(person: AnnotatedPerson): string[] {
  return listLinkedFileKeys(person).map((fileKey) => `${fileKey}:${person.links[fileKey] ?? ''}`);
}

function isDeletedSince(storedFlag: Flag | undefined, backupFlag: Flag | undefined): boolean {
  return storedFlag?.isSet === false && compareUpdateTimes(backupFlag, storedFlag) <= 0;
}

function omitDeletedAnnotations(person: AnnotatedPerson, stored: AnnotatedPerson): AnnotatedPerson {
  const isNoteDeleted =
    getNoteText(stored) === '' && compareUpdateTimes(person.note, stored.note) <= 0;
  return {
    ...person,
    note: isNoteDeleted ? undefined : person.note,
    bookmark: isDeletedSince(stored.bookmark, person.bookmark) ? undefined : person.bookmark,
    home: isDeletedSince(stored.home, person.home) ? undefined : person.home,
  };
}
