import { getEventRule } from '../analysis/privacy/allowlist';
import { createRedactor, type Redaction } from '../analysis/privacy/createRedactor';
import { getPublicUnionStatus } from '../analysis/privacy/restrictions';
import { FAMILY_LINK_TAGS } from '../gedcom/familyLinkTags';
import { createNode } from '../model/editNodes';
import { findChild, type GedNode } from '../model/GedNode';
import type { Family, GedEvent, Person } from '../model/records';
import type { UnionStatus } from '../model/unions';

const PLACEHOLDER_NAMES = { living: 'Living', private: 'Private' };
const MARK_NODES = {
  primary: [createNode('_PRIM', 'Y')],
  disproven: [createNode('_PROOF', 'disproven')],
  alternative: [],
};

/** Returns what may leave the phone of `node`, without the family links, which the caller adds. */
export function redactRecord(
  node: GedNode,
  record: Person | Family,
  redaction: Redaction,
): GedNode {
  const redactor = createRedactor(record, node, redaction);
  if (redactor === null) {
    const reason = record.kind === 'person' && redaction.hiddenPeople.get(record);
    return createNode(node.tag, '', reason ? [createNode('NAME', PLACEHOLDER_NAMES[reason])] : []);
  }

  const eventsByIndex = new Map(record.events.map((event) => [event.nodeIndex, event]));
  const facts = node.children.flatMap((child, index) => {
    const event = eventsByIndex.get(index);
    const fact = FAMILY_LINK_TAGS.has(child.tag) ? null : redactor.redactFact(child, event);
    if (fact === null) return [];
    return event && getEventRule(event) ? completeEvent(fact, event) : fact;
  });
  const statuses =
    record.kind === 'family' ? createStatusNodes(getPublicUnionStatus(record, node)) : [];
  return createNode(node.tag, '', appendAbsent(facts, statuses));
}

/** Restates what the removed substructures said: that it happened, and which version counts. */
function completeEvent(node: GedNode, { type, qualifiers }: GedEvent): GedNode {
  const hasDateOrPlace = (findChild(node, 'DATE') ?? findChild(node, 'PLAC')) !== null;
  const marks = qualifiers?.mark ? MARK_NODES[qualifiers.mark] : [];
  return createNode(
    type,
    node.value || (hasDateOrPlace ? '' : 'Y'),
    appendAbsent(node.children, marks),
  );
}

/** 5.5.1 has no tag for either, so these are the extensions of webtrees and Family Echo. */
function createStatusNodes({ isMarriage, hasEnded }: UnionStatus): GedNode[] {
  return [
    ...(isMarriage ? [] : [createNode('_NMR', 'Y')]),
    ...(hasEnded ? [createNode('_CURRENT', 'N')] : []),
  ];
}

function appendAbsent(nodes: readonly GedNode[], addedNodes: readonly GedNode[]): GedNode[] {
  const isAbsent = ({ tag, value }: GedNode): boolean =>
    !nodes.some((node) => node.tag === tag && node.value === value);
  return nodes.concat(addedNodes.filter(isAbsent));
}
