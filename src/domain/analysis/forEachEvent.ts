import type { FamilyTree } from '../model/FamilyTree';
import type { GedEvent } from '../model/records';
import type { ChunkedTask } from '../task/ChunkedTask';

const EVENT_BATCH_SIZE = 250;
const OWNER_BATCH_SIZE = 5000;

/** Visits the events of all people, then those of all families, in file order. */
export function* forEachEvent(
  tree: FamilyTree,
  visitEvent: (event: GedEvent) => void,
): ChunkedTask<void> {
  if (tree.eventCount === 0) return;
  let visitedCount = 0;
  for (const owners of [tree.people, tree.families]) {
    for (const owner of owners) {
      if (owner.index % OWNER_BATCH_SIZE === 0) yield visitedCount / tree.eventCount;
      for (const event of owner.events) {
        visitEvent(event);
        visitedCount += 1;
        if (visitedCount % EVENT_BATCH_SIZE === 0) yield visitedCount / tree.eventCount;
      }
    }
  }
}
