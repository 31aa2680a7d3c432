import { createEntryGetter, type InvertedIndex, type TermEntry } from './InvertedIndex';
import { listNameWords } from './searchTerms';
import type { FamilyTree } from '../../model/FamilyTree';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { nameOrderIndex } from '../surnames/surnameIndex';

/** The inverted index of the name search: one entry for each distinct word of the primary names. */
export const searchIndex = defineTreeIndex(buildSearchIndex);

function* buildSearchIndex(tree: FamilyTree): ChunkedTask<InvertedIndex> {
  const { people, sortedIndices } = yield* scaleProgress(nameOrderIndex.load(tree), 0, 0.55);
  const entries: TermEntry[] = [];
  const getEntry = createEntryGetter('name', entries);
  const addPeople = forEachInBatches(tree.people, (person) => {
    const sortedIndex = sortedIndices[person.index] ?? 0;
    for (const word of listNameWords(person)) getEntry(word).sortedIndices.push(sortedIndex);
  });
  yield* scaleProgress(addPeople, 0.55, 1);
  return { people, entries };
}
