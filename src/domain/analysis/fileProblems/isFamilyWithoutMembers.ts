import { isExempt } from '../../gedcom/details/exemptTags';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family } from '../../model/records';

/** Returns whether `family` has content that no person's details lead to. */
export function isFamilyWithoutMembers(tree: FamilyTree, family: Family): boolean {
  const { husband, wife, childLinks, disprovenChildLinks } = family;
  if (husband || wife || childLinks.length > 0 || disprovenChildLinks.length > 0) return false;
  return readRecord(tree, family).children.some((node) => !isExempt(node, 'FAM'));
}
