import {
  arrangeSpousesAround,
  arrangeSpousesBeside,
  countSpouses,
  type Side,
} from './arrangeSpouses';
import type { ParentSelector } from './createParentSelector';
import { createRowChild } from './createRowChild';
import { NODE_SIZE } from './FamilyChart';
import { createSortedRow, moveRow, separateGroups } from './positionRows';
import type { Row, RowFamily, RowNode } from './Row';
import { getSetLinks, getSetPedigree, type ParentSet } from '../../model/parents';
import type { Family } from '../../model/records';
import { getFamiliesInMarriageOrder } from '../../model/relatives';
import { getCoupleFamilies } from '../../model/unions';
import { extendRelation } from '../Chart';

/** Returns the parents of `childNodes`, each couple as nearly above its child as it can be. */
export function buildAncestorRow(
  childNodes: readonly RowNode[],
  selectParents: ParentSelector,
  gap: number,
): Row {
  const groups = childNodes.flatMap((childNode) => {
    const parents = selectParents(childNode.person);
    return parents ? buildParentGroup(childNode, parents, gap) : [];
  });
  return separateGroups(groups, gap);
}

/** Returns `parents` side by side above `childNode` and linked to it, with their other spouses. */
function buildParentGroup(childNode: RowNode, parents: ParentSet, gap: number): Row {
  const [firstNode, secondNode] = getSetLinks(parents).map(({ parent, pedigree }): RowNode => ({
    person: parent,
    relation: extendRelation(childNode, 'parent', pedigree),
    x: 0,
  }));
  if (!firstNode) throw new RangeError('parents must have a father or a mother');

  const family = findParentFamily(parents);
  const group = secondNode
    ? arrangeCouple(family, firstNode, secondNode, getSpouseSides(childNode), gap)
    : arrangeSpousesAround(firstNode, getFamiliesInMarriageOrder(firstNode.person), 1, gap);
  moveRow(group, childNode.x);

  const link = childNode.person.familyAsChild.find((childLink) => childLink.family === family);
  group.families
    .find((rowFamily) => rowFamily.family === family)
    ?.children.push(
      link
        ? createRowChild(childNode, link)
        : { node: childNode, pedigree: getSetPedigree(parents) },
    );
  return group;
}

/** Returns null for two parents from different families who were never recorded as a couple. */
function findParentFamily({ father, mother }: ParentSet): Family | null {
  if (!father || !mother || father.family === mother.family) {
    return (father ?? mother)?.family ?? null;
  }
  return getCoupleFamilies(father.parent, mother.parent)[0] ?? null;
}

/**
 * Returns the sides for the other spouses of the left and the right parent. Above the focus
 * person's parents, all go to the outside of the chart, which keeps the ancestors together.
 */
function getSpouseSides({ relation, x }: RowNode): readonly [Side, Side] {
  if (relation === null) return [-1, 1];
  return x < 0 ? [-1, -1] : [1, 1];
}

function arrangeCouple(
  family: Family | null,
  partnerNode: RowNode,
  spouseNode: RowNode,
  [leftSide, rightSide]: readonly [Side, Side],
  gap: number,
): Row {
  const couple: RowFamily = {
    family,
    partnerNode,
    spouseNode,
    archLevel: 0,
    stemX: 0,
    children: [],
  };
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

function getOtherFamilies({ person }: RowNode, excludedFamily: Family | null): Family[] {
  return getFamiliesInMarriageOrder(person).filter((family) => family !== excludedFamily);
}
