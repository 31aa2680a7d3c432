import { mapPointers, prepareRecord, type ExportContext, type ExportRecord } from './prepareRecord';
import { selectBranch, type Branch, type BranchOptions } from '../../analysis/branch/selectBranch';
import type { HiddenReason } from '../../analysis/privacy/hiddenPeopleIndex';
import { NameSet } from '../../analysis/privacy/NameSet';
import { getRedactionIndex } from '../../analysis/privacy/redactionIndex';
import type { Redaction } from '../../analysis/privacy/redactRecord';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { RecordLocation } from '../../model/RecordLocation';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';

/** They describe the original file and its submitter. */
const UNEXPORTED_RECORD_TAGS: ReadonlySet<string> = new Set(['HEAD', 'SUBM', 'SUBN', 'TRLR']);
const NAME_BATCH_SIZE = 100;

export interface ExportOptions extends BranchOptions {
  readonly hidesLivingPeople: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  scope: 'both',
  depth: 4,
  includesSpouses: true,
  hidesLivingPeople: true,
};

export interface ExportRequest extends ExportOptions {
  readonly root: Person;
  readonly currentDate: Date;
}

/** What an export will hold. The preview shows it, and `writeExport` writes exactly it. */
export interface ExportPlan extends ExportContext {
  readonly request: ExportRequest;
  /** In output order: the root, the other people, the families and the supporting records. */
  readonly records: readonly ExportRecord[];
  readonly sourceCount: number;
  readonly hiddenCounts: Readonly<Record<HiddenReason, number>>;
}

export function* planExport(tree: FamilyTree, request: ExportRequest): ChunkedTask<ExportPlan> {
  const branch = yield* scaleProgress(selectBranch(request.root, request), 0, 0.05);
  const redaction = request.hidesLivingPeople
    ? yield* scaleProgress(createRedaction(tree, branch, request.currentDate), 0.05, 0.6)
    : null;
  const context = { tree, branch, redaction };
  const records = yield* scaleProgress(listBranchRecords(context, request.root), 0.6, 0.62);
  yield* scaleProgress(appendSupportingRecords(context, records), 0.62, 0.99);

  let sourceCount = 0;
  const hiddenCounts = { living: 0, private: 0 };
  const counting = forEachInBatches(records, (record) => {
    if ('tag' in record) {
      if (record.tag === 'SOUR') sourceCount += 1;
    } else if (record.kind === 'person') {
      const reason = redaction?.hiddenPeople.get(record);
      if (reason) hiddenCounts[reason] += 1;
    }
  });
  yield* scaleProgress(counting, 0.99, 1);
  return { ...context, request, records, sourceCount, hiddenCounts };
}

function* createRedaction(
  tree: FamilyTree,
  branch: Branch,
  currentDate: Date,
): ChunkedTask<Redaction> {
  const indexing = getRedactionIndex(currentDate.getFullYear()).load(tree);
  const index = yield* scaleProgress(indexing, 0, 0.95);
  const visibleNames = new NameSet();
  function addVisibleName(person: Person): void {
    if (branch.people.has(person) && !index.hiddenPeople.has(person))
      visibleNames.addPerson(person);
  }
  yield* scaleProgress(forEachInBatches(tree.people, addVisibleName, NAME_BATCH_SIZE), 0.95, 1);
  return { ...index, tree, visibleNames };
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
): ChunkedTask<void> {
  const visitedRecords = new Set<SupportingRecord>();
  let discoveredRecords: SupportingRecord[] = [];

  function visitTarget(target: ExportRecord): string | null {
    if (!isExportable(context, target)) return null;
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
    mapPointers(context.tree, node, visitTarget);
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

function isExportable({ branch, redaction }: ExportContext, record: ExportRecord): boolean {
  if ('tag' in record) {
    const isRestricted = redaction?.restrictedSupportingRecords.has(record);
    return !isRestricted && !UNEXPORTED_RECORD_TAGS.has(record.tag);
  }
  return record.kind === 'person' ? branch.people.has(record) : branch.families.has(record);
}

function compareLocations(first: RecordLocation, second: RecordLocation): number {
  return first.chunkIndex - second.chunkIndex || first.characterOffset - second.characterOffset;
}
