import type {
  FileProblem,
  FileProblemGroup,
  FileProblemKind,
} from '@/domain/analysis/fileProblems/fileProblemIndex';

export type ProblemRow =
  | { readonly type: 'group'; readonly group: FileProblemGroup }
  | { readonly type: 'problem'; readonly problem: FileProblem }
  | { readonly type: 'unlisted'; readonly count: number };

/** Returns one row for each group, and after each expanded group its problems. */
export function buildProblemRows(
  groups: readonly FileProblemGroup[],
  expandedKinds: readonly FileProblemKind[],
): ProblemRow[] {
  const rows: ProblemRow[] = [];
  for (const group of groups) {
    rows.push({ type: 'group', group });
    if (!expandedKinds.includes(group.kind)) continue;
    const { problems, totalCount } = group;
    for (const problem of problems) rows.push({ type: 'problem', problem });
    const listedCount = problems.reduce((total, { count }) => total + count, 0);
    if (listedCount > 0 && listedCount < totalCount) {
      rows.push({ type: 'unlisted', count: totalCount - listedCount });
    }
  }
  return rows;
}
