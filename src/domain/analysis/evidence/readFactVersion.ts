import { readAssociations } from './readAssociations';
import { readEvidence, type Evidence } from './readEvidence';
import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import { findDescribedKind } from '../../gedcom/records/eventDescriptions';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { GedEvent } from '../../model/records';
import { normalizePlaceName } from '../../text/placeNames';

export interface FactVersion extends Evidence {
  readonly event: GedEvent;
}

/** Reads what `eventNode` holds besides the fields of `event` and its associated people. */
export function readFactVersion(
  tree: FamilyTree,
  event: GedEvent,
  eventNode: GedNode,
): FactVersion {
  const node = inlineLinkedRecords(tree, eventNode);
  const associationNodes = readAssociations(tree, node, event.owner, event).flatMap(
    ({ valueNodes }) => valueNodes,
  );
  const values = [...findFieldNodes(node, event), ...associationNodes];
  return { event, ...readEvidence(tree, node, { values }) };
}

/** Returns the nodes whose values the parser has put into `event`. */
function findFieldNodes(eventNode: GedNode, event: GedEvent): GedNode[] {
  return eventNode.children.flatMap((node) => {
    const value = node.value.trim();
    switch (node.tag) {
      case 'DATE':
        if (value === event.dateText) return node;
        return node.children.filter((child) => `(${child.value.trim()})` === event.dateText);
      case 'PLAC':
        // A description that is written as PLAC has become the event's value.
        return normalizePlaceName(value) === normalizePlaceName(event.place ?? event.value)
          ? node
          : [];
      case 'TYPE':
        // A TYPE such as "TitleOfNobility" has become the event's type.
        return value === event.typeDescription || findDescribedKind(value)?.type === event.type
          ? node
          : [];
      default:
        return [];
    }
  });
}
