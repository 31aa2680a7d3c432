import type { PedigreeBox, PedigreeChart, PedigreeGap, PedigreeNode } from './PedigreeChart';
import { positionBoxes } from './positionBoxes';
import type { ParentSetIndexes } from '../../analysis/lineage/getFollowedParents';
import {
  containsPoint,
  encloseBounds,
  enclosePoints,
  expandBounds,
  type Point,
} from '../../model/geometry';
import type { Person } from '../../model/records';
import {
  collectAncestors,
  getGeneration,
  getParentId,
  PARENT_ROLES,
} from '../ancestors/collectAncestors';
import type { FamilyLink } from '../familyChart/FamilyChart';

/** The distance from a link's vertical segment to the parent's box. */
const LINK_ARM_LENGTH = 16;
/** Makes a small box a touch target of 48 points. */
const TOUCH_MARGIN = 4;

/** Lays out `focusPerson` at the left of `generationCount` generations of ancestors. */
export function layOutPedigreeChart(
  focusPerson: Person,
  generationCount: number,
  parentSetIndexes?: ParentSetIndexes,
): PedigreeChart {
  const ancestors = collectAncestors(focusPerson, generationCount, parentSetIndexes);
  const { boxes, detours } = positionBoxes(
    (id) => ancestors.has(id) && getGeneration(id) < generationCount,
  );
  const boxesById = new Map(boxes.map((box) => [box.id, box]));

  const nodes: PedigreeNode[] = [];
  const gaps: PedigreeGap[] = [];
  const links: FamilyLink[] = [];
  for (const box of boxes) {
    const ancestor = ancestors.get(box.id);
    if (!ancestor) continue;
    const { person, relation, parentStatuses } = ancestor;
    const hasHiddenParents =
      getGeneration(box.id) === generationCount && Object.values(parentStatuses).includes('known');
    nodes.push({ ...box, person, relation, hasHiddenParents });

    for (const role of PARENT_ROLES) {
      const parentBox = boxesById.get(getParentId(box.id, role));
      if (!parentBox) continue;
      const status = parentStatuses[role];
      if (status !== 'known') gaps.push({ ...parentBox, role, status });
      const pedigree = ancestors.get(parentBox.id)?.relation?.pedigree ?? 'birth';
      const points = routeLink(box, detours.get(box.id) ?? [], parentBox);
      const kind = pedigree === 'birth' ? 'birth' : 'nonBirth';
      links.push({ kind, rowIndex: box.id, points, bounds: enclosePoints(points) });
    }
  }

  const bounds = encloseBounds(boxes.map((box) => box.bounds));
  return { kind: 'pedigree', focusPerson, generationCount, nodes, gaps, links, bounds };
}

export function findPedigreeNode(chart: PedigreeChart, point: Point): PedigreeNode | null {
  const isTouched = ({ bounds }: PedigreeNode): boolean =>
    containsPoint(expandBounds(bounds, 0, TOUCH_MARGIN), point);
  return chart.nodes.find(isTouched) ?? null;
}

/** A link leaves a large box through its top or bottom edge, and a small one through its right. */
function routeLink(child: PedigreeBox, detour: readonly Point[], parent: PedigreeBox): Point[] {
  const stemX = parent.bounds.left - LINK_ARM_LENGTH;
  const edgeY = parent.center.y < child.center.y ? child.bounds.top : child.bounds.bottom;
  const startPoints = child.isLarge
    ? [{ x: stemX, y: edgeY }]
    : [
        { x: child.bounds.right, y: child.center.y },
        ...detour,
        { x: stemX, y: (detour.at(-1) ?? child.center).y },
      ];
  return [...startPoints, ...[stemX, parent.bounds.left].map((x) => ({ x, y: parent.center.y }))];
}
