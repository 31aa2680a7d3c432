import type { ScopeMembers } from './ScopeMembers';
import { appendToGroup } from '../../appendToGroup';
import { getBirthDate } from '../../model/events';
import { hasYear } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';

const GROUP_BATCH_SIZE = 200;

export type PeopleOrder = 'name' | 'birth' | 'closeness';

/** `people` must be in the order that stands for `name`, which also breaks the ties of the others. */
export function* sortPeople(
  people: readonly Person[],
  order: PeopleOrder,
  members: ScopeMembers,
): ChunkedTask<readonly Person[]> {
  if (order === 'name') return people;
  return yield* order === 'birth' ? sortByBirth(people) : sortByCloseness(people, members);
}

/** Returns `people` with the closest to the scope's root first. Ties keep their order. */
export function* sortByCloseness(
  people: readonly Person[],
  members: ScopeMembers,
): ChunkedTask<Person[]> {
  const getDistance = yield* scaleProgress(members.loadDistances(), 0, 0.7);
  return yield* scaleProgress(sortByKey(people, getDistance), 0.7, 1);
}

/** Returns `people` with the earliest birth first and the undated last. Ties keep their order. */
export function sortByBirth(people: readonly Person[]): ChunkedTask<Person[]> {
  return sortByKey(people, (person) => {
    const birthDate = getBirthDate(person);
    return hasYear(birthDate) ? birthDate.sortKey : Infinity;
  });
}

/** Reads each key once, and sorts only the distinct keys. */
function* sortByKey(
  people: readonly Person[],
  getKey: (person: Person) => number,
): ChunkedTask<Person[]> {
  const peopleByKey = new Map<number, Person[]>();
  const groupPeople = forEachInBatches(people, (person) =>
    appendToGroup(peopleByKey, getKey(person), person),
  );
  yield* scaleProgress(groupPeople, 0, 0.6);
  const sortKeys = sortInChunks([...peopleByKey.keys()], (first, second) => first - second);
  const keys = yield* scaleProgress(sortKeys, 0.6, 0.9);

  const sortedPeople: Person[] = [];
  function appendGroup(key: number): void {
    for (const person of peopleByKey.get(key) ?? []) sortedPeople.push(person);
  }
  yield* scaleProgress(forEachInBatches(keys, appendGroup, GROUP_BATCH_SIZE), 0.9, 1);
  return sortedPeople;
}
