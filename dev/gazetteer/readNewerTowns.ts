import { appendToGroup } from '@/domain/appendToGroup';
import { computeDistanceKm } from '@/domain/gazetteer/Coordinates';
import { createNameKey, joinFoldedWords } from '@/domain/gazetteer/nameKeys';

import { readCitiesFile } from './readCitiesFile';
import { spellOutUmlauts } from './readTowns';
import type { SourceEntry } from './SourceEntry';

interface NewerTown {
  readonly name: string;
  readonly lat: string;
  readonly lng: string;
  readonly country: string;
  readonly admin1: string;
  readonly admin2: string;
}

/** The additions in these countries would not fit the size limit. */
const OMITTED_COUNTRIES = new Set('BR CI CN ID IN IR MX VN'.split(' '));
const SAME_TOWN_KM = 15;

/** Returns the towns that only GeoNames' newer list has. It states no population or other names. */
export function readNewerTowns(knownTowns: readonly SourceEntry[]): SourceEntry[] {
  const getKey = (name: string): string => createNameKey(joinFoldedWords(name));
  const townsByKey = new Map<string, SourceEntry[]>();
  for (const town of knownTowns) {
    for (const key of new Set([town.name, ...town.alternateNames].map(getKey))) {
      appendToGroup(townsByKey, key, town);
    }
  }
  const isKnown = (town: SourceEntry): boolean =>
    (townsByKey.get(getKey(town.name)) ?? []).some(
      (knownTown) => computeDistanceKm(knownTown, town) <= SAME_TOWN_KM,
    );
  return readCitiesFile<NewerTown>('cities.json')
    .filter(({ name, country }) => !OMITTED_COUNTRIES.has(country) && !/[(/,]/.test(name))
    .map(createEntry)
    .filter((town) => !isKnown(town));
}

function createEntry({ name, lat, lng, country, admin1, admin2 }: NewerTown): SourceEntry {
  return {
    code: null,
    parentCode: [country, admin1, admin2].join('.'),
    kind: 'town',
    name,
    primaryNames: [spellOutUmlauts(name)],
    alternateNames: [],
    latitude: Number(lat),
    longitude: Number(lng),
    population: 0,
    radiusKm: 0,
  };
}
