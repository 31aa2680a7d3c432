import { findCitationNodes } from './findCitationNodes';
import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import { getLifeEvents } from '../../model/lifeEvents';
import type { Family, GedEvent, Person } from '../../model/records';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

/** One record can be megabytes long. */
const RECORD_BATCH_SIZE = 1;

export interface CitedEvent {
  readonly event: GedEvent;
  readonly citationNodes: readonly GedNode[];
}

/** Returns each version of a life event of `person` that has citations, in the order of the life. */
export function* readCitedEvents(tree: FamilyTree, person: Person): ChunkedTask<CitedEvent[]> {
  const nodesByEvent = new Map<GedEvent, GedNode[]>();

  function visitOwner(owner: Person | Family): void {
    const { children } = readRecord(tree, owner);
    for (const event of owner.events) {
      const node = children[event.nodeIndex];
      if (node) nodesByEvent.set(event, findCitationNodes(inlineLinkedRecords(tree, node)));
    }
  }

  yield* forEachInBatches([person, ...person.familyAsSpouse], visitOwner, RECORD_BATCH_SIZE);
  return getLifeEvents(person)
    .flatMap(({ event, otherVersions }) => [event, ...otherVersions])
    .map((event) => ({ event, citationNodes: nodesByEvent.get(event) ?? [] }))
    .filter(({ citationNodes }) => citationNodes.length > 0);
}
