import { readFileSync } from 'node:fs';
import path from 'node:path';

import countries from 'i18n-iso-countries';

import { appendToGroup } from '@/domain/appendToGroup';
import { computeDistanceKm, type Coordinates } from '@/domain/gazetteer/Coordinates';
import { AREA_KINDS } from '@/domain/gazetteer/gazetteerFormat';
import { joinFoldedWords, removeAreaWords } from '@/domain/gazetteer/nameKeys';

import { readCitiesFile } from './readCitiesFile';
import { spellOutUmlauts } from './readTowns';
import type { SourceEntry } from './SourceEntry';

const LANGUAGES =
  'bg ca cs cy da de el es et fi fr ga he hr hu is it ja ko lt lv nb nl pl pt ro ru sk sl sr sv tr uk zh';
/** The share of an area's towns that its circle holds, which leaves remote islands out. */
const RADIUS_QUANTILE = 0.98;
const MIN_RADIUS_KM = 10;
const COUNTY_NAME_AFFIX = /^(?:City of|Sir) | (?:City|Stadt|Council)$/;

/** Returns today's areas that have a name and a town, each after its parent. */
export function buildAreas(towns: readonly SourceEntry[]): SourceEntry[] {
  const townsByCode = new Map<string, SourceEntry[]>();
  for (const town of towns) {
    for (const code of listCodes(town.parentCode)) {
      appendToGroup(townsByCode, code, town);
    }
  }
  const officialNames = readOfficialNames();
  const otherNames = new Map(readTable('areaNames.txt').map(([code, ...names]) => [code, names]));

  return [...townsByCode.keys()].sort().flatMap((code) => {
    const primaryNames = [...(officialNames.get(code) ?? []), ...(otherNames.get(code) ?? [])];
    const [name] = primaryNames;
    if (name === undefined) return [];
    const kind = AREA_KINDS[code.split('.').length - 1] ?? 'county';
    const areaTowns = townsByCode.get(code) ?? [];
    const center = findCentralTown(areaTowns);
    const distances = areaTowns
      .map((town) => computeDistanceKm(town, center))
      .sort((a, b) => a - b);
    const radiusKm = distances[Math.floor(distances.length * RADIUS_QUANTILE)] ?? 0;
    return {
      code,
      parentCode: listCodes(code)[1] ?? null,
      kind,
      name,
      primaryNames: primaryNames.flatMap((primaryName) => listSpellings(primaryName, code)),
      alternateNames: kind === 'country' ? listTranslations(code) : [],
      latitude: center.latitude,
      longitude: center.longitude,
      population: sumPopulation(areaTowns),
      radiusKm: Math.max(MIN_RADIUS_KM, Math.ceil(radiusKm)),
    };
  });
}

export function buildHistoricAreas(towns: readonly SourceEntry[]): SourceEntry[] {
  return readTable('historicAreas.txt').map(([definition = '', ...names]) => {
    const [kindText, parentCode = '', ...numbers] = definition.split(' ');
    const kind = AREA_KINDS.find((areaKind) => areaKind === kindText);
    const [latitude = NaN, longitude = NaN, radiusKm = NaN] = numbers.map(Number);
    if (!kind || Number.isNaN(latitude + longitude + radiusKm)) {
      throw new SyntaxError(`Expected "kind parent latitude longitude radius", got ${definition}`);
    }
    const isInside = (town: Coordinates): boolean =>
      computeDistanceKm(town, { latitude, longitude }) <= radiusKm;
    return {
      code: null,
      parentCode: parentCode === '-' ? null : parentCode,
      kind,
      name: names[0] ?? '',
      primaryNames: names.flatMap((name) => listSpellings(name, parentCode)),
      alternateNames: [],
      latitude,
      longitude,
      population: sumPopulation(towns.filter(isInside)),
      radiusKm,
    };
  });
}

/** Returns `code` and the codes of the areas around it: "GB.ENG.L6", "GB.ENG", "GB". */
export function listCodes(code: string | null): string[] {
  const segments = code?.split('.') ?? [];
  return segments.map((_, index) => segments.slice(0, segments.length - index).join('.'));
}

function readOfficialNames(): Map<string, string[]> {
  const names = new Map<string, string[]>();
  for (const [code, allNames] of Object.entries(countries.getNames('en', { select: 'all' }))) {
    const commonName = new Intl.DisplayNames('en', { type: 'region' }).of(code) ?? code;
    names.set(code, [commonName, ...allNames]);
  }
  for (const fileName of ['admin1.json', 'admin2.json']) {
    for (const { code, name } of readCitiesFile<{ code: string; name: string }>(fileName)) {
      // The code of a state of the USA is its postal abbreviation.
      names.set(code, /^US\.\w+$/.test(code) ? [name, code.slice(3)] : [name]);
    }
  }
  return names;
}

function listTranslations(countryCode: string): string[] {
  return LANGUAGES.split(' ')
    .flatMap((language) => countries.getName(countryCode, language, { select: 'all' }) ?? [])
    .flatMap((name) => [name, spellOutUmlauts(name)]);
}

function listSpellings(name: string, code: string): string[] {
  // "Columbia" alone is not the district.
  if (code === 'US.DC') return [name];
  const bareName = removeAreaWords(joinFoldedWords(name.replace(COUNTY_NAME_AFFIX, '')));
  const spellings = [bareName, removeAreaWords(joinFoldedWords(spellOutUmlauts(name)))];
  return /^GB\.\w+\./.test(code) && !bareName.endsWith('shire')
    ? [...spellings, `${bareName}shire`]
    : spellings;
}

/** The mean of the towns may lie in the sea or abroad, so the town nearest to it stands for it. */
function findCentralTown(towns: readonly SourceEntry[]): Coordinates {
  const computeMean = (key: keyof Coordinates): number =>
    towns.reduce((total, town) => total + town[key], 0) / towns.length;
  const mean = { latitude: computeMean('latitude'), longitude: computeMean('longitude') };
  return towns.reduce((nearest, town) =>
    computeDistanceKm(town, mean) < computeDistanceKm(nearest, mean) ? town : nearest,
  );
}

function sumPopulation(towns: readonly SourceEntry[]): number {
  return towns.reduce((total, { population }) => total + population, 0);
}

function readTable(fileName: string): string[][] {
  return readFileSync(path.join(__dirname, fileName), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('|'));
}
