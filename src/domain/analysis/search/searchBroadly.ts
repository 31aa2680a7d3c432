import type { InvertedIndex, TermEntry } from './InvertedIndex';
import { scoreTerm } from './scoreTerm';
import type { Person } from '../../model/records';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';

const ENTRY_BATCH_SIZE = 100;
const PERSON_BATCH_SIZE = 5000;

/**
 * Returns the people who have a matching term for each of the folded `words`, with the highest
 * total score first. Equal scores are in name order.
 */
export function* searchBroadly(
  index: InvertedIndex,
  words: readonly string[],
): ChunkedTask<readonly Person[]> {
  if (words.length === 0) return index.people;
  const scoresByWord: Uint8Array[] = [];
  const progressStep = 1 / (words.length + 1);
  for (const word of words) {
    const progress = scoresByWord.length * progressStep;
    const scoreWord = scorePeople(index, word);
    scoresByWord.push(yield* scaleProgress(scoreWord, progress, progress + progressStep));
  }

  return yield* scaleProgress(rankPeople(index.people, scoresByWord), 1 - progressStep, 1);
}

function* rankPeople(
  people: readonly Person[],
  [firstScores, ...otherScores]: readonly Uint8Array[],
): ChunkedTask<Person[]> {
  const peopleByScore: Person[][] = [];
  yield* forEachBatch(people.length, PERSON_BATCH_SIZE, (startIndex, endIndex) => {
    for (let sortedIndex = startIndex; sortedIndex < endIndex; sortedIndex++) {
      let totalScore = firstScores?.[sortedIndex];
      for (let index = 0; totalScore && index < otherScores.length; index++) {
        const score = otherScores[index]?.[sortedIndex];
        totalScore = score ? totalScore + score : 0;
      }
      if (!totalScore) continue;
      const person = people[sortedIndex];
      const tiedPeople = (peopleByScore[totalScore] ??= []);
      // On Hermes, an assignment is faster than `push`.
      if (person) tiedPeople[tiedPeople.length] = person;
    }
  });
  return peopleByScore.reduceRight((ranking, tiedPeople) => ranking.concat(tiedPeople), []);
}

/** Returns each person's best score for `word`, at their index in the name order. */
function* scorePeople({ people, entries }: InvertedIndex, word: string): ChunkedTask<Uint8Array> {
  const entriesByScore = yield* groupEntriesByScore(entries, word);
  const scores = new Uint8Array(people.length);
  // The scores ascend, so the last one written for a person is their best.
  for (const [score, tiedEntries = []] of entriesByScore.entries()) {
    const visitEntry = (entry: TermEntry): void => setScores(scores, entry, score);
    yield* scaleProgress(forEachInBatches(tiedEntries, visitEntry, ENTRY_BATCH_SIZE), 1, 1);
  }
  return scores;
}

/** Returns a sparse array of the entries that match `word`, indexed by their score. */
function* groupEntriesByScore(
  entries: readonly TermEntry[],
  word: string,
): ChunkedTask<(TermEntry[] | undefined)[]> {
  const entriesByScore: TermEntry[][] = [];
  yield* forEachBatch(entries.length, ENTRY_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const entry = entries[index];
      const score = entry && scoreTerm(entry.kind, entry.key, word);
      if (score) (entriesByScore[score] ??= []).push(entry);
    }
  });
  return entriesByScore;
}

function setScores(scores: Uint8Array, { sortedIndices }: TermEntry, score: number): void {
  for (const sortedIndex of sortedIndices) scores[sortedIndex] = score;
}
