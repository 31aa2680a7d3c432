import { buildAncestorRow, buildParentGroup } from './buildAncestorRow';
import { buildDescendantRow, buildFocusRow } from './buildDescendantRows';
import type { FamilyChartDepth } from './FamilyChart';
import type { Row, RowFamily, RowNode } from './Row';
import type { Person } from '../../model/records';
import { getPrimaryChildLink } from '../../model/relatives';

const FOCUS_ROW_GAP = 28;
const DEFAULT_GAP = 18;
/** Four grandparents fit a width of 372 points. */
const DISTANT_ANCESTOR_GAP = 12;

const EMPTY_ROW: Row = { nodes: [], families: [] };

/**
 * Returns the rows from the earliest ancestors to the latest descendants, positioned horizontally.
 * Each row is placed after its neighbour nearer to the focus and never moves that neighbour, so
 * near relatives stay near and distant rows spread outward. The depth bounds any cycle.
 */
export function buildRows(focusPerson: Person, depth: FamilyChartDepth): Row[] {
  const focusNode: RowNode = { person: focusPerson, relation: null, x: 0 };
  const focusLink = getPrimaryChildLink(focusPerson);

  let ancestorRow = focusLink ? buildParentGroup(focusNode, focusLink, DEFAULT_GAP) : EMPTY_ROW;
  const focusRow = buildFocusRow(focusNode, focusLink, ancestorRow, FOCUS_ROW_GAP);
  const rows = [ancestorRow, focusRow];

  for (let generation = 2; generation <= depth.generationsUp; generation++) {
    ancestorRow = buildAncestorRow(getAncestorNodes(ancestorRow), DISTANT_ANCESTOR_GAP);
    rows.unshift(ancestorRow);
  }

  let families: readonly RowFamily[] = focusRow.families.filter(
    (family) => family.partnerNode === focusNode,
  );
  for (let generation = 1; generation <= depth.generationsDown; generation++) {
    const row = buildDescendantRow(families, DEFAULT_GAP);
    rows.push(row);
    families = row.families;
  }
  return rows;
}

function getAncestorNodes(row: Row): RowNode[] {
  return row.nodes.filter((node) => node.relation?.kind === 'parent');
}
