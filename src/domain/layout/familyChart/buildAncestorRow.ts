import type { ChildLink, Family, Person } from '../../model/records';
import {
  getFamiliesInMarriageOrder,
  getPartners,
  getPedigreeToParent,
  getPrimaryChildLink,
} from '../../model/relatives';
import { extendRelation } from '../Chart';
import {
  arrangeSpousesAround,
  arrangeSpousesBeside,
  countSpouses,
  type Side,
} from './arrangeSpouses';
import { createRowChild } from './createRowChild';
import { NODE_SIZE } from './FamilyChart';
import { createSortedRow, moveRow, separateGroups } from './positionRows';
import type { Row, RowFamily, RowNode } from './Row';

/** Returns the parents of `childNodes`, each couple as nearly above its child as it can be. */
export function buildAncestorRow(childNodes: readonly RowNode[], gap: number): Row {
  const groups: Row[] = [];
  for (const childNode of childNodes) {
    const link = getPrimaryChildLink(childNode.person);
    if (!link || getPartners(link.family).length === 0) continue;
    const group = buildParentGroup(childNode, link, gap);
    for (const rowFamily of group.families) {
      if (rowFamily.family === link.family) {
        rowFamily.children.push(createRowChild(childNode, link));
      }
    }
    groups.push(group);
  }
  return separateGroups(groups, gap);
}

/** Returns the parents of `link` side by side above `childNode`, with their other spouses. */
export function buildParentGroup(childNode: RowNode, link: ChildLink, gap: number): Row {
  const createNode = (person: Person): RowNode => ({
    person,
    relation: extendRelation(childNode, 'parent', getPedigreeToParent(link, person)),
    x: 0,
  });
  const parentNodes = getPartners(link.family).map(createNode);
  const group = arrangeParents(link.family, parentNodes, getSpouseSides(childNode), gap);
  moveRow(group, childNode.x);
  return group;
}

/**
 * Returns the sides for the other spouses of the left and the right parent. Above the focus
 * person's parents, all go to the outside of the chart, which keeps the ancestors together.
 */
function getSpouseSides({ relation, x }: RowNode): readonly [Side, Side] {
  if (relation === null) return [-1, 1];
  return x < 0 ? [-1, -1] : [1, 1];
}

function arrangeParents(
  family: Family,
  parentNodes: readonly RowNode[],
  [leftSide, rightSide]: readonly [Side, Side],
  gap: number,
): Row {
  const [partnerNode = null, spouseNode = null] = parentNodes;
  const couple: RowFamily = {
    family,
    partnerNode,
    spouseNode,
    archLevel: 0,
    stemX: 0,
    children: [],
  };
  if (!partnerNode) return { nodes: [], families: [couple] };
  if (!spouseNode) {
    return arrangeSpousesAround(
      partnerNode,
      getFamiliesInMarriageOrder(partnerNode.person),
      1,
      gap,
    );
  }

  partnerNode.x = -(NODE_SIZE.width + gap) / 2;
  spouseNode.x = -partnerNode.x;
  const leftFamilies = getOtherFamilies(partnerNode, family);
  const rightFamilies = getOtherFamilies(spouseNode, family);
  const leftSkipCount = leftSide < 0 ? 0 : 1 + countSpouses(spouseNode, rightFamilies);
  const rightSkipCount = rightSide > 0 ? 0 : 1 + countSpouses(partnerNode, leftFamilies);
  const leftGroup = arrangeSpousesBeside(partnerNode, leftFamilies, leftSide, gap, leftSkipCount);
  const rightGroup = arrangeSpousesBeside(
    spouseNode,
    rightFamilies,
    rightSide,
    gap,
    rightSkipCount,
  );
  return createSortedRow(
    [...leftGroup.nodes, ...rightGroup.nodes],
    [...leftGroup.families, couple, ...rightGroup.families],
  );
}

function getOtherFamilies({ person }: RowNode, excludedFamily: Family): Family[] {
  return getFamiliesInMarriageOrder(person).filter((family) => family !== excludedFamily);
}
