import type { Family } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';
import { extendRelation } from '../Chart';
import { NODE_SIZE } from './FamilyChart';
import { createSortedRow } from './positionRows';
import type { Row, RowFamily, RowNode } from './Row';

/** The sign of a horizontal offset: -1 is left and 1 is right. */
export type Side = -1 | 1;

/** The gap beside a spouse whose link arches over other nodes and comes down in this gap. */
export const ARCH_GAP = 36;

/** The part of a node's bottom edge from which the stems of its single-parent families start. */
const SINGLE_PARENT_STEM_RANGE = 60;

/** Puts the spouses of `families` on both sides of `node`; `side` gets the larger half. */
export function arrangeSpousesAround(
  node: RowNode,
  families: readonly Family[],
  side: Side,
  gap: number,
): Row {
  const halfCount = countSpouses(node, families) / 2;
  const leftCount = side < 0 ? Math.ceil(halfCount) : Math.floor(halfCount);
  return arrangeSpouses(
    node,
    families,
    gap,
    (index) => index - leftCount + (index < leftCount ? 0 : 1),
  );
}

/** Puts all spouses of `families` on one `side` of `node`, beyond `skippedNodeCount` other nodes. */
export function arrangeSpousesBeside(
  node: RowNode,
  families: readonly Family[],
  side: Side,
  gap: number,
  skippedNodeCount: number = 0,
): Row {
  const firstOffset =
    side < 0 ? -skippedNodeCount - countSpouses(node, families) : skippedNodeCount + 1;
  return arrangeSpouses(node, families, gap, (index) => firstOffset + index);
}

export function countSpouses({ person }: RowNode, families: readonly Family[]): number {
  return families.filter((family) => getSpouseInFamily(person, family)).length;
}

/** `getNodeOffset` returns a spouse's position relative to `node`: -1 for its left neighbour. */
function arrangeSpouses(
  node: RowNode,
  families: readonly Family[],
  gap: number,
  getNodeOffset: (spouseIndex: number) => number,
): Row {
  const nodes = [node];
  const rowFamilies: RowFamily[] = [];
  const singleParentFamilies: Family[] = [];

  for (const family of families) {
    const spouse = getSpouseInFamily(node.person, family);
    if (!spouse) {
      singleParentFamilies.push(family);
      continue;
    }
    const nodeOffset = getNodeOffset(rowFamilies.length);
    const side = Math.sign(nodeOffset);
    const archLevel = Math.abs(nodeOffset) - 1;
    const x = node.x + side * (NODE_SIZE.width + gap + archLevel * (NODE_SIZE.width + ARCH_GAP));
    const spouseNode = { person: spouse, relation: extendRelation(node, 'spouse'), x };
    const stemDistance = archLevel === 0 ? gap / 2 : ARCH_GAP / 4;
    const stemX = x - side * (NODE_SIZE.width / 2 + stemDistance);
    nodes.push(spouseNode);
    rowFamilies.push({ family, partnerNode: node, spouseNode, archLevel, stemX, children: [] });
  }

  singleParentFamilies.forEach((family, index) => {
    const fraction = (index + 0.5) / singleParentFamilies.length - 0.5;
    const stemX = node.x + fraction * SINGLE_PARENT_STEM_RANGE;
    rowFamilies.push({
      family,
      partnerNode: node,
      spouseNode: null,
      archLevel: 0,
      stemX,
      children: [],
    });
  });

  return createSortedRow(nodes, rowFamilies);
}
