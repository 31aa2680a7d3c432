import type { FamilySpec, TreeSpec } from '@tests/builders/buildGedcomText';
import {
  buildFamiliesAtDistances,
  buildLine,
  listRelationships,
} from '@tests/builders/buildRelationships';

import {
  formatCompactRelationshipLabel,
  formatRelationshipLabel,
  formatRelationshipSentence,
  formatShortFormLabel,
} from './formatRelationship';

const PEOPLE: TreeSpec['people'] = {
  first: { name: 'Tam /Venn/', sex: 'M' },
  second: { name: 'Orla /Cole/', sex: 'F' },
  man: { sex: 'M' },
  woman: { sex: 'F' },
};

function formatLabels(families: FamilySpec[], people: TreeSpec['people'] = {}) {
  return listRelationships({ people: { ...PEOPLE, ...people }, families }).map(
    formatRelationshipLabel,
  );
}

function formatSentence(families: FamilySpec[], people: TreeSpec['people'] = {}) {
  const [relationship] = listRelationships({ people: { ...PEOPLE, ...people }, families });
  return formatRelationshipSentence(relationship).replaceAll('\u00a0', ' ');
}

describe('blood relationships', () => {
  test.each([
    [1, 0, 'Mother'],
    [2, 0, 'Grandmother'],
    [3, 0, 'Great-grandmother'],
    [4, 0, 'Great-great-grandmother'],
    [5, 0, 'Great-great-great-grandmother'],
    [20, 0, `Great-${'great-'.repeat(17)}grandmother`],
    [0, 1, 'Daughter'],
    [0, 2, 'Granddaughter'],
    [0, 3, 'Great-granddaughter'],
    [1, 1, 'Sister'],
    [2, 1, 'Aunt'],
    [3, 1, 'Grandaunt'],
    [4, 1, 'Great-grandaunt'],
    [1, 2, 'Niece'],
    [1, 3, 'Grandniece'],
    [1, 5, 'Great-great-grandniece'],
    [2, 2, 'First cousin'],
    [2, 3, 'First cousin once removed'],
    [5, 3, 'Second cousin twice removed'],
    [4, 8, 'Third cousin 4 times removed'],
    [20, 20, '19th cousin'],
  ])('names distances %d and %d "%s"', (firstDistance, secondDistance, expectedLabel) => {
    expect(formatLabels(buildFamiliesAtDistances(firstDistance, secondDistance))).toEqual([
      expectedLabel,
    ]);
  });

  test.each([
    [1, 1, 'Half-sister'],
    [2, 1, 'Half-aunt'],
    [1, 4, 'Half-great-grandniece'],
    [2, 2, 'Half first cousin'],
  ])(
    'names distances %d and %d through one parent "%s"',
    (firstDistance, secondDistance, expectedLabel) => {
      const families = [
        ...buildLine('first', 'man', firstDistance),
        ...buildLine('second', 'man', secondDistance),
      ];

      expect(formatLabels(families)).toEqual([expectedLabel]);
    },
  );

  test.each([
    ['M', 'Brother'],
    ['U', 'Sibling'],
  ])('names a sibling of sex %s "%s"', (sex, expectedLabel) => {
    expect(formatLabels(buildFamiliesAtDistances(1, 1), { second: { sex } })).toEqual([
      expectedLabel,
    ]);
  });
});

