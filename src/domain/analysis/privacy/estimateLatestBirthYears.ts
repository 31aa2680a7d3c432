import { getDirectUpperBound, getEarliestBirthYear, getExactBirthYear } from './birthYearBounds';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getBirthParents, getPedigreeToParent, getSpouseInFamily } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { ancestorOrderIndex } from '../ancestorOrderIndex';

const MIN_PARENT_AGE_YEARS = 12;
const MAX_MOTHER_AGE_YEARS = 60;
const MAX_FATHER_AGE_YEARS = 80;
const MAX_SPOUSE_AGE_GAP_YEARS = 50;

/** One round follows a path up any number of generations and then down any number. */
const MAX_ROUND_COUNT = 32;
const BATCH_SIZE = 50;

type RoundRunner = (maxRoundCount: number) => ChunkedTask<void>;

/**
 * Returns the latest possible birth year of each of `people`, at their `Person.index`. It is
 * Infinity when nothing bounds it.
 */
export function* estimateLatestBirthYears(
  tree: FamilyTree,
  people: readonly Person[],
): ChunkedTask<Float64Array> {
  const { ancestorsFirst, closesCycle } = yield* scaleProgress(
    ancestorOrderIndex.load(tree),
    0,
    0.3,
  );
  const isRelevant = yield* scaleProgress(markRelevantPeople(tree, people), 0.3, 0.4);
  const filtering = filterInBatches(ancestorsFirst, ({ index }) => isRelevant[index] === 1);
  const relevantPeople = yield* scaleProgress(filtering, 0.4, 0.45);

  const latestYears = new Float64Array(tree.people.length).fill(Infinity);
  const isPending = isRelevant.slice();
  const roundOrder = relevantPeople.slice().reverse().concat(relevantPeople);

  function setDirectBound(person: Person): void {
    latestYears[person.index] = getDirectUpperBound(person);
  }

  function lowerBound(person: Person, year: number): void {
    const isLower = isRelevant[person.index] && year < (latestYears[person.index] ?? Infinity);
    if (!isLower || year < getEarliestBirthYear(person)) return;
    latestYears[person.index] = year;
    isPending[person.index] = 1;
  }

  function propagateBound(person: Person): void {
    if (!isPending[person.index]) return;
    isPending[person.index] = 0;
    const latestYear = latestYears[person.index] ?? Infinity;
    for (const parent of getBirthParents(person)) {
      if (!closesCycle(person, parent)) lowerBound(parent, latestYear - MIN_PARENT_AGE_YEARS);
    }
    forEachSpouseAndChild(person, (relative, offsetYears) =>
      lowerBound(relative, latestYear + offsetYears),
    );
  }

  function* runRounds(maxRoundCount: number): ChunkedTask<void> {
    for (let index = 0; index < maxRoundCount && isPending.includes(1); index++) {
      const round = forEachInBatches(roundOrder, propagateBound, BATCH_SIZE);
      yield* scaleProgress(round, index / maxRoundCount, (index + 1) / maxRoundCount);
    }
  }

  yield* scaleProgress(forEachInBatches(relevantPeople, setDirectBound, BATCH_SIZE), 0.45, 0.7);
  yield* scaleProgress(findFixedPoint(relevantPeople, latestYears, runRounds), 0.7, 1);
  return latestYears;
}

/** Marks `people` and everyone whose bound can propagate to them. An exact birth year stops it. */
function* markRelevantPeople(tree: FamilyTree, people: readonly Person[]): ChunkedTask<Uint8Array> {
  const isRelevant = new Uint8Array(tree.people.length);
  const queue: Person[] = [];

  function markPerson(person: Person): void {
    if (isRelevant[person.index]) return;
    isRelevant[person.index] = 1;
    queue.push(person);
  }

  yield* scaleProgress(forEachInBatches(people, markPerson), 0, 0);
  let visitedCount = 0;
  for (const person of queue) {
    if (++visitedCount % BATCH_SIZE === 0) yield visitedCount / tree.people.length;
    if (getExactBirthYear(person) !== null) continue;
    getBirthParents(person).forEach(markPerson);
    forEachSpouseAndChild(person, markPerson);
  }
  return isRelevant;
}

/**
 * Lowers `latestYears` to their fixed point, by the Bellman-Ford algorithm. Impossible links, such
 * as a marriage to a distant ancestor, form a negative cycle that lowers bounds without end. A
 * bound that still falls after `MAX_ROUND_COUNT` rounds therefore reverts to that of the first.
 */
function* findFixedPoint(
  people: readonly Person[],
  latestYears: Float64Array,
  runRounds: RoundRunner,
): ChunkedTask<void> {
  yield* scaleProgress(runRounds(1), 0, 0.9);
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
