import { ARCH_GAP } from './arrangeSpouses';
import { NODE_SIZE, type FamilyLink } from './FamilyChart';
import type { RowChild, RowFamily } from './Row';
import type { Point } from '../../model/geometry';
import { CORNER_RADIUS } from '../createRoundedPath';

type Route = Pick<FamilyLink, 'kind' | 'points'>;

const HALF_WIDTH = NODE_SIZE.width / 2;
const HALF_HEIGHT = NODE_SIZE.height / 2;

/** Arches leave a node's top edge this far apart, the highest one nearest to the middle. */
const ARCH_START_SPACING = 9;

/** Returns the link between the partners in the row centred on `rowY`, if both are recorded. */
export function routeSpouseLink(rowFamily: RowFamily, rowY: number, archY: number): Route[] {
  const { partnerNode, spouseNode, archLevel } = rowFamily;
  if (!partnerNode || !spouseNode) return [];
  const side = Math.sign(spouseNode.x - partnerNode.x);
  const end = { x: spouseNode.x - side * HALF_WIDTH, y: rowY };
  if (archLevel === 0) {
    return [{ kind: 'spouse', points: [{ x: partnerNode.x + side * HALF_WIDTH, y: rowY }, end] }];
  }

  const startDistance = Math.max(
    HALF_WIDTH - (archLevel + 1) * ARCH_START_SPACING,
    ARCH_START_SPACING,
  );
  const startX = partnerNode.x + side * startDistance;
  const descentX = end.x - (side * ARCH_GAP) / 2;
  const points = [
    { x: startX, y: rowY - HALF_HEIGHT },
    { x: startX, y: archY },
    { x: descentX, y: archY },
    { x: descentX, y: rowY },
    end,
  ];
  return [{ kind: 'spouse', points }];
}

/**
 * Returns one link for each child. Only the outermost links of each kind start at the stem; the
 * others branch off their horizontal line, so that a large family does not repeat that line.
 */
export function routeChildLinks(
  rowFamily: RowFamily,
  rowY: number,
  laneY: number,
  childRowY: number,
): Route[] {
  const { partnerNode, children, stemX } = rowFamily;
  if (!partnerNode && children.length === 1) return [];
  const stem = getStemPoints(rowFamily, rowY, laneY);

  const routeChildren = (kind: Route['kind'], childrenOfKind: readonly RowChild[]): Route[] =>
    childrenOfKind.map(({ node: { x } }, index) => {
      const isOutermost = index === 0 || index === childrenOfKind.length - 1;
      const isBelowStem = Math.abs(x - stemX) < 2 * CORNER_RADIUS;
      const branchPoint = { x: x - Math.sign(x - stemX) * CORNER_RADIUS, y: laneY };
      const corner = { x, y: laneY };
      const end = { x, y: childRowY - HALF_HEIGHT };
      const points =
        isOutermost || isBelowStem ? [...stem, corner, end] : [branchPoint, corner, end];
      return { kind, points };
    });

  const birthChildren = children.filter((child) => child.isBirthChild);
  const otherChildren = children.filter((child) => !child.isBirthChild);
  return routeChildren('birth', birthChildren).concat(routeChildren('nonBirth', otherChildren));
}

function getStemPoints(rowFamily: RowFamily, rowY: number, laneY: number): Point[] {
  const { partnerNode, spouseNode, stemX } = rowFamily;
  const lanePoint = { x: stemX, y: laneY };
  if (!partnerNode) return [lanePoint];
  return [{ x: stemX, y: spouseNode ? rowY : rowY + HALF_HEIGHT }, lanePoint];
}
