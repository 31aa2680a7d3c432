import type { FamilyTree } from '../model/FamilyTree';
import type { GedEvent } from '../model/records';
import type { ChunkedTask } from '../task/ChunkedTask';

const EVENT_BATCH_SIZE = 250;

/** Visits the events of all people, then those of all families, in file order. */
export function* forEachEvent(
  tree: FamilyTree,
  visitEvent: (event: GedEvent) => void,
): ChunkedTask<void> {
  let visitedCount = 0;
  for (const owners of [tree.people, tree.families]) {
    for (const owner of owners) {
      for (const event of owner.events) {
        visitEvent(event);
        visitedCount += 1;
        if (visitedCount % EVENT_BATCH_SIZE === 0) yield visitedCount / tree.eventCount;
      }
    }
  }
}