describe('links by marriage or adoption', () => {
  const firstMarriage = { husband: 'first', wife: 'woman' };
  const secondMarriage = { husband: 'man', wife: 'second' };

  test.each<[string, FamilySpec[]]>([
    ['Wife', [{ husband: 'first', wife: 'second' }]],
    ['Former wife', [{ husband: 'first', wife: 'second', lines: ['1 DIV Y'] }]],
    ['Mother-in-law', [firstMarriage, { wife: 'second', children: ['woman'] }]],
    ['Daughter-in-law', [secondMarriage, { ...firstMarriage, children: ['man'] }]],
    ['Sister-in-law', [firstMarriage, { children: ['woman', 'second'] }]],
    ['Sister-in-law', [secondMarriage, { children: ['first', 'man'] }]],
    ['Stepmother', [secondMarriage, { husband: 'man', children: ['first'] }]],
    ['Stepmother', [{ ...secondMarriage, children: ['first'], lines: ['2 _MREL Step'] }]],
    ['Stepdaughter', [firstMarriage, { wife: 'woman', children: ['second'] }]],
    [
      'Stepsister',
      [
        { husband: 'man', children: ['first'] },
        { husband: 'man', wife: 'woman' },
        { wife: 'woman', children: ['second'] },
      ],
    ],
    ['Adoptive mother', [{ wife: 'second', children: ['first'], lines: ['2 _MREL Adopted'] }]],
    [
      'Foster sister',
      [{ wife: 'woman', children: ['first', 'second'], lines: ['2 _MREL Foster'] }],
    ],
    [
      'Wife of first cousin',
      [
        secondMarriage,
        { children: ['a', 'b'] },
        { wife: 'a', children: ['first'] },
        { wife: 'b', children: ['man'] },
      ],
    ],
    ['Grandmother of wife', [firstMarriage, ...buildLine('woman', 'second', 2)]],
    ['Wife of brother of wife', [firstMarriage, secondMarriage, { children: ['woman', 'man'] }]],
    [
      'Former wife of brother',
      [{ ...secondMarriage, lines: ['1 DIV Y'] }, { children: ['first', 'man'] }],
    ],
  ])('names "%s"', (expectedLabel, families) => {
    expect(formatLabels(families)).toEqual([expectedLabel]);
  });

  test('does not take "DIV N" for a divorce', () => {
    expect(formatLabels([{ husband: 'first', wife: 'second', lines: ['1 DIV N'] }])).toEqual([
      'Wife',
    ]);
  });

  test('names a marriage between blood relatives as well', () => {
    const families = [...buildFamiliesAtDistances(2, 2), { husband: 'first', wife: 'second' }];

    expect(formatLabels(families)).toEqual(['First cousin', 'Wife']);
  });

  test('names an adoption by a blood relative as well', () => {
    const adoption = { wife: 'second', children: ['first'], lines: ['2 _MREL Adopted'] };

    expect(formatLabels([...buildFamiliesAtDistances(2, 1), adoption])).toEqual([
      'Aunt',
      'Adoptive mother',
    ]);
  });

  test('does not call a mother a stepmother when her marriage has its own family record', () => {
    expect(formatLabels([secondMarriage, { ...secondMarriage, children: ['first'] }])).toEqual([
      'Mother',
    ]);
  });

  test('does not call half-siblings stepsiblings', () => {
    const family = {
      husband: 'man',
      wife: 'woman',
      children: ['first', 'second'],
      lines: ['2 _FREL Step'],
    };

    expect(formatLabels([family])).toEqual(['Half-sister']);
  });

  test('does not call a wife who died before the birth a stepmother', () => {
    const people = { first: { birthDate: '1850' }, second: { sex: 'F', deathDate: '1845' } };

    expect(formatLabels([secondMarriage, { husband: 'man', children: ['first'] }], people)).toEqual(
      ['Wife of father'],
    );
  });
});

describe('sentence', () => {
  test('states the direction and the side of the family', () => {
    expect(formatSentence(buildFamiliesAtDistances(2, 2), { firstTop: { sex: 'F' } })).toBe(
      'Orla is Tam’s first cousin, on his mother’s side.',
    );
  });

  test('repeats every "great" prefix', () => {
    expect(formatSentence(buildFamiliesAtDistances(0, 6))).toBe(
      'Orla is Tam’s great-great-great-great-granddaughter.',
    );
  });

  test('uses full names when the given names are equal', () => {
    expect(formatSentence(buildFamiliesAtDistances(1, 0), { second: { name: 'Tam /Cole/' } })).toBe(
      'Tam Cole is Tam Venn’s parent.',
    );
  });

  test('adds life spans when the full names are equal', () => {
    const first = { name: 'Paul /Same/', birthDate: '1800', deathDate: '1870' };
    const second = { name: 'Paul /Same/', birthDate: '1830', deathDate: '1901' };

    expect(formatSentence(buildFamiliesAtDistances(0, 1), { first, second })).toBe(
      'Paul Same (1830–1901) is Paul Same (1800–1870)’s child.',
    );
  });

  test('names the positions of namesakes without dates', () => {
    const paul = { name: 'Paul /Same/' };

    expect(formatSentence(buildFamiliesAtDistances(0, 1), { first: paul, second: paul })).toBe(
      'The second Paul Same is the first Paul Same’s child.',
    );
  });

  test('omits a particle at the end of a given name', () => {
    expect(
      formatSentence(buildFamiliesAtDistances(1, 0), { second: { name: 'Orla Mae von /Cole/' } }),
    ).toBe('Orla Mae is Tam’s parent.');
  });

  test('chains possessives for a link by marriage', () => {
    const families = [{ husband: 'man', wife: 'second' }, ...buildLine('man', 'first', 2)];

    expect(formatSentence(families)).toBe('Orla is Tam’s grandson’s wife.');
  });
});

test.each([
  [5, null],
  [6, '4th great-grandparent'],
])('the short form for an ancestor at distance %d is %j', (distance, expectedLabel) => {
  const [relationship] = listRelationships({ families: buildFamiliesAtDistances(distance, 0) });

  expect(formatShortFormLabel(relationship)).toBe(expectedLabel);
});

test.each([
  [4, 'Great-great-grandparent'],
  [5, '3rd great-grandparent'],
  [14, '12th great-grandparent'],
])('the compact label of an ancestor at distance %d is "%s"', (distance, expectedLabel) => {
  const relationships = listRelationships({ families: buildFamiliesAtDistances(distance, 0) });

  expect(relationships.map(formatCompactRelationshipLabel)).toEqual([expectedLabel]);
});
