import type { PersonGroup } from './blocks';
import type { GroupMatch } from './scanGroups';
import { getBirthDate, getBirthPlace, getDeathDate } from '../../model/events';
import type { Person } from '../../model/records';
import { getParents, getSpouses } from '../../model/relatives';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { compareKeys } from '../../text/compareKeys';

/** Up to two million pairs per name. 50,000 namesakes would be over a billion. */
const MAX_EXHAUSTIVE_NAME_FREQUENCY = 2000;
const PAIR_BATCH_SIZE = 50;

type PairVisitor = (first: Person, second: Person) => void;

export function countPairs({ first, second }: GroupMatch): number {
  const personCount = first.people.length;
  return first === second
    ? (personCount * (personCount - 1)) / 2
    : personCount * second.people.length;
}

/**
 * Visits the pairs of `match` that are ranked: all of them, or for an extremely frequent name
 * those that are adjacent when its people are sorted by their facts (sorted neighbourhood method).
 */
export function forEachRankedPair(match: GroupMatch, visitPair: PairVisitor): ChunkedTask<void> {
  return match.nameFrequency <= MAX_EXHAUSTIVE_NAME_FREQUENCY
    ? forEachPair(match, visitPair)
    : forEachAdjacentPair(match, visitPair);
}

function* forEachPair({ first, second }: GroupMatch, visitPair: PairVisitor): ChunkedTask<void> {
  let pairCount = 0;
  for (const firstPerson of first.people) {
    for (const secondPerson of second.people) {
      if (secondPerson === firstPerson) break;
      visitPair(firstPerson, secondPerson);
      if (pairCount++ % PAIR_BATCH_SIZE === 0) yield 0;
    }
  }
}

function* forEachAdjacentPair(
  { first, second }: GroupMatch,
  visitPair: PairVisitor,
): ChunkedTask<void> {
  const entries: { key: string; person: Person; group: PersonGroup }[] = [];
  for (const group of new Set([first, second])) {
    yield* forEachInBatches(
      group.people,
      (person) => entries.push({ key: createFactKey(person), person, group }),
      PAIR_BATCH_SIZE,
    );
  }
  let previous: (typeof entries)[number] | undefined;
  yield* forEachInBatches(
    yield* sortInChunks(entries, compareKeys),
    (entry) => {
      if (previous && (first === second || previous.group !== entry.group)) {
        visitPair(previous.person, entry.person);
      }
      previous = entry;
    },
    PAIR_BATCH_SIZE,
  );
}

function createFactKey(person: Person): string {
  const relativeNames = [...getSpouses(person), ...getParents(person)].map(
    ({ fullName }) => fullName,
  );
  return [
    getBirthDate(person)?.sortKey,
    getDeathDate(person)?.sortKey,
    relativeNames,
    getBirthPlace(person),
  ].join('|');
}
