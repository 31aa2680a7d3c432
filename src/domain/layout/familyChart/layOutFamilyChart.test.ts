import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { NODE_SIZE, type FamilyChart } from './FamilyChart';
import { layOutFamilyChart } from './layOutFamilyChart';

function layOutSpec(spec: TreeSpec, focusId = 'focus') {
  return layOutFamilyChart(getPerson(buildTree(spec), focusId));
}

function getNode(chart: FamilyChart, id: string) {
  const node = chart.nodes.find(({ person }) => person.xref === `@${id}@`);
  if (!node) throw new Error(`The chart has no node for id ${id}`);
  return node;
}

function getIds(nodes: FamilyChart['nodes']) {
  return nodes.map((node) => node.person.givenName);
}

/** Returns the ids in the row of `id`, from left to right. */
function getRowIds(chart: FamilyChart, id: string) {
  const row = chart.nodes.filter((node) => node.center.y === getNode(chart, id).center.y);
  return getIds(row.sort((first, second) => first.center.x - second.center.x));
}

function getLinkToChild(chart: FamilyChart, id: string) {
  const { x, y } = getNode(chart, id).center;
  return chart.links.find(
    ({ points }) => points.at(-1)?.x === x && points.at(-1)?.y === y - NODE_SIZE.height / 2,
  );
}

describe('generations', () => {
  test('centres a person without relatives on the origin', () => {
    const chart = layOutSpec({ people: { focus: {} } });

    expect(chart.nodes.map((node) => node.center)).toEqual([{ x: 0, y: 0 }]);
  });

  test('draws 3 generations of ancestors and 2 of descendants', () => {
    const ids = ['up4', 'up3', 'up2', 'up1', 'focus', 'down1', 'down2', 'down3'];
    const families = ids.slice(1).map((id, index) => ({ husband: ids[index], children: [id] }));

    expect(getIds(layOutSpec({ families }).nodes)).toEqual(ids.slice(1, -1));
  });

  test('fits four grandparents in a width of 375, also when they remarried', () => {
    const remarriages = [
      { husband: 'second', wife: 'p5' },
      { husband: 'p6', wife: 'third' },
    ];
    const chart = layOutSpec({ families: [...buildPedigreeFamilies(3), ...remarriages] }, 'p1');

    const offsets = ['p4', 'p5', 'p6', 'p7'].map((id) => Math.abs(getNode(chart, id).center.x));
    expect(Math.max(...offsets) + NODE_SIZE.width / 2).toBeLessThan(375 / 2);
  });

  test('keeps the children in place however many grandchildren there are', () => {
    const family = { husband: 'focus', children: ['first', 'second'] };
    const grandchildIds = Array.from({ length: 30 }, (_, index) => `grandchild${index}`);

    const narrowChart = layOutSpec({ families: [family] });
    const wideChart = layOutSpec({
      families: [family, { husband: 'first', children: grandchildIds }],
    });

    expect(getNode(wideChart, 'second').center).toEqual(getNode(narrowChart, 'second').center);
  });
});

describe('order', () => {
  test('puts the focus person among the siblings in birth order', () => {
    const chart = layOutSpec({
      people: {
        older: { birthDate: '1900' },
        focus: { birthDate: '1902' },
        younger: { birthDate: '1904' },
      },
      families: [{ husband: 'father', children: ['younger', 'focus', 'older'] }],
    });

    expect(getRowIds(chart, 'focus')).toEqual(['older', 'focus', 'younger']);
  });

  test('puts each half-sibling on the side of the shared parent', () => {
    const chart = layOutSpec({
      families: [
        { husband: 'stepfather', wife: 'mother', children: ['maternal'] },
        { husband: 'father', wife: 'mother', children: ['focus'] },
        { husband: 'father', wife: 'stepmother', children: ['paternal'] },
      ],
    });

    expect(getRowIds(chart, 'focus')).toEqual(['paternal', 'focus', 'maternal']);
  });

  const THREE_MARRIAGES = [
    { husband: 'focus', wife: 'wife3', marriageDate: '1930', children: ['child3'] },
    { husband: 'focus', wife: 'wife1', marriageDate: '1910', children: ['child1'] },
    { husband: 'focus', wife: 'wife2', marriageDate: '1920', children: ['child2'] },
  ];

  test('puts several spouses in marriage order', () => {
    const chart = layOutSpec({ families: THREE_MARRIAGES });

    expect(getRowIds(chart, 'focus')).toEqual(['wife1', 'focus', 'wife2', 'wife3']);
  });

  test('gives each marriage a link of its own', () => {
    const { links } = layOutSpec({ families: THREE_MARRIAGES });

    expect(links.filter((link) => link.kind === 'spouse')).toHaveLength(3);
  });

  test('groups the children by marriage', () => {
    const chart = layOutSpec({ families: THREE_MARRIAGES });

    expect(getRowIds(chart, 'child1')).toEqual(['child1', 'child2', 'child3']);
  });
});

describe('links', () => {
  test('starts the link to a child on the link between its parents', () => {
    const chart = layOutSpec({
      families: [{ husband: 'focus', wife: 'wife', children: ['child'] }],
    });

    expect(getLinkToChild(chart, 'child')?.points[0]).toEqual({
      x: getNode(chart, 'wife').center.x / 2,
      y: 0,
    });
  });

  test('distinguishes the link to an adopted child', () => {
    const chart = layOutSpec({
      people: { adopted: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] } },
      families: [{ husband: 'focus', children: ['born', 'adopted'] }],
    });

    expect(getLinkToChild(chart, 'born')?.kind).toBe('birth');
    expect(getLinkToChild(chart, 'adopted')?.kind).toBe('nonBirth');
  });

  test('links the siblings of a family without parents to each other', () => {
    const chart = layOutSpec({ families: [{ children: ['focus', 'sibling'] }] });

    expect(getLinkToChild(chart, 'sibling')?.points[0]?.x).toBe(getNode(chart, 'focus').center.x);
  });

  test('draws no link for the only child of a family without parents', () => {
    expect(layOutSpec({ families: [{ children: ['focus'] }] }).links).toEqual([]);
  });
});

describe('badges and markers', () => {
  test('counts the nodes of a person who is their own ancestor', () => {
    const chart = layOutSpec({
      families: [
        { husband: 'father', children: ['focus'] },
        { husband: 'focus', children: ['father'] },
      ],
    });

    expect(getNode(chart, 'focus').occurrenceCount).toBe(3);
  });

  test('draws the children of two married descendants once', () => {
    const chart = layOutSpec({
      families: [
        { husband: 'focus', children: ['son', 'daughter'] },
        { husband: 'son', wife: 'daughter', children: ['grandchild'] },
      ],
    });

    expect(getNode(chart, 'grandchild').occurrenceCount).toBe(1);
  });

  test('marks only the nodes whose parents are not drawn', () => {
    const { nodes } = layOutSpec({
      families: [
        { husband: 'father', children: ['focus'] },
        { husband: 'focus', wife: 'wife' },
        { husband: 'fatherInLaw', children: ['wife'] },
      ],
    });

    expect(getIds(nodes.filter((node) => node.hasHiddenParents))).toEqual(['wife']);
  });

  test('marks only the nodes whose children are not drawn', () => {
    const { nodes } = layOutSpec({
      families: [
        { husband: 'focus', children: ['child'] },
        { husband: 'child', children: ['grandchild'] },
        { husband: 'grandchild', children: ['greatGrandchild'] },
      ],
    });

    expect(getIds(nodes.filter((node) => node.hasHiddenChildren))).toEqual(['grandchild']);
  });
});
