import { appendToGroup } from '@/domain/appendToGroup';
import { isConvertedPerson } from '@/storage/format1/convertAnnotations';
import type { AnnotatedPerson } from '@/storage/schemas';

import { getNoteText, isFlagSet } from './annotatedPerson';
import { getAnnotationIndex } from './annotationIndex';
import type { Draft } from './createDraft';
import { collapsePeople } from './mergePeople';

/**
 * Merges the exact copies that format 1 stored for each export: one name with the same life dates
 * and the same annotations. Every file shows the same before and after.
 */
export function collapseCopies(draft: Draft): void {
  const { annotatedPeople, dismissedPairs } = getAnnotationIndex(draft.records);
  const partnersByPerson = new Map<AnnotatedPerson, AnnotatedPerson[]>();
  for (const { owner, other } of dismissedPairs) {
    appendToGroup(partnersByPerson, owner, other);
    appendToGroup(partnersByPerson, other, owner);
  }

  const copiesByKey = new Map<string, AnnotatedPerson[]>();
  for (const person of annotatedPeople.filter(isConvertedPerson).filter(isIdentifiable)) {
    appendToGroup(copiesByKey, createCopyKey(person, partnersByPerson.get(person)), person);
  }
  for (const copies of copiesByKey.values()) {
    if (haveCommonFile(copies)) continue;
    for (const person of collapsePeople(copies)) {
      if (!copies.includes(person)) draft.putPerson(person);
    }
  }
}

/** A name alone may belong to two people of two trees. */
function isIdentifiable(person: AnnotatedPerson): boolean {
  return listIdentifyingFacts(person).length > 0 || getNoteText(person) !== '';
}

/** Returns the life dates, else the names of the relatives. */
function listIdentifyingFacts({ fingerprint }: AnnotatedPerson): (string | null)[] {
  const { birthDate, deathDate, baptismDate, burialDate, parentNames, spouseNames } = fingerprint;
  const dates = [birthDate, deathDate, baptismDate, burialDate];
  return dates.some(Boolean) ? dates : [...parentNames, ...spouseNames];
}

function createPersonKey(person: AnnotatedPerson): string {
  return JSON.stringify([person.fingerprint.fullName, ...listIdentifyingFacts(person)]);
}

/** It has no timestamp, because format 1 gave each copy a new one. */
function createCopyKey(person: AnnotatedPerson, partners: readonly AnnotatedPerson[] = []): string {
  return JSON.stringify([
    createPersonKey(person),
    getNoteText(person),
    isFlagSet(person.bookmark),
    isFlagSet(person.home),
    [...new Set(partners.map(createPersonKey))].sort(),
  ]);
}

/** Two such records are namesakes, and nothing tells which copy belongs to which. */
function haveCommonFile(people: readonly AnnotatedPerson[]): boolean {
  const fileKeys = people.flatMap(({ links }) => Object.keys(links));
  return new Set(fileKeys).size < fileKeys.length;
}
