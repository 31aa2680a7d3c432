import type { InvertedIndex, TermEntry } from './InvertedIndex';
import { searchIndex } from './searchIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';

const ENTRY_BATCH_SIZE = 100;
const PERSON_BATCH_SIZE = 10_000;

/** Returns the people whose name contains all of `foldedWords`, by surname and given name. */
export function* searchPeople(
  tree: FamilyTree,
  foldedWords: readonly string[],
): ChunkedTask<readonly Person[]> {
  const index = yield* scaleProgress(searchIndex.load(tree), 0, 0.95);
  const { people } = index;
  if (foldedWords.length === 0) return people;
  const matchedWordCounts = yield* scaleProgress(countMatchedWords(index, foldedWords), 0.95, 0.95);

  // On Hermes, overwriting a copy is several times faster than `push`.
  const matches = people.concat();
  let matchCount = 0;
  const collectMatches = forEachBatch(people.length, PERSON_BATCH_SIZE, (start, end) => {
    const requiredCount = foldedWords.length;
    for (let sortedIndex = start; sortedIndex < end; sortedIndex++) {
      const person = matchedWordCounts[sortedIndex] === requiredCount && people[sortedIndex];
      if (person) matches[matchCount++] = person;
    }
  });
  yield* scaleProgress(collectMatches, 0.95, 1);
  matches.length = matchCount;
  return matches;
}

/** Returns, in name order, how many of `words` each name contains before the first it lacks. */
function* countMatchedWords(
  { people, entries }: InvertedIndex,
  words: readonly string[],
): ChunkedTask<Int32Array> {
  const matchedWordCounts = new Int32Array(people.length);

  function markMatches({ key, sortedIndices }: TermEntry, word: string, wordIndex: number): void {
    if (!key.includes(word)) return;
    for (const sortedIndex of sortedIndices) {
      if (matchedWordCounts[sortedIndex] === wordIndex)
        matchedWordCounts[sortedIndex] = wordIndex + 1;
    }
  }

  for (const [wordIndex, word] of words.entries()) {
    const visitEntry = (entry: TermEntry): void => markMatches(entry, word, wordIndex);
    yield* forEachInBatches(entries, visitEntry, ENTRY_BATCH_SIZE);
  }
  return matchedWordCounts;
}
