import type { Branch } from './selectBranch';
import { createNode, createPointerNode } from '../model/editNodes';
import type { GedNode } from '../model/GedNode';
import type { ChildLink, Family, Person } from '../model/records';

const LINK_TAGS: ReadonlySet<string> = new Set(['FAMC', 'FAMS', 'HUSB', 'WIFE', 'CHIL']);
const PEDIGREE_TAGS: ReadonlySet<string> = new Set(['PEDI', '_PEDI', '_FREL', '_MREL']);

/**
 * Replaces the family links of `node` with those of the model that stay inside `branch`, so that
 * each appears once and in both directions. A link keeps its original substructures.
 */
export function replaceFamilyLinks(
  node: GedNode,
  record: Person | Family,
  branch: Branch,
): GedNode {
  const children = node.children.filter((child) => !LINK_TAGS.has(child.tag));
  const originalLinks = new Map<string, GedNode>();
  for (const child of node.children) {
    if (LINK_TAGS.has(child.tag) && child.children.length > 0) {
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
  } else {
    for (const link of record.familyAsChild) {
      if (!branch.families.has(link.family)) continue;
      children.push(addPedigree(getLinkNode('FAMC', link.family), link));
    }
    for (const family of record.familyAsSpouse) {
      if (branch.families.has(family)) children.push(getLinkNode('FAMS', family));
    }
  }
  return createNode(node.tag, '', children);
}

/** The structure that stated the pedigree type may be gone, and the link would read as by birth. */
function addPedigree(linkNode: GedNode, { husbandPedigree, wifePedigree }: ChildLink): GedNode {
  if (husbandPedigree === 'birth' && wifePedigree === 'birth') return linkNode;
  if (linkNode.children.some((child) => PEDIGREE_TAGS.has(child.tag))) return linkNode;
  const isStandardType = husbandPedigree === 'adopted' || husbandPedigree === 'foster';
  const pedigreeNodes =
    isStandardType && husbandPedigree === wifePedigree
      ? [createNode('PEDI', husbandPedigree)]
      : [createNode('_FREL', husbandPedigree), createNode('_MREL', wifePedigree)];
  return { ...linkNode, children: [...pedigreeNodes, ...linkNode.children] };
}
