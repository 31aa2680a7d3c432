import type { Branch } from './selectBranch';
import { FAMILY_LINK_TAGS } from '../gedcom/familyLinkTags';
import { PEDIGREE_TAGS } from '../gedcom/records/parsePedigree';
import { createNode, createPointerNode } from '../model/editNodes';
import { findChild, type GedNode } from '../model/GedNode';
import type { ChildLink, Family, Person } from '../model/records';
import { isBirthLink } from '../model/relatives';

/**
 * Replaces the family links of `node` with those of the model that stay inside `branch`, so that
 * each appears once and in both directions. A link keeps the substructures that it has in `node`.
 * Without its type a disproven link would read as true, so it is then left out.
 */
export function replaceFamilyLinks(
  node: GedNode,
  record: Person | Family,
  branch: Branch,
  showsLinkTypes: (child: Person) => boolean,
): GedNode {
  const children = node.children.filter((child) => !FAMILY_LINK_TAGS.has(child.tag));
  const originalLinks = new Map<string, GedNode>();
  for (const child of node.children) {
    if (FAMILY_LINK_TAGS.has(child.tag) && child.children.length > 0) {
      originalLinks.set(`${child.tag} ${child.pointer}`, child);
    }
  }

  function getLinkNode(tag: string, { xref }: Person | Family): GedNode {
    return originalLinks.get(`${tag} ${xref}`) ?? createPointerNode(tag, xref);
  }

  function addMemberLink(tag: string, person: Person | null): void {
    if (person && branch.people.has(person)) children.push(getLinkNode(tag, person));
  }

  if (record.kind === 'family') {
    addMemberLink('HUSB', record.husband);
    addMemberLink('WIFE', record.wife);
    for (const link of record.childLinks) addMemberLink('CHIL', link.child);
    for (const { child } of record.disprovenChildLinks) {
      if (showsLinkTypes(child)) addMemberLink('CHIL', child);
    }
  } else {
    for (const link of record.familyAsChild) {
      if (!branch.families.has(link.family)) continue;
      const linkNode = getLinkNode('FAMC', link.family);
      const showsPedigree = !isBirthLink(link) && showsLinkTypes(record);
      children.push(showsPedigree ? addPedigree(linkNode, link) : linkNode);
    }
    for (const { family } of record.disprovenFamilyAsChild) {
      if (!branch.families.has(family) || !showsLinkTypes(record)) continue;
      children.push(addDisprovenStatus(getLinkNode('FAMC', family)));
    }
    for (const family of record.familyAsSpouse) {
      if (branch.families.has(family)) children.push(getLinkNode('FAMS', family));
    }
  }
  return createNode(node.tag, '', children);
}

/** The structure that stated the pedigree type may be gone, and the link would read as by birth. */
function addPedigree(linkNode: GedNode, link: ChildLink): GedNode {
  if (linkNode.children.some((child) => PEDIGREE_TAGS.has(child.tag))) return linkNode;
  const { family, disprovenParent } = link;
  const husbandPedigree =
    disprovenParent && disprovenParent === family.husband ? 'disproven' : link.husbandPedigree;
  const wifePedigree =
    disprovenParent && disprovenParent === family.wife ? 'disproven' : link.wifePedigree;
  const isStandardType = husbandPedigree === 'adopted' || husbandPedigree === 'foster';
  const pedigreeNodes =
    isStandardType && husbandPedigree === wifePedigree
      ? [createNode('PEDI', husbandPedigree)]
      : [createNode('_FREL', husbandPedigree), createNode('_MREL', wifePedigree)];
  return { ...linkNode, children: [...pedigreeNodes, ...linkNode.children] };
}

function addDisprovenStatus(linkNode: GedNode): GedNode {
  if (findChild(linkNode, 'STAT')) return linkNode;
  return { ...linkNode, children: [createNode('STAT', 'disproven'), ...linkNode.children] };
}
