import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { getDisprovenParents, getMainParents, getParentSets, getSetLinks } from './parents';
import type { ParentSet } from './parents';
import { getChildren, getParents } from './relatives';

function buildChild(families: FamilySpec[], lines: string[] = []) {
  const people = { kid: { lines }, mum: { sex: 'F' }, dad: { sex: 'M' } };
  return getPerson(buildTree({ people, families }), 'kid');
}

function describeSet(set: ParentSet) {
  return getSetLinks(set).map(({ parent, pedigree }) => `${parent.givenName} ${pedigree}`);
}

const COUPLE = { husband: 'dad', wife: 'mum', children: ['kid'] };
const OTHER_COUPLE = { husband: 'bob', wife: 'eve', children: ['kid'] };

describe('getMainParents', () => {
  test('joins a father and a mother from two families', () => {
    const child = buildChild([
      { husband: 'dad', children: ['kid'] },
      { wife: 'mum', children: ['kid'] },
    ]);

    expect(describeSet(getMainParents(child))).toEqual(['dad birth', 'mum birth']);
  });

  test("takes the birth father in place of the mother's husband", () => {
    const child = buildChild([
      { husband: 'bob', wife: 'mum', children: ['kid'], lines: ['2 _FREL Step'] },
      { husband: 'dad', children: ['kid'] },
    ]);

    expect(describeSet(getMainParents(child))).toEqual(['dad birth', 'mum birth']);
  });

  test('never falls back to a stepparent', () => {
    const child = buildChild([{ ...COUPLE, lines: ['2 _FREL Step'] }]);

    expect(describeSet(getMainParents(child))).toEqual(['mum birth']);
  });

  test('falls back to adoptive parents before foster parents', () => {
    const child = buildChild(
      [OTHER_COUPLE, COUPLE],
      ['1 FAMC @F1@', '2 PEDI foster', '1 FAMC @F2@', '2 PEDI adopted'],
    );

    expect(describeSet(getMainParents(child))).toEqual(['dad adopted', 'mum adopted']);
  });

  test('puts a lone woman in the HUSB role in the position of the mother', () => {
    const child = buildChild([{ husband: 'mum', children: ['kid'] }]);

    expect(getMainParents(child).mother?.parent.givenName).toBe('mum');
  });
});

describe('a type for one parent', () => {
  test.each([
    [['2 _PEDI Adopted (father)'], ['dad adopted', 'mum birth']],
    [
      ['2 _PEDI Foster (father)', '2 _PEDI Adopted (mother)'],
      ['dad foster', 'mum adopted'],
    ],
    [
      ['2 PEDI adopted', '1 ADOP', '2 FAMC @F1@', '3 ADOP HUSB'],
      ['dad adopted', 'mum birth'],
    ],
    [['2 _STAT Twin'], ['dad birth', 'mum birth']],
    [['2 _FREL Disproved'], ['mum birth']],
  ])('is read from %j', (lines, expectedParents) => {
    const child = buildChild([COUPLE], ['1 FAMC @F1@', ...lines]);

    expect(describeSet(getMainParents(child))).toEqual(expectedParents);
  });

  test('makes the wife of a sole adopter a stepmother when the birth mother is known', () => {
    const child = buildChild(
      [COUPLE, OTHER_COUPLE],
      ['1 ADOP', '2 FAMC @F2@', '3 ADOP HUSB', '1 FAMC @F1@'],
    );

    expect(getParentSets(child).map(describeSet)[1]).toEqual(['bob adopted', 'eve step']);
  });
});

test('getParentSets keeps a lone birth mother apart from the adoptive parents', () => {
  const child = buildChild(
    [OTHER_COUPLE, { wife: 'mum', children: ['kid'] }],
    ['1 FAMC @F1@', '2 PEDI adopted'],
  );

  expect(getParentSets(child).map(describeSet)).toEqual([
    ['mum birth'],
    ['bob adopted', 'eve adopted'],
  ]);
});

describe('a disproven link', () => {
  const child = buildChild(
    [OTHER_COUPLE, COUPLE],
    ['1 FAMC @F1@', '2 STAT DISPROVEN', '1 FAMC @F2@', '2 STAT challenged'],
  );

  test('gives the child no parents', () => {
    expect(getParents(child).map((parent) => parent.givenName)).toEqual(['dad', 'mum']);
  });

  test('gives the parents no child', () => {
    expect(getDisprovenParents(child).map(getChildren)).toEqual([[], []]);
  });
});

describe('a link that is disproven for the father only', () => {
  const child = buildChild([COUPLE], ['1 FAMC @F1@', '2 _FREL Disproved']);

  test('leaves the mother as the only parent', () => {
    expect(getParents(child)).toMatchObject([{ givenName: 'mum' }]);
  });

  test('lists the father as disproven', () => {
    expect(getDisprovenParents(child)).toMatchObject([{ givenName: 'dad' }]);
  });

  test('gives the father no child', () => {
    expect(getDisprovenParents(child).map(getChildren)).toEqual([[]]);
  });

  test('offers no other parents to a chart', () => {
    expect(getParentSets(child).map(describeSet)).toEqual([['mum birth']]);
  });
});
