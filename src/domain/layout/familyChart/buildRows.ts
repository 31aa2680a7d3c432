import { buildAncestorRow } from './buildAncestorRow';
import { buildDescendantRow, buildFocusRow } from './buildDescendantRows';
import { createParentSelector } from './createParentSelector';
import { createRowChild } from './createRowChild';
import { MAX_NODE_COUNT, type FamilyChartOptions } from './FamilyChart';
import type { Row, RowFamily, RowNode } from './Row';

const FOCUS_ROW_GAP = 22;
const DEFAULT_GAP = 14;
/** Four grandparents fit a width of 374 points. */
const DISTANT_ANCESTOR_GAP = 10;

interface ChartRows {
  readonly rows: readonly Row[];
  readonly isTruncated: boolean;
}

/**
 * Returns the rows from the earliest ancestors to the latest descendants, positioned horizontally.
 * Each row is placed after its neighbour nearer to the focus and never moves that neighbour, so
 * near relatives stay near and distant rows spread outward. The depth bounds any cycle.
 */
export function buildRows(focusNode: RowNode, options: FamilyChartOptions): ChartRows {
  const { selectParents = createParentSelector() } = options;
  const knownParents = buildAncestorRow([focusNode], selectParents, DEFAULT_GAP);
  const parentRow = knownParents.nodes.length > 0 ? knownParents : buildParentlessRow(focusNode);
  const focusRow = buildFocusRow(focusNode, parentRow, FOCUS_ROW_GAP);
  const focusFamilies = focusRow.families.filter((family) => family.partnerNode === focusNode);
  let descendantRow = buildDescendantRow(
    options.generationsDown > 0 ? focusFamilies : [],
    DEFAULT_GAP,
  );
  const rows = [parentRow, focusRow, descendantRow];

  let isTruncated = false;
  const fitsNodeLimit = (row: Row): boolean =>
    row.nodes.length === 0 ||
    rows.reduce((count, { nodes }) => count + nodes.length, row.nodes.length) <= MAX_NODE_COUNT;

  let ancestorRow = parentRow;
  for (let generation = 2; generation <= options.generationsUp; generation++) {
    const childNodes = ancestorRow.nodes.filter((node) => node.relation?.kind === 'parent');
    ancestorRow = buildAncestorRow(childNodes, selectParents, DISTANT_ANCESTOR_GAP);
    if (!fitsNodeLimit(ancestorRow)) {
      isTruncated = true;
      break;
    }
    rows.unshift(ancestorRow);
  }

  for (let generation = 2; generation <= options.generationsDown; generation++) {
    const { families } = descendantRow;
    descendantRow = buildDescendantRow(families, DEFAULT_GAP);
    if (!fitsNodeLimit(descendantRow)) {
      for (const rowFamily of families) rowFamily.children = [];
      isTruncated = true;
      break;
    }
    rows.push(descendantRow);
  }
  return { rows, isTruncated };
}

/** A family without recorded parents has no nodes, but it joins its children. */
function buildParentlessRow(focusNode: RowNode): Row {
  const families = focusNode.person.familyAsChild.slice(0, 1).map((link): RowFamily => ({
    family: link.family,
    partnerNode: null,
    spouseNode: null,
    archLevel: 0,
    stemX: 0,
    children: [createRowChild(focusNode, link)],
  }));
  return { nodes: [], families };
}
