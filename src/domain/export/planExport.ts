import { listExportRecords, type ExportContent } from './listExportRecords';
import type { ExportContext, ExportRedaction } from './prepareRecord';
import { selectBranch, type BranchOptions } from './selectBranch';
import { DEFAULT_PRIVACY_OPTIONS, type PrivacyOptions } from '../analysis/privacy/createRedactor';
import type { HiddenReason } from '../analysis/privacy/hiddenPeopleIndex';
import { getCloseXrefIndex, getRedactionIndex } from '../analysis/privacy/redactionIndex';
import type { FamilyTree } from '../model/FamilyTree';
import { createLocalDateKey } from '../model/GedDate';
import type { Person } from '../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

export interface ExportOptions extends BranchOptions, PrivacyOptions {}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  scope: 'both',
  depth: 4,
  includesSpouses: true,
  ...DEFAULT_PRIVACY_OPTIONS,
};

export interface ExportRequest extends ExportOptions {
  readonly root: Person;
  readonly currentDate: Date;
}

/** What an export will hold. The preview shows it, and `writeExport` writes exactly it. */
export interface ExportPlan extends ExportContext, ExportContent {
  readonly request: ExportRequest;
  readonly hiddenCounts: Readonly<Record<HiddenReason, number>>;
}

export function* planExport(tree: FamilyTree, request: ExportRequest): ChunkedTask<ExportPlan> {
  const branch = yield* scaleProgress(selectBranch(request.root, request), 0, 0.05);
  const redaction = request.hidesLivingPeople
    ? yield* scaleProgress(createRedaction(tree, request), 0.05, 0.6)
    : null;
  const context = { tree, branch, redaction };
  const content = yield* scaleProgress(listExportRecords(context, request.root), 0.6, 0.99);

  const hiddenCounts = { living: 0, private: 0 };
  const counting = forEachInBatches([...branch.people], (person) => {
    const reason = redaction?.hiddenPeople.get(person);
    if (reason) hiddenCounts[reason] += 1;
  });
  yield* scaleProgress(counting, 0.99, 1);
  return { ...context, ...content, request, hiddenCounts };
}

function* createRedaction(
  tree: FamilyTree,
  { includesDetails, currentDate }: ExportRequest,
): ChunkedTask<ExportRedaction> {
  const todayKey = createLocalDateKey(currentDate);
  const index = yield* scaleProgress(getRedactionIndex(todayKey).load(tree), 0, 0.7);
  const closeXrefs = includesDetails
    ? yield* scaleProgress(getCloseXrefIndex(todayKey).load(tree), 0.7, 1)
    : new Set<string>();
  return { ...index, includesDetails, closeXrefs };
}
