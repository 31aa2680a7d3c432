import * as fc from 'fast-check';

import { buildTree } from '@tests/builders/buildTree';
import { findIntersecting } from '@tests/support/findIntersecting';

import { createParentSelector } from './createParentSelector';
import { NODE_SIZE, type FamilyChart, type FamilyLink } from './FamilyChart';
import { layOutFamilyChart } from './layOutFamilyChart';
import { getNodeBounds, getPortraitBounds } from './nodeGeometry';
import { containsPoint, createBounds, enclosePoints } from '../../model/geometry';
import { getParentSets } from '../../model/parents';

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

const DEPTHS = [1, 2, 3, 4, 5, 6].flatMap((generationsUp) =>
  [0, 1, 2, 3, 4, 5].map((generationsDown) => ({ generationsUp, generationsDown })),
);

/** Checks every depth, each on its own trees, with a random focus, home person and parents. */
async function assertForEveryChart(checkChart: (chart: FamilyChart) => void) {
  for (const [seed, depth] of DEPTHS.entries()) {
    const property = fc.property(familySpecs, fc.nat(), fc.nat(), (families, first, second) => {
      const { people } = buildTree({ people: { p0: {} }, families });
      const parentSetIndexes = new Map(
        people.map((person) => [person, second % Math.max(getParentSets(person).length, 1)]),
      );
      const options = {
        ...depth,
        homePerson: people[second % people.length],
        selectParents: createParentSelector(parentSetIndexes),
      };
      checkChart(layOutFamilyChart(people[first % people.length]!, options));
    });
    await fc.assert(property, { seed, numRuns: 15 });
  }
}

function getBoxBounds(chart: FamilyChart) {
  return chart.nodes.map((node) => createBounds(node.center, NODE_SIZE));
}

function getSegmentBounds({ points }: FamilyLink) {
  return points.slice(1).map((_, index) => enclosePoints(points.slice(index, index + 2)));
}

test('no two nodes overlap, with their portraits and tags', async () => {
  await assertForEveryChart((chart) => {
    const nodeBounds = chart.nodes.map(getNodeBounds);

    expect(findIntersecting(nodeBounds, nodeBounds)).toEqual([]);
  });
});

test('no link passes through a box or a portrait', async () => {
  await assertForEveryChart((chart) => {
    const obstacles = getBoxBounds(chart).concat(chart.nodes.map(getPortraitBounds));

    expect(findIntersecting(chart.links.flatMap(getSegmentBounds), obstacles)).toEqual([]);
  });
});

test('no two links to children cross', async () => {
  await assertForEveryChart((chart) => {
    const segments = chart.links
      .filter(({ kind }) => kind === 'birth' || kind === 'nonBirth')
      .flatMap(getSegmentBounds);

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
