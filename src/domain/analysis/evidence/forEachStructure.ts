import type { GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';

/** Visits each child of `recordNode` with the event of `record` that it holds, or null. */
export function forEachStructure(
  recordNode: GedNode,
  record: Person | Family,
  visitStructure: (node: GedNode, event: GedEvent | null) => void,
): void {
  const eventsByNodeIndex = new Map(record.events.map((event) => [event.nodeIndex, event]));
  recordNode.children.forEach((node, index) => {
    visitStructure(node, eventsByNodeIndex.get(index) ?? null);
  });
}
