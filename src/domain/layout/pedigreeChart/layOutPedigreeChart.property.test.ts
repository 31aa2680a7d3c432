import * as fc from 'fast-check';

import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { findIntersecting } from '@tests/support/findIntersecting';

import { layOutPedigreeChart } from './layOutPedigreeChart';
import type { PedigreeChart } from './PedigreeChart';
import { enclosePoints } from '../../model/geometry';

const GENERATION_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

function listBoxBounds({ nodes, gaps }: PedigreeChart) {
  return [...nodes, ...gaps].map((box) => box.bounds);
}

function listSegmentBounds({ links }: PedigreeChart) {
  return links.flatMap(({ points }) =>
    points.slice(1).map((_, index) => enclosePoints(points.slice(index, index + 2))),
  );
}

/** Checks the complete pedigree, then pedigrees from which some families are removed. */
function assertForEveryChart(generationCount: number, checkChart: (chart: PedigreeChart) => void) {
  const families = buildPedigreeFamilies(generationCount);
  // Low indices are the nearest generations, whose removal changes the shape the most.
  const removedIndices = fc.array(fc.oneof(fc.nat(15), fc.nat(families.length)), { maxLength: 8 });
  const property = fc.property(removedIndices, (indices) => {
    const keptFamilies = families.filter((_, index) => !indices.includes(index));
    const tree = buildTree({ people: { p1: {} }, families: keptFamilies });
    checkChart(layOutPedigreeChart(getPerson(tree, 'p1'), generationCount));
  });
  return fc.assert(property, { seed: 1837, numRuns: 20, examples: [[[]]] });
}

describe.each(GENERATION_COUNTS)('a pedigree of %i generations', (generationCount) => {
  test('has no two boxes that overlap', async () => {
    await assertForEveryChart(generationCount, (chart) => {
      const boxes = listBoxBounds(chart);

      expect(findIntersecting(boxes, boxes)).toEqual([]);
    });
  });

  test('has no link that passes through a box', async () => {
    await assertForEveryChart(generationCount, (chart) => {
      expect(findIntersecting(listSegmentBounds(chart), listBoxBounds(chart))).toEqual([]);
    });
  });

  test('has no two links that cross', async () => {
    await assertForEveryChart(generationCount, (chart) => {
      const segments = listSegmentBounds(chart);

      expect(findIntersecting(segments, segments)).toEqual([]);
    });
  });
});
