import type { FactGap, GapContext } from './Gap';
import { getEventDate, rankEvent } from '../../model/events';
import { hasYear } from '../../model/GedDate';
import type { Family, GedEvent, Person } from '../../model/records';
import { isPlaceholderPlace } from '../../text/isPlaceholderPlace';

const EVENT_TYPES = { birth: 'BIRT', marriage: 'MARR', death: 'DEAT', burial: 'BURI' } as const;
const UNCERTAIN_PLACE = /^(?:of|near|nr|prob|probably|poss|possibly|perhaps)\.? |\?/i;

/**
 * Returns what is missing from `fact`, which any of `owners` may record: a couple can have several
 * FAM records. Nothing that one version of the fact supplies is missing.
 */
export function listFactGaps(
  fact: FactGap['fact'],
  owners: readonly [Person | Family, ...(Person | Family)[]],
  context: GapContext,
): FactGap[] {
  const versions = owners
    .flatMap(({ events }) => events)
    .filter(
      ({ type, qualifiers }) => type === EVENT_TYPES[fact] && qualifiers?.mark !== 'disproven',
    )
    .sort((first, second) => rankEvent(first) - rankEvent(second));
  const [event = null] = versions;
  const owner = event?.owner ?? owners[0];
  return listGapKinds(versions, context).map((kind) => ({ kind, fact, owner, event }));
}

function listGapKinds(versions: readonly GedEvent[], context: GapContext): FactGap['kind'][] {
  const dates = versions.map(getEventDate).filter(hasYear);
  const places = versions.flatMap(({ place }) =>
    place && !isPlaceholderPlace(place) ? place : [],
  );
  if (dates.length === 0 && places.length === 0) return ['dateAndPlace'];

  const kinds: FactGap['kind'][] = [];
  const hasExactDate = dates.some(({ qualifier, day }) => qualifier === 'exact' && day !== null);
  if (!hasExactDate) kinds.push(dates.length === 0 ? 'date' : 'exactDate');
  const hasExactPlace = places.some(
    (text) => !UNCERTAIN_PLACE.test(text) && !context.isRegion(text),
  );
  if (!hasExactPlace) kinds.push(places.length === 0 ? 'place' : 'exactPlace');
  const { citedEvents } = context;
  if (citedEvents && !versions.some((version) => citedEvents.has(version))) kinds.push('source');
  return kinds;
}
