import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import type { Contradiction, MatchingFact } from './DuplicatePair';
import { findDuplicates } from './findDuplicates';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const RELATIVES: TreeSpec['people'] = {
  ada: { name: 'Ada /Cole/' },
  adah: { name: 'Adah /Cole/' },
  adaWard: { name: 'Ada /Ward/' },
  tam: { name: 'Tam /Venn/' },
  hugh: { name: 'Hugh /Venn/' },
  unknownA: { name: 'Unknown //' },
  unknownB: { name: 'Unknown //' },
  medievalWife: { name: 'Orla /Pryce/', birthDate: '1300' },
};

function findPairs(spec: TreeSpec) {
  return runTaskToCompletion(findDuplicates(buildTree(spec))).pairs;
}

function assessRecords(jon: PersonSpec, john: PersonSpec, families: FamilySpec[] = []) {
  const people = {
    jon: { name: 'Jon /Smyth/', ...jon },
    john: { name: 'John /Smith/', ...john },
    ...RELATIVES,
  };
  return findPairs({ people, families }).filter(({ first }) => first.xref === '@jon@')[0];
}

describe('matchingFacts', () => {
  test.each<[MatchingFact, PersonSpec, PersonSpec]>([
    ['birthDate', { birthDate: '3 MAR 1880' }, { birthDate: '3 March 1880' }],
    ['birthYear', { birthDate: '3 MAR 1880' }, { birthDate: 'ABT 1880' }],
    ['closeBirthYear', { birthDate: '1880' }, { birthDate: '1881' }],
    ['deathDate', { deathDate: '9 JAN 1944' }, { deathDate: '9 JAN 1944' }],
    ['deathYear', { deathDate: '9 JAN 1944' }, { deathDate: '1944' }],
    ['closeDeathYear', { deathDate: '1944' }, { deathDate: '1946' }],
    ['birthPlace', { birthPlace: 'Ludlow, Shropshire' }, { birthPlace: 'LUDLOW' }],
    ['deathPlace', { deathPlace: 'Clun' }, { deathPlace: 'Clun' }],
    ['rareName', { name: 'John /Smith/' }, {}],
  ])('finds %s', (expectedFact, jon, john) => {
    expect(assessRecords(jon, john).matchingFacts).toEqual([expectedFact]);
  });

  test.each<[MatchingFact, FamilySpec[]]>([
    ['parents', [{ husband: 'tam', wife: 'ada', children: ['jon', 'john'] }]],
    [
      'parent',
      [
        { wife: 'ada', children: ['jon'] },
        { wife: 'adah', children: ['john'] },
      ],
    ],
    [
      'spouse',
      [
        { husband: 'jon', wife: 'ada' },
        { husband: 'john', wife: 'adah' },
      ],
    ],
    [
      'child',
      [
        { husband: 'jon', children: ['ada'] },
        { husband: 'john', children: ['adah'] },
      ],
    ],
  ])('finds %s by record or by name', (expectedFact, families) => {
    expect(assessRecords({}, {}, families).matchingFacts).toEqual([expectedFact]);
  });

  test.each([
    ['different surnames', 'ada', 'adaWard'],
    ['placeholder names', 'unknownA', 'unknownB'],
  ])('does not count spouses with %s', (_, firstWife, secondWife) => {
    const families = [
      { husband: 'jon', wife: firstWife },
      { husband: 'john', wife: secondWife },
    ];

    expect(assessRecords({}, {}, families).matchingFacts).toEqual([]);
  });

  test('does not count the year of an open interval', () => {
    expect(
      assessRecords({ deathDate: 'BEF 1944' }, { deathDate: 'AFT 1944' }).matchingFacts,
    ).toEqual([]);
  });
});

describe('contradictions', () => {
  test.each<[Contradiction, PersonSpec, PersonSpec, FamilySpec[]]>([
    ['parentAndChild', {}, {}, [{ husband: 'jon', children: ['john'] }]],
    ['spouses', {}, {}, [{ husband: 'jon', wife: 'john' }]],
    [
      'siblings',
      { birthDate: '3 MAR 1880' },
      { birthDate: '9 MAY 1881' },
      [{ children: ['jon', 'john'] }],
    ],
    ['siblings', { name: '/Smith/' }, { name: '/Smith/' }, [{ children: ['jon', 'john'] }]],
    ['differentGenerations', { lines: ['2 NSFX Sr.'] }, { lines: ['2 NSFX Jr.'] }, []],
    ['distantEras', { birthDate: '1880' }, {}, [{ husband: 'john', wife: 'medievalWife' }]],
    ['deathBeforeBirth', { deathDate: '1880' }, { birthDate: '1881' }, []],
    ['distantDeaths', { deathDate: '1920' }, { deathDate: '1944' }, []],
    [
      'differentParents',
      {},
      {},
      [
        { husband: 'tam', children: ['jon'] },
        { husband: 'hugh', children: ['john'] },
      ],
    ],
  ])('finds %s', (expectedContradiction, jon, john, families) => {
    expect(assessRecords(jon, john, families).contradiction).toBe(expectedContradiction);
  });

  test('accepts a distant death year that an open interval includes', () => {
    expect(
      assessRecords({ deathDate: 'AFT 1920' }, { deathDate: '1944' }).contradiction,
    ).toBeNull();
  });

  test('accepts a mother under another surname when the father matches', () => {
    const families = [
      { husband: 'tam', wife: 'ada', children: ['jon'] },
      { husband: 'tam', wife: 'adaWard', children: ['john'] },
    ];

    expect(assessRecords({}, {}, families).contradiction).toBeNull();
  });
});

test('ranks by matching facts rather than by name similarity, with unlikely pairs last', () => {
  const pairs = findPairs({
    people: {
      unlikelyA: { name: 'Tam /Venn/', birthDate: '3 MAR 1880', deathDate: '1900' },
      unlikelyB: { name: 'Tam /Venn/', birthDate: '3 MAR 1880', deathDate: '1950' },
      nameOnlyA: { name: 'Ada /Cole/' },
      nameOnlyB: { name: 'Ada /Cole/' },
      likelyA: { name: 'Jon /Smyth/', deathDate: '9 JAN 1944' },
      likelyB: { name: 'John /Smith/', deathDate: '9 JAN 1944' },
    },
  });

  expect(pairs.map(({ first }) => first.xref)).toEqual(['@likelyA@', '@nameOnlyA@', '@unlikelyA@']);
});
