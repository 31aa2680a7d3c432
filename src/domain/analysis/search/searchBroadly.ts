import { scoreTerm } from './scoreTerm';
import type { TermEntry, TermIndex } from './termIndex';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/**
 * Returns the people who have a matching term for each of the folded `words`, with the highest
 * total score first. `people` is everyone in the tree, in the order for equal scores.
 */
export function* searchBroadly(
  index: TermIndex,
  people: readonly Person[],
  words: readonly string[],
): ChunkedTask<Person[]> {
  const scoresByWord: Uint8Array[] = [];
  const progressStep = 1 / (words.length + 1);
  for (const word of words) {
    const progress = scoresByWord.length * progressStep;
    const scoreWord = scorePeople(index.entries, word, people.length);
    scoresByWord.push(yield* scaleProgress(scoreWord, progress, progress + progressStep));
  }

  const peopleByScore: Person[][] = [];
  function addPersonIfMatched(person: Person): void {
    let totalScore = 0;
    for (const scores of scoresByWord) {
      const score = scores[person.index];
      if (!score) return;
      totalScore += score;
    }
    (peopleByScore[totalScore] ??= []).push(person);
  }

  yield* scaleProgress(forEachInBatches(people, addPersonIfMatched), 1 - progressStep, 1);
  return peopleByScore.reduceRight((ranking, tiedPeople) => ranking.concat(tiedPeople), []);
}

/** Returns each person's best score for `word`, at `Person.index`. */
function* scorePeople(
  entries: readonly TermEntry[],
  word: string,
  personCount: number,
): ChunkedTask<Uint8Array> {
  const scores = new Uint8Array(personCount);
  yield* forEachInBatches(entries, ({ kind, key, personIndices }) => {
    const score = scoreTerm(kind, key, word);
    if (score === 0) return;
    for (const personIndex of personIndices) {
      if (score > (scores[personIndex] ?? 0)) scores[personIndex] = score;
    }
  });
  return scores;
}
