// Measures how well the gazetteer locates the places of files, with their own coordinates ignored.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { locatePlaces } from '@/domain/analysis/locations/locatePlaces';
import { computeDistanceKm } from '@/domain/gazetteer/Coordinates';
import { GedcomError } from '@/domain/gedcom/GedcomError';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { readGazetteer } from './readGazetteer';
import { loadTree } from '../inspect/loadTree';

const MAX_TOWN_ERROR_KM = 25;

const gazetteer = readGazetteer();

type ReportRow = Record<string, string | number>;

function measureOrReport(filePath: string): ReportRow | null {
  try {
    return measureFile(filePath);
  } catch (error) {
    if (error instanceof GedcomError) return { Refused: error.code };
    throw error;
  }
}

function measureFile(filePath: string): ReportRow | null {
  const automatic = runTaskToCompletion(locatePlaces(loadTree(filePath), gazetteer));
  const counts = { events: 0, placed: 0, atTown: 0, comparedTowns: 0, closeTowns: 0 };
  for (const place of automatic.eventPlaces) {
    const entry = automatic.matchPlace(place)?.entry;
    counts.events += place.events.length;
    if (entry) counts.placed += place.events.length;
    if (entry?.kind !== 'town') continue;
    counts.atTown += place.events.length;
    const expected = automatic.coordinatesByPlace.get(place);
    if (!expected) continue;
    counts.comparedTowns += 1;
    if (computeDistanceKm(entry, expected) <= MAX_TOWN_ERROR_KM) counts.closeTowns += 1;
  }
  if (counts.events === 0) return null;
  const { events, placed, atTown, comparedTowns, closeTowns } = counts;
  return {
    'Events with a place': events,
    Placed: formatPercentage(placed, events),
    'At a town': formatPercentage(atTown, events),
    [`Towns within ${MAX_TOWN_ERROR_KM} km`]:
      comparedTowns === 0
        ? ''
        : `${closeTowns} of ${comparedTowns}, ${formatPercentage(closeTowns, comparedTowns)}`,
  };
}

function formatPercentage(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(1)}%`;
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('Usage: npm run test:places -- DIRECTORY');
const rows = readdirSync(directory)
  .filter((fileName) => /\.(?:ged|gdz)$/i.test(fileName))
  .map((fileName) => [fileName, measureOrReport(path.join(directory, fileName))])
  .filter(([, row]) => row !== null);
console.table(Object.fromEntries(rows));
