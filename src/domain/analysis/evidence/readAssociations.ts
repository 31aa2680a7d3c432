import {
  DEFAULT_ROLE_KINDS_BY_TAG,
  findRoleKind,
  splitRoleValue,
  type EventPath,
  type RoleKind,
} from '../../gedcom/details/associationTags';
import { splitName } from '../../gedcom/splitName';
import { getPreferredEvent } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, type GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';

/** GEDCOM 5.5 repeats the kind of the linked record in ASSO.TYPE. */
const RECORD_TYPES = ['INDI', 'FAM'];

export interface Role {
  readonly kind: RoleKind;
  /** The file's own words for the role. */
  readonly text: string | null;
}

/** An associate's role for a person or a family, as in "Tam is the godfather of Orla". */
export interface Association {
  readonly subject: Person | Family;
  /** The event of `subject` at which the associate had the role, if the file names one. */
  readonly event: GedEvent | null;
  /** The associate's record, or their name when they have none. */
  readonly associate: Person | string;
  readonly role: Role;
}

interface AssociationStructure {
  readonly association: Association;
  /** The nodes whose values `association` holds. */
  readonly valueNodes: readonly GedNode[];
}

/** Reads the associations among the children of `node`: the record of `owner`, or its `event`. */
export function readAssociations(
  tree: FamilyTree,
  node: GedNode,
  owner: Person | Family,
  event: GedEvent | null,
): AssociationStructure[] {
  return node.children.flatMap((child) => readAssociation(tree, child, owner, event) ?? []);
}

function readAssociation(
  tree: FamilyTree,
  node: GedNode,
  owner: Person | Family,
  event: GedEvent | null,
): AssociationStructure | null {
  const defaultKind = DEFAULT_ROLE_KINDS_BY_TAG.get(node.tag);
  if (!defaultKind) return null;
  const { role, eventPath, roleNodes } = readRole(node, defaultKind);
  const typeNodes = node.children.filter(
    ({ tag, value }) => tag === 'TYPE' && RECORD_TYPES.includes(value.trim()),
  );
  const valueNodes = [node, ...roleNodes, ...typeNodes];
  const xref = node.pointer ?? '';
  const target = tree.peopleByXref.get(xref) ?? tree.familiesByXref.get(xref);

  if (!target) {
    const nameNode = [node, findChild(node, 'PHRASE'), findChild(node, 'NAME')].find((candidate) =>
      candidate?.value.trim(),
    );
    if (!nameNode) return null;
    const associate = splitName(nameNode.value).fullName;
    const association = { subject: owner, event, associate, role };
    return { association, valueNodes: [...valueNodes, nameNode] };
  }
  if (target.kind === 'person' && eventPath === null) {
    return { association: { subject: owner, event, associate: target, role }, valueNodes };
  }
  // GeneWeb, for a family, and Ancestris write the association in the associate's record.
  if (owner.kind !== 'person') return null;
  const targetEvent = findTargetEvent(target, eventPath, role);
  return {
    association: { subject: target, event: targetEvent, associate: owner, role },
    valueNodes,
  };
}

function readRole(
  node: GedNode,
  defaultKind: RoleKind,
): { role: Role; eventPath: EventPath | null; roleNodes: GedNode[] } {
  const roleNode = findChild(node, 'ROLE') ?? findChild(node, 'RELA');
  const { roleText, eventPath } = splitRoleValue(roleNode?.value.trim() ?? '');
  const kind = findRoleKind(roleText);
  const phraseNode = kind && roleNode && findChild(roleNode, 'PHRASE');
  const text = kind ? phraseNode?.value.trim() : roleText;
  return {
    role: { kind: kind ?? defaultKind, text: text || null },
    eventPath,
    roleNodes: [roleNode, phraseNode].filter((candidate) => candidate !== null),
  };
}

function findTargetEvent(
  target: Person | Family,
  eventPath: EventPath | null,
  role: Role,
): GedEvent | null {
  if (eventPath === null) return role.kind === 'witness' ? getPreferredEvent(target, 'MARR') : null;
  const events = target.events.filter(({ type }) => type === eventPath.eventType);
  return events[eventPath.eventIndex] ?? null;
}
