import type { FileContext } from './FileContext';
import { isWithin, narrowLevels, TOWN_RADIUS_KM, type Step } from './narrowLevels';
import type { Level } from './readLevels';
import { computeDistanceKm } from '../../gazetteer/Coordinates';
import type { NameMatch } from '../../gazetteer/findEntries';
import type { GazetteerEntry } from '../../gazetteer/readEntry';

export interface EntryChoice {
  readonly entry: GazetteerEntry;
  /** The `Place.depth` of the part that names `entry`. */
  readonly depth: number;
}

/** A candidate must outweigh each one elsewhere by this factor. */
const MIN_WEIGHT_RATIO = 8;
const MIN_WEIGHED_POPULATION = 500;
const KIND_WEIGHTS = { country: 20, region: 5, county: 0.2, town: 1 };
const ALTERNATE_NAME_WEIGHT = 0.1;
/** The town that the file names in full elsewhere outweighs all namesakes but a city. */
const QUALIFIED_BONUS = 1_000_000;
const FOREIGN_WEIGHT = 0.02;

/** Candidates this close are one answer. */
const SAME_TOWN_KM = 12;
/** An area this small is hardly more than the town of the same name. */
const MAX_CITY_AREA_RADIUS_KM = 25;
/** The name of an area this large means the area: "New York", "Québec". */
const MIN_LARGE_AREA_RADIUS_KM = 200;
/** Outside the file's home countries, a name without an area must be this well known. */
const MIN_FOREIGN_POPULATION = 100_000;
/** Few areas are as well known by their name alone as a town of their population. */
const SOLE_NAME_WEIGHTS = { region: 0.1, county: 0.005, town: 1 };
/** A village name without an area needs a country with this share of the file's place names. */
const MIN_VILLAGE_HOME_RATIO = 0.08;
const MAX_VILLAGE_POPULATION = 8000;
/** A village name that this many towns have also belongs to villages that the gazetteer lacks. */
const MIN_COMMON_NAME_COUNT = 6;
/** A town this large is meant also where its county could be: "Roxbury, Boston". */
const MIN_CITY_POPULATION = 60_000;

/** Returns the most specific entry that `levels` name without ambiguity. */
export function chooseEntry(
  levels: readonly Level[],
  context: FileContext,
  hasUnknownArea = false,
): EntryChoice | null {
  const steps = narrowLevels(levels);
  for (const [stepIndex, { levelIndex, candidates }] of [...steps.entries()].reverse()) {
    const innerLevel = levels[levelIndex + 1];
    const isAreaExpected = innerLevel !== undefined && !innerLevel.isSite;
    const entry = findDominantEntry(mergeNamesakes(candidates, isAreaExpected, context), context);
    if (!entry) continue;
    if (stepIndex > 0 && isNearForeignNamesake(entry, steps, context)) {
      return chooseEntry(levels.slice(0, levelIndex), context, hasUnknownArea);
    }
    const isCredible =
      steps.length > 1 ||
      isCredibleAlone(entry, candidates, context, hasUnknownArea || levelIndex > 0);
    if (isCredible) return { entry, depth: levels[levelIndex]?.depth ?? 0 };
  }

  // A last part that matches only far from the file's places is taken as unknown.
  const [firstStep] = steps;
  if (!firstStep || firstStep.candidates.some((entry) => context.isInHomeCountry(entry)))
    return null;
  return chooseEntry(levels.slice(firstStep.levelIndex + 1), context, true);
}

/** In an English file, "Waltham, near Winchester" is not the pair of towns in Massachusetts. */
function isNearForeignNamesake(
  entry: NameMatch,
  [firstStep]: readonly Step[],
  context: FileContext,
): boolean {
  if (!firstStep || context.isInHomeCountry(entry, MIN_VILLAGE_HOME_RATIO)) return false;
  const { candidates } = firstStep;
  const outerEntries = candidates.filter(
    (outer) => isWithin(entry, outer) || computeDistanceKm(entry, outer) <= TOWN_RADIUS_KM,
  );
  return (
    outerEntries.length > 0 &&
    outerEntries.every(isMinorTown) &&
    candidates.some((outer) => context.isInHomeCountry(outer, MIN_VILLAGE_HOME_RATIO))
  );
}

function isMinorTown({ kind, population }: NameMatch): boolean {
  return kind === 'town' && population < MIN_CITY_POPULATION;
}

