import type { AnnotatedPerson, Flag, Note } from '@/storage/schemas';

import { compareUpdateTimes, getNoteText, listPersonIds } from './annotatedPerson';
import { mergeNoteTexts } from './mergeNoteTexts';

/**
 * Returns one record with the id of `first` and the annotations and links of both. An annotation
 * that only one of them has deleted is kept. Where links differ, those of `first` hold.
 */
export function mergePeople(first: AnnotatedPerson, second: AnnotatedPerson): AnnotatedPerson {
  const ids = new Set([...listPersonIds(first), ...listPersonIds(second)]);
  ids.delete(first.id);
  return {
    ...second,
    ...first,
    links: { ...second.links, ...first.links },
    note: mergeNotes(first, second),
    bookmark: mergeFlags(first.bookmark, second.bookmark),
    home: mergeFlags(first.home, second.home),
    dismissedPairs: mergePairFlags(first.dismissedPairs, second.dismissedPairs),
    mergedIds: ids.size > 0 ? [...ids] : undefined,
  };
}

/** Merges those of `people`, who are linked to one xref, for whom that is safe. */
export function collapsePeople(people: readonly AnnotatedPerson[]): AnnotatedPerson[] {
  const collapsedPeople: AnnotatedPerson[] = [];
  for (const person of people) {
    const index = collapsedPeople.findIndex((other) => canMergePeople(other, person));
    const other = collapsedPeople[index];
    if (other) collapsedPeople[index] = mergePeople(other, person);
    else collapsedPeople.push(person);
  }
  return collapsedPeople;
}

/**
 * A merge cannot be undone. So it excludes people whom some file tells apart, and a manual link,
 * which may be a mistake, unless both have the same note.
 */
export function canMergePeople(first: AnnotatedPerson, second: AnnotatedPerson): boolean {
  const haveConflictingLinks = Object.entries(first.links).some(
    ([fileKey, xref]) => fileKey in second.links && second.links[fileKey] !== xref,
  );
  if (haveConflictingLinks) return false;
  const haveSameNote = getNoteText(first) !== '' && getNoteText(first) === getNoteText(second);
  return haveSameNote || !(first.hasManualLink || second.hasManualLink);
}

function mergeNotes(first: AnnotatedPerson, second: AnnotatedPerson): Note | undefined {
  const [older, newer] =
    compareUpdateTimes(first.note, second.note) <= 0 ? [first, second] : [second, first];
  const text = mergeNoteTexts(getNoteText(older), getNoteText(newer));
  return newer.note && { ...older.note, ...newer.note, text };
}

function mergeFlags(first: Flag | undefined, second: Flag | undefined): Flag | undefined {
  if (!first || !second) return first ?? second;
  if (first.isSet !== second.isSet) return first.isSet ? first : second;
  return compareUpdateTimes(first, second) >= 0 ? first : second;
}

function mergePairFlags(
  first: AnnotatedPerson['dismissedPairs'],
  second: AnnotatedPerson['dismissedPairs'],
): AnnotatedPerson['dismissedPairs'] {
  if (!first || !second) return first ?? second;
  const flags = { ...first };
  for (const [otherId, flag] of Object.entries(second)) {
    flags[otherId] = mergeFlags(first[otherId], flag) ?? flag;
  }
  return flags;
}
