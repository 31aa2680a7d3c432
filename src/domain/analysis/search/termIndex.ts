import { collectOtherNames } from './collectOtherNames';
import { createEntryGetter, type InvertedIndex } from './InvertedIndex';
import { searchIndex } from './searchIndex';
import { forEachBroadTerm } from './searchTerms';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { nameOrderIndex } from '../surnames/surnameIndex';

const PERSON_BATCH_SIZE = 100;

export interface TermIndex extends InvertedIndex {
  readonly otherNamesByPerson: ReadonlyMap<Person, readonly string[]>;
}

/** The inverted index of the broader search, which extends that of the name search. */
export const termIndex = defineTreeIndex(buildTermIndex);

function* buildTermIndex(tree: FamilyTree): ChunkedTask<TermIndex> {
  const { people, sortedIndices } = yield* scaleProgress(nameOrderIndex.load(tree), 0, 0.15);
  const nameIndex = yield* scaleProgress(searchIndex.load(tree), 0.15, 0.3);
  const otherNamesByPerson = yield* scaleProgress(collectOtherNames(tree), 0.3, 0.4);
  const entries = nameIndex.entries.concat();
  const entryGetters = {
    otherName: createEntryGetter('otherName', entries),
    spouseSurname: createEntryGetter('spouseSurname', entries),
    year: createEntryGetter('year', entries),
    possibleYear: createEntryGetter('possibleYear', entries),
    place: createEntryGetter('place', entries),
  };

  function addPerson(person: Person): void {
    const sortedIndex = sortedIndices[person.index] ?? 0;
    forEachBroadTerm(person, otherNamesByPerson.get(person) ?? [], ({ kind, text }) => {
      entryGetters[kind](text).sortedIndices.push(sortedIndex);
    });
  }

  yield* scaleProgress(forEachInBatches(tree.people, addPerson, PERSON_BATCH_SIZE), 0.4, 1);
  return { people, entries, otherNamesByPerson };
}
