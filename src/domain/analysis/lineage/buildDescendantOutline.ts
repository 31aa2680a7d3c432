import type { DescendantOutline, OutlineRow } from './DescendantOutline';
import { isDescentPedigree } from './descent';
import { comparePedigrees } from '../../model/pedigrees';
import type { Pedigree, Person } from '../../model/records';
import {
  getFamiliesInMarriageOrder,
  getOwnChildLinks,
  getPedigreeToParent,
} from '../../model/relatives';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const SEARCH_BATCH_SIZE = 100;
const FLATTEN_BATCH_SIZE = 5000;
const SEARCH_PROGRESS = 0.9;

interface MutableRow extends OutlineRow {
  childRows: readonly OutlineRow[];
}

const NO_ROWS: readonly OutlineRow[] = [];

/** Searches breadth first, so someone who is reached twice is counted in the nearer generation. */
export function* buildDescendantOutline(rootPerson: Person): ChunkedTask<DescendantOutline> {
  const rowsByPerson = new Map<Person, MutableRow>();
  const generationCounts: number[] = [];

  function createRow(person: Person, pedigree: Pedigree, parentRow: OutlineRow | null): OutlineRow {
    const generation = (parentRow?.generation ?? 0) + 1;
    const countedRow = rowsByPerson.get(person);
    const isRepeat = countedRow !== undefined || person === rootPerson;
    const descendantKind = isRepeat ? 'repeat' : 'descendant';
    const row: MutableRow = {
      person,
      generation,
      pedigree,
      parentRow,
      kind: isDescentPedigree(pedigree) ? descendantKind : 'nonDescendant',
      countedUnder: countedRow ? (countedRow.parentRow?.person ?? rootPerson) : null,
      childRows: NO_ROWS,
    };
    if (row.kind === 'descendant') {
      rowsByPerson.set(person, row);
      generationCounts[generation - 1] = (generationCounts[generation - 1] ?? 0) + 1;
    }
    return row;
  }

  function createChildRows(parent: Person, parentRow: OutlineRow | null): readonly OutlineRow[] {
    if (parent.familyAsSpouse.length === 0) return NO_ROWS;
    const childRows: OutlineRow[] = [];
    getChildPedigrees(parent).forEach((pedigree, child) => {
      childRows.push(createRow(child, pedigree, parentRow));
    });
    return childRows;
  }

  const topRows = createChildRows(rootPerson, null);
  let visitedCount = 0;
  let progress = 0;
  // Iterating a map also visits the entries that are added meanwhile.
  for (const row of rowsByPerson.values()) {
    row.childRows = createChildRows(row.person, row);
    if (++visitedCount % SEARCH_BATCH_SIZE > 0) continue;
    progress = Math.max(progress, visitedCount / rowsByPerson.size);
    yield progress * SEARCH_PROGRESS;
  }

  const rows = yield* scaleProgress(flattenRows(topRows, rowsByPerson.size), SEARCH_PROGRESS, 1);
  return { rootPerson, rows, generationCounts, descendantCount: rowsByPerson.size, rowsByPerson };
}

/** Returns each child once, in display order, with the strongest of their links to `parent`. */
function getChildPedigrees(parent: Person): Map<Person, Pedigree> {
  const pedigrees = new Map<Person, Pedigree>();
  for (const family of getFamiliesInMarriageOrder(parent)) {
    for (const link of getOwnChildLinks(family, parent)) {
      const pedigree = getPedigreeToParent(link, parent);
      const knownPedigree = pedigrees.get(link.child);
      const isStrongest = !knownPedigree || comparePedigrees(pedigree, knownPedigree) < 0;
      if (isStrongest) pedigrees.set(link.child, pedigree);
    }
  }
  return pedigrees;
}

/** Uses its own stack, since a line can be deeper than the call stack. */
function* flattenRows(
  topRows: readonly OutlineRow[],
  minRowCount: number,
): ChunkedTask<OutlineRow[]> {
  const rows: OutlineRow[] = [];
  const stack = topRows.slice().reverse();
  for (let row = stack.pop(); row; row = stack.pop()) {
    rows.push(row);
    for (const childRow of row.childRows.slice().reverse()) stack.push(childRow);
    if (rows.length % FLATTEN_BATCH_SIZE === 0) yield Math.min(rows.length / minRowCount, 1);
  }
  return rows;
}
