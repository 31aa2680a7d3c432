import { timelineIndex } from './timelineIndex';
import { EVENT_CATEGORIES, getEventCategory, type EventCategory } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { createDateKey, getKeyYear } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { getDecadeYears, type YearRange } from '../../model/yearPeriods';
import { forEachBatch, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { eventDateIndex } from '../eventDateIndex';
import { createEveryoneMembers } from '../scope/ScopeMembers';

const EVENT_BATCH_SIZE = 2000;

export interface Decade extends YearRange {
  /** Index in `Timeline.rows` of the decade's header. */
  readonly rowIndex: number;
  readonly eventCount: number;
}

/** A decade header or an event. */
export type TimelineRow = Decade | GedEvent;

export interface Timeline {
  readonly rows: readonly TimelineRow[];
  /** The decades that have events; each is also in `rows`. */
  readonly decades: readonly Decade[];
  /** Whether the tree has a dated event of any category, in any scope. */
  readonly hasDatedEvents: boolean;
}

interface MutableDecade extends Decade {
  eventCount: number;
}

export function isDecadeRow(row: TimelineRow): row is Decade {
  return 'rowIndex' in row;
}

/** Returns the dated events of `categories` and `members` in ascending order, under decade headers. */
export function* buildTimeline(
  tree: FamilyTree,
  categories: readonly EventCategory[],
  members = createEveryoneMembers(tree),
): ChunkedTask<Timeline> {
  const { events, sortKeys } = yield* scaleProgress(eventDateIndex.load(tree), 0, 0.65);
  const sortedIndices = yield* scaleProgress(timelineIndex.load(tree), 0.65, 0.8);
  const isFiltered = EVENT_CATEGORIES.some((category) => !categories.includes(category));
  const rows: TimelineRow[] = [];
  const decades: Decade[] = [];
  let decade: MutableDecade | null = null;
  let nextDecadeKey = -Infinity;
  let hasDatedEvents = false;

  function addEvent(eventIndex: number): void {
    const event = events[eventIndex];
    const sortKey = sortKeys[eventIndex];
    // A date without a year has the sort key 0.
    if (!event || !sortKey) return;
    hasDatedEvents = true;
    if (!members.isEveryone && !members.hasEvent(event)) return;
    if (isFiltered && !categories.includes(getEventCategory(event))) return;
    if (decade === null || sortKey >= nextDecadeKey) {
      decade = { ...getDecadeYears(getKeyYear(sortKey)), rowIndex: rows.length, eventCount: 0 };
      nextDecadeKey = createDateKey(decade.endYear + 1, 0, 0);
      decades.push(decade);
      rows.push(decade);
    }
    decade.eventCount += 1;
    rows.push(event);
  }

  const addEvents = forEachBatch(events.length, EVENT_BATCH_SIZE, (startOffset, endOffset) => {
    sortedIndices.subarray(startOffset, endOffset).forEach(addEvent);
  });
  yield* scaleProgress(addEvents, 0.8, 1);
  return { rows, decades, hasDatedEvents };
}
