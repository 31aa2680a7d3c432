import { ALL_YEARS, getEventYear, type MapSite } from './loadMapData';
import type { GedEvent, Person } from '../../model/records';
import { getEventPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { sortInChunks } from '../../task/sortInChunks';

export interface CountedSite extends MapSite {
  readonly personCount: number;
}

export interface SiteSelection {
  /** The sites with the most people come first. */
  readonly sites: readonly CountedSite[];
  readonly personCount: number;
}

/** Narrows `allSites` to the events up to and including `endYear`. */
export function* selectSites(
  allSites: readonly MapSite[],
  endYear: number,
): ChunkedTask<SiteSelection> {
  const sites: CountedSite[] = [];
  for (const [index, site] of allSites.entries()) {
    const progress = (0.7 * index) / allSites.length;
    const events = yield* scaleProgress(selectEvents(site, endYear), progress, progress);
    if (events.length === 0) continue;
    const personCount = yield* scaleProgress(countPeople([{ events }]), progress, progress);
    sites.push({ ...site, events, personCount });
  }
  const sortTask = sortInChunks(sites, (first, second) => second.personCount - first.personCount);
  return {
    sites: yield* scaleProgress(sortTask, 0.7, 0.8),
    personCount: yield* scaleProgress(countPeople(sites), 0.8, 1),
  };
}

function* selectEvents({ events }: MapSite, endYear: number): ChunkedTask<readonly GedEvent[]> {
  if (endYear === ALL_YEARS) return events;
  return yield* filterInBatches(events, (event) => getEventYear(event) <= endYear);
}

/** Counts each person once, however many events they have at `sites`. */
export function* countPeople(sites: readonly Pick<MapSite, 'events'>[]): ChunkedTask<number> {
  const people = new Set<Person>();
  for (const [index, { events }] of sites.entries()) {
    const task = forEachInBatches(events, (event) => {
      for (const person of getEventPeople(event)) people.add(person);
    });
    yield* scaleProgress(task, index / sites.length, (index + 1) / sites.length);
  }
  return people.size;
}
