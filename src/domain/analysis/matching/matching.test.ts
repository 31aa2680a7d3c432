import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import { findMatchWithFile, MATCHERS } from '@tests/support/matchPeople';

import { matchTrees } from './matchTrees';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const THOMAS = { name: 'Thomas /Howard/' };
const DATED_THOMAS = { ...THOMAS, birthDate: '10 MAR 1536' };
const withUid = (person: PersonSpec, uid: string) => ({ ...person, lines: [`1 _UID ${uid}`] });

describe.each(MATCHERS)('matching %s', (_description, findMatch) => {
  test.each<[string, PersonSpec, PersonSpec]>([
    ['a UID', withUid(THOMAS, 'AB'), withUid(THOMAS, 'AB')],
    ['the name and a full birth date', DATED_THOMAS, DATED_THOMAS],
    [
      'the name and a full death date',
      { ...THOMAS, deathDate: '2 JUN 1572' },
      { ...THOMAS, deathDate: '2 June 1572' },
    ],
    ['a name in another case', DATED_THOMAS, { ...DATED_THOMAS, name: 'Thomas /HOWARD/' }],
    [
      'a person to whom two programs gave their own UIDs',
      withUid(DATED_THOMAS, 'AB'),
      withUid(DATED_THOMAS, 'CD'),
    ],
  ])('accepts %s', (_description, old, current) => {
    expect(findMatch({ people: { old } }, { people: { current } })).toBe('@current@');
  });

  test.each<[string, PersonSpec, PersonSpec]>([
    ['the name and xref alone', THOMAS, THOMAS],
    ['the name and a year', { ...THOMAS, birthDate: '1536' }, { ...THOMAS, birthDate: '1536' }],
    [
      'the name and a qualified date',
      { ...THOMAS, birthDate: 'BEF 10 MAR 1536' },
      { ...THOMAS, birthDate: 'BEF 10 MAR 1536' },
    ],
    ['another name', DATED_THOMAS, { ...DATED_THOMAS, name: 'Henry /Howard/' }],
    [
      'a contradicting death date',
      { ...DATED_THOMAS, deathDate: '1572' },
      { ...DATED_THOMAS, deathDate: '1600' },
    ],
    ['a contradicting sex', { ...DATED_THOMAS, sex: 'M' }, { ...DATED_THOMAS, sex: 'F' }],
    [
      'a missing name and a full date',
      { ...DATED_THOMAS, name: null },
      { ...DATED_THOMAS, name: null },
    ],
  ])('rejects %s', (_description, old, current) => {
    expect(findMatch({ people: { old } }, { people: { old: current } })).toBeNull();
  });

  test('tells undated namesakes apart by a parent', () => {
    const previous = {
      people: { old: THOMAS, other: THOMAS },
      families: [
        { husband: 'henry', children: ['old'] },
        { husband: 'john', children: ['other'] },
      ],
    };
    const current = {
      people: { old: THOMAS, current: THOMAS },
      families: [
        { husband: 'john', children: ['old'] },
        { husband: 'henry', children: ['current'] },
      ],
    };

    expect(findMatch(previous, current)).toBe('@current@');
  });

  test('accepts a spouse when another spouse is added', () => {
    const mary = { name: 'Mary /FitzAlan/', birthDate: '1540' };
    const previous = {
      people: { old: THOMAS, mary },
      families: [{ husband: 'old', wife: 'mary' }],
    };
    const current = {
      people: { current: THOMAS, mary },
      families: [
        { husband: 'current', wife: 'mary' },
        { husband: 'current', wife: 'margaret' },
      ],
    };

    expect(findMatch(previous, current)).toBe('@current@');
  });

  test('rejects a relative with a placeholder name', () => {
    const tree = {
      people: { old: THOMAS, wife: { name: 'Unknown //' } },
      families: [{ husband: 'old', wife: 'wife' }],
    };

    expect(findMatch(tree, tree)).toBeNull();
  });

  const buildChildOf = (mother: string, old: PersonSpec) => ({
    people: { old },
    families: [{ husband: 'henry', wife: mother, children: ['old'] }],
  });

  test('rejects a sibling who was born after the person died', () => {
    const previous = buildChildOf('frances', { ...THOMAS, deathDate: '1530' });

    expect(findMatch(previous, buildChildOf('frances', DATED_THOMAS))).toBeNull();
  });

  test.each(['CHR', 'BAPM', 'BURI'])('rejects a sibling with another %s date', (tag) => {
    const buildChild = (date: string) =>
      buildChildOf('frances', { ...THOMAS, lines: [`1 ${tag}`, `2 DATE ${date}`] });

    expect(findMatch(buildChild('12 MAR 1536'), buildChild('3 MAY 1538'))).toBeNull();
  });

  test('accepts a birth date that is added shortly before a known baptism', () => {
    const lines = ['1 CHR', '2 DATE 12 MAR 1536'];
    const previous = buildChildOf('frances', { ...THOMAS, lines });

    expect(findMatch(previous, buildChildOf('frances', { ...DATED_THOMAS, lines }))).toBe('@old@');
  });

  test('accepts a person whose death precedes their birth in both files', () => {
    const tree = buildChildOf('frances', { ...DATED_THOMAS, deathDate: '1530' });

    expect(findMatch(tree, tree)).toBe('@old@');
  });

  test('rejects an undated person with another mother', () => {
    expect(findMatch(buildChildOf('frances', THOMAS), buildChildOf('anne', THOMAS))).toBeNull();
  });

  test('accepts a corrected mother when the birth date and the father agree', () => {
    expect(
      findMatch(buildChildOf('francis', DATED_THOMAS), buildChildOf('frances', DATED_THOMAS)),
    ).toBe('@old@');
  });

  test('rejects two candidates in the current file', () => {
    const current = { people: { first: DATED_THOMAS, second: DATED_THOMAS } };

    expect(findMatch({ people: { old: DATED_THOMAS } }, current)).toBeNull();
  });

  test('rejects two candidates in the previous file', () => {
    const previous = {
      people: { old: THOMAS, brother: THOMAS },
      families: [{ husband: 'henry', children: ['old', 'brother'] }],
    };
    const current = {
      people: { brother: THOMAS },
      families: [{ husband: 'henry', children: ['brother'] }],
    };

    expect(findMatch(previous, current)).toBeNull();
  });

  test('rejects a namesake brother whose birth date was deleted', () => {
    const previous = {
      people: { old: DATED_THOMAS, brother: { ...THOMAS, birthDate: '1540' } },
      families: [{ husband: 'henry', children: ['old', 'brother'] }],
    };
    const current = {
      people: { brother: THOMAS },
      families: [{ husband: 'henry', children: ['brother'] }],
    };

    expect(findMatch(previous, current)).toBeNull();
  });

  test('rejects a UID that two people have', () => {
    const current = { people: { first: withUid({}, 'AB'), second: withUid({}, 'AB') } };

    expect(findMatch({ people: { old: withUid(THOMAS, 'AB') } }, current)).toBeNull();
  });

  test('rejects a UID that the previous file also gave to a namesake', () => {
    const namesake = withUid({ ...THOMAS, birthDate: '1561' }, 'AB');
    const previous = { people: { old: withUid(DATED_THOMAS, 'AB'), namesake } };

    expect(findMatch(previous, { people: { namesake } })).toBeNull();
  });

  test('finds one of 50,000 namesakes', () => {
    const namesakes = Array.from({ length: 50_000 }, (_, index) => [
      `I${index}`,
      { ...THOMAS, birthDate: '1 JAN 1500' },
    ]);
    const spec = { people: { ...Object.fromEntries(namesakes), old: withUid(DATED_THOMAS, 'AB') } };

    expect(findMatch(spec, spec)).toBe('@old@');
  });
});

