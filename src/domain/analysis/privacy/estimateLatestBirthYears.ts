import { getBirthYearBounds } from './birthYearBounds';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getBirthChildren, getBirthParents, getSpouses } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { ancestorOrderIndex } from '../ancestorOrderIndex';
import { findAncestorCycles } from '../fileProblems/findAncestorCycles';

const MIN_PARENT_AGE_YEARS = 12;
const MAX_MOTHER_AGE_YEARS = 60;
const MAX_FATHER_AGE_YEARS = 80;
const MAX_SPOUSE_AGE_GAP_YEARS = 50;

/** One round follows a path up any number of generations and then down any number. */
const MAX_ROUND_COUNT = 32;
const BATCH_SIZE = 50;

/**
 * Returns the latest possible birth year of each of `people`, at their `Person.index`. It is
 * Infinity when nothing bounds it. The bounds propagate by the Bellman-Ford algorithm.
 */
export function* estimateLatestBirthYears(
  tree: FamilyTree,
  people: readonly Person[],
): ChunkedTask<Float64Array> {
  const { ancestorsFirst } = yield* scaleProgress(ancestorOrderIndex.load(tree), 0, 0.2);
  const cycleMembers = new Set(yield* scaleProgress(findAncestorCycles(tree), 0.2, 0.3));
  const earliestYears = new Float64Array(tree.people.length).fill(Infinity);
  const latestYears = earliestYears.slice();
  const isPending = new Uint8Array(tree.people.length);
  const sourcesByPerson = new Map<Person, Person>();
  const sources = new Set<Person>();

  /** Each visited relative was born at most `offsetYears` after `person`. */
  function forEachRelative(
    person: Person,
    visitRelative: (relative: Person, offsetYears: number) => void,
  ): void {
    const isInCycle = cycleMembers.has(person);
    const maxParentAge = person.sex === 'F' ? MAX_MOTHER_AGE_YEARS : MAX_FATHER_AGE_YEARS;
    for (const parent of getBirthParents(person)) {
      if (!(isInCycle && cycleMembers.has(parent))) visitRelative(parent, -MIN_PARENT_AGE_YEARS);
    }
    for (const child of getBirthChildren(person)) {
      if (!(isInCycle && cycleMembers.has(child))) visitRelative(child, maxParentAge);
    }
    for (const spouse of getSpouses(person)) visitRelative(spouse, MAX_SPOUSE_AGE_GAP_YEARS);
  }

  /** Covers `people` and everyone whose bound can propagate to them. An exact year stops it. */
  function* setDirectBounds(): ChunkedTask<void> {
    const queue: Person[] = [];
    function enqueuePerson(person: Person): void {
      if (!isPending[person.index]) queue.push(person);
      isPending[person.index] = 1;
    }
    yield* scaleProgress(forEachInBatches(people, enqueuePerson), 0, 0);
    let visitedCount = 0;
    for (const person of queue) {
      const { earliestYear, latestYear } = getBirthYearBounds(person);
      earliestYears[person.index] = earliestYear;
      latestYears[person.index] = latestYear;
      if (earliestYear < latestYear) forEachRelative(person, enqueuePerson);
      if (++visitedCount % BATCH_SIZE === 0) yield visitedCount / tree.people.length;
    }
  }

  /** Impossible links, such as a marriage to a distant ancestor, lead a bound back to its source. */
  function derivesFrom(person: Person, source: Person): boolean {
    if (!sources.has(source)) return false;
    let current: Person | undefined = person;
    while (current && current !== source) current = sourcesByPerson.get(current);
    return current === source;
  }

  function propagateBound(person: Person): void {
    if (!isPending[person.index]) return;
    isPending[person.index] = 0;
    if (latestYears[person.index] === Infinity) return;
    forEachRelative(person, (relative, offsetYears) => {
      const { index } = relative;
      const year = (latestYears[person.index] ?? Infinity) + offsetYears;
      const isLower = year < (latestYears[index] ?? Infinity);
      const isPlausible = year >= (earliestYears[index] ?? Infinity);
      if (!isLower || !isPlausible || derivesFrom(person, relative)) return;
      latestYears[index] = year;
      isPending[index] = 1;
      sources.add(person);
      sourcesByPerson.set(relative, person);
    });
  }

  yield* scaleProgress(setDirectBounds(), 0.3, 0.65);
  const filtering = filterInBatches(ancestorsFirst, ({ index }) => isPending[index] === 1);
  const relevantPeople = yield* scaleProgress(filtering, 0.65, 0.7);
  const roundOrder = relevantPeople.slice().reverse().concat(relevantPeople);

  for (let index = 0; index < MAX_ROUND_COUNT && isPending.includes(1); index++) {
    const round = forEachInBatches(roundOrder, propagateBound, BATCH_SIZE);
    yield* scaleProgress(round, index === 0 ? 0.7 : 1, 1);
  }
  return latestYears;
}
