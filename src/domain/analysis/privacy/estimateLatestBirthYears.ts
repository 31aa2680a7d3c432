import { getBirthDate, getDeathDate, getEventDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { getKeyYear, type GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getBirthParents, getPedigreeToParent, getSpouseInFamily } from '../../model/relatives';
import { CENTURY_YEARS } from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { traverseDepthFirst } from '../traverseDepthFirst';

const MIN_PARENT_AGE_YEARS = 12;
const MIN_MARRIAGE_AGE_YEARS = 12;
const MAX_MOTHER_AGE_YEARS = 60;
const MAX_FATHER_AGE_YEARS = 80;
const MAX_POSTHUMOUS_BIRTH_YEARS = 1;
const MAX_SPOUSE_AGE_GAP_YEARS = 50;

/** One round follows a path up any number of generations and then down any number. */
const MAX_ROUND_COUNT = 32;
const BATCH_SIZE = 50;

/** Returns the latest possible birth year at each `Person.index`; Infinity when nothing bounds it. */
export function* estimateLatestBirthYears(tree: FamilyTree): ChunkedTask<Float64Array> {
  const latestYears = new Float64Array(tree.people.length).fill(Infinity);
  const directBounds = forEachInBatches(
    tree.people,
    (person) => getDirectBounds(person).forEach((year) => applyBound(latestYears, person, year)),
    BATCH_SIZE,
  );
  yield* scaleProgress(directBounds, 0, 0.5);
  yield* scaleProgress(propagateBounds(tree.people, latestYears), 0.5, 1);
  return latestYears;
}

/** Returns the upper bounds on the birth year that follow from a date without any estimate. */
function getDirectBounds(person: Person): number[] {
  // No other date can change an exact birth year, so none needs to be parsed.
  const latestBirthYear = getLatestYear(getBirthDate(person));
  if (latestBirthYear === getEarliestBirthYear(person)) return [latestBirthYear];

  const bounds = person.events.map((event) => getLatestYear(getEventDate(event)));
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) {
      if (event.type === 'MARR')
        bounds.push(getLatestYear(getEventDate(event)) - MIN_MARRIAGE_AGE_YEARS);
    }
  }
  for (const parent of getBirthParents(person)) {
    bounds.push(getLatestYear(getDeathDate(parent)) + MAX_POSTHUMOUS_BIRTH_YEARS);
  }
  return bounds;
}

/**
 * Lowers `latestYears` to their fixed point, by the Bellman-Ford algorithm. Impossible links, such
 * as a marriage to a distant ancestor, form a negative cycle that lowers bounds without end. A
 * bound that still falls after `MAX_ROUND_COUNT` rounds therefore reverts to that of the first.
 */
function* propagateBounds(people: readonly Person[], latestYears: Float64Array): ChunkedTask<void> {
  const runRounds = yield* scaleProgress(createRoundRunner(people, latestYears), 0, 0.4);
  yield* scaleProgress(runRounds(1), 0.4, 0.9);
  const firstRoundYears = latestYears.slice();
  yield* scaleProgress(runRounds(MAX_ROUND_COUNT), 0.9, 1);
  const convergedYears = latestYears.slice();
  yield* scaleProgress(runRounds(MAX_ROUND_COUNT), 1, 1);

  function revertIfDivergent({ index }: Person): void {
    if (latestYears[index] === convergedYears[index]) return;
    latestYears[index] = firstRoundYears[index] ?? Infinity;
  }
  yield* scaleProgress(forEachInBatches(people, revertIfDivergent), 1, 1);
}

function* createRoundRunner(
  people: readonly Person[],
  latestYears: Float64Array,
): ChunkedTask<(maxRoundCount: number) => ChunkedTask<void>> {
  const ancestorsFirst: Person[] = [];
  const ranks = new Uint32Array(people.length);
  yield* traverseDepthFirst(people, getBirthParents, (person) => {
    ranks[person.index] = ancestorsFirst.length;
    ancestorsFirst.push(person);
  });
  const roundOrder = ancestorsFirst.slice().reverse().concat(ancestorsFirst);
  const isPending = new Uint8Array(people.length).fill(1);

  function lowerBound(relative: Person, year: number): void {
    if (applyBound(latestYears, relative, year)) isPending[relative.index] = 1;
  }

  function propagateBound(person: Person): void {
    if (!isPending[person.index]) return;
    isPending[person.index] = 0;
    const latestYear = latestYears[person.index] ?? Infinity;
    for (const parent of getBirthParents(person)) {
      const closesAncestorCycle = (ranks[parent.index] ?? 0) >= (ranks[person.index] ?? 0);
      if (!closesAncestorCycle) lowerBound(parent, latestYear - MIN_PARENT_AGE_YEARS);
    }
    forEachSpouseAndChild(person, (relative, offsetYears) =>
      lowerBound(relative, latestYear + offsetYears),
    );
  }

  return function* runRounds(maxRoundCount) {
    for (let index = 0; index < maxRoundCount && isPending.includes(1); index++) {
      const round = forEachInBatches(roundOrder, propagateBound, BATCH_SIZE);
      yield* scaleProgress(round, index / maxRoundCount, (index + 1) / maxRoundCount);
    }
  };
}

/** Each visited relative was born at most `offsetYears` after `person`. */
function forEachSpouseAndChild(
  person: Person,
  visitRelative: (relative: Person, offsetYears: number) => void,
): void {
  const maxParentAge = person.sex === 'F' ? MAX_MOTHER_AGE_YEARS : MAX_FATHER_AGE_YEARS;
  for (const family of person.familyAsSpouse) {
    const spouse = getSpouseInFamily(person, family);
    if (spouse) visitRelative(spouse, MAX_SPOUSE_AGE_GAP_YEARS);
    for (const link of family.childLinks) {
      if (getPedigreeToParent(link, person) === 'birth') visitRelative(link.child, maxParentAge);
    }
  }
}

/**
 * Lowers the person's bound to `year` and returns whether it did. A `year` before the recorded
 * birth comes from a wrong link or a mistyped date, and must not expose the person.
 */
function applyBound(latestYears: Float64Array, person: Person, year: number): boolean {
  if (year >= (latestYears[person.index] ?? Infinity)) return false;
  if (year < getEarliestBirthYear(person)) return false;
  latestYears[person.index] = year;
  return true;
}

function getEarliestBirthYear(person: Person): number {
  return getKeyYear(getBirthDate(person)?.earliestKey ?? -Infinity);
}

function getLatestYear(date: GedDate | null): number {
  return date === null || mayLackCentury(date) ? Infinity : getKeyYear(date.latestKey);
}

/** "15 MAR 85" is more often 1985 than a date of the first century. */
function mayLackCentury({ year, month, era }: GedDate): boolean {
  return era === 'CE' && month !== null && year !== null && year < CENTURY_YEARS;
}
