import type { Level } from './readLevels';
import { computeDistanceKm } from '../../gazetteer/Coordinates';
import type { NameMatch } from '../../gazetteer/findEntries';
import { getCountryRow, type GazetteerEntry } from '../../gazetteer/readEntry';

/** The matches of one level that agree with all larger levels that the gazetteer knows. */
export interface Step {
  readonly levelIndex: number;
  readonly candidates: readonly NameMatch[];
}

/** A village may be written under the town of its parish or district. */
export const TOWN_RADIUS_KM = 35;
/** The gazetteer lacks most hamlets, so one farther away is more likely a namesake. */
const HAMLET_RADIUS_KM = 20;
const MAX_HAMLET_POPULATION = 300;
/** County borders have moved, most of all around cities. */
const COUNTY_MARGIN_KM = 12;
const CITY_COUNTY_MARGIN_KM = 35;
/** So have those of countries, but only a city is well known enough to be found beyond one. */
const COUNTRY_MARGIN_KM = 250;
/** The circle around a larger country covers too much of its neighbours. */
const MAX_SHIFTED_COUNTRY_RADIUS_KM = 800;
const MIN_CITY_POPULATION = 100_000;
const MIN_BORDER_CITY_POPULATION = 60_000;
const MAX_NAMESAKE_RATIO = 100;

const KIND_RANKS = { country: 0, region: 1, county: 2, town: 3 };

/** Reads `levels` from the largest, and skips those with no match inside the step before. */
export function narrowLevels(levels: readonly Level[]): Step[] {
  const steps: Step[] = [];
  levels.forEach(({ matches }, levelIndex) => {
    const outerEntries = steps.at(-1)?.candidates;
    const candidates = outerEntries
      ? selectMatchesWithin(matches, outerEntries)
      : removeMinorNamesakes(matches);
    if (candidates.length > 0) {
      steps.push({ levelIndex, candidates });
      return;
    }
    const cities = selectCitiesAcrossBorder(matches, steps);
    if (cities.length > 0) steps.splice(-1, 1, { levelIndex, candidates: cities });
  });
  return steps;
}

export function isWithin(entry: GazetteerEntry, area: GazetteerEntry): boolean {
  if (!area.isHistoric) return entry.ancestorRows.includes(area.row);
  const [parentRow] = area.ancestorRows;
  return (
    entry.row !== area.row &&
    KIND_RANKS[entry.kind] >= KIND_RANKS[area.kind] &&
    (parentRow === undefined || entry.ancestorRows.includes(parentRow)) &&
    computeDistanceKm(entry, area) <= area.radiusKm
  );
}

/** As the last part, "England" is never the town in Arkansas. */
function removeMinorNamesakes(matches: readonly NameMatch[]): readonly NameMatch[] {
  const isMajorArea = ({ kind }: NameMatch): boolean => kind === 'country' || kind === 'region';
  const areas = matches.filter((match) => isMajorArea(match) && !match.isAlternate);
  if (areas.length === 0) return matches;
  const minPopulation = Math.max(...areas.map(({ population }) => population)) / MAX_NAMESAKE_RATIO;
  return matches.filter((match) => isMajorArea(match) || match.population >= minPopulation);
}

function selectMatchesWithin(
  matches: readonly NameMatch[],
  outerEntries: readonly GazetteerEntry[],
): NameMatch[] {
  const innerMatches = matches.filter((match) =>
    outerEntries.some((outer) => isWithin(match, outer)),
  );
  if (innerMatches.length > 0) return innerMatches;
  const isOnlyMatch = matches.length === 1;
  return matches.filter((match) => outerEntries.some((outer) => isNear(match, outer, isOnlyMatch)));
}

/**
 * In "Pau, Navarre, France", today's Navarre lies outside the country and lacks the city. Returns
 * the cities of that country that are near the area of the last step.
 */
function selectCitiesAcrossBorder(
  matches: readonly NameMatch[],
  steps: readonly Step[],
): NameMatch[] {
  const areas = steps.at(-1)?.candidates ?? [];
  const countries = steps.at(-2)?.candidates.filter(({ kind }) => kind === 'country') ?? [];
  const isInCountry = (entry: NameMatch): boolean =>
    countries.some((country) => isWithin(entry, country));
  if (countries.length === 0 || areas.some(isInCountry)) return [];
  return matches.filter(
    (match) =>
      match.kind === 'town' &&
      match.population >= MIN_BORDER_CITY_POPULATION &&
      isInCountry(match) &&
      areas.some((area) => computeDistanceKm(match, area) - area.radiusKm <= COUNTRY_MARGIN_KM),
  );
}

function isNear(entry: GazetteerEntry, outer: GazetteerEntry, isOnlyMatch: boolean): boolean {
  const isSameCountry = getCountryRow(entry) === getCountryRow(outer);
  const isCity = entry.population >= MIN_CITY_POPULATION;
  const marginKm = computeDistanceKm(entry, outer) - outer.radiusKm;
  if (entry.isHistoric && entry.row !== outer.row) {
    // A historic area may span several of today's, and so have none as its parent.
    if (outer.kind === 'country' || outer.kind === 'region') return marginKm <= entry.radiusKm;
  }
  switch (outer.kind) {
    case 'town': {
      const radiusKm = entry.population < MAX_HAMLET_POPULATION ? HAMLET_RADIUS_KM : TOWN_RADIUS_KM;
      return entry.kind === 'town' && marginKm <= radiusKm;
    }
    case 'county':
      return (
        entry.kind === 'town' &&
        isInSameRegion(entry, outer) &&
        marginKm <= (isCity ? CITY_COUNTY_MARGIN_KM : COUNTY_MARGIN_KM)
      );
    case 'region':
      return (
        isOnlyMatch && isSameCountry && entry.kind !== 'region' && marginKm <= COUNTY_MARGIN_KM
      );
    case 'country':
      return (
        entry.kind !== 'country' &&
        isCity &&
        outer.radiusKm < MAX_SHIFTED_COUNTRY_RADIUS_KM &&
        marginKm <= COUNTRY_MARGIN_KM
      );
  }
}

function isInSameRegion(town: GazetteerEntry, county: GazetteerEntry): boolean {
  return county.ancestorRows.every((row) => town.ancestorRows.includes(row));
}
