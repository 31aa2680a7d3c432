import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { getIds, getNode, layOutSpec } from '@tests/support/familyChart';

import { MAX_NODE_COUNT, NODE_SIZE, type FamilyChart } from './FamilyChart';
import { PORTRAIT_TOP_DISTANCE } from './nodeGeometry';

/** Returns the ids in the row of `id`, from left to right. */
function getRowIds(chart: FamilyChart, id: string) {
  const row = chart.nodes.filter((node) => node.center.y === getNode(chart, id).center.y);
  return getIds(row.sort((first, second) => first.center.x - second.center.x));
}

function getLinkToChild(chart: FamilyChart, id: string) {
  const { x, y } = getNode(chart, id).center;
  return chart.links.find(
    ({ points }) => points.at(-1)?.x === x && points.at(-1)?.y === y - PORTRAIT_TOP_DISTANCE,
  );
}

describe('generations', () => {
  test('centres a person without relatives on the origin', () => {
    const chart = layOutSpec({ people: { focus: {} } });

    expect(chart.nodes.map((node) => node.center)).toEqual([{ x: 0, y: 0 }]);
  });

  const LINE_IDS = 'up7 up6 up5 up4 up3 up2 up1 focus down1 down2 down3 down4 down5 down6'.split(
    ' ',
  );
  const LINE = {
    families: LINE_IDS.slice(1).map((id, index) => ({ husband: LINE_IDS[index], children: [id] })),
  };

  test.each([
    [{}, ['up3', 'down2']],
    [{ generationsUp: 1, generationsDown: 0 }, ['up1', 'focus']],
    [{ generationsUp: 6, generationsDown: 5 }, ['up6', 'down5']],
  ])('with the depth %j spans %j', (depth, expectedIds) => {
    const ids = getIds(layOutSpec(LINE, depth).nodes);

    expect([ids[0], ids.at(-1)]).toEqual(expectedIds);
  });

  test('continues the line above an ancestor whose parents are not drawn', () => {
    expect(getLinkToChild(layOutSpec(LINE), 'up3')).toBeDefined();
  });

  describe('with more grandchildren than a chart holds', () => {
    const children = Array.from({ length: MAX_NODE_COUNT }, (_, index) => `grandchild${index}`);
    const chart = layOutSpec({
      families: [
        { husband: 'focus', children: ['child'] },
        { husband: 'child', children },
      ],
    });

    test('leaves their generation out and reports that', () => {
      expect([getIds(chart.nodes), chart.isTruncated]).toEqual([['focus', 'child'], true]);
    });

    test('draws no link to them', () => {
      expect(chart.links).toHaveLength(1);
    });
  });

  test('fits four grandparents in a width of 375, also when they remarried', () => {
    const remarriages = [
      { husband: 'second', wife: 'p5' },
      { husband: 'p6', wife: 'third' },
    ];
    const chart = layOutSpec(
      { families: [...buildPedigreeFamilies(3), ...remarriages] },
      { focusId: 'p1' },
    );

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

describe('the path to the home person', () => {
  const FAMILY = {
    families: [
      { husband: 'father', wife: 'mother', children: ['focus', 'sister'] },
      { husband: 'focus', wife: 'wife', children: ['son', 'daughter'] },
      { wife: 'daughter', children: ['grandchild'] },
    ],
    people: { stranger: {} },
  };

  function layOutPath(homeId: string) {
    const chart = layOutSpec(FAMILY, { homeId });
    return { chart, links: chart.links.filter((link) => link.kind === 'homePath') };
  }

  test('descends one link for each generation', () => {
    const { chart, links } = layOutPath('grandchild');

    expect(links.map(({ points }) => points.at(-1)?.x)).toEqual(
      ['daughter', 'grandchild'].map((id) => getNode(chart, id).center.x),
    );
  });

  test('ends on the side of a parent', () => {
    const { chart, links } = layOutPath('mother');

    const { x, y } = getNode(chart, 'mother').center;
    expect(links.map(({ points }) => points.at(-1))).toEqual([{ x: x - NODE_SIZE.width / 2, y }]);
  });

  test('reaches a sibling without climbing to the parents', () => {
    const { chart, links } = layOutPath('sister');

    expect(links[0]?.bounds.top).toBeGreaterThan(getNode(chart, 'mother').center.y);
  });

  test.each(['focus', 'stranger'])('is absent when the home person is the %s', (homeId) => {
    expect(layOutPath(homeId).links).toEqual([]);
  });
});

describe('sets of parents', () => {
  const ADOPTION = {
    people: { focus: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] } },
    families: [
      { husband: 'adopter', children: ['focus', 'adoptiveBrother'] },
      { wife: 'mother', children: ['focus'] },
    ],
  };

  test('draws the birth parents by default', () => {
    expect(getIds(layOutSpec(ADOPTION).nodes)).toEqual(['mother', 'focus']);
  });

  test('draws the selected parents with their other children', () => {
    const chart = layOutSpec(ADOPTION, { parentSetIndex: 1 });

    expect(getIds(chart.nodes)).toEqual(['adopter', 'focus', 'adoptiveBrother']);
  });

  describe('from two families', () => {
    const chart = layOutSpec({
      families: [
        { husband: 'father', children: ['focus'] },
        { wife: 'mother', children: ['focus'] },
      ],
    });

    test('draws both birth parents above one node of their child', () => {
      expect(getIds(chart.nodes)).toEqual(['father', 'mother', 'focus']);
    });

    test('does not link them as spouses', () => {
      expect(chart.links.map((link) => link.kind)).toEqual(['birth', 'birth']);
    });
  });

  test("does not follow a stepparent's ancestors", () => {
    const chart = layOutSpec({
      people: { focus: { lines: ['1 FAMC @F1@', '2 _MREL step'] } },
      families: [
        { husband: 'father', wife: 'stepmother', children: ['focus'] },
        { husband: 'stepGrandfather', children: ['stepmother'] },
      ],
    });

    expect(getIds(chart.nodes)).toEqual(['father', 'stepmother', 'focus']);
  });
});
