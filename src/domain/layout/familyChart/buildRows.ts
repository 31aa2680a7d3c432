import { buildAncestorRow, buildParentGroup } from './buildAncestorRow';
import { buildDescendantRow, buildFocusRow } from './buildDescendantRows';
import type { Row, RowNode } from './Row';
import type { Person } from '../../model/records';
import { getPrimaryChildLink } from '../../model/relatives';

const FOCUS_ROW_GAP = 28;
const DEFAULT_GAP = 18;
/** Four grandparents fit a width of 372 points. */
const DISTANT_ANCESTOR_GAP = 12;

const EMPTY_ROW: Row = { nodes: [], families: [] };

/**
 * Returns the rows from the great-grandparents to the grandchildren, positioned horizontally.
 * Each row is placed after its neighbour nearer to the focus and never moves that neighbour, so
 * near relatives stay near and distant rows spread outward. The fixed depth bounds any cycle.
 */
export function buildRows(focusPerson: Person): Row[] {
  const focusNode: RowNode = { person: focusPerson, relation: null, x: 0 };
  const focusLink = getPrimaryChildLink(focusPerson);

  const parents = focusLink ? buildParentGroup(focusNode, focusLink, DEFAULT_GAP) : EMPTY_ROW;
  const grandparents = buildAncestorRow(getAncestorNodes(parents), DISTANT_ANCESTOR_GAP);
  const greatGrandparents = buildAncestorRow(getAncestorNodes(grandparents), DISTANT_ANCESTOR_GAP);

  const focusRow = buildFocusRow(focusNode, focusLink, parents, FOCUS_ROW_GAP);
  const focusFamilies = focusRow.families.filter((family) => family.partnerNode === focusNode);
  const children = buildDescendantRow(focusFamilies, DEFAULT_GAP);
  const grandchildren = buildDescendantRow(children.families, DEFAULT_GAP);

  return [greatGrandparents, grandparents, parents, focusRow, children, grandchildren];
}

function getAncestorNodes(row: Row): RowNode[] {
  return row.nodes.filter((node) => node.relation?.kind === 'parent');
}
