import { computeNameKeys } from './nameKeys';
import type { Person } from '../../model/records';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { compareKeys } from '../text/compareKeys';

const SPELLING_BATCH_SIZE = 500;
const PERSON_BATCH_SIZE = 10_000;

type NamePart = 'givenName' | 'surname';

interface Spelling {
  readonly id: number;
  readonly name: string;
  /** See `computeNameKeys`. */
  key: string;
  personCount: number;
  lastPersonIndex: number;
}

/** All spellings that have one key. */
interface RankedName {
  mostFrequentSpelling: Spelling;
  personCount: number;
}

export interface NameRanking {
  /** In alphabetical order. */
  readonly names: readonly RankedName[];
  /** For each person, the index of their name in `names`. */
  readonly ranks: Int32Array;
}

/** Ranks the `namePart` of all `people` of a tree. It compares only the distinct spellings. */
export function* rankNames(
  people: readonly Person[],
  namePart: NamePart,
): ChunkedTask<NameRanking> {
  const { spellings, spellingIds } = yield* scaleProgress(countSpellings(people, namePart), 0, 0.4);
  yield* scaleProgress(assignKeys(spellings), 0.4, 0.65);
  const sortedSpellings = yield* scaleProgress(sortInChunks(spellings, compareKeys), 0.65, 0.9);

  const names: RankedName[] = [];
  const ranksBySpellingId = new Int32Array(spellings.length);
  const mergeSpellings = forEachInBatches(sortedSpellings, (spelling) => {
    appendSpelling(names, spelling);
    ranksBySpellingId[spelling.id] = names.length - 1;
  });
  yield* scaleProgress(mergeSpellings, 0.9, 0.95);

  const ranks = new Int32Array(people.length);
  const assignRanks = forEachBatch(people.length, PERSON_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      ranks[index] = ranksBySpellingId[spellingIds[index] ?? 0] ?? 0;
    }
  });
  yield* scaleProgress(assignRanks, 0.95, 1);
  return { names, ranks };
}

/** Returns the distinct spellings, and the id of each person's spelling. */
function* countSpellings(
  people: readonly Person[],
  namePart: NamePart,
): ChunkedTask<{ spellings: Spelling[]; spellingIds: Int32Array }> {
  const spellings: Spelling[] = [];
  const spellingIds = new Int32Array(people.length);
  const spellingsByName = new Map<string, Spelling>();

  function addSpelling(name: string): Spelling {
    const spelling = { id: spellings.length, name, key: '', personCount: 0, lastPersonIndex: 0 };
    spellings.push(spelling);
    spellingsByName.set(name, spelling);
    return spelling;
  }

  yield* forEachInBatches(people, (person) => {
    const name = namePart === 'surname' ? person.surname : person.givenName;
    const spelling = spellingsByName.get(name) ?? addSpelling(name);
    spelling.personCount += 1;
    spelling.lastPersonIndex = person.index;
    spellingIds[person.index] = spelling.id;
  });
  return { spellings, spellingIds };
}

function assignKeys(spellings: readonly Spelling[]): ChunkedTask<void> {
  return forEachBatch(spellings.length, SPELLING_BATCH_SIZE, (startIndex, endIndex) => {
    const batch = spellings.slice(startIndex, endIndex);
    const keys = computeNameKeys(batch.map((spelling) => spelling.name));
    for (const spelling of batch) spelling.key = keys[spelling.id - startIndex] ?? '';
  });
}

/** Adds `spelling` to the last of `names` if it has the same key, and as a new name otherwise. */
function appendSpelling(names: RankedName[], spelling: Spelling): void {
  const lastName = names[names.length - 1];
  if (lastName?.mostFrequentSpelling.key !== spelling.key) {
    names.push({ mostFrequentSpelling: spelling, personCount: spelling.personCount });
    return;
  }
  lastName.personCount += spelling.personCount;
  if (isMoreFrequent(spelling, lastName.mostFrequentSpelling)) {
    lastName.mostFrequentSpelling = spelling;
  }
}

/** A tie goes to the spelling that reaches the count earlier in the file. */
function isMoreFrequent(spelling: Spelling, other: Spelling): boolean {
  return spelling.personCount === other.personCount
    ? spelling.lastPersonIndex < other.lastPersonIndex
    : spelling.personCount > other.personCount;
}
