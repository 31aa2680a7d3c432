import type { InvertedIndex } from './InvertedIndex';
import { scoreTerm } from './scoreTerm';
import type { Person } from '../../model/records';
import { forEachBatch, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const ENTRY_BATCH_SIZE = 100;
const PERSON_BATCH_SIZE = 5000;

/**
 * Returns the people who have a matching term for each of the folded `words`, with the highest
 * total score first. Equal scores are in name order.
 */
export function* searchBroadly(
  index: InvertedIndex,
  words: readonly string[],
): ChunkedTask<Person[]> {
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
  scoresByWord: readonly Uint8Array[],
): ChunkedTask<Person[]> {
  const peopleByScore: Person[][] = [];
  yield* forEachBatch(people.length, PERSON_BATCH_SIZE, (start, end) => {
    const [firstScores] = scoresByWord;
    for (let position = start; position < end; position++) {
      // The first word rejects most people.
      if (firstScores?.[position] === 0) continue;
      const totalScore = sumScores(scoresByWord, position);
      const person = people[position];
      if (person && totalScore !== null) (peopleByScore[totalScore] ??= []).push(person);
    }
  });
  return peopleByScore.reduceRight((ranking, tiedPeople) => ranking.concat(tiedPeople), []);
}

/** Returns null when a word does not match the person at `position`. */
function sumScores(scoresByWord: readonly Uint8Array[], position: number): number | null {
  let totalScore = 0;
  for (const scores of scoresByWord) {
    const score = scores[position];
    if (!score) return null;
    totalScore += score;
  }
  return totalScore;
}

/** Returns each person's best score for `word`, at their position in the name order. */
function* scorePeople({ people, entries }: InvertedIndex, word: string): ChunkedTask<Uint8Array> {
  const scores = new Uint8Array(people.length);
  yield* forEachBatch(entries.length, ENTRY_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const entry = entries[index];
      const score = entry && scoreTerm(entry.kind, entry.key, word);
      if (!score) continue;
      for (const position of entry.positions) {
        if (score > (scores[position] ?? 0)) scores[position] = score;
      }
    }
  });
  return scores;
}
