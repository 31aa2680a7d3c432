import {
  CODE_WORD,
  COMMON_WORD,
  COMPASS_PREFIX,
  COUNTY_WORD,
  DETACHED_WORD,
  LEADING_QUALIFIER,
  LEVEL_SEPARATOR,
  NAME_FORMING_WORD,
  RIVER_SUFFIX,
  SITE_WORD,
  TOWN_SITE_WORD,
  TOWNSHIP_WORD,
} from './placeWords';
import { findEntries, type NameMatch } from '../../gazetteer/findEntries';
import type { Gazetteer } from '../../gazetteer/gazetteerFormat';
import { joinFoldedWords, removeAreaWords } from '../../gazetteer/nameKeys';
import { readName as readEntryName } from '../../gazetteer/readEntry';
import { memoize } from '../../memoize';
import { isPlaceholderText } from '../../text/isPlaceholderText';
import { splitPlaceParts } from '../../text/placeNames';

/** One name within a place name, with everything that the gazetteer has under it. */
export interface Level {
  /** The `Place.depth` of the part that holds the name. */
  readonly depth: number;
  readonly isSite: boolean;
  readonly matches: readonly NameMatch[];
}

type PartLevel = Omit<Level, 'depth'>;

const MAX_AREA_WORD_COUNT = 3;
/** An area without a comma before it, and without a known town, must be this distinctive. */
const MIN_AREA_LENGTH = 7;
const MIN_AREA_POPULATION = 2_000_000;
const MIN_RIVER_TOWN_POPULATION = 20_000;
/** A longer part is a remark. */
const MAX_PART_LENGTH = 120;

/** Returns a reader of the levels of a place name, the largest first. It caches each part. */
export function createLevelReader(gazetteer: Gazetteer): (placeName: string) => Level[] {
  const readPart = memoize((part: string) => readPartLevels(gazetteer, part));
  const isDetached = memoize((part: string) => DETACHED_WORD.test(part.toLowerCase()));
  return (placeName) => {
    const parts = splitPlaceParts(placeName).reverse();
    return parts.flatMap((part, depth) => {
      if (isDetached(part)) return [];
      const outerPart = parts[depth - 1] ?? '';
      const levels = readPart(isDetached(outerPart) ? `${part} ${outerPart}` : part);
      return levels.map(({ isSite, matches }) => ({ depth, isSite, matches }));
    });
  };
}

function readPartLevels(gazetteer: Gazetteer, part: string): PartLevel[] {
  if (part.length > MAX_PART_LENGTH || isPlaceholderText(part)) return [];
  const wholeLevels = readName(gazetteer, part);
  const names = part.split(LEVEL_SEPARATOR);
  const isWholeName = wholeLevels.length === 1 && wholeLevels[0]?.matches.length !== 0;
  if (names.length === 1 || isWholeName) return wholeLevels;
  return names.reverse().flatMap((name) => readName(gazetteer, name));
}

function readName(gazetteer: Gazetteer, name: string): PartLevel[] {
  return readWords(gazetteer, joinFoldedWords(name).replace(CODE_WORD, '').trim());
}

function readWords(gazetteer: Gazetteer, words: string): PartLevel[] {
  const bareWords = words.replace(LEADING_QUALIFIER, '');
  if (bareWords === '') return [];
  const isSite = SITE_WORD.test(words);
  if (COMMON_WORD.test(bareWords)) return [{ isSite, matches: [] }];

  let matches = findMatches(gazetteer, words);
  if (matches.length === 0 && bareWords !== words) matches = findMatches(gazetteer, bareWords);
  if (matches.length === 0) matches = findDerivedMatches(gazetteer, bareWords);
  if (matches.length > 0) return [{ isSite, matches }];
  return splitOffArea(gazetteer, bareWords) ?? [{ isSite, matches }];
}

function findMatches(gazetteer: Gazetteer, words: string): NameMatch[] {
  const matches = findEntries(gazetteer, words);
  const areaName = removeAreaWords(words);
  if (areaName === words) return matches;
  // Many county seats have the county's name as an alternate name.
  const areas = findAreas(gazetteer, areaName, COUNTY_WORD.test(words));
  const exactMatches = matches.filter(({ kind, isAlternate }) => kind !== 'town' || !isAlternate);
  return exactMatches.some(({ kind }) => kind === 'region')
    ? exactMatches
    : [...exactMatches, ...areas];
}

/** With `isCounty`, leaves out independent cities, which the gazetteer lists as counties. */
function findAreas(gazetteer: Gazetteer, areaName: string, isCounty: boolean): NameMatch[] {
  const isCity = ({ row }: NameMatch): boolean =>
    readEntryName(gazetteer, row).startsWith('City of ');
  return findEntries(gazetteer, areaName).filter(
    (entry) => entry.kind !== 'town' && !(isCounty && isCity(entry)),
  );
}

/** Finds the town of "Stirling Castle" or "Linz an der Donau", and the region of "Südmähren". */
function findDerivedMatches(gazetteer: Gazetteer, words: string): NameMatch[] {
  const townName = words.replace(TOWN_SITE_WORD, '');
  // A church is named after its saint, not after a town.
  if (townName !== words && !/^(?:st|saint) /.test(townName)) {
    return findEntries(gazetteer, townName).filter(
      ({ kind, isAlternate }) => kind === 'town' && !(isAlternate && TOWNSHIP_WORD.test(words)),
    );
  }
  if (RIVER_SUFFIX.test(words)) {
    return findEntries(gazetteer, words.replace(RIVER_SUFFIX, ''))
      .filter(
        ({ kind, population, isAlternate }) =>
          kind === 'town' && !isAlternate && population >= MIN_RIVER_TOWN_POPULATION,
      )
      .map((town) => ({ ...town, isAlternate: true }));
  }
  const regionName = words.replace(COMPASS_PREFIX, '');
  if (regionName === words) return [];
  return findEntries(gazetteer, regionName).filter(({ kind }) => kind === 'region');
}

/** Reads a name whose commas are missing, such as "boston mass usa", from its end. */
function splitOffArea(gazetteer: Gazetteer, words: string): PartLevel[] | null {
  const wordList = words.split(' ');
  for (let count = Math.min(MAX_AREA_WORD_COUNT, wordList.length - 1); count > 0; count--) {
    const innerWords = wordList.slice(0, -count).join(' ');
    const areaWords = wordList.slice(-count).join(' ');
    if (NAME_FORMING_WORD.test(innerWords)) continue;
    const areas = findEntries(gazetteer, areaWords).filter(({ kind }) => kind !== 'town');
    if (areas.length === 0) continue;
    const innerLevels = readWords(gazetteer, innerWords);
    // Without a town or an area that confirms it, the last word may be anything: "Long Island".
    const confirmedAreas = areas.filter(({ row }) =>
      innerLevels[0]?.matches.some(({ ancestorRows }) => ancestorRows.includes(row)),
    );
    const matches = confirmedAreas.length > 0 ? confirmedAreas : areas.filter(isDistinctiveArea);
    if (matches.length > 0 && (confirmedAreas.length > 0 || areaWords.length >= MIN_AREA_LENGTH)) {
      return [{ isSite: false, matches }, ...innerLevels];
    }
  }
  return null;
}

function isDistinctiveArea({ kind, population }: NameMatch): boolean {
  return kind !== 'county' && population >= MIN_AREA_POPULATION;
}
