import type { GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';

/** Visits each child of `recordNode` with the event of `record` that it holds, or null. */
export function forEachStructure(
  recordNode: GedNode,
  record: Person | Family,
  visitStructure: (node: GedNode, event: GedEvent | null) => void,
): void {
  // The events are in file order, like the children.
  let eventIndex = 0;
  recordNode.children.forEach((node, nodeIndex) => {
    const nextEvent = record.events[eventIndex];
    const event = nextEvent?.nodeIndex === nodeIndex ? nextEvent : null;
    if (event) eventIndex += 1;
    visitStructure(node, event);
  });
}
