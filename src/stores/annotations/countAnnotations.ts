import { getPairKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import { getNoteText, isFlagSet, listLinkedFileKeys } from './annotatedPerson';
import { getAnnotationIndex, type PersonRecords, type StoredPair } from './annotationIndex';
import { getFileAnnotations } from './fileAnnotations';

export interface AnnotationCounts {
  readonly noteCount: number;
  readonly bookmarkCount: number;
  readonly pairCount: number;
  readonly homeCount: number;
  /** Only a backup counts these, since they belong to no person and to no file. */
  readonly placeChoiceCount?: number;
}

export function countAnnotations(
  people: readonly AnnotatedPerson[],
  pairs: readonly StoredPair[] = [],
): AnnotationCounts {
  return {
    noteCount: people.filter((person) => getNoteText(person) !== '').length,
    bookmarkCount: people.filter((person) => isFlagSet(person.bookmark)).length,
    pairCount: new Set(pairs.map(getStoredPairKey)).size,
    homeCount: people.filter((person) => isFlagSet(person.home)).length,
  };
}

export function countAllAnnotations(records: PersonRecords): AnnotationCounts {
  const { annotatedPeople, dismissedPairs } = getAnnotationIndex(records);
  return countAnnotations(annotatedPeople, dismissedPairs);
}

export function countFileAnnotations(records: PersonRecords, fileHash: string): AnnotationCounts {
  const annotations = getFileAnnotations(records, fileHash);
  return {
    noteCount: annotations.noteTextsByXref.size,
    bookmarkCount: annotations.bookmarkedXrefs.size,
    pairCount: annotations.dismissedPairsByKey.size,
    homeCount: annotations.homeXref === null ? 0 : 1,
  };
}

/** Counts what the file alone has, and what the removal of its links would therefore delete. */
export function countUnsharedAnnotations(
  records: PersonRecords,
  fileKey: string,
): AnnotationCounts {
  const { annotatedPeople, dismissedPairs } = getAnnotationIndex(records);
  const isUnshared = (person: AnnotatedPerson): boolean =>
    listLinkedFileKeys(person).every((key) => key === fileKey);
  return countAnnotations(
    annotatedPeople.filter(isUnshared),
    dismissedPairs.filter(({ owner, other }) => isUnshared(owner) || isUnshared(other)),
  );
}

/**
 * Counts what `after` has and `before` lacks. That includes a note that has gained text, and the
 * annotations of a person who has gained a link.
 */
export function countAddedAnnotations(
  before: PersonRecords,
  after: PersonRecords,
): AnnotationCounts {
  const previous = getAnnotationIndex(before);
  const { annotatedPeople, dismissedPairs, peopleById } = getAnnotationIndex(after);
  const counts = { noteCount: 0, bookmarkCount: 0, homeCount: 0 };
  for (const person of annotatedPeople) {
    const stored = previous.peopleById.get(person.id);
    const hasNewLink = listLinkedFileKeys(person).some((key) => !stored?.links[key]);
    const baseline = hasNewLink ? undefined : stored;
    if (getNoteText(person) !== (baseline ? getNoteText(baseline) : '')) counts.noteCount += 1;
    if (isFlagSet(person.bookmark) && !isFlagSet(baseline?.bookmark)) counts.bookmarkCount += 1;
    if (isFlagSet(person.home) && !isFlagSet(baseline?.home)) counts.homeCount += 1;
  }

  const addedPairKeys = new Set(dismissedPairs.map(getStoredPairKey));
  const resolveId = ({ id }: AnnotatedPerson): string => peopleById.get(id)?.id ?? id;
  for (const { owner, other } of previous.dismissedPairs) {
    addedPairKeys.delete(getPairKey(resolveId(owner), resolveId(other)));
  }
  return { ...counts, pairCount: addedPairKeys.size };
}

export function hasAnyAnnotation(counts: AnnotationCounts): boolean {
  return counts.noteCount + counts.bookmarkCount + counts.pairCount + counts.homeCount > 0;
}

function getStoredPairKey({ owner, other }: StoredPair): string {
  return getPairKey(owner.id, other.id);
}
