import { NODE_SIZE, type FamilyChart, type FamilyNode } from './FamilyChart';
import { containsPoint, createBounds, expandBounds, type Point } from '../../model/geometry';

/** Half of the smallest gap between two nodes. */
const HIT_SLOP = 6;

export function findFamilyNode(chart: FamilyChart, point: Point): FamilyNode | null {
  const candidateBounds = expandBounds(createBounds(point, NODE_SIZE), HIT_SLOP);
  return chart.nodes.find((node) => containsPoint(candidateBounds, node.center)) ?? null;
}
