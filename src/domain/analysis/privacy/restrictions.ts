import { resolveNode } from '../../gedcom/readRecord';
import { isRestricted } from '../../gedcom/restrictionTags';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, type GedNode } from '../../model/GedNode';
import type { Family } from '../../model/records';
import { getUnionStatus, type UnionStatus } from '../../model/unions';
import { listOwnLinks } from '../photos/readPortraits';

/** Examines the primary name, from which `Person.fullName` comes. */
export function hasRestrictedName(recordNode: GedNode): boolean {
  const nameNode = findChild(recordNode, 'NAME');
  return nameNode !== null && [nameNode, ...nameNode.children].some(isRestricted);
}

/** The type of a link to a parent would disclose a restricted adoption. */
export function hasRestrictedParentage({ children }: GedNode): boolean {
  return children.some((node) => ['ADOP', 'FAMC'].includes(node.tag) && isRestricted(node));
}

/** Any of a person's media may be chosen as the portrait. */
export function hasRestrictedMedia(tree: FamilyTree, recordNode: GedNode): boolean {
  return listOwnLinks(tree, recordNode).some(
    (link) => isRestricted(link) || isRestricted(resolveNode(tree, link) ?? link),
  );
}

/** Returns the status that the family's unrestricted events give it. */
export function getPublicUnionStatus(family: Family, recordNode: GedNode): UnionStatus {
  const restrictions = recordNode.children.map(isRestricted);
  const events = family.events.filter(({ nodeIndex }) => !restrictions[nodeIndex]);
  return getUnionStatus({ ...family, events });
}
