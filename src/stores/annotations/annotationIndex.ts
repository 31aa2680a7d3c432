import type { AnnotatedPerson, Flag } from '@/storage/schemas';

import { hasLink, hasNoteOrBookmark, isFlagSet } from './annotatedPerson';

/** The stored people, by id. */
export type PersonRecords = ReadonlyMap<string, AnnotatedPerson>;

export interface StoredPair {
  /** The person whose record holds `flag`, under the key `otherId`. */
  readonly owner: AnnotatedPerson;
  readonly otherId: string;
  readonly other: AnnotatedPerson;
  readonly flag: Flag;
}

export interface AnnotationIndex {
  /** Without the records that a merge has superseded but not yet removed. */
  readonly people: readonly AnnotatedPerson[];
  /** Also resolves the ids of merged records. */
  readonly peopleById: PersonRecords;
  /** Includes tombstones. */
  readonly storedPairs: readonly StoredPair[];
  readonly dismissedPairs: readonly StoredPair[];
  /** The people who have a link and an annotation that is not deleted. */
  readonly annotatedPeople: readonly AnnotatedPerson[];
}

const indexes = new WeakMap<PersonRecords, AnnotationIndex>();

/** Returns the same object for the same `records`. */
export function getAnnotationIndex(records: PersonRecords): AnnotationIndex {
  const index = indexes.get(records) ?? buildAnnotationIndex(records);
  indexes.set(records, index);
  return index;
}

// This runs for every keystroke of a note, so it allocates nothing for a person without a pair.
function buildAnnotationIndex(records: PersonRecords): AnnotationIndex {
  const { people, peopleById } = resolveMerges(records);

  const storedPairs = people
    .filter((owner) => owner.dismissedPairs)
    .flatMap((owner) => listStoredPairs(owner, peopleById));
  const dismissedPairs = storedPairs.filter(
    ({ owner, other, flag }) => flag.isSet && hasLink(owner) && hasLink(other),
  );
  const pairMembers = new Set<AnnotatedPerson>();
  dismissedPairs.forEach(({ owner, other }) => pairMembers.add(owner).add(other));
  const annotatedPeople = people.filter(
    (person) => hasNoteOrBookmark(person) || isFlagSet(person.home) || pairMembers.has(person),
  );
  return { people, peopleById, storedPairs, dismissedPairs, annotatedPeople };
}

function resolveMerges(records: PersonRecords): Pick<AnnotationIndex, 'people' | 'peopleById'> {
  const storedPeople = [...records.values()];
  const mergedIds = new Set<string>();
  for (const person of storedPeople) person.mergedIds?.forEach((id) => mergedIds.add(id));
  if (mergedIds.size === 0) return { people: storedPeople, peopleById: records };

  const people = storedPeople.filter(({ id }) => !mergedIds.has(id));
  const peopleById = new Map<string, AnnotatedPerson>();
  people.forEach((person) => {
    peopleById.set(person.id, person);
    person.mergedIds?.forEach((id) => peopleById.set(id, person));
  });
  return { people, peopleById };
}

function listStoredPairs(owner: AnnotatedPerson, peopleById: PersonRecords): StoredPair[] {
  return Object.entries(owner.dismissedPairs ?? {}).flatMap(([otherId, flag]) => {
    const other = peopleById.get(otherId);
    return other && other !== owner ? [{ owner, otherId, other, flag }] : [];
  });
}
