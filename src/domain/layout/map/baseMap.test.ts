import { readFileSync } from 'node:fs';

import { encodeBaseMap, readTile } from './baseMap';
import { getSourceTile, listMapCells } from './listMapCells';
import { projectCoordinates } from './projection';
import { createBounds } from '../../model/geometry';

const PATHS = { land: 'M0 0l9 0 0 9z', rivers: '', regions: '', countries: 'M1 1l2 2', lakes: '' };

function readBundledTile(latitude: number, longitude: number) {
  const region = createBounds(projectCoordinates({ latitude, longitude }), { width: 0, height: 0 });
  const [cell] = listMapCells(region, 3);
  return readTile(readFileSync('assets/map/baseMap.bin'), getSourceTile(cell!));
}

test('an encoded tile is read back from its address', () => {
  const baseMap = encodeBaseMap(({ level, column, row }) =>
    level === 2 && column === 3 && row === 1 ? Object.values(PATHS) : [],
  );

  expect(readTile(baseMap, { level: 2, column: 3, row: 1 })).toEqual(PATHS);
});

test.each([
  ['land', 'Fiji, beyond the antimeridian', -16.8, -179.9],
  ['lakes', 'Lake Geneva', 46.4, 6.5],
  ['rivers', 'the Danube at Vienna', 48.2, 16.4],
  ['countries', 'the Pyrenees', 42.7, 0.5],
  ['regions', 'the border of Kansas', 40, -98],
] as const)('the bundled map has %s at %s', (layer, _, latitude, longitude) => {
  expect(readBundledTile(latitude, longitude)?.[layer]).toMatch(/^M/);
});

test('the bundled map has no tile for the open Pacific', () => {
  expect(readBundledTile(-45, -120)).toBeNull();
});
