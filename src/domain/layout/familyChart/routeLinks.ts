import { ARCH_GAP } from './arrangeSpouses';
import { NODE_SIZE, type FamilyLink, type LinkKind } from './FamilyChart';
import { PORTRAIT_TOP_DISTANCE } from './nodeGeometry';
import type { RowChild, RowFamily, RowNode } from './Row';
import type { StackedRow } from './stackRows';
import type { Point } from '../../model/geometry';
import { CORNER_RADIUS } from '../createRoundedPath';

export type Route = Omit<FamilyLink, 'bounds'>;

const HALF_WIDTH = NODE_SIZE.width / 2;
const HALF_HEIGHT = NODE_SIZE.height / 2;

/** Arches leave a node's top edge between its corner and its portrait, the highest one innermost. */
const ARCH_START_DISTANCES = { max: 37, min: 27, step: 5 };

/** Returns the links between the partners of `row`, and those to their children. */
export function routeLinks(row: StackedRow): Route[] {
  const spouseRoutes = row.families
    .filter(({ spouseNode }) => spouseNode)
    .map((rowFamily): Route => ({
      // Parents who are not recorded as a couple are joined by their child's line.
      kind: rowFamily.family ? 'spouse' : 'birth',
      rowIndex: row.index,
      points: getSpouseRoute(row, rowFamily),
    }));
  return spouseRoutes.concat(row.families.flatMap((rowFamily) => routeChildren(row, rowFamily)));
}

/** Leads from the partner to the spouse, and ends with the stem's segment. Empty without either. */
export function getSpouseRoute(row: StackedRow, rowFamily: RowFamily): Point[] {
  const { partnerNode, spouseNode, archLevel } = rowFamily;
  if (!partnerNode || !spouseNode) return [];
  const { centerY } = row;
  const side = Math.sign(spouseNode.x - partnerNode.x);
  const end = { x: spouseNode.x - side * HALF_WIDTH, y: centerY };
  if (archLevel === 0) return [{ x: partnerNode.x + side * HALF_WIDTH, y: centerY }, end];

  const { max, min, step } = ARCH_START_DISTANCES;
  const startX = partnerNode.x + side * Math.max(max - archLevel * step, min);
  const descentX = end.x - (side * ARCH_GAP) / 2;
  const archY = row.getArchY(archLevel);
  return [
    { x: startX, y: centerY - HALF_HEIGHT },
    { x: startX, y: archY },
    { x: descentX, y: archY },
    { x: descentX, y: centerY },
    end,
  ];
}

/** Returns the point on the spouse link, or on a single parent's box, where the stem starts. */
export function getStemStart({ centerY }: StackedRow, { spouseNode, stemX }: RowFamily): Point {
  return { x: stemX, y: spouseNode ? centerY : centerY + HALF_HEIGHT };
}

/** Leads from the bottom of the stem along the lane to the portrait of `childNode`. */
export function getChildRoute(row: StackedRow, rowFamily: RowFamily, { x }: RowNode): Point[] {
  const laneY = row.getLaneY(rowFamily);
  return [
    { x: rowFamily.stemX, y: laneY },
    { x, y: laneY },
    { x, y: row.childRowY - PORTRAIT_TOP_DISTANCE },
  ];
}

/**
 * Returns one link for each child. Only the outermost links of each kind start at the stem; the
 * others branch off their horizontal line, so that a large family does not repeat that line.
 */
function routeChildren(row: StackedRow, rowFamily: RowFamily): Route[] {
  const { partnerNode, children, stemX } = rowFamily;
  if (!partnerNode && children.length === 1) return [];
  const stemStart = partnerNode ? [getStemStart(row, rowFamily)] : [];

  const routeKind = (kind: LinkKind, childrenOfKind: readonly RowChild[]): Route[] =>
    childrenOfKind.map(({ node }, index) => {
      const route = getChildRoute(row, rowFamily, node);
      const isOutermost = index === 0 || index === childrenOfKind.length - 1;
      const isBelowStem = Math.abs(node.x - stemX) < 2 * CORNER_RADIUS;
      const branchX = node.x - Math.sign(node.x - stemX) * CORNER_RADIUS;
      const points =
        isOutermost || isBelowStem
          ? [...stemStart, ...route]
          : [{ x: branchX, y: row.getLaneY(rowFamily) }, ...route.slice(1)];
      return { kind, rowIndex: row.index, points };
    });

  const birthChildren = children.filter((child) => child.pedigree === 'birth');
  const otherChildren = children.filter((child) => child.pedigree !== 'birth');
  return routeKind('birth', birthChildren).concat(routeKind('nonBirth', otherChildren));
}
