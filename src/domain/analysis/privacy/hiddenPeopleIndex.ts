import { getBirthYearBounds } from './birthYearBounds';
import { estimateLatestBirthYears } from './estimateLatestBirthYears';
import { forEachRecord } from '../../gedcom/readRecord';
import { isRestricted } from '../../gedcom/restrictionTags';
import { hasEvidenceOfDeath, MAX_LIVING_AGE_YEARS } from '../../model/death';
import type { FamilyTree } from '../../model/FamilyTree';
import { getKeyYear } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

const BATCH_SIZE = 100;

export type HiddenReason = 'living' | 'private';

/** The people whose details must not leave the phone. A person who is absent is visible. */
export type HiddenPeople = ReadonlyMap<Person, HiddenReason>;

/** The key is today's, from `createLocalDateKey`. */
export const getHiddenPeopleIndex = defineKeyedTreeIndex(findHiddenPeople);

function* findHiddenPeople(tree: FamilyTree, todayKey: number): ChunkedTask<HiddenPeople> {
  const minBirthYear = getKeyYear(todayKey) - MAX_LIVING_AGE_YEARS;
  const hiddenPeople = new Map<Person, HiddenReason>();
  const undecidedPeople: Person[] = [];

  function classifyByDates(person: Person): void {
    if (hasEvidenceOfDeath(person, todayKey)) return;
    const { earliestYear, latestYear } = getBirthYearBounds(person);
    if (earliestYear >= minBirthYear) hiddenPeople.set(person, 'living');
    else if (latestYear >= minBirthYear) undecidedPeople.push(person);
  }

  yield* scaleProgress(forEachInBatches(tree.people, classifyByDates, BATCH_SIZE), 0, 0.45);
  if (undecidedPeople.length > 0) {
    const estimation = estimateLatestBirthYears(tree, undecidedPeople);
    const latestYears = yield* scaleProgress(estimation, 0.45, 0.9);
    const classification = forEachInBatches(undecidedPeople, (person) => {
      const latestYear = latestYears[person.index] ?? Infinity;
      if (latestYear >= minBirthYear) hiddenPeople.set(person, 'living');
    });
    yield* scaleProgress(classification, 0.9, 0.9);
  }
  const restrictionScan = forEachRecord(tree, tree.restrictionOwners, (record, person) => {
    if (isRestricted(record)) hiddenPeople.set(person, 'private');
  });
  yield* scaleProgress(restrictionScan, 0.9, 1);
  return hiddenPeople;
}
