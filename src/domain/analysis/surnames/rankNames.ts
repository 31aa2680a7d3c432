import type { Spelling, SpellingTable } from './countSpellings';
import { computeNameKey } from './nameKeys';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import type { SortColumn } from '../../task/sortIndicesByKeys';
import { compareKeys } from '../../text/compareKeys';

const SPELLING_BATCH_SIZE = 500;
const PERSON_BATCH_SIZE = 10_000;

/** Spellings with equal keys have one rank. Ranks are in alphabetical order, from 0. */
export interface NameRanking {
  /** The most frequent spelling of each rank. */
  readonly mainSpellings: readonly Spelling[];
  /** The rank of each person, at `Person.index`, and the number of people of each rank. */
  readonly ranks: SortColumn;
}

/** Ranks the names of all people by sorting only the distinct spellings. */
export function* rankNames({ spellings, spellingIds }: SpellingTable): ChunkedTask<NameRanking> {
  yield* scaleProgress(assignKeys(spellings), 0, 0.4);
  const sortedSpellings = yield* scaleProgress(sortInChunks(spellings, compareKeys), 0.4, 0.9);

  const mainSpellings: Spelling[] = [];
  const personCounts = new Int32Array(spellings.length);
  const ranksBySpellingId = new Int32Array(spellings.length);
  const mergeSpellings = forEachInBatches(sortedSpellings, (spelling) => {
    const rank = mergeSpelling(mainSpellings, spelling);
    ranksBySpellingId[spelling.id] = rank;
    personCounts[rank] = (personCounts[rank] ?? 0) + spelling.personCount;
  });
  yield* scaleProgress(mergeSpellings, 0.9, 0.95);

  const ranks = new Int32Array(spellingIds.length);
  const assignRanks = forEachBatch(
    spellingIds.length,
    PERSON_BATCH_SIZE,
    (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        ranks[index] = ranksBySpellingId[spellingIds[index] ?? 0] ?? 0;
      }
    },
  );
  yield* scaleProgress(assignRanks, 0.95, 1);
  return { mainSpellings, ranks: { keys: ranks, itemCounts: personCounts } };
}

function assignKeys(spellings: readonly Spelling[]): ChunkedTask<void> {
  const assignKey = (spelling: Spelling): void => {
    spelling.key = computeNameKey(spelling.name);
  };
  return forEachInBatches(spellings, assignKey, SPELLING_BATCH_SIZE);
}

/** Returns the rank of `spelling`: the last of `mainSpellings` for an equal key, else a new one. */
function mergeSpelling(mainSpellings: Spelling[], spelling: Spelling): number {
  const lastRank = mainSpellings.length - 1;
  const lastSpelling = mainSpellings[lastRank];
  if (lastSpelling?.key !== spelling.key) {
    mainSpellings.push(spelling);
    return lastRank + 1;
  }
  if (isMoreFrequent(spelling, lastSpelling)) mainSpellings[lastRank] = spelling;
  return lastRank;
}

/** A tie goes to the spelling that reaches the count earlier in the file. */
function isMoreFrequent(spelling: Spelling, other: Spelling): boolean {
  return spelling.personCount === other.personCount
    ? spelling.lastPersonIndex < other.lastPersonIndex
    : spelling.personCount > other.personCount;
}
