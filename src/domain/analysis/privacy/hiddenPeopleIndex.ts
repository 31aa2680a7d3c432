import { getDirectUpperBound, getEarliestBirthYear } from './birthYearBounds';
import { estimateLatestBirthYears } from './estimateLatestBirthYears';
import { isRestricted } from './restrictions';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasDeathRecord } from '../../model/lifeSpan';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

const MAX_LIVING_AGE_YEARS = 110;
const BATCH_SIZE = 100;

export type HiddenReason = 'living' | 'private';

/** The people whose details must not leave the phone. A person who is absent is visible. */
export type HiddenPeople = ReadonlyMap<Person, HiddenReason>;

export const getHiddenPeopleIndex = defineKeyedTreeIndex((tree, currentYear) =>
  findHiddenPeople(tree, tree.people, currentYear),
);

/** The result is undefined for anyone outside `people`. */
export function* findHiddenPeople(
  tree: FamilyTree,
  people: readonly Person[],
  currentYear: number,
): ChunkedTask<HiddenPeople> {
  const hiddenPeople = new Map<Person, HiddenReason>();
  const livingSearch = forEachLivingPerson(tree, people, currentYear, (person) =>
    hiddenPeople.set(person, 'living'),
  );
  yield* scaleProgress(livingSearch, 0, 0.9);
  const privateSearch = forEachPrivatePerson(tree, people, (person) =>
    hiddenPeople.set(person, 'private'),
  );
  yield* scaleProgress(privateSearch, 0.9, 1);
  return hiddenPeople;
}

function* forEachLivingPerson(
  tree: FamilyTree,
  people: readonly Person[],
  currentYear: number,
  visitPerson: (person: Person) => void,
): ChunkedTask<void> {
  const minBirthYear = currentYear - MAX_LIVING_AGE_YEARS;
  const undecidedPeople: Person[] = [];

  function classifyByDates(person: Person): void {
    if (hasDeathRecord(person)) return;
    if (getEarliestBirthYear(person) >= minBirthYear) visitPerson(person);
    else if (getDirectUpperBound(person) >= minBirthYear) undecidedPeople.push(person);
  }

  yield* scaleProgress(forEachInBatches(people, classifyByDates, BATCH_SIZE), 0, 0.5);
  if (undecidedPeople.length === 0) return;
  const latestYears = yield* scaleProgress(estimateLatestBirthYears(tree, undecidedPeople), 0.5, 1);
  const classification = forEachInBatches(undecidedPeople, (person) => {
    if ((latestYears[person.index] ?? Infinity) >= minBirthYear) visitPerson(person);
  });
  yield* scaleProgress(classification, 1, 1);
}

function* forEachPrivatePerson(
  tree: FamilyTree,
  people: readonly Person[],
  visitPerson: (person: Person) => void,
): ChunkedTask<void> {
  const owners = new Set<Person>();
  yield* scaleProgress(
    forEachInBatches(tree.restrictionOwners, (owner) => owners.add(owner)),
    0,
    0.1,
  );
  const candidates = yield* scaleProgress(
    filterInBatches(people, (person) => owners.has(person)),
    0.1,
    0.2,
  );
  const reading = forEachRecord(tree, candidates, (record, person) => {
    if (isRestricted(record)) visitPerson(person);
  });
  yield* scaleProgress(reading, 0.2, 1);
}
