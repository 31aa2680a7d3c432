import type { Coordinates } from './Coordinates';
import { encodeDegrees, type Gazetteer } from './gazetteerFormat';
import { readEntry, readName } from './readEntry';

/** In degrees, with `west` below `east`. */
export interface GeographicBounds {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

export interface Town extends Coordinates {
  readonly name: string;
  readonly population: number;
}

/** Returns up to `maxCount` towns within `bounds`, the largest first. */
export function listLargestTowns(
  gazetteer: Gazetteer,
  bounds: GeographicBounds,
  maxCount: number,
): Town[] {
  const { latitudes, longitudes, populations, areaKinds } = gazetteer;
  const south = encodeDegrees(bounds.south, 90);
  const north = encodeDegrees(bounds.north, 90);
  const west = encodeDegrees(bounds.west, 180);
  const east = encodeDegrees(bounds.east, 180);
  const rows: number[] = [];
  let cutoffPopulation = -1;

  function keepLargestRows(): void {
    rows.sort((first, second) => (populations[second] ?? 0) - (populations[first] ?? 0));
    rows.splice(maxCount);
  }

  for (let row = areaKinds.length, rowCount = latitudes.length; row < rowCount; row++) {
    const latitude = latitudes[row] ?? 0;
    if (latitude < south || latitude > north) continue;
    const longitude = longitudes[row] ?? 0;
    if (longitude < west || longitude > east || (populations[row] ?? 0) <= cutoffPopulation)
      continue;
    if (rows.push(row) < 2 * maxCount) continue;
    keepLargestRows();
    cutoffPopulation = populations[rows.at(-1) ?? row] ?? 0;
  }
  keepLargestRows();
  return rows.map((row) => {
    const { latitude, longitude, population } = readEntry(gazetteer, row);
    return { name: readName(gazetteer, row), latitude, longitude, population };
  });
}
