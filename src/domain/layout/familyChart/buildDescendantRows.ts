import { arrangeSpousesAround, arrangeSpousesBeside } from './arrangeSpouses';
import { createRowChild } from './createRowChild';
import { moveRow, packGroups, separateGroups } from './positionRows';
import { findSiblings } from '../../analysis/person/findSiblings';
import { extendRelation, type ChartRelation } from '../Chart';
import type { Row, RowFamily, RowNode } from './Row';
import type { ChildLink, Family, Person } from '../../model/records';
import {
  getChildLinksInBirthOrder,
  getOwnChildLinks,
  getFamiliesInMarriageOrder,
  getPedigreeToParent,
} from '../../model/relatives';

/** Added to the node gap between the children of different families. */
const FAMILY_GAP = 16;

/**
 * Returns `focusNode` at the origin, among the other children of `parentRow`. If that row has a
 * family, `focusNode` is already its child.
 */
export function buildFocusRow(focusNode: RowNode, parentRow: Row, gap: number): Row {
  const siblings = new Set(findSiblings(focusNode.person));
  const siblingRelation = extendRelation(focusNode, 'sibling');

  for (const rowFamily of parentRow.families) {
    const { family, partnerNode, children: focusChildren } = rowFamily;
    const children = (family ? getChildLinksInBirthOrder(family) : []).flatMap((link) => {
      if (link.child === focusNode.person) return focusChildren;
      const relation =
        siblings.has(link.child) || !partnerNode
          ? siblingRelation
          : getChildRelation(partnerNode, link);
      return createRowChild({ person: link.child, relation, x: 0 }, link);
    });
    // Parents who come from two families have no link of their own to the focus person.
    rowFamily.children = children.concat(
      focusChildren.filter((child) => !children.includes(child)),
    );
  }

  const nodes =
    parentRow.families.length > 0 ? parentRow.families.flatMap(getChildNodes) : [focusNode];
  const row = packWithSpouses(nodes, nodes.indexOf(focusNode), gap, new Set(), (node) =>
    node === focusNode ? arrangeSpousesAround : arrangeSpousesBeside,
  );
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
    if (!partnerNode || !family?.childLinks.length || expandedFamilies.has(family)) continue;
    expandedFamilies.add(family);

    for (const link of getOwnChildLinks(family, partnerNode.person)) {
      const relation = getChildRelation(partnerNode, link);
      children.push(createRowChild({ person: link.child, relation, x: 0 }, link));
    }
    const childNodes = getChildNodes(rowFamily);
    const group = packWithSpouses(
      childNodes,
      Math.floor(childNodes.length / 2),
      gap,
      expandedPeople,
      () => arrangeSpousesAround,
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
  getArrangement: (node: RowNode) => typeof arrangeSpousesAround,
): Row {
  const groups = nodes.map((node, index): Row => {
    const { person } = node;
    if (person.familyAsSpouse.length === 0 || expandedPeople.has(person)) {
      return { nodes: [node], families: [] };
    }
    expandedPeople.add(person);
    const arrange = getArrangement(node);
    return arrange(node, getFamiliesInMarriageOrder(person), index < middleIndex ? -1 : 1, gap);
  });
  return packGroups(groups, gap);
}

function getChildRelation(parentNode: RowNode, link: ChildLink): ChartRelation {
  return extendRelation(parentNode, 'child', getPedigreeToParent(link, parentNode.person));
}

function getChildNodes(rowFamily: RowFamily): RowNode[] {
  return rowFamily.children.map((child) => child.node);
}

function getMiddleX(nodes: readonly RowNode[]): number {
  return ((nodes[0]?.x ?? 0) + (nodes.at(-1)?.x ?? 0)) / 2;
}
