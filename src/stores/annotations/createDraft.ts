import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import { getFileKey } from '@/storage/recordIds';
import type { AnnotatedPerson, Flag } from '@/storage/schemas';

import { getAnnotationIndex, type PersonRecords } from './annotationIndex';

/** Collects the records that one user action changes. Its edits never await. */
export interface Draft {
  /** The records before the action. */
  readonly records: PersonRecords;
  readonly timestamp: string;
  readonly activeFlag: Flag;
  readonly deletedFlag: Flag;
  /** Returns the record with the changes so far. */
  getLatest(person: AnnotatedPerson): AnnotatedPerson;
  /** Adds a person who is linked to `xref` and has no annotation yet. */
  addPerson(fileHash: string, xref: string, fingerprint: PersonFingerprint): AnnotatedPerson;
  putPerson(person: AnnotatedPerson): void;
  /** In the order of their first change, which is the order of the writes. */
  listChangedPeople(): AnnotatedPerson[];
}

export function createDraft(records: PersonRecords, currentDate: Date): Draft {
  const timestamp = currentDate.toISOString();
  const changedPeople = new Map<string, AnnotatedPerson>();

  function createUnusedId(prefix: string): string {
    const { peopleById } = getAnnotationIndex(records);
    for (let suffix = currentDate.getTime(); ; suffix += 1) {
      const id = `${prefix}:${suffix.toString(36)}`;
      if (!peopleById.has(id) && !changedPeople.has(id)) return id;
    }
  }

  return {
    records,
    timestamp,
    activeFlag: { isSet: true, updatedAt: timestamp },
    deletedFlag: { isSet: false, updatedAt: timestamp },
    getLatest: (person) => changedPeople.get(person.id) ?? person,
    addPerson(fileHash, xref, fingerprint) {
      const fileKey = getFileKey(fileHash);
      const id = createUnusedId(`${fileKey}:${xref}`);
      const person = { id, fingerprint, links: { [fileKey]: xref } };
      changedPeople.set(id, person);
      return person;
    },
    putPerson(person) {
      changedPeople.set(person.id, person);
      person.mergedIds?.forEach((id) => changedPeople.delete(id));
    },
    listChangedPeople: () => [...changedPeople.values()],
  };
}

/** Returns the records that `edit` would leave, without changing the store. */
export function previewEdit(records: PersonRecords, edit: (draft: Draft) => void): PersonRecords {
  const draft = createDraft(records, new Date(0));
  edit(draft);
  return new Map([
    ...records,
    ...draft.listChangedPeople().map((person) => [person.id, person] as const),
  ]);
}
