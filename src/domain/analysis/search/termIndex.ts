import { collectOtherNames } from './collectOtherNames';
import { createEntryGetter, type InvertedIndex, type TermEntry } from './InvertedIndex';
import { readRecordTexts, TEXT_TAGS } from './recordTexts';
import { searchIndex } from './searchIndex';
import { forEachModelTerm, getTextKind } from './searchTerms';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import type { LineReader } from '../../gedcom/lines/LineReader';
import { NOTE_TAGS } from '../../gedcom/noteTags';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { getRecordPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { defineTreeIndex } from '../../task/TreeIndex';
import { nameOrderIndex } from '../surnames/surnameIndex';

const PERSON_BATCH_SIZE = 100;
/** The people of one block are indexed completely before the next, for the partial searches. */
const BLOCK_SIZE = 2000;

export interface TermIndex extends InvertedIndex {
  readonly entries: TermEntry[];
  /** The index of each person in `people`, at `Person.index`. */
  readonly sortedIndices: Int32Array;
  readonly otherNamesByPerson: ReadonlyMap<Person, readonly string[]>;
}

/**
 * The entries of the name search, to which the build of `termIndex` adds its own. A search of it
 * during that build finds some of the final matches, and nothing else.
 */
export const partialTermIndex = defineTreeIndex(startTermIndex);

/** The inverted index of the broader search, which extends that of the name search. */
export const termIndex = defineTreeIndex(completeTermIndex);

function* startTermIndex(tree: FamilyTree): ChunkedTask<TermIndex> {
  const { people, entries } = yield* scaleProgress(searchIndex.load(tree), 0, 0.7);
  const { sortedIndices } = yield* scaleProgress(nameOrderIndex.load(tree), 0.7, 0.7);
  const otherNamesByPerson = yield* scaleProgress(collectOtherNames(tree), 0.7, 1);
  return { people, entries: entries.concat(), sortedIndices, otherNamesByPerson };
}

function* completeTermIndex(tree: FamilyTree): ChunkedTask<TermIndex> {
  const index = yield* scaleProgress(partialTermIndex.load(tree), 0, 0);
  const { entries, sortedIndices, otherNamesByPerson } = index;
  const entryGetters = {
    otherName: createEntryGetter('otherName', entries),
    spouseSurname: createEntryGetter('spouseSurname', entries),
    year: createEntryGetter('year', entries),
    possibleYear: createEntryGetter('possibleYear', entries),
    place: createEntryGetter('place', entries),
    fact: createEntryGetter('fact', entries),
    detail: createEntryGetter('detail', entries),
    note: createEntryGetter('note', entries),
  };
  const sharedNotes = yield* scaleProgress(addSharedNotes(tree, entryGetters.note), 0, 0.05);

  function addModelTerms(person: Person): void {
    const sortedIndex = sortedIndices[person.index] ?? 0;
    forEachModelTerm(person, otherNamesByPerson.get(person) ?? [], ({ kind, text }) => {
      entryGetters[kind](text).sortedIndices.push(sortedIndex);
    });
  }

  function addRecordTexts(reader: LineReader, record: Person | Family): void {
    for (const { label, value, pointer } of readRecordTexts(reader)) {
      const getEntry = entryGetters[getTextKind(label)];
      const entry = pointer ? sharedNotes.get(pointer) : getEntry(convertToPlainText(value));
      for (const person of getRecordPeople(record)) {
        entry?.sortedIndices.push(sortedIndices[person.index] ?? 0);
      }
    }
  }

  function* addPeople(): ChunkedTask<void> {
    for (let startIndex = 0; startIndex < tree.people.length; startIndex += BLOCK_SIZE) {
      const block = tree.people.slice(startIndex, startIndex + BLOCK_SIZE);
      const progress = startIndex / tree.people.length;
      const addTerms = forEachInBatches(block, addModelTerms, PERSON_BATCH_SIZE);
      yield* scaleProgress(addTerms, progress, progress);
      const addTexts = forEachMatchingRecord(tree, block, TEXT_TAGS, addRecordTexts);
      yield* scaleProgress(addTexts, progress, progress + block.length / tree.people.length);
    }
  }

  yield* scaleProgress(addPeople(), 0.05, 0.9);
  const addFamilies = forEachMatchingRecord(tree, tree.families, TEXT_TAGS, addRecordTexts);
  yield* scaleProgress(addFamilies, 0.9, 1);
  return index;
}

/** Returns the entry of each NOTE and SNOTE record by its xref, as yet without people. */
function* addSharedNotes(
  tree: FamilyTree,
  getEntry: (text: string) => TermEntry,
): ChunkedTask<Map<string, TermEntry>> {
  const entriesByXref = new Map<string, TermEntry>();
  const records = [...tree.supportingRecordsByXref.values()];
  const selectNotes = filterInBatches(records, ({ tag }) => NOTE_TAGS.includes(tag));
  yield* forEachRecord(tree, yield* scaleProgress(selectNotes, 0, 0), ({ value }, { xref }) => {
    entriesByXref.set(xref, getEntry(convertToPlainText(value)));
  });
  return entriesByXref;
}
