import type { Anniversary } from '@/domain/analysis/anniversaries/Anniversary';
import { findUpcomingAnniversaries } from '@/domain/analysis/anniversaries/findAnniversaries';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { splitDateKey } from '@/domain/model/GedDate';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';

const ROW_BATCH_SIZE = 5000;

export interface Month {
  readonly year: number;
  readonly month: number;
  /** The month's own index in `MonthRows.rows`. */
  readonly rowIndex: number;
}

export type MonthRow = Month | Anniversary;

export interface MonthRows {
  /** Each month that has anniversaries, followed by them. */
  readonly rows: readonly MonthRow[];
  readonly months: readonly Month[];
}

export function isMonth(row: MonthRow): row is Month {
  return 'rowIndex' in row;
}

export function* buildMonthRows(
  tree: FamilyTree,
  members: ScopeMembers,
  todayKey: number,
  isCelebratedOnly: boolean,
): ChunkedTask<MonthRows> {
  const search = findUpcomingAnniversaries(tree, members, todayKey, { isCelebratedOnly });
  const anniversaries = yield* scaleProgress(search, 0, 0.95);
  const rows: MonthRow[] = [];
  const months: Month[] = [];

  function addRow(anniversary: Anniversary): void {
    const { year, month } = splitDateKey(anniversary.dateKey);
    const lastMonth = months.at(-1);
    if (lastMonth?.month !== month || lastMonth.year !== year) {
      const header = { year, month, rowIndex: rows.length };
      months.push(header);
      rows.push(header);
    }
    rows.push(anniversary);
  }

  yield* scaleProgress(forEachInBatches(anniversaries, addRow, ROW_BATCH_SIZE), 0.95, 1);
  return { rows, months };
}
