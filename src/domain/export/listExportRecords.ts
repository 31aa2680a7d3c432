import { addDetailCounts, type DetailCounts } from './detailCounts';
import { mapPointers, prepareRecord, type ExportContext, type ExportRecord } from './prepareRecord';
import { memoize } from '../memoize';
import type { SupportingRecord } from '../model/FamilyTree';
import type { RecordLocation } from '../model/RecordLocation';
import type { Person } from '../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';
import { sortInChunks } from '../task/sortInChunks';

/** They describe the original file and its submitter. */
const UNEXPORTED_RECORD_TAGS: ReadonlySet<string> = new Set(['HEAD', 'SUBM', 'SUBN', 'TRLR']);

export interface ExportContent {
  /** In output order: the root, the other people, the families and the supporting records. */
  readonly records: readonly ExportRecord[];
  readonly detailCounts: Readonly<DetailCounts>;
}

export function* listExportRecords(
  context: ExportContext,
  root: Person,
): ChunkedTask<ExportContent> {
  const records = yield* scaleProgress(listBranchRecords(context, root), 0, 0.05);
  const detailCounts = { notes: 0, sources: 0, otherFacts: 0 };
  if (context.redaction?.includesDetails !== false) {
    yield* scaleProgress(appendSupportingRecords(context, records, detailCounts), 0.05, 1);
  }
  return { records, detailCounts };
}

/** Programs open a file at its first person. The rest stay in file order, to decode a chunk once. */
function* listBranchRecords(
  { tree, branch }: ExportContext,
  root: Person,
): ChunkedTask<ExportRecord[]> {
  const records: ExportRecord[] = [root];
  const addingPeople = forEachInBatches(tree.people, (person) => {
    if (person !== root && branch.people.has(person)) records.push(person);
  });
  yield* scaleProgress(addingPeople, 0, 0.7);
  const addingFamilies = forEachInBatches(tree.families, (family) => {
    if (branch.families.has(family)) records.push(family);
  });
  yield* scaleProgress(addingFamilies, 0.7, 1);
  return records;
}

/** Appends the sources, notes, media and repositories that `records` reach after redaction. */
function* appendSupportingRecords(
  context: ExportContext,
  records: ExportRecord[],
  detailCounts: DetailCounts,
): ChunkedTask<void> {
  const visitedRecords = new Set<SupportingRecord>();
  const isOmitted = memoize((record: SupportingRecord) => prepareRecord(context, record) === null);
  let discoveredRecords: SupportingRecord[] = [];

  // A citation of a record that is left out goes with it, and so does what only it points to.
  function visitTarget(target: ExportRecord): string | null {
    if (!isExportable(context, target)) return null;
    if ('tag' in target && context.redaction && isOmitted(target)) return null;
    if ('tag' in target && !visitedRecords.has(target)) {
      visitedRecords.add(target);
      discoveredRecords.push(target);
    }
    return target.xref;
  }

  function visitRecord(record: ExportRecord): void {
    const node = prepareRecord(context, record);
    if (node === null) return;
    if ('tag' in record) records.push(record);
    addDetailCounts(detailCounts, mapPointers(context.tree, node, visitTarget));
  }

  let progress = 0.8;
  yield* scaleProgress(forEachInBatches(records, visitRecord, 1), 0, progress);
  while (discoveredRecords.length > 0) {
    const sorting = sortInChunks(discoveredRecords, compareLocations);
    const sortedRecords = yield* scaleProgress(sorting, progress, progress);
    discoveredRecords = [];
    const endProgress = (progress + 1) / 2;
    yield* scaleProgress(forEachInBatches(sortedRecords, visitRecord, 1), progress, endProgress);
    progress = endProgress;
  }
}

function isExportable({ branch }: ExportContext, record: ExportRecord): boolean {
  if ('tag' in record) return !UNEXPORTED_RECORD_TAGS.has(record.tag);
  return record.kind === 'person' ? branch.people.has(record) : branch.families.has(record);
}

function compareLocations(first: RecordLocation, second: RecordLocation): number {
  return first.chunkIndex - second.chunkIndex || first.characterOffset - second.characterOffset;
}
