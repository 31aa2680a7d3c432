import type { Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

export interface Spelling {
  /** Index in `SpellingTable.spellings`. */
  readonly id: number;
  readonly name: string;
  /** Empty until `rankNames` assigns it. See `computeNameKey`. */
  key: string;
  personCount: number;
  lastPersonIndex: number;
}

/** The distinct spellings of one name part. */
export interface SpellingTable {
  readonly spellings: Spelling[];
  readonly spellingsByName: Map<string, Spelling>;
  /** The id of each person's spelling, at `Person.index`. */
  readonly spellingIds: Int32Array;
}

/** `people` is everyone in a tree. */
export function* countSpellings(
  people: readonly Person[],
): ChunkedTask<{ givenNames: SpellingTable; surnames: SpellingTable }> {
  const givenNames = createSpellingTable(people.length);
  const surnames = createSpellingTable(people.length);
  yield* forEachInBatches(people, ({ givenName, surname, index }) => {
    countName(givenNames, givenName, index);
    countName(surnames, surname, index);
  });
  return { givenNames, surnames };
}

function createSpellingTable(personCount: number): SpellingTable {
  return { spellings: [], spellingsByName: new Map(), spellingIds: new Int32Array(personCount) };
}

function countName(table: SpellingTable, name: string, personIndex: number): void {
  const spelling = table.spellingsByName.get(name) ?? addSpelling(table, name);
  spelling.personCount += 1;
  spelling.lastPersonIndex = personIndex;
  table.spellingIds[personIndex] = spelling.id;
}

function addSpelling({ spellings, spellingsByName }: SpellingTable, name: string): Spelling {
  const spelling = { id: spellings.length, name, key: '', personCount: 0, lastPersonIndex: 0 };
  spellings.push(spelling);
  spellingsByName.set(name, spelling);
  return spelling;
}
