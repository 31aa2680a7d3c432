import type { DetailedEventFacts, EventChange } from './Change';
import { subtractByKey } from './subtractByKey';
import type { Version, Versions } from './Version';
import { hasYear, type GedDate } from '../../model/GedDate';
import type { GedEvent } from '../../model/records';
import { splitPlaceParts } from '../../text/placeNames';
import { copyEventFacts, getEventKind } from '../comparison/EventFacts';

/** Returns the added, removed and edited events. Their order and notation are no difference. */
export function compareEvents(
  before: readonly GedEvent[],
  after: readonly GedEvent[],
  versions: Versions,
  partnerName: string | null = null,
): EventChange[] {
  const isUnchanged =
    before.length === after.length &&
    before.every((event, index) => isWrittenAlike(event, after[index], versions));
  if (isUnchanged) return [];

  const factsBefore = listFacts(before, versions.previous);
  const factsAfter = listFacts(after, versions.current);
  const added = subtractByKey(factsAfter, factsBefore, getEventKey);
  const removed = subtractByKey(factsBefore, factsAfter, getEventKey);

  /** One residence of several is an edit of another only when the two share a value. */
  function takeReplacement(facts: DetailedEventFacts): DetailedEventFacts | null {
    const isSameKind = (other: DetailedEventFacts): boolean =>
      getEventKind(other) === getEventKind(facts);
    const candidates = added.filter(isSameKind);
    const isOnlyPair = candidates.length === 1 && removed.filter(isSameKind).length === 1;
    const replacement = candidates.find((other) => isOnlyPair || hasCommonValue(facts, other));
    if (replacement) added.splice(added.indexOf(replacement), 1);
    return replacement ?? null;
  }

  const edits = removed.map((facts) => ({ before: facts, after: takeReplacement(facts) }));
  const additions = added.map((facts) => ({ before: null, after: facts }));
  return [...edits, ...additions].map((change) => ({ kind: 'event', partnerName, ...change }));
}

function isWrittenAlike(
  first: GedEvent,
  second: GedEvent | undefined,
  { previous, current }: Versions,
): boolean {
  return (
    first.type === second?.type &&
    first.dateText === second.dateText &&
    first.place === second.place &&
    first.value === second.value &&
    first.typeDescription === second.typeDescription &&
    !previous.details.events.has(first) &&
    !current.details.events.has(second)
  );
}

/** Some programs write an empty birth for everyone, which states nothing. */
function listFacts(events: readonly GedEvent[], { details }: Version): DetailedEventFacts[] {
  return events
    .map((event) => ({
      ...copyEventFacts(event),
      ...(details.events.get(event) ?? { address: null, cause: null }),
    }))
    .filter((facts) => facts.type !== 'BIRT' || listValues(facts).some(Boolean));
}

function hasCommonValue(first: DetailedEventFacts, second: DetailedEventFacts): boolean {
  const values = listValues(second);
  return listValues(first).some((value, index) => Boolean(value) && value === values[index]);
}

function getEventKey(facts: DetailedEventFacts): string {
  const { typeDescription, date, value, place, address, cause } = facts;
  // Programs write the same text as the value, the PLAC or the ADDR, so its field is no difference.
  const texts = [value, place, address].flatMap(splitPlaceParts);
  const type = [getEventKind(facts), typeDescription?.toLowerCase()];
  return [...type, getDateKey(date), cause, ...texts].join('|');
}

function listValues({ date, place, value, address, cause }: DetailedEventFacts): (string | null)[] {
  return [getDateKey(date), place, value, address, cause];
}

/** Returns a key that is equal for all notations of one date, such as "ABT 1900" and "about 1900". */
function getDateKey(date: GedDate | null): string | null {
  return hasYear(date) ? `${date.earliestKey}:${date.latestKey}` : (date?.raw ?? null);
}
