import { createEntryGetter, type InvertedIndex, type TermEntry } from './InvertedIndex';
import { listNameWords } from './searchTerms';
import type { FamilyTree } from '../../model/FamilyTree';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { nameOrderIndex } from '../surnames/surnameIndex';

export interface SearchIndex extends InvertedIndex {
  /** The number of words in the full name of each of `people`. */
  readonly wordCounts: Int32Array;
}

/** The inverted index of the name search: one entry for each distinct word of the primary names. */
export const searchIndex = defineTreeIndex(buildSearchIndex);

function* buildSearchIndex(tree: FamilyTree): ChunkedTask<SearchIndex> {
  const { people, sortedIndices } = yield* scaleProgress(nameOrderIndex.load(tree), 0, 0.55);
  const entries: TermEntry[] = [];
  const wordCounts = new Int32Array(people.length);
  const getEntry = createEntryGetter('name', entries);
  const addPeople = forEachInBatches(tree.people, (person) => {
    const sortedIndex = sortedIndices[person.index] ?? 0;
    const words = listNameWords(person);
    wordCounts[sortedIndex] = words.length - (person.nameDetails?.otherWords.length ?? 0);
    for (const word of words) getEntry(word).sortedIndices.push(sortedIndex);
  });
  yield* scaleProgress(addPeople, 0.55, 1);
  return { people, entries, wordCounts };
}
