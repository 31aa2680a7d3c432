import * as fc from 'fast-check';

import type { FamilySpec } from '@tests/builders/buildGedcomText';
import {
  buildFamiliesAtDistances,
  intermarriedTreeArbitrary,
  listRelationships,
} from '@tests/builders/buildRelationships';

import { layOutRelationshipPath } from './layOutRelationshipPath';
import type { RelationshipPath } from './RelationshipPath';
import { getKinshipChain } from '../../analysis/relationship/getKinshipChain';
import { enclosePoints, getCenter, getSize, intersectsBounds } from '../../model/geometry';

const WIDTH = 350;

function layOutFamilies(families: FamilySpec[]) {
  return layOutRelationshipPath(listRelationships({ families })[0], WIDTH);
}

function getBoundsById({ nodes }: RelationshipPath) {
  return Object.fromEntries(nodes.map(({ person, bounds }) => [person?.givenName, bounds]));
}

function assertForRandomPaths(assertPath: (path: RelationshipPath) => void) {
  return fc.assert(
    fc.property(intermarriedTreeArbitrary, (spec) => {
      for (const relationship of listRelationships(spec))
        assertPath(layOutRelationshipPath(relationship, WIDTH));
    }),
    { seed: 4, numRuns: 500 },
  );
}

test('puts the two lines in two columns under the common ancestors', () => {
  const { nodes } = layOutFamilies(buildFamiliesAtDistances(2, 3));
  const nodesFromTop = [...nodes].sort((upper, lower) => upper.bounds.top - lower.bounds.top);
  const leftNodes = nodesFromTop.filter(({ bounds }) => bounds.left === 0);
  const rightNodes = nodesFromTop.filter(({ bounds }) => bounds.right === WIDTH);

  expect(leftNodes.map(({ person }) => person?.givenName)).toEqual([
    'rootFather',
    'firstTop',
    'first',
  ]);
  expect(rightNodes.map(({ person }) => person?.givenName)).toEqual([
    'rootMother',
    'secondTop',
    'second1',
    'second',
  ]);
});

test('relates each node to the first person, in path order', () => {
  const { nodes } = layOutFamilies(buildFamiliesAtDistances(2, 2));

  expect(
    nodes.map(({ relationship }) => relationship && getKinshipChain(relationship)[0].term),
  ).toEqual([null, 'parent', 'ancestor', 'ancestor', 'olderCollateral', 'cousin']);
});

test('centres a direct line', () => {
  const { nodes } = layOutFamilies(buildFamiliesAtDistances(2, 0));

  expect(nodes.map(({ bounds }) => getCenter(bounds).x)).toEqual([175, 175, 175]);
});

test('puts spouses side by side', () => {
  const path = layOutFamilies([{ husband: 'first', wife: 'second' }]);

  expect(getBoundsById(path)).toMatchObject({
    first: { left: 0, top: 0 },
    second: { right: WIDTH, top: 0 },
  });
  expect(path.links.map(({ kind }) => kind)).toEqual(['spouse']);
});

test('gives unrecorded parents a node without a person', () => {
  const { nodes } = layOutFamilies([{ children: ['first', 'second'] }]);

  expect(nodes.map(({ person }) => person?.xref ?? null)).toEqual(['@first@', null, '@second@']);
});

test('marks only the link of an adoption as non-birth', () => {
  const { links } = layOutFamilies([
    { wife: 'mother', children: ['first', 'second'], lines: ['2 _MREL Adopted'] },
  ]);

  expect(links.map(({ kind }) => kind)).toEqual(['birth', 'nonBirth']);
});

test('keeps every link of a 20-generation path below 100 points in height', () => {
  const { links } = layOutFamilies(buildFamiliesAtDistances(20, 20));
  const heights = links.map(({ points }) => getSize(enclosePoints(points)).height);

  expect(heights).toHaveLength(41);
  expect(Math.max(...heights)).toBeLessThan(100);
});

test('never overlaps two nodes', async () => {
  await assertForRandomPaths(({ nodes }) => {
    for (const node of nodes) {
      expect(nodes.filter((other) => intersectsBounds(node.bounds, other.bounds)).length).toBe(1);
    }
  });
});

test('never shows a person twice', async () => {
  await assertForRandomPaths(({ nodes }) => {
    expect(new Set(nodes.map(({ person }) => person)).size).toBe(nodes.length);
  });
});

test('always leads from the first person to the second', async () => {
  await assertForRandomPaths(({ nodes }) => {
    expect([nodes.at(0)?.person?.xref, nodes.at(-1)?.person?.xref]).toEqual([
      '@first@',
      '@second@',
    ]);
  });
});
