import { listExportRecords } from './listExportRecords';
import type { ExportContext, ExportRecord } from './prepareRecord';
import { selectBranch, type Branch, type BranchOptions } from './selectBranch';
import { findNearbyGivenNames } from '../analysis/privacy/findNearbyGivenNames';
import type { HiddenReason } from '../analysis/privacy/hiddenPeopleIndex';
import { NameSet } from '../analysis/privacy/NameSet';
import { getRedactionIndex } from '../analysis/privacy/redactionIndex';
import type { Redaction } from '../analysis/privacy/redactRecord';
import type { FamilyTree } from '../model/FamilyTree';
import type { Person } from '../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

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
  const records = yield* scaleProgress(listExportRecords(context, request.root), 0.6, 0.99);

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
  const index = yield* scaleProgress(indexing, 0, 0.9);

  const visiblePeople: Person[] = [];
  const visibleNames = new NameSet();
  function addIfVisible(person: Person): void {
    if (index.hiddenPeople.has(person)) return;
    visiblePeople.push(person);
    visibleNames.addPerson(person);
  }
  yield* scaleProgress(
    forEachInBatches([...branch.people], addIfVisible, NAME_BATCH_SIZE),
    0.9,
    0.92,
  );

  const nameSearch = findNearbyGivenNames(tree, [...visiblePeople, ...branch.families], index);
  const nearbyGivenNames = yield* scaleProgress(nameSearch, 0.92, 1);
  return { ...index, tree, visibleNames, nearbyGivenNames };
}
