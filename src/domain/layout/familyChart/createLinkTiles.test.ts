import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { createLinkTiles } from './createLinkTiles';
import { layOutFamilyChart } from './layOutFamilyChart';
import { containsPoint, createBounds, getSize, ORIGIN } from '../../model/geometry';

const CELL_SIZE = 360;
const REGION = createBounds(ORIGIN, { width: 10 * CELL_SIZE, height: 5000 });
const IDS = Array.from({ length: 5000 }, (_, index) => `p${index}`);

const CASES: [string, FamilySpec[]][] = [
  ['5,000 children', [{ husband: 'focus', wife: 'wife', children: IDS }]],
  [
    '500 marriages',
    IDS.slice(0, 500).map((id) => ({ husband: 'focus', wife: id, children: [`${id}child`] })),
  ],
];

describe.each(CASES)('for %s', (_name, families) => {
  const { links } = layOutFamilyChart(getPerson(buildTree({ families }), 'focus'));
  const tiles = createLinkTiles(links, REGION, CELL_SIZE);

  test('creates at most two tiles for each column of the region', () => {
    expect(tiles.length).toBeLessThanOrEqual(20);
  });

  test('keeps every tile within about the cell size in both dimensions', () => {
    const lengths = tiles.flatMap((tile) => Object.values(getSize(tile.bounds)));

    expect(Math.max(...lengths)).toBeLessThanOrEqual(CELL_SIZE + 1);
  });

  test('covers every link point in the region', () => {
    const points = links
      .flatMap((link) => link.points)
      .filter((point) => containsPoint(REGION, point));

    expect(
      points.filter((point) => !tiles.some((tile) => containsPoint(tile.bounds, point))),
    ).toEqual([]);
  });
});
