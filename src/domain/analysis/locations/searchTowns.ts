import { isWithin } from './narrowLevels';
import type { ChosenTown } from './PlaceLocations';
import { createLevelReader } from './readLevels';
import { computeDistanceKm, type Coordinates } from '../../gazetteer/Coordinates';
import { findEntries } from '../../gazetteer/findEntries';
import { findTownRange } from '../../gazetteer/findTownRange';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import { joinFoldedWords } from '../../gazetteer/nameKeys';
import { readEntry, readFullName, readName, type GazetteerEntry } from '../../gazetteer/readEntry';
import { memoize } from '../../memoize';
import { forEachBatch, type ChunkedTask } from '../../task/ChunkedTask';
import { splitPlaceParts } from '../../text/placeNames';

export interface TownResult extends ChosenTown {
  readonly population: number;
}

export const MAX_TOWN_RESULT_COUNT = 50;
const ROW_BATCH_SIZE = 500;
const MAX_QUERY_WORD_COUNT = 8;

/** Finds towns by the start of their name, which areas may follow: "newp, wales", "paris tx". */
export function* searchTowns(gazetteer: Gazetteer, query: string): ChunkedTask<TownResult[]> {
  const [name = '', ...areaNames] = splitPlaceParts(query).map(joinFoldedWords);
  const words = name.split(' ', MAX_QUERY_WORD_COUNT).filter(Boolean);
  for (let count = words.length; count > 0; count--) {
    const areaFilters = [words.slice(count).join(' '), ...areaNames]
      .filter(Boolean)
      .map((areaName) => createAreaFilter(gazetteer, areaName));
    const towns = yield* findTowns(gazetteer, words.slice(0, count).join(' '), (town) =>
      areaFilters.every((isInArea) => isInArea(town)),
    );
    if (towns.length > 0) return createResults(gazetteer, towns);
  }
  return [];
}

/** Lists the towns that a part of `placeName` may mean, those nearest to `origin` first. */
export function suggestTowns(
  gazetteer: Gazetteer,
  placeName: string,
  origin: Coordinates | null,
): TownResult[] {
  const levels = createLevelReader(gazetteer)(placeName).reverse();
  const matches = levels.find((level) => level.matches.length > 0)?.matches ?? [];
  const towns = matches.filter(({ kind }) => kind === 'town').sort(comparePopulations);
  if (origin) {
    towns.sort(
      (first, second) => computeDistanceKm(first, origin) - computeDistanceKm(second, origin),
    );
  }
  return createResults(gazetteer, towns);
}

/** Returns the towns of exactly that name, and then the largest of those that start with it. */
function* findTowns(
  gazetteer: Gazetteer,
  words: string,
  isSelected: (town: GazetteerEntry) => boolean,
): ChunkedTask<GazetteerEntry[]> {
  const exactTowns = findEntries(gazetteer, words).filter(
    (entry) => entry.kind === 'town' && isSelected(entry),
  );
  const exactRows = new Set(exactTowns.map(({ row }) => row));
  const { startRow, endRow } = findTownRange(gazetteer, words);
  const otherTowns: GazetteerEntry[] = [];
  yield* forEachBatch(endRow - startRow, ROW_BATCH_SIZE, (startIndex, endIndex) => {
    for (let row = startRow + startIndex; row < startRow + endIndex; row++) {
      const town = readEntry(gazetteer, row);
      if (!exactRows.has(row) && isSelected(town)) otherTowns.push(town);
    }
    otherTowns.sort(comparePopulations).splice(MAX_TOWN_RESULT_COUNT);
  });
  return [...exactTowns.sort(comparePopulations), ...otherTowns];
}

/** Accepts the towns in an area whose name starts with `words`, or that has them as any name. */
function createAreaFilter(gazetteer: Gazetteer, words: string): (town: GazetteerEntry) => boolean {
  const areas = findEntries(gazetteer, words).filter(({ kind }) => kind !== 'town');
  const hasPrefix = memoize((row: number) =>
    ` ${joinFoldedWords(readName(gazetteer, row))}`.includes(` ${words}`),
  );
  return (town) => areas.some((area) => isWithin(town, area)) || town.ancestorRows.some(hasPrefix);
}

function comparePopulations(first: GazetteerEntry, second: GazetteerEntry): number {
  return second.population - first.population;
}

function createResults(gazetteer: Gazetteer, towns: readonly GazetteerEntry[]): TownResult[] {
  return towns.slice(0, MAX_TOWN_RESULT_COUNT).map(({ row, latitude, longitude, population }) => ({
    fullName: readFullName(gazetteer, row),
    latitude,
    longitude,
    population,
  }));
}
