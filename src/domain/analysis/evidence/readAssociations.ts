import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, getChildValue, type GedNode } from '../../model/GedNode';
import type { Person } from '../../model/records';

/** ASSO, and the extensions with which 5.x programs attach a person to an event. */
const ASSOCIATION_TAGS: ReadonlySet<string> = new Set(['ASSO', '_ASSO', '_SHAR', '_SHAN', '_WITN']);

export interface Association {
  /** Null when the associate has no record. */
  readonly person: Person | null;
  /** The file's own words for an associate without a record. */
  readonly name: string | null;
  /** Free text, or a 7.0 ROLE value such as GODP. */
  readonly role: string | null;
}

/** Returns the godparents, witnesses and other associates that are children of `node`. */
export function readAssociations(tree: FamilyTree, node: GedNode): Association[] {
  return node.children
    .filter((child) => ASSOCIATION_TAGS.has(child.tag))
    .map((child) => readAssociation(tree, child))
    .filter(({ person, name }) => person !== null || name !== null);
}

function readAssociation(tree: FamilyTree, node: GedNode): Association {
  const roleNode = findChild(node, 'ROLE') ?? findChild(node, 'RELA');
  return {
    person: tree.peopleByXref.get(node.pointer ?? '') ?? null,
    name: getChildValue(node, 'PHRASE') ?? (node.value.trim() || null),
    role: roleNode && (getChildValue(roleNode, 'PHRASE') ?? (roleNode.value.trim() || null)),
  };
}
