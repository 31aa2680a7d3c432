import type { ChildLink, Family, Person } from '../../model/records';
import {
  getFamiliesInMarriageOrder,
  getPartners,
  getPedigreeToParent,
  getPrimaryChildLink,
  getSpouseInFamily,
} from '../../model/relatives';
import { extendRelation } from '../Chart';
import { arrangeSpousesAround, arrangeSpousesBeside, type Side } from './arrangeSpouses';
import { createRowChild } from './createRowChild';
import { NODE_SIZE } from './FamilyChart';
import { moveRow, separateGroups } from './positionRows';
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

/** Returns the parents of `link` above `childNode`, between their other spouses. */
export function buildParentGroup(childNode: RowNode, link: ChildLink, gap: number): Row {
  const createNode = (person: Person): RowNode => ({
    person,
    relation: extendRelation(childNode, 'parent', getPedigreeToParent(link, person)),
    x: 0,
  });
  const group = arrangeParents(link.family, getPartners(link.family).map(createNode), gap);
  moveRow(group, childNode.x);
  return group;
}

function arrangeParents(family: Family, parentNodes: readonly RowNode[], gap: number): Row {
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

  const leftGroup = arrangeCoupleSide(partnerNode, family, -1, gap);
  const rightGroup = arrangeCoupleSide(spouseNode, family, 1, gap);
  return {
    nodes: [...leftGroup.nodes, ...rightGroup.nodes],
    families: [...leftGroup.families, couple, ...rightGroup.families],
  };
}

/** Puts `node` on `side` of the origin, with its spouses from other families beyond it. */
function arrangeCoupleSide(node: RowNode, coupleFamily: Family, side: Side, gap: number): Row {
  node.x = (side * (NODE_SIZE.width + gap)) / 2;
  const families = getFamiliesInMarriageOrder(node.person).filter(
    (family) => family !== coupleFamily,
  );
  return arrangeSpousesBeside(node, families, side, gap);
}
