import { getBirthDate, getDeathDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { getKeyYear, type GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getParentLinks, getPedigreeToParent, getSpouseInFamily } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const MIN_PARENT_AGE_YEARS = 12;
const MIN_MARRIAGE_AGE_YEARS = 12;
const MAX_MOTHER_AGE_YEARS = 60;
const MAX_FATHER_AGE_YEARS = 80;
const MAX_POSTHUMOUS_BIRTH_YEARS = 1;
const MAX_SPOUSE_AGE_GAP_YEARS = 50;

/** Keeps the work linear. Stopping early leaves a later year, which hides more and leaks nothing. */
const MAX_PROPAGATIONS_PER_PERSON = 32;
const BATCH_SIZE = 50;

/** Returns the latest possible birth year at each `Person.index`; Infinity when nothing bounds it. */
export function* estimateLatestBirthYears(tree: FamilyTree): ChunkedTask<Float64Array> {
  const latestYears = new Float64Array(tree.people.length).fill(Infinity);
  const directBounds = forEachInBatches(
    tree.people,
    (person) => getDirectBounds(person).forEach((year) => applyBound(latestYears, person, year)),
    BATCH_SIZE,
  );
  yield* scaleProgress(directBounds, 0, 0.6);
  yield* scaleProgress(propagateBounds(tree.people, latestYears), 0.6, 1);
  return latestYears;
}

/** Returns the upper bounds on the birth year that follow from a date without any estimate. */
function getDirectBounds(person: Person): number[] {
  // No other date can change an exact birth year, so none needs to be parsed.
  const latestBirthYear = getLatestYear(getBirthDate(person));
  if (latestBirthYear === getEarliestBirthYear(person)) return [latestBirthYear];

  const bounds = person.events.map((event) => getLatestYear(event.date));
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) {
      if (event.type === 'MARR') bounds.push(getLatestYear(event.date) - MIN_MARRIAGE_AGE_YEARS);
    }
  }
  for (const { parent, pedigree } of getParentLinks(person)) {
    if (pedigree !== 'birth') continue;
    bounds.push(getLatestYear(getDeathDate(parent)) + MAX_POSTHUMOUS_BIRTH_YEARS);
  }
  return bounds;
}

/**
 * Searches breadth-first from each unvisited person, for as long as bounds fall. One search never
 * returns to a person, so an ancestor cycle cannot make a living person older on every turn.
 */
function* propagateBounds(people: readonly Person[], latestYears: Float64Array): ChunkedTask<void> {
  const propagationCounts = new Uint8Array(people.length);
  const lastOriginIndexes = new Int32Array(people.length).fill(-1);
  let visitCount = 0;
  for (const origin of people) {
    const queue = propagationCounts[origin.index] === 0 ? [origin] : [];
    for (const person of queue) {
      if (++visitCount % BATCH_SIZE === 0) yield origin.index / people.length;
      const propagationCount = propagationCounts[person.index] ?? 0;
      if (propagationCount === MAX_PROPAGATIONS_PER_PERSON) continue;
      if (lastOriginIndexes[person.index] === origin.index) continue;
      propagationCounts[person.index] = propagationCount + 1;
      lastOriginIndexes[person.index] = origin.index;

      const latestYear = latestYears[person.index] ?? Infinity;
      forEachBoundedRelative(person, (relative, offsetYears) => {
        if (lastOriginIndexes[relative.index] === origin.index) return;
        if (applyBound(latestYears, relative, latestYear + offsetYears)) queue.push(relative);
      });
    }
  }
}

/** Visits each relative who was born at most `offsetYears` after `person`. */
function forEachBoundedRelative(
  person: Person,
  visitRelative: (relative: Person, offsetYears: number) => void,
): void {
  for (const { parent, pedigree } of getParentLinks(person)) {
    if (pedigree === 'birth') visitRelative(parent, -MIN_PARENT_AGE_YEARS);
  }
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
  return getKeyYear(date?.latestKey ?? Infinity);
}