function isCredibleAlone(
  entry: NameMatch,
  namesakes: readonly NameMatch[],
  context: FileContext,
  hasUnknownArea: boolean,
): boolean {
  const hasKnownAlternative = namesakes.some(
    (alternative) =>
      context.isNamedInFull(alternative) && computeDistanceKm(alternative, entry) > SAME_TOWN_KM,
  );
  if (hasKnownAlternative && isMinorTown(entry)) return false;
  if (entry.kind === 'country' || entry.isHistoric || context.isQualified(entry)) return true;
  const population = entry.population * getNameWeight(entry) * SOLE_NAME_WEIGHTS[entry.kind];
  const isVillage = population < MAX_VILLAGE_POPULATION;
  const isWellKnown = population >= MIN_FOREIGN_POPULATION;
  const isSmallTown = entry.kind === 'town' && entry.population < MAX_VILLAGE_POPULATION;
  if (isSmallTown && namesakes.length >= MIN_COMMON_NAME_COUNT) return false;
  const isDoubtful = isVillage || (hasUnknownArea && !isWellKnown);
  if (context.isInHomeCountry(entry, isDoubtful ? MIN_VILLAGE_HOME_RATIO : undefined)) return true;
  // "Belem" is not the city in Brazil if the file has more places in Portugal.
  const hasLikelierNamesake =
    entry.kind === 'town' &&
    namesakes.some(
      (namesake) =>
        !namesake.isAlternate &&
        context.countNamesInCountry(namesake) > context.countNamesInCountry(entry),
    );
  return !hasUnknownArea && isWellKnown && !hasLikelierNamesake;
}

/** Of a town and an area of the same name around it, keeps the one that the level means. */
function mergeNamesakes(
  candidates: readonly NameMatch[],
  isAreaExpected: boolean,
  context: FileContext,
): NameMatch[] {
  const areas = candidates.filter(({ kind }) => kind !== 'town');
  const dropped = new Set<NameMatch>();
  for (const area of areas) {
    if (area.kind === 'county' && isAreaExpected) {
      for (const town of candidates) {
        const isCountyForeign = context.isInHomeCountry(town) && !context.isInHomeCountry(area);
        if (town.kind === 'town' && !isCity(town, area) && !isCountyForeign) dropped.add(town);
      }
    }
    const namesakes = candidates.filter((entry) => !dropped.has(entry) && isAround(area, entry));
    const isAreaMeant =
      area.kind === 'country' ||
      area.radiusKm >= MIN_LARGE_AREA_RADIUS_KM ||
      (isAreaExpected && area.radiusKm > MAX_CITY_AREA_RADIUS_KM);
    if (!isAreaMeant && namesakes.some((namesake) => isSeatOf(namesake, area))) dropped.add(area);
    else for (const namesake of namesakes) dropped.add(namesake);
  }
  return candidates.filter((candidate) => !dropped.has(candidate));
}

function isCity(town: NameMatch, county: NameMatch): boolean {
  const isWholeCounty = isWithin(town, county) && town.population >= county.population;
  return town.population >= (isWholeCounty ? MAX_VILLAGE_POPULATION : MIN_CITY_POPULATION);
}

/** A city may be independent of the county that surrounds it. */
function isAround(area: NameMatch, entry: NameMatch): boolean {
  const isCityInCounty =
    area.kind === 'county' && entry.kind === 'town' && entry.population >= MIN_CITY_POPULATION;
  return (
    isWithin(entry, area) || (isCityInCounty && computeDistanceKm(entry, area) <= area.radiusKm)
  );
}

/** A village that shares the name of its region is not what that name means. */
function isSeatOf(town: NameMatch, area: NameMatch): boolean {
  return town.kind === 'town' && (area.kind === 'county' || town.population * 30 > area.population);
}

function findDominantEntry(
  candidates: readonly NameMatch[],
  context: FileContext,
): NameMatch | null {
  if (candidates.length === 1) return candidates[0] ?? null;
  const hasOnlyTowns = candidates.every(({ kind }) => kind === 'town');
  const getBonus = (entry: NameMatch): number =>
    hasOnlyTowns && context.isQualified(entry) ? QUALIFIED_BONUS * getNameWeight(entry) : 0;
  const [best, ...others] = candidates
    .map((entry) => ({ entry, weight: computeWeight(entry, context) + getBonus(entry) }))
    .sort((first, second) => second.weight - first.weight);
  if (!best) return null;
  const alternative = others.find(
    ({ entry }) => computeDistanceKm(entry, best.entry) > SAME_TOWN_KM,
  );
  return alternative && alternative.weight * MIN_WEIGHT_RATIO > best.weight ? null : best.entry;
}

function computeWeight(entry: NameMatch, context: FileContext): number {
  return (
    Math.max(entry.population, MIN_WEIGHED_POPULATION) *
    KIND_WEIGHTS[entry.kind] *
    getNameWeight(entry) *
    (context.isInHomeCountry(entry) ? 1 : FOREIGN_WEIGHT)
  );
}

function getNameWeight({ isAlternate }: NameMatch): number {
  return isAlternate ? ALTERNATE_NAME_WEIGHT : 1;
}
