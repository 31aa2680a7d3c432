import { createEntryGetter, type InvertedIndex, type TermEntry } from './InvertedIndex';
import { createTermScorer, MIN_NAME_SCORE } from './scoreTerm';
import type { TermIndex } from './termIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import {
  forEachBatch,
  forEachInBatches,
  scaleProgress,
  type ChunkedTask,
} from '../../task/ChunkedTask';

const ENTRY_BATCH_SIZE = 100;
const NOTE_BATCH_SIZE = 20;
const PERSON_BATCH_SIZE = 5000;

/** The text of each of the user's notes, by the xref of its person. */
export type UserNotes = ReadonlyMap<string, string>;

/** Each has the highest total score first. Equal scores are in name order. */
interface BroadMatches {
  /** The people who match every word in a name. */
  readonly names: readonly Person[];
  readonly facts: readonly Person[];
}

/** Returns the people who have a matching term for each of `words`, which must not be empty. */
export function* searchBroadly(
  tree: FamilyTree,
  { people, entries, sortedIndices }: TermIndex,
  userNotes: UserNotes,
  words: readonly string[],
): ChunkedTask<BroadMatches> {
  const index = { people, entries: entries.concat() };
  const getNoteEntry = createEntryGetter('userNote', index.entries);
  function addUserNote([xref, text]: [string, string]): void {
    const person = tree.peopleByXref.get(xref);
    if (person) getNoteEntry(text).sortedIndices.push(sortedIndices[person.index] ?? 0);
  }
  yield* scaleProgress(forEachInBatches([...userNotes], addUserNote, NOTE_BATCH_SIZE), 0, 0);

  const scoresByWord: Uint8Array[] = [];
  const progressStep = 1 / (words.length + 1);
  for (const word of words) {
    const progress = scoresByWord.length * progressStep;
    const scoreWord = scorePeople(index, word);
    scoresByWord.push(yield* scaleProgress(scoreWord, progress, progress + progressStep));
  }

  return yield* scaleProgress(rankPeople(people, scoresByWord), 1 - progressStep, 1);
}

function* rankPeople(
  people: readonly Person[],
  [firstScores, ...otherScores]: readonly Uint8Array[],
): ChunkedTask<BroadMatches> {
  const namesByScore: Person[][] = [];
  const factsByScore: Person[][] = [];
  yield* forEachBatch(people.length, PERSON_BATCH_SIZE, (startIndex, endIndex) => {
    for (let sortedIndex = startIndex; sortedIndex < endIndex; sortedIndex++) {
      let totalScore = firstScores?.[sortedIndex] ?? 0;
      let lowestScore = totalScore;
      for (let index = 0; lowestScore > 0 && index < otherScores.length; index++) {
        const score = otherScores[index]?.[sortedIndex] ?? 0;
        totalScore += score;
        if (score < lowestScore) lowestScore = score;
      }
      if (lowestScore === 0) continue;
      const person = people[sortedIndex];
      const peopleByScore = lowestScore >= MIN_NAME_SCORE ? namesByScore : factsByScore;
      const tiedPeople = (peopleByScore[totalScore] ??= []);
      // On Hermes, an assignment is faster than `push`.
      if (person) tiedPeople[tiedPeople.length] = person;
    }
  });
  return { names: joinFromHighestScore(namesByScore), facts: joinFromHighestScore(factsByScore) };
}

function joinFromHighestScore(peopleByScore: readonly Person[][]): Person[] {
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
  const scoreTerm = createTermScorer(word);
  const entriesByScore: TermEntry[][] = [];
  yield* forEachBatch(entries.length, ENTRY_BATCH_SIZE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const entry = entries[index];
      const score = entry && scoreTerm(entry.kind, entry.key);
      if (score) (entriesByScore[score] ??= []).push(entry);
    }
  });
  return entriesByScore;
}

function setScores(scores: Uint8Array, { sortedIndices }: TermEntry, score: number): void {
  for (const sortedIndex of sortedIndices) scores[sortedIndex] = score;
}
