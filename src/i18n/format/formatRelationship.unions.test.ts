import type { FamilySpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { listRelationships } from '@tests/builders/buildRelationships';

import { formatRelationshipLabel } from './formatRelationship';

function formatLabels(families: FamilySpec[], people: TreeSpec['people'] = {}) {
  const spec = { people: { ...people, second: { sex: 'F', ...people.second } }, families };
  return listRelationships(spec).map(formatRelationshipLabel);
}

const COUPLE = { husband: 'first', wife: 'second' };

test.each([
  ['Partner', ['1 MARR', '2 TYPE not married']],
  ['Former partner', ['1 _NMR', '1 _CURRENT N']],
  ['Former wife', ['1 _CURRENT N']],
  ['Wife', ['1 MARR', '2 DATE 1901', '1 DIV', '2 DATE 1904', '1 MARR', '2 DATE 1909']],
])('names a couple "%s"', (expectedLabel, lines) => {
  expect(formatLabels([{ ...COUPLE, lines }])).toEqual([expectedLabel]);
});

test('gives an unmarried couple no in-laws', () => {
  const families = [
    { husband: 'first', wife: 'woman', lines: ['1 _NMR'] },
    { wife: 'second', children: ['woman'] },
  ];

  expect(formatLabels(families)).toEqual(['Mother of partner']);
});

describe("the father's other wife", () => {
  const people = { first: { birthDate: '1900' }, father: { sex: 'M' } };
  const parents = { husband: 'father', wife: 'mother', children: ['first'] };

  test.each([
    ['Stepmother', ['1 MARR', '2 DATE 1905']],
    ['Stepmother', ['1 MARR', '2 DATE 1905', '1 DIV Y']],
    ['Stepmother', ['1 MARR', '2 DATE 1890', '1 DIV', '2 DATE 1910']],
    ['Former wife of father', ['1 MARR', '2 DATE 1890', '1 DIV', '2 DATE 1895']],
    ['Former wife of father', ['1 MARR', '2 DATE 1890', '1 DIV Y']],
    ['Partner of father', ['1 _NMR']],
  ])('is "%s" for %j', (expectedLabel, lines) => {
    const families = [parents, { husband: 'father', wife: 'second', lines }];

    expect(formatLabels(families, people)).toEqual([expectedLabel]);
  });

  test('is no stepmother when he married the mother after her', () => {
    const families = [
      { ...parents, marriageDate: '1898' },
      { husband: 'father', wife: 'second', marriageDate: '1890' },
    ];

    expect(formatLabels(families, people)).toEqual(['Wife of father']);
  });
});

describe('the children of two spouses', () => {
  const children = { first: { birthDate: '1905' }, second: { birthDate: '1890' } };

  function formatLabelsAcross(lines: string[], people: TreeSpec['people'] = {}) {
    const families = [
      { husband: 'man', children: ['first'] },
      { husband: 'man', wife: 'woman', lines },
      { wife: 'woman', children: ['second'] },
    ];
    return formatLabels(families, { ...children, ...people });
  }

  test('are stepsiblings when the marriage follows both births', () => {
    expect(formatLabelsAcross(['1 MARR', '2 DATE 1910'])).toEqual(['Stepsister']);
  });

  test.each([
    ['a divorce before one birth', ['1 DIV', '2 DATE 1900']],
    ['an undated divorce', ['1 DIV Y']],
    ['no marriage', ['1 _NMR']],
  ])('are unrelated with %s', (_description, lines) => {
    expect(formatLabelsAcross(lines)).toEqual([]);
  });

  test('are unrelated when a spouse died before one birth', () => {
    expect(formatLabelsAcross([], { woman: { deathDate: '1898' } })).toEqual([]);
  });
});

describe("two children of a mother and her husband's family", () => {
  const family = { husband: 'man', wife: 'woman' };
  const asStepchild = (id: string) => [`1 CHIL @${id}@`, '2 _FREL Step', '2 _MREL Natural'];
  const people = { first: {} };

  test('are full siblings when he is the stepfather of both', () => {
    const lines = [...asStepchild('first'), ...asStepchild('second')];

    expect(formatLabels([{ ...family, lines }], people)).toEqual(['Sister']);
  });

  test('are half-siblings when other families give them different fathers', () => {
    const families = [
      { ...family, lines: [...asStepchild('first'), ...asStepchild('second')] },
      { husband: 'firstFather', children: ['first'] },
      { husband: 'secondFather', children: ['second'] },
    ];

    expect(formatLabels(families)).toEqual(['Half-sister']);
  });

  test('are adoptive siblings when she adopted one and bore the other', () => {
    const lines = [...asStepchild('first'), '1 CHIL @second@', '2 PEDI adopted'];

    expect(formatLabels([{ ...family, lines }], people)).toEqual(['Adoptive sister']);
  });
});

test('a disproven mother is unrelated', () => {
  const people = { first: { lines: ['1 FAMC @F1@', '2 STAT disproven'] } };

  expect(formatLabels([{ wife: 'second', children: ['first'] }], people)).toEqual([]);
});
