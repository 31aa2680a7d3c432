import type { DescendantOutline, OutlineRow } from './DescendantOutline';
import type { Person } from '../../model/records';

/** An outline of at most this many rows starts with all of them visible. */
const MAX_EXPANDED_ROW_COUNT = 12;

/** Which rows show their child rows. */
export interface OutlineExpansion {
  readonly isExpandedByDefault: boolean;
  /** The rows that differ from the default. */
  readonly toggledRows: ReadonlySet<OutlineRow>;
}

export function createUniformExpansion(isExpanded: boolean): OutlineExpansion {
  return { isExpandedByDefault: isExpanded, toggledRows: new Set() };
}

/** Expands all of a small outline, and otherwise only the rows that lead to `homePerson`. */
export function createInitialExpansion(
  { rows, rowsByPerson }: DescendantOutline,
  homePerson: Person | null,
): OutlineExpansion {
  if (rows.length <= MAX_EXPANDED_ROW_COUNT) return createUniformExpansion(true);
  const toggledRows = new Set<OutlineRow>();
  const homeRow = homePerson && rowsByPerson.get(homePerson);
  for (let row = homeRow?.parentRow; row; row = row.parentRow) toggledRows.add(row);
  return { isExpandedByDefault: false, toggledRows };
}

export function isRowExpanded(expansion: OutlineExpansion, row: OutlineRow): boolean {
  return expansion.isExpandedByDefault !== expansion.toggledRows.has(row);
}

export function toggleRow(expansion: OutlineExpansion, row: OutlineRow): OutlineExpansion {
  const toggledRows = new Set(expansion.toggledRows);
  if (!toggledRows.delete(row)) toggledRows.add(row);
  return { ...expansion, toggledRows };
}

/** Returns the rows that are below no collapsed row. */
export function listVisibleRows(
  { rows }: DescendantOutline,
  expansion: OutlineExpansion,
): OutlineRow[] {
  let maxGeneration = 1;
  return rows.filter((row) => {
    if (row.generation > maxGeneration) return false;
    maxGeneration = isRowExpanded(expansion, row) ? row.generation + 1 : row.generation;
    return true;
  });
}
