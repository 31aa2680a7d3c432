import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { findPedigreeNode, layOutPedigreeChart } from './layOutPedigreeChart';
import { getSize } from '../../model/geometry';

const ADOPTION: FamilySpec[] = [
  { husband: 'adoptiveFather', children: ['p1'], lines: ['2 _FREL Adopted'] },
  { wife: 'birthMother', children: ['p1'] },
];

function layOutFamilies(families: FamilySpec[], generationCount = 3) {
  return layOutPedigreeChart(getPerson(buildTree({ families }), 'p1'), generationCount);
}

test('gives each ancestor their Ahnentafel number', () => {
  const { nodes } = layOutFamilies(buildPedigreeFamilies(4));

  expect(nodes.map(({ id, person }) => [id, person.givenName])).toEqual(
    Array.from({ length: 15 }, (_, index) => [index + 1, `p${index + 1}`]),
  );
});

test('puts the father above the mother', () => {
  const [, father, mother] = layOutFamilies(buildPedigreeFamilies(1)).nodes;

  expect([father, mother].map((node) => Math.sign(node?.center.y ?? 0))).toEqual([-1, 1]);
});

test('fits three generations into 370 by 600 points', () => {
  const { width, height } = getSize(layOutFamilies(buildPedigreeFamilies(3)).bounds);

  expect(width).toBeLessThanOrEqual(370);
  expect(height).toBeLessThanOrEqual(600);
});

test('keeps the first three generations in place in a deep chart', () => {
  const [deepChart, shortChart] = [8, 3].map((count) =>
    layOutFamilies(buildPedigreeFamilies(8), count),
  );

  expect(deepChart?.nodes.slice(0, 15).map(({ center }) => center)).toEqual(
    shortChart?.nodes.map(({ center }) => center),
  );
});

test('has an empty box for each unknown parent of a known person', () => {
  const { gaps } = layOutFamilies([{ wife: 'mother', children: ['p1'] }]);

  expect(gaps).toMatchObject([
    { id: 2, role: 'father', status: 'unknown' },
    { id: 6, role: 'father', status: 'unknown' },
    { id: 7, role: 'mother', status: 'unknown' },
  ]);
});

test('has an empty box for a person who is their own father', () => {
  const { gaps } = layOutFamilies([{ husband: 'p1', children: ['p1'] }]);

  expect(gaps[0]).toMatchObject({ id: 2, status: 'cycle' });
});

test('marks the people of the last generation who have a further parent', () => {
  const families = [...buildPedigreeFamilies(1), { wife: 'p7', children: ['p3'] }];
  const { nodes } = layOutFamilies(families, 1);

  expect(nodes.filter((node) => node.hasHiddenParents).map(({ id }) => id)).toEqual([3]);
});

test('gives the link to an adoptive parent its own kind', () => {
  const { links } = layOutFamilies(ADOPTION.slice(0, 1), 1);

  expect(links.map(({ kind }) => kind)).toEqual(['nonBirth', 'birth']);
});

test('follows the chosen set of parents', () => {
  const person = getPerson(buildTree({ families: ADOPTION }), 'p1');

  const { nodes } = layOutPedigreeChart(person, 1, new Map([[person, 1]]));

  expect(nodes.map((node) => node.person.givenName)).toEqual(['p1', 'adoptiveFather']);
});

test('finds each node at its centre', () => {
  const chart = layOutFamilies(buildPedigreeFamilies(5), 5);

  expect(chart.nodes.filter((node) => findPedigreeNode(chart, node.center) !== node)).toEqual([]);
});
