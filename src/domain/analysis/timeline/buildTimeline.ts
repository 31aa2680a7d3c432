import { timelineIndex, type YearGroup } from './timelineIndex';
import { getEventCategory, type EventCategory } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent } from '../../model/records';
import { getDecadeYears, type YearRange } from '../../model/yearPeriods';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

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
  /** Whether the tree has a dated event of any category. */
  readonly hasDatedEvents: boolean;
}

interface MutableDecade extends Decade {
  eventCount: number;
}

export function isDecadeRow(row: TimelineRow): row is Decade {
  return 'rowIndex' in row;
}

/** Returns the dated events of `categories` in ascending order, under decade headers. */
export function* buildTimeline(
  tree: FamilyTree,
  categories: readonly EventCategory[],
): ChunkedTask<Timeline> {
  const yearGroups = yield* scaleProgress(timelineIndex.load(tree), 0, 0.85);
  const rows: TimelineRow[] = [];
  const decades: Decade[] = [];
  let decade: MutableDecade | null = null;

  function addEvent(event: GedEvent, year: number): void {
    if (!categories.includes(getEventCategory(event))) return;
    if (decade === null || year > decade.endYear) {
      decade = { ...getDecadeYears(year), rowIndex: rows.length, eventCount: 0 };
      decades.push(decade);
      rows.push(decade);
    }
    decade.eventCount += 1;
    rows.push(event);
  }

  yield* scaleProgress(forEachYearEvent(yearGroups, addEvent), 0.85, 1);
  return { rows, decades, hasDatedEvents: yearGroups.length > 0 };
}

function* forEachYearEvent(
  groups: readonly YearGroup[],
  visitEvent: (event: GedEvent, year: number) => void,
): ChunkedTask<void> {
  for (const [index, { year, events }] of groups.entries()) {
    const visitGroup = forEachInBatches(events, (event) => visitEvent(event, year));
    yield* scaleProgress(visitGroup, index / groups.length, (index + 1) / groups.length);
  }
}
