import { appendToGroup } from '@/domain/appendToGroup';
import { getFileKey, getPairKey } from '@/storage/recordIds';
import type { AnnotatedPerson } from '@/storage/schemas';

import { compareUpdateTimes, getLinkedXref, getNoteText, isFlagSet } from './annotatedPerson';
import { getAnnotationIndex, type PersonRecords, type StoredPair } from './annotationIndex';
import { mergeNoteTexts } from './mergeNoteTexts';

interface FilePair extends StoredPair {
  readonly ownerXref: string;
  readonly otherXref: string;
}

/** What one file shows. Several stored people can be linked to one xref. */
export interface FileAnnotations {
  readonly peopleByXref: ReadonlyMap<string, readonly AnnotatedPerson[]>;
  readonly noteTextsByXref: ReadonlyMap<string, string>;
  readonly bookmarkedXrefs: ReadonlySet<string>;
  readonly homeXref: string | null;
  /** Keyed by `getPairKey` of the two xrefs, the oldest first. */
  readonly dismissedPairsByKey: ReadonlyMap<string, readonly FilePair[]>;
}

/** Only the open file is read repeatedly, so one entry for each `records` is enough. */
const lastResults = new WeakMap<PersonRecords, FileAnnotations & { readonly fileKey: string }>();

/** Returns the same object for the same arguments. */
export function getFileAnnotations(records: PersonRecords, fileHash: string): FileAnnotations {
  const fileKey = getFileKey(fileHash);
  const lastResult = lastResults.get(records);
  if (lastResult?.fileKey === fileKey) return lastResult;
  const result = { ...buildFileAnnotations(records, fileKey), fileKey };
  lastResults.set(records, result);
  return result;
}

function buildFileAnnotations(records: PersonRecords, fileKey: string): FileAnnotations {
  const { people, dismissedPairs } = getAnnotationIndex(records);
  const peopleByXref = new Map<string, AnnotatedPerson[]>();
  const bookmarkedXrefs = new Set<string>();
  let homePerson: AnnotatedPerson | undefined;
  for (const person of people) {
    const xref = getLinkedXref(person, fileKey);
    if (xref === null) continue;
    appendToGroup(peopleByXref, xref, person);
    if (isFlagSet(person.bookmark)) bookmarkedXrefs.add(xref);
    if (isFlagSet(person.home) && compareUpdateTimes(homePerson?.home, person.home) < 0)
      homePerson = person;
  }

  const noteTextsByXref = new Map<string, string>();
  peopleByXref.forEach((linkedPeople, xref) => {
    const text = joinNotes(linkedPeople);
    if (text !== '') noteTextsByXref.set(xref, text);
  });
  return {
    peopleByXref,
    noteTextsByXref,
    bookmarkedXrefs,
    homeXref: homePerson ? getLinkedXref(homePerson, fileKey) : null,
    dismissedPairsByKey: groupFilePairs(dismissedPairs, fileKey),
  };
}

function joinNotes(people: readonly AnnotatedPerson[]): string {
  if (people.length === 1 && people[0]) return getNoteText(people[0]);
  return [...people]
    .sort((first, second) => compareUpdateTimes(first.note, second.note))
    .map(getNoteText)
    .reduce(mergeNoteTexts);
}

function groupFilePairs(pairs: readonly StoredPair[], fileKey: string): Map<string, FilePair[]> {
  const pairsByKey = new Map<string, FilePair[]>();
  const sortedPairs = [...pairs].sort((first, second) =>
    compareUpdateTimes(first.flag, second.flag),
  );
  for (const pair of sortedPairs) {
    const ownerXref = getLinkedXref(pair.owner, fileKey);
    const otherXref = getLinkedXref(pair.other, fileKey);
    if (ownerXref === null || otherXref === null || ownerXref === otherXref) continue;
    appendToGroup(pairsByKey, getPairKey(ownerXref, otherXref), { ...pair, ownerXref, otherXref });
  }
  return pairsByKey;
}
