import type { FactGap, GapContext, Precision } from './Gap';
import { getEventDate, isDisproven, rankEvent } from '../../model/events';
import { hasExactDay, hasYear, type GedDate } from '../../model/GedDate';
import type { Family, GedEvent, Person } from '../../model/records';

const EVENT_TYPES = { birth: 'BIRT', marriage: 'MARR', death: 'DEAT', burial: 'BURI' } as const;

/**
 * Returns what is missing from `fact`, which any of `owners` may record: a couple can have several
 * FAM records. Nothing that one version of the fact supplies is missing.
 */
export function listFactGaps(
  fact: FactGap['fact'],
  owners: readonly [Person | Family, ...(Person | Family)[]],
  context: GapContext,
): FactGap[] {
  const versions = listVersions(owners, EVENT_TYPES[fact]);
  const event = versions[0] ?? null;
  const owner = event?.owner ?? owners[0];
  return listGapKinds(versions, context).map((kind) => ({ kind, fact, owner, event }));
}

/** Returns the events of `type` that are not disproven, with the preferred one first. */
function listVersions(owners: readonly (Person | Family)[], type: string): GedEvent[] {
  const versions: GedEvent[] = [];
  for (const { events } of owners) {
    for (const event of events) {
      if (event.type === type && !isDisproven(event)) versions.push(event);
    }
  }
  if (versions.length > 1) versions.sort((first, second) => rankEvent(first) - rankEvent(second));
  return versions;
}

function listGapKinds(
  versions: readonly GedEvent[],
  { getPlacePrecision, citedEvents }: GapContext,
): FactGap['kind'][] {
  let datePrecision: Precision = 'missing';
  let placePrecision: Precision = 'missing';
  let lacksSource = citedEvents !== null;
  for (const version of versions) {
    datePrecision = selectHigher(datePrecision, getDatePrecision(getEventDate(version)));
    if (version.place)
      placePrecision = selectHigher(placePrecision, getPlacePrecision(version.place));
    if (citedEvents?.has(version)) lacksSource = false;
  }
  if (datePrecision === 'missing' && placePrecision === 'missing') return ['dateAndPlace'];

  const kinds: FactGap['kind'][] = [];
  if (datePrecision !== 'exact') kinds.push(datePrecision === 'missing' ? 'date' : 'exactDate');
  if (placePrecision !== 'exact') kinds.push(placePrecision === 'missing' ? 'place' : 'exactPlace');
  if (lacksSource) kinds.push('source');
  return kinds;
}

function getDatePrecision(date: GedDate | null): Precision {
  if (!hasYear(date)) return 'missing';
  return hasExactDay(date) ? 'exact' : 'vague';
}

function selectHigher(first: Precision, second: Precision): Precision {
  return first === 'exact' || second === 'missing' ? first : second;
}
