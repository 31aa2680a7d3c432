import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { FAN_GENERATION_COUNTS, type FanGenerationCount, type FanNode } from './FanChart';
import { findFanNode, layOutFanChart } from './layOutFanChart';

function layOutFamilies(families: FamilySpec[], generationCount: FanGenerationCount = 4) {
  return layOutFanChart(getPerson(buildTree({ families }), 'p1'), generationCount);
}

function getLabelCorners({ center, labelBox }: FanNode) {
  const angle = (labelBox.rotationDegrees * Math.PI) / 180;
  return [-labelBox.width / 2, labelBox.width / 2].flatMap((x) =>
    [-labelBox.height / 2, labelBox.height / 2].map((y) => ({
      x: center.x + x * Math.cos(angle) - y * Math.sin(angle),
      y: center.y + x * Math.sin(angle) + y * Math.cos(angle),
    })),
  );
}

describe.each(FAN_GENERATION_COUNTS)('a complete fan of %i generations', (generationCount) => {
  const chart = layOutFamilies(buildPedigreeFamilies(8), generationCount);

  test('has one node for each ancestor, in Ahnentafel order', () => {
    const expectedXrefs = Array.from(
      { length: 2 ** (generationCount + 1) - 1 },
      (_, index) => `@p${index + 1}@`,
    );

    expect(chart.nodes.map((node) => node.person.xref)).toEqual(expectedXrefs);
  });

  test('keeps every label inside its own segment', () => {
    const overflowingNodes = chart.nodes.filter((node) =>
      getLabelCorners(node).some((corner) => findFanNode(chart, corner) !== node),
    );

    expect(overflowingNodes.map((node) => node.id)).toEqual([]);
  });

  test('turns no label upside down', () => {
    const rotations = chart.nodes.map((node) => Math.abs(node.labelBox.rotationDegrees));

    expect(Math.max(...rotations)).toBeLessThanOrEqual(90);
  });

  test('has no line end', () => {
    expect(chart.lineEnds).toHaveLength(0);
  });
});

test('puts the paternal side on the left', () => {
  const [, father, mother] = layOutFamilies(buildPedigreeFamilies(1)).nodes;

  expect(father?.center.x).toBeLessThan(0);
  expect(mother?.center.x).toBeGreaterThan(0);
});

test('assigns each ancestor to the line of a grandparent', () => {
  const { nodes } = layOutFamilies(buildPedigreeFamilies(3));

  expect(nodes.map((node) => node.lineIndex)).toEqual([
    null,
    0,
    2,
    0,
    1,
    2,
    3,
    0,
    0,
    1,
    1,
    2,
    2,
    3,
    3,
  ]);
});

test('leaves a gap for each unknown ancestor', () => {
  expect(layOutFamilies([{ wife: 'mother', children: ['p1'] }]).gaps).toHaveLength(29);
});

test('finds no node in a gap', () => {
  const chart = layOutFamilies([{ wife: 'mother', children: ['p1'] }]);

  expect(chart.gaps.filter((gap) => findFanNode(chart, gap.center))).toEqual([]);
});

test('lists where each line ends, nearest first', () => {
  const { lineEnds } = layOutFamilies([{ wife: 'mother', children: ['p1'] }]);

  expect(lineEnds.map(({ person, parentStatuses }) => [person.xref, parentStatuses])).toEqual([
    ['@p1@', { father: 'unknown', mother: 'known' }],
    ['@mother@', { father: 'unknown', mother: 'unknown' }],
  ]);
});

test('lists the end of several lines once', () => {
  const { lineEnds } = layOutFamilies([
    { husband: 'father', wife: 'mother', children: ['p1'] },
    { husband: 'grandfather', wife: 'grandmother', children: ['father', 'mother'] },
  ]);

  expect(lineEnds.map(({ person }) => person.givenName)).toEqual(['grandfather', 'grandmother']);
});

test('gives a person who is their own father no ancestor', () => {
  expect(layOutFamilies([{ husband: 'p1', children: ['p1'] }]).nodes).toHaveLength(1);
});

test('ends an ancestor cycle before it repeats a person', () => {
  const chart = layOutFamilies([
    { husband: 'p2', children: ['p1'] },
    { husband: 'p1', children: ['p2'] },
  ]);

  expect(chart.nodes.map((node) => node.id)).toEqual([1, 2]);
});

test("follows the birth father's line in place of the stepfather's", () => {
  const chart = layOutFamilies([
    { husband: 'stepfather', wife: 'mother', children: ['p1'], lines: ['2 _FREL Step'] },
    { husband: 'father', children: ['p1'] },
    { husband: 'grandfather', children: ['father'] },
    { husband: 'stepGrandfather', children: ['stepfather'] },
  ]);

  expect(chart.nodes.map(({ person }) => person.givenName)).toEqual([
    'p1',
    'father',
    'mother',
    'grandfather',
  ]);
});
