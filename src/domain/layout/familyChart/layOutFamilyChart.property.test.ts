import * as fc from 'fast-check';

import { buildTree } from '@tests/builders/buildTree';

import { NODE_SIZE, type FamilyChart, type FamilyLink } from './FamilyChart';
import { layOutFamilyChart } from './layOutFamilyChart';
import {
  containsPoint,
  createBounds,
  enclosePoints,
  intersectsBounds,
  type Bounds,
} from '../../model/geometry';

/** Few ids, so that remarriage, pedigree collapse and ancestor cycles are frequent. */
const personId = fc.integer({ min: 0, max: 24 }).map((number) => `p${number}`);

const familySpecs = fc.array(
  fc.record({
    husband: fc.option(personId, { nil: undefined }),
    wife: fc.option(personId, { nil: undefined }),
    children: fc.uniqueArray(personId, { maxLength: 6 }),
  }),
  { maxLength: 30, size: 'max' },
);

function assertForEveryChart(checkChart: (chart: FamilyChart) => void) {
  const property = fc.property(familySpecs, (families) => {
    const tree = buildTree({ people: { p0: {} }, families });
    tree.people.map((person) => layOutFamilyChart(person)).forEach(checkChart);
  });
  return fc.assert(property, { seed: 1837, numRuns: 60 });
}

function getNodeBounds(chart: FamilyChart) {
  return chart.nodes.map((node) => createBounds(node.center, NODE_SIZE));
}

function getSegmentBounds({ points }: FamilyLink) {
  return points.slice(1).map((_, index) => enclosePoints(points.slice(index, index + 2)));
}

function findIntersecting(candidates: Bounds[], others: Bounds[]) {
  return candidates.filter((bounds) =>
    others.some((other) => other !== bounds && intersectsBounds(bounds, other)),
  );
}

test('no two nodes overlap', async () => {
  await assertForEveryChart((chart) => {
    const nodeBounds = getNodeBounds(chart);

    expect(findIntersecting(nodeBounds, nodeBounds)).toEqual([]);
  });
});

test('no link passes through a node', async () => {
  await assertForEveryChart((chart) => {
    expect(findIntersecting(chart.links.flatMap(getSegmentBounds), getNodeBounds(chart))).toEqual(
      [],
    );
  });
});

test('no two links to children cross', async () => {
  await assertForEveryChart((chart) => {
    const segments = chart.links.filter((link) => link.kind !== 'spouse').flatMap(getSegmentBounds);

    expect(findIntersecting(segments, segments)).toEqual([]);
  });
});

test('exactly one focus node is at the origin', async () => {
  await assertForEveryChart((chart) => {
    const focusNodes = chart.nodes.filter((node) => node.relation === null);

    expect(focusNodes.map((node) => node.center)).toEqual([{ x: 0, y: 0 }]);
  });
});

test('the bounds enclose every link', async () => {
  await assertForEveryChart(({ links, bounds }) => {
    const points = links.flatMap((link) => link.points);

    expect(points.filter((point) => !containsPoint(bounds, point))).toEqual([]);
  });
});