test('with the previous file, a unique UID matches whatever else changed', () => {
  const previous = { people: { old: withUid(DATED_THOMAS, 'AB') } };
  const current = { people: { current: withUid({ birthDate: '1700' }, 'AB') } };

  expect(findMatchWithFile(previous, current)).toBe('@current@');
});

test('matches a person whose xref is repeated', () => {
  const current = {
    people: { first: {} },
    recordLines: ['0 @first@ INDI', `1 NAME ${THOMAS.name}`, '1 BIRT', '2 DATE 10 MAR 1536'],
  };

  expect(findMatchWithFile({ people: { old: DATED_THOMAS } }, current)).toBe('@GEN1@');
});

test('a differing UID is a contradiction when the files share other UIDs', () => {
  const anchor = withUid({}, 'EF');
  const previous = { people: { anchor, old: withUid(DATED_THOMAS, 'AB') } };
  const current = { people: { anchor, current: withUid(DATED_THOMAS, 'CD') } };

  expect(findMatchWithFile(previous, current)).toBeNull();
});

test.each([
  ['most people are shared', ['ada', 'ben', 'eve'], true],
  ['the tree has tripled', ['ada', 'ben', 'cy', 'd', 'e', 'f', 'g', 'h', 'j'], true],
  ['few people are shared', ['ada', 'dan', 'eve'], false],
])('isSameTree when %s', (_description, currentIds, expected) => {
  const buildTreeOf = (ids: string[]) =>
    buildTree({ people: Object.fromEntries(ids.map((id) => [id, { birthDate: '1 MAY 1900' }])) });

  const match = runTaskToCompletion(
    matchTrees(buildTreeOf(['ada', 'ben', 'cy']), buildTreeOf(currentIds)),
  );

  expect(match.isSameTree).toBe(expected);
});
