import { NODE_SIZE, type FamilyChart, type FamilyNode, type ParentSwitch } from './FamilyChart';
import { getNodeBounds } from './nodeGeometry';
import {
  containsPoint,
  createBounds,
  expandBounds,
  translateBounds,
  type Point,
} from '../../model/geometry';

/** Half of the smallest gap between two nodes. */
const HIT_SLOP = 5;
const PARENT_SWITCH_HIT_SIZE = { width: NODE_SIZE.width, height: 44 };
/** More of the switch's hit area is below its tag than above, where the node's box is. */
const PARENT_SWITCH_HIT_OFFSET = 8;

export function findFamilyNode(chart: FamilyChart, point: Point): FamilyNode | null {
  const isHit = (node: FamilyNode): boolean =>
    containsPoint(expandBounds(getNodeBounds(node), HIT_SLOP), point);
  return chart.nodes.find(isHit) ?? null;
}

export function findParentSwitch(chart: FamilyChart, point: Point): ParentSwitch | null {
  const isHit = ({ center }: ParentSwitch): boolean => {
    const bounds = createBounds(center, PARENT_SWITCH_HIT_SIZE);
    return containsPoint(translateBounds(bounds, 0, PARENT_SWITCH_HIT_OFFSET), point);
  };
  return chart.nodes.flatMap((node) => node.parentSwitch ?? []).find(isHit) ?? null;
}
