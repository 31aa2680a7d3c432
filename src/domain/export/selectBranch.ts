import type { Family, Person } from '../model/records';
import { getChildren, getParents, getSpouses } from '../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

export const BRANCH_SCOPES = ['ancestors', 'descendants', 'both'] as const;
export const MIN_BRANCH_DEPTH = 1;
export const MAX_BRANCH_DEPTH = 10;

const MIN_FAMILY_MEMBER_COUNT = 2;
const BATCH_SIZE = 200;

export interface BranchOptions {
  readonly scope: (typeof BRANCH_SCOPES)[number];
  /** The number of generations beyond the root. */
  readonly depth: number;
  readonly includesSpouses: boolean;
}

export interface Branch {
  /** Starts with the root. */
  readonly people: ReadonlySet<Person>;
  /** The families of which at least two members are in `people`. */
  readonly families: ReadonlySet<Family>;
}

/** Selects the direct lines of `root` through parent links of every pedigree type. */
export function* selectBranch(root: Person, options: BranchOptions): ChunkedTask<Branch> {
  const { scope, depth, includesSpouses } = options;
  if (!Number.isInteger(depth) || depth < MIN_BRANCH_DEPTH || depth > MAX_BRANCH_DEPTH) {
    throw new RangeError(
      `depth must be between ${MIN_BRANCH_DEPTH} and ${MAX_BRANCH_DEPTH}, got ${depth}`,
    );
  }

  const people = new Set([root]);
  if (scope !== 'descendants') {
    yield* scaleProgress(addGenerations(people, root, depth, getParents), 0, 0.2);
  }
  if (scope !== 'ancestors') {
    yield* scaleProgress(addGenerations(people, root, depth, getChildren), 0.2, 0.5);
  }
  if (includesSpouses) {
    yield* scaleProgress(addSpouses(people), 0.5, 0.75);
  }
  const families = yield* scaleProgress(selectFamilies(people), 0.75, 1);
  return { people, families };
}

function* addGenerations(
  people: Set<Person>,
  root: Person,
  depth: number,
  getRelatives: (person: Person) => Person[],
): ChunkedTask<void> {
  const visitedPeople = new Set([root]);
  let generation = [root];
  for (let distance = 0; distance < depth; distance++) {
    const nextGeneration: Person[] = [];
    const visitRelatives = (person: Person): void => {
      for (const relative of getRelatives(person)) {
        if (visitedPeople.has(relative)) continue;
        visitedPeople.add(relative);
        people.add(relative);
        nextGeneration.push(relative);
      }
    };
    const task = forEachInBatches(generation, visitRelatives, BATCH_SIZE);
    yield* scaleProgress(task, distance / depth, (distance + 1) / depth);
    generation = nextGeneration;
  }
}

function addSpouses(people: Set<Person>): ChunkedTask<void> {
  return forEachInBatches(
    [...people],
    (person) => getSpouses(person).forEach((spouse) => people.add(spouse)),
    BATCH_SIZE,
  );
}

function* selectFamilies(people: ReadonlySet<Person>): ChunkedTask<Set<Family>> {
  const families = new Set<Family>();
  const memberCounts = new Map<Family, number>();

  function countMember(person: Person): void {
    const parentFamilies = person.familyAsChild
      .concat(person.disprovenFamilyAsChild)
      .map((link) => link.family);
    for (const family of new Set([...parentFamilies, ...person.familyAsSpouse])) {
      const memberCount = (memberCounts.get(family) ?? 0) + 1;
      memberCounts.set(family, memberCount);
      if (memberCount >= MIN_FAMILY_MEMBER_COUNT) families.add(family);
    }
  }

  yield* forEachInBatches([...people], countMember, BATCH_SIZE);
  return families;
}
