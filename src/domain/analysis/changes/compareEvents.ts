import type { Change, EventFacts } from './Change';
import { getEventDate } from '../../model/events';
import { hasYear, type GedDate } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';

/** Returns the differences in dates and places. The order of events and their notation are none. */
export function compareEvents(before: readonly GedEvent[], after: readonly GedEvent[]): Change[] {
  const isUnchanged =
    before.length === after.length &&
    before.every((event, index) => isWrittenAlike(event, after[index]));
  if (isUnchanged) return [];

  const factsBefore = before.map(copyFacts);
  const factsAfter = after.map(copyFacts);
  const addedEvents = subtractEvents(factsAfter, factsBefore);
  const edits = subtractEvents(factsBefore, factsAfter).map((removed): Change => {
    const index = addedEvents.findIndex((added) => getEventName(added) === getEventName(removed));
    const [replacement = null] = index < 0 ? [] : addedEvents.splice(index, 1);
    return { kind: 'event', before: removed, after: replacement };
  });
  return edits.concat(addedEvents.map((added) => ({ kind: 'event', before: null, after: added })));
}

function isWrittenAlike(first: GedEvent, second: GedEvent | undefined): boolean {
  return (
    first.type === second?.type &&
    first.place === second.place &&
    first.dateText === second.dateText
  );
}

function subtractEvents(
  events: readonly EventFacts[],
  others: readonly EventFacts[],
): EventFacts[] {
  const otherKeys = new Set(others.map(getEventKey));
  return events.filter(
    (facts) => (facts.date ?? facts.place) !== null && !otherKeys.has(getEventKey(facts)),
  );
}

/** A change holds a copy, because an event refers to its owner and so to its whole tree. */
function copyFacts(event: GedEvent): EventFacts {
  const { type, typeDescription, place } = event;
  return { type, typeDescription, date: getEventDate(event), place };
}

function getEventName({ type, typeDescription }: EventFacts): string | null {
  return type === 'EVEN' || type === 'FACT' ? typeDescription : type;
}

function getEventKey({ type, date, place }: EventFacts): string {
  return `${type}|${getDateKey(date)}|${place?.replace(/\s*,\s*/g, ',') ?? ''}`;
}

/** Returns a key that is equal for all notations of one date, such as "ABT 1900" and "about 1900". */
function getDateKey(date: GedDate | null): string {
  return hasYear(date) ? `${date.earliestKey}:${date.latestKey}` : (date?.raw ?? '');
}
