import type { EventFinding } from './Finding';
import { isDisproven } from '../../model/events';
import { hasYear, type GedDate } from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import type { GedEvent, Person } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';
import { getCoupleFamilies } from '../../model/unions';
import { copyEventFacts, getEventKind, type EventFacts } from '../comparison/EventFacts';
import type { Linkage } from '../matching/Linkage';

/** These happen once, so another date is a disagreement and no further event. */
const ONCE_IN_LIFE_KINDS: ReadonlySet<string> = new Set(['BIRT', 'BAPM', 'DEAT', 'BURI', 'CREM']);

/** Returns the events, dates and places of `theirs` that `ours`, the same person, lacks. */
export function findNewEvents(theirs: Person, ours: Person, { source }: Linkage): EventFinding[] {
  const findings: EventFinding[] = [];
  function addFindings(events: readonly GedEvent[], known: readonly GedEvent[]): void {
    const knownFacts = known.map(copyEventFacts);
    for (const event of events) {
      if (isDisproven(event)) continue;
      const facts = copyEventFacts(event);
      const isSingle = event.owner.kind === 'family' || ONCE_IN_LIFE_KINDS.has(getKind(facts));
      const kinds = listNewParts(facts, selectVersions(facts, knownFacts, isSingle));
      for (const kind of kinds) findings.push({ kind, person: ours, event: facts });
      if (kinds.length > 0) knownFacts.push(facts);
    }
  }

  addFindings(theirs.events, ours.events);
  for (const family of theirs.familyAsSpouse) {
    const partner = getSpouseInFamily(theirs, family);
    const counterpart = partner && source.getCounterpart(partner);
    // A couple's event is listed once, and only when both partners are in both trees.
    if (!counterpart || family.husband !== theirs) continue;
    const families = getCoupleFamilies(ours, counterpart);
    addFindings(
      family.events,
      families.flatMap(({ events }) => events),
    );
  }
  return findings;
}

/** Returns the ones of `known` that can be the same occurrence as `facts`. */
function selectVersions(facts: EventFacts, known: EventFacts[], isSingle: boolean): EventFacts[] {
  return known.filter(
    (other) =>
      getKind(other) === getKind(facts) &&
      (isSingle ||
        (!isCertainlyBefore(facts.date, other.date) && !isCertainlyBefore(other.date, facts.date))),
  );
}

function listNewParts(facts: EventFacts, versions: readonly EventFacts[]): EventFinding['kind'][] {
  const { date, place, value } = facts;
  if (!hasYear(date) && place === null && value === null) return [];
  if (versions.length === 0) return ['event'];

  const kinds: EventFinding['kind'][] = [];
  const knownDates = versions.map((version) => version.date).filter(hasYear);
  if (hasYear(date) && knownDates.length === 0) kinds.push('date');
  else if (date && knownDates.length > 0 && knownDates.every((known) => isDayWithin(date, known))) {
    kinds.push('exactDate');
  }
  if (place !== null && versions.every((version) => version.place === null)) kinds.push('place');
  return kinds;
}

function isDayWithin({ earliestKey, latestKey }: GedDate, range: GedDate): boolean {
  const isWithin = range.earliestKey <= earliestKey && latestKey <= range.latestKey;
  return earliestKey === latestKey && range.earliestKey !== range.latestKey && isWithin;
}

/** Programs use either tag for a baptism. */
function getKind(facts: EventFacts): string {
  return facts.type === 'CHR' ? 'BAPM' : getEventKind(facts);
}
