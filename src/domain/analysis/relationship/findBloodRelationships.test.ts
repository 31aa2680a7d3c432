import type { FamilySpec } from '@tests/builders/buildGedcomText';
import {
  buildFamiliesAtDistances,
  buildLine,
  relatePeople,
} from '@tests/builders/buildRelationships';

import { areDoubleCousins } from './kinship';

const COUSIN_FAMILIES = buildFamiliesAtDistances(2, 2);

const DOUBLE_COUSIN_FAMILIES: FamilySpec[] = [
  { husband: 'grandfatherA', wife: 'grandmotherA', children: ['brotherA', 'brotherB'] },
  { husband: 'grandfatherB', wife: 'grandmotherB', children: ['sisterA', 'sisterB'] },
  { husband: 'brotherA', wife: 'sisterA', children: ['first'] },
  { husband: 'brotherB', wife: 'sisterB', children: ['second'] },
];

function findByBlood(families: FamilySpec[], secondId?: string) {
  return relatePeople({ families }, 'first', secondId).bloodRelationships;
}

function findDistances(families: FamilySpec[], secondId?: string) {
  return findByBlood(families, secondId).map(({ first, second }) => [
    first.line.length,
    second.line.length,
  ]);
}

function findAncestorXrefs(families: FamilySpec[]) {
  return findByBlood(families).map(({ commonAncestors }) =>
    commonAncestors.map(({ xref }) => xref),
  );
}

describe('common ancestors', () => {
  test('treats a couple as one relationship', () => {
    expect(findAncestorXrefs(COUSIN_FAMILIES)).toEqual([['@rootFather@', '@rootMother@']]);
  });

  test('omits the ancestors of a common ancestor', () => {
    expect(findDistances([...COUSIN_FAMILIES, ...buildLine('rootFather', 'top', 3)])).toEqual([
      [2, 2],
    ]);
  });

  test('lists each line from the person upwards', () => {
    const [{ first }] = findByBlood(buildFamiliesAtDistances(3, 1));

    expect(first.line.map(({ person }) => person.xref)).toEqual([
      '@first@',
      '@first1@',
      '@firstTop@',
    ]);
  });

  test('uses a family without parents as an unnamed common ancestor', () => {
    const families = [
      { children: ['father', 'second'] },
      { husband: 'father', children: ['first'] },
    ];

    expect(findDistances(families)).toEqual([[2, 1]]);
    expect(findAncestorXrefs(families)).toEqual([[]]);
  });

  test('does not follow an adoption', () => {
    expect(
      findByBlood([{ husband: 'second', children: ['first'], lines: ['2 _FREL Adopted'] }]),
    ).toEqual([]);
  });
});

describe('half relationships', () => {
  test.each<[string, FamilySpec[]]>([
    ['one family with both parents', [{ husband: 'a', wife: 'b', children: ['first', 'second'] }]],
    ['one family with one parent', [{ wife: 'b', children: ['first', 'second'] }]],
    ['one family without parents', [{ children: ['first', 'second'] }]],
    [
      'two families of one couple',
      [
        { husband: 'a', wife: 'b', children: ['first'] },
        { husband: 'a', wife: 'b', children: ['second'] },
      ],
    ],
  ])('children of %s are full siblings', (_, families) => {
    expect(findByBlood(families).map(({ isHalf }) => isHalf)).toEqual([false]);
  });

  test.each<[string, FamilySpec[]]>([
    [
      'two marriages',
      [
        { husband: 'a', wife: 'b', children: ['first'] },
        { husband: 'a', wife: 'c', children: ['second'] },
      ],
    ],
    [
      'two families with one parent',
      [
        { husband: 'a', children: ['first'] },
        { husband: 'a', children: ['second'] },
      ],
    ],
    [
      'one mother, of whom one is a stepchild of her husband,',
      [{ husband: 'a', wife: 'b', children: ['first', 'second'], lines: ['2 _FREL Step'] }],
    ],
    [
      'one mother and two fathers, adopted into one family,',
      [
        { husband: 'a', wife: 'b', children: ['first'] },
        { husband: 'c', wife: 'b', children: ['second'] },
        {
          wife: 'd',
          lines: ['1 CHIL @first@', '2 PEDI adopted', '1 CHIL @second@', '2 PEDI adopted'],
        },
      ],
    ],
  ])('children of %s are half-siblings', (_, families) => {
    expect(findByBlood(families).map(({ isHalf }) => isHalf)).toEqual([true]);
  });
});

describe('several relationships', () => {
  test('finds both couples of double cousins', () => {
    expect(findAncestorXrefs(DOUBLE_COUSIN_FAMILIES)).toEqual([
      ['@grandfatherA@', '@grandmotherA@'],
      ['@grandfatherB@', '@grandmotherB@'],
    ]);
  });

  test('distinguishes double cousins from ordinary cousins', () => {
    expect(areDoubleCousins(findByBlood(DOUBLE_COUSIN_FAMILIES))).toBe(true);
    expect(areDoubleCousins(findByBlood(COUSIN_FAMILIES))).toBe(false);
  });

  test('orders by the sum of the distances', () => {
    const families = [
      ...buildFamiliesAtDistances(3, 3),
      { wife: 'mother', children: ['first', 'second'] },
    ];

    expect(findDistances(families)).toEqual([
      [1, 1],
      [3, 3],
    ]);
  });

  test('puts a direct line before a shorter collateral line', () => {
    const families = [
      { wife: 'mother', children: ['first', 'second'] },
      ...buildLine('first', 'second', 5),
    ];

    expect(findDistances(families)).toEqual([
      [5, 0],
      [1, 1],
    ]);
  });
});

describe('generation limit', () => {
  test('finds a common ancestor 20 generations above both people', () => {
    expect(findDistances(buildFamiliesAtDistances(20, 20))).toEqual([[20, 20]]);
  });

  test.each([21, 100_000])('reports the limit for an ancestor at distance %d', (distance) => {
    expect(relatePeople({ families: buildLine('first', 'second', distance) })).toEqual({
      bloodRelationships: [],
      nonBloodRelationship: null,
      hasReachedGenerationLimit: true,
    });
  });

  test('does not report the limit when the ancestry ends at it', () => {
    const spec = { people: { second: {} }, families: buildLine('first', 'top', 20) };

    expect(relatePeople(spec).hasReachedGenerationLimit).toBe(false);
  });
});

describe('ancestor cycle', () => {
  const cyclicFamilies = [...buildLine('first', 'second', 1), ...buildLine('second', 'first', 2)];

  test('finds each direction once', () => {
    expect(findDistances(cyclicFamilies)).toEqual([
      [1, 0],
      [0, 2],
    ]);
  });

  test('relates a person to themselves at distance 0 only', () => {
    expect(findDistances(cyclicFamilies, 'first')).toEqual([[0, 0]]);
  });
});
