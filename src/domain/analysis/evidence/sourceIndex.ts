import { findCitationNodes } from './findCitationNodes';
import { forEachSourceUse, type LinkedCitations, type SourceUse } from './forEachSourceUse';
import { getSourceLabel, type SourceLabel } from './readSource';
import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import type { LineReader } from '../../gedcom/lines/LineReader';
import { readNode } from '../../gedcom/lines/readNode';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { Family, GedEvent, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { defineTreeIndex } from '../../task/TreeIndex';
import { compareKeys } from '../../text/compareKeys';
import { filterByWords } from '../../text/filterByWords';
import { foldText } from '../../text/foldText';

const LEADING_PUNCTUATION = /^[\s"'([]+/;
/** Sorts after every title. */
const UNTITLED_KEY = '\uffff';
const RECORD_BATCH_SIZE = 5;

export interface SourceEntry extends SourceLabel {
  readonly xref: string;
  /** The folded title and author, for sorting and search. */
  readonly key: string;
  readonly uses: SourceUse[];
}

interface SourceIndex {
  /** Sorted by title. */
  readonly entries: readonly SourceEntry[];
  readonly keys: readonly string[];
  readonly entriesByXref: ReadonlyMap<string, SourceEntry>;
  /** The events with a citation of any form. Null if no person or family has a citation. */
  readonly citedEvents: ReadonlySet<GedEvent> | null;
}

export const sourceIndex = defineTreeIndex(buildSourceIndex);

/** Returns the sources whose title or author contains all of the folded `words`. */
export function* searchSources(
  tree: FamilyTree,
  words: readonly string[],
): ChunkedTask<readonly SourceEntry[]> {
  const { entries, keys } = yield* scaleProgress(sourceIndex.load(tree), 0, 0.99);
  return yield* scaleProgress(filterByWords(entries, keys, words), 0.99, 1);
}

function* buildSourceIndex(tree: FamilyTree): ChunkedTask<SourceIndex> {
  const entriesByXref = new Map<string, SourceEntry>();
  const linkedCitations: LinkedCitations = { recordTags: new Set(), sourceXrefsByXref: new Map() };
  let citedEvents: Set<GedEvent> | null = null;

  function addEntry(record: SupportingRecord): void {
    if (record.tag !== 'SOUR') return;
    const label = getSourceLabel(readRecord(tree, record));
    entriesByXref.set(record.xref, {
      ...label,
      xref: record.xref,
      key: createKey(label),
      uses: [],
    });
  }

  function addLinkedCitations(reader: LineReader, { tag, xref }: SupportingRecord): void {
    if (tag === 'SOUR') return;
    const sourceXrefs = findCitationNodes(readNode(reader)).map(({ pointer }) => pointer);
    if (sourceXrefs.length === 0) return;
    linkedCitations.recordTags.add(tag);
    linkedCitations.sourceXrefsByXref.set(xref, sourceXrefs);
  }

  function addUses(reader: LineReader, record: Person | Family): void {
    forEachSourceUse(reader, record, linkedCitations, (sourceXref, use) => {
      citedEvents ??= new Set();
      if (typeof use.subject === 'object') citedEvents.add(use.subject);
      if (sourceXref !== null) entriesByXref.get(sourceXref)?.uses.push(use);
    });
  }

  const supportingRecords = [...tree.supportingRecordsByXref.values()];
  yield* scaleProgress(forEachInBatches(supportingRecords, addEntry, RECORD_BATCH_SIZE), 0, 0.1);
  const linkScan = forEachMatchingRecord(tree, supportingRecords, ['SOUR'], addLinkedCitations);
  yield* scaleProgress(linkScan, 0.1, 0.2);
  const tags = ['SOUR', ...linkedCitations.recordTags];
  const peopleScan = forEachMatchingRecord(tree, tree.people, tags, addUses);
  yield* scaleProgress(peopleScan, 0.2, 0.8);
  const familyScan = forEachMatchingRecord(tree, tree.families, tags, addUses);
  yield* scaleProgress(familyScan, 0.8, 0.95);
  const sorting = sortInChunks([...entriesByXref.values()], compareKeys);
  const entries = yield* scaleProgress(sorting, 0.95, 1);
  return { entries, keys: entries.map(({ key }) => key), entriesByXref, citedEvents };
}

function createKey({ title, author }: SourceLabel): string {
  return foldText(`${title ?? UNTITLED_KEY}\n${author ?? ''}`).replace(LEADING_PUNCTUATION, '');
}
