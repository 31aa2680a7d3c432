import { createHiddenRelativeFinder, type HiddenRelativeFinder } from './closeRelatives';
import { collectHiddenNames, type HiddenNames } from './hiddenNames';
import { getHiddenPeopleIndex, type HiddenPeople } from './hiddenPeopleIndex';
import { readRecordText } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

const POINTER = /@[^@\n]+@/g;
/** Reading a record may decode a chunk. */
const RECORD_BATCH_SIZE = 8;

export interface RedactionIndex {
  readonly tree: FamilyTree;
  readonly hiddenPeople: HiddenPeople;
  readonly hiddenNames: HiddenNames;
  readonly findHiddenRelatives: HiddenRelativeFinder;
}

/** Covers the whole file, because a person outside a branch or a chart can be named inside it. */
export const getRedactionIndex = defineKeyedTreeIndex(buildRedactionIndex);

/** The xrefs of the notes, sources and media of hidden people and their close relatives. */
export const getCloseXrefIndex = defineKeyedTreeIndex(findCloseXrefs);

function* buildRedactionIndex(tree: FamilyTree, todayKey: number): ChunkedTask<RedactionIndex> {
  const hiddenPeople = yield* scaleProgress(getHiddenPeopleIndex(todayKey).load(tree), 0, 0.6);
  const hiddenNames = yield* scaleProgress(collectHiddenNames(tree, hiddenPeople), 0.6, 1);
  const findHiddenRelatives = createHiddenRelativeFinder(hiddenPeople, hiddenNames);
  return { tree, hiddenPeople, hiddenNames, findHiddenRelatives };
}

function* findCloseXrefs(tree: FamilyTree, todayKey: number): ChunkedTask<ReadonlySet<string>> {
  const index = yield* scaleProgress(getRedactionIndex(todayKey).load(tree), 0, 0);
  const xrefs = new Set<string>();
  if (tree.supportingRecordsByXref.size === 0 || index.hiddenPeople.size === 0) return xrefs;

  function addXrefs(record: Person | Family): void {
    const isHidden = record.kind === 'person' && index.hiddenPeople.has(record);
    if (!isHidden && index.findHiddenRelatives(record).length === 0) return;
    for (const xref of readRecordText(tree, record).match(POINTER) ?? []) {
      if (tree.supportingRecordsByXref.has(xref)) xrefs.add(xref);
    }
  }
  yield* scaleProgress(forEachInBatches(tree.people, addXrefs, RECORD_BATCH_SIZE), 0, 0.7);
  yield* scaleProgress(forEachInBatches(tree.families, addXrefs, RECORD_BATCH_SIZE), 0.7, 1);
  return xrefs;
}
