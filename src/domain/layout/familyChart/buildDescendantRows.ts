import type { ChildLink, Family, Person } from '../../model/records';
import {
  getChildLinksInBirthOrder,
  getFamiliesInMarriageOrder,
  getPedigreeToParent,
} from '../../model/relatives';
import { extendRelation } from '../Chart';
import { arrangeSpousesAround, arrangeSpousesBeside } from './arrangeSpouses';
import { createRowChild } from './createRowChild';
import { moveRow, packGroups, separateGroups } from './positionRows';
import type { Row, RowFamily, RowNode } from './Row';

/** Added to the node gap between the children of different families. */
const FAMILY_GAP = 20;

/** Returns `focusNode` at the origin, among its siblings and half-siblings from `parentRow`. */
export function buildFocusRow(
  focusNode: RowNode,
  focusLink: ChildLink | null,
  parentRow: Row,
  gap: number,
): Row {
  const relation = extendRelation(focusNode, 'sibling');
  for (const rowFamily of parentRow.families) {
    for (const link of getChildLinksInBirthOrder(rowFamily.family)) {
      if (link === focusLink) {
        rowFamily.children.push(createRowChild(focusNode, link));
      } else if (link.child !== focusNode.person) {
        rowFamily.children.push(createRowChild({ person: link.child, relation, x: 0 }, link));
      }
    }
  }
  const nodes = focusLink ? parentRow.families.flatMap(getChildNodes) : [focusNode];
  const row = packWithSpouses(nodes, nodes.indexOf(focusNode), gap, new Set());
  moveRow(row, -focusNode.x);
  return row;
}

/** Returns the children of `families`, each group as nearly below its stem as it can be. */
export function buildDescendantRow(families: readonly RowFamily[], gap: number): Row {
  const expandedFamilies = new Set<Family>();
  const expandedPeople = new Set<Person>();
  const groups: Row[] = [];
  for (const rowFamily of families) {
    const { family, partnerNode, children, stemX } = rowFamily;
    if (!partnerNode || family.childLinks.length === 0 || expandedFamilies.has(family)) continue;
    expandedFamilies.add(family);

    for (const link of getChildLinksInBirthOrder(family)) {
      const pedigree = getPedigreeToParent(link, partnerNode.person);
      const relation = extendRelation(partnerNode, 'child', pedigree);
      children.push(createRowChild({ person: link.child, relation, x: 0 }, link));
    }
    const childNodes = getChildNodes(rowFamily);
    const group = packWithSpouses(
      childNodes,
      Math.floor(childNodes.length / 2),
      gap,
      expandedPeople,
    );
    moveRow(group, stemX - getMiddleX(childNodes));
    groups.push(group);
  }
  return separateGroups(groups, gap + FAMILY_GAP);
}

/**
 * Spouses prefer the side away from `middleIndex`, which keeps blood relatives nearer together.
 * A person in `expandedPeople` already has their spouses elsewhere in the row.
 */
function packWithSpouses(
  nodes: readonly RowNode[],
  middleIndex: number,
  gap: number,
  expandedPeople: Set<Person>,
): Row {
  const groups = nodes.map((node, index): Row => {
    const { person } = node;
    if (person.familyAsSpouse.length === 0 || expandedPeople.has(person)) {
      return { nodes: [node], families: [] };
    }
    expandedPeople.add(person);
    const arrange = node.relation?.kind === 'sibling' ? arrangeSpousesBeside : arrangeSpousesAround;
    return arrange(node, getFamiliesInMarriageOrder(person), index < middleIndex ? -1 : 1, gap);
  });
  return packGroups(groups, gap);
}

function getChildNodes(rowFamily: RowFamily): RowNode[] {
  return rowFamily.children.map((child) => child.node);
}

function getMiddleX(nodes: readonly RowNode[]): number {
  return ((nodes[0]?.x ?? 0) + (nodes.at(-1)?.x ?? 0)) / 2;
}
