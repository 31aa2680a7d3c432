import type { FamilySpec, PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import {
  findTodayAnniversaries,
  findUpcomingAnniversaries,
  type UpcomingOptions,
} from './findAnniversaries';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import type { ScopeKind } from '../scope/PersonScope';
import { createEveryoneMembers, loadScopeMembers } from '../scope/ScopeMembers';

const TODAY_KEY = 2026_04_06;

function findToday(ada: PersonSpec) {
  const tree = buildTree({ people: { ada } });
  return runTaskToCompletion(findTodayAnniversaries(tree, createEveryoneMembers(tree), TODAY_KEY));
}

/** The root of the scope is the person with the id `me`, if there is one. */
function findUpcoming(spec: TreeSpec, options: UpcomingOptions = {}, kind: ScopeKind = 'everyone') {
  const tree = buildTree(spec);
  const members = runTaskToCompletion(
    loadScopeMembers(tree, kind, tree.peopleByXref.get('@me@') ?? null),
  );
  return runTaskToCompletion(findUpcomingAnniversaries(tree, members, TODAY_KEY, options));
}

function listDateKeys(birthDates: string[], options?: UpcomingOptions) {
  const people = Object.fromEntries(
    birthDates.map((birthDate, index) => [`I${index}`, { birthDate }]),
  );
  return findUpcoming({ people }, options).map(({ dateKey }) => dateKey);
}

describe('today', () => {
  test.each([
    '6 APR 1904',
    '6 APR',
    '6 APR 2026',
    '@#DJULIAN@ 6 APR 1702',
    '@#DHEBREW@ 3 NSN 5600',
    '@#DFRENCH R@ 17 GERM 5',
  ])('"%s" matches 6 April', (birthDate) => {
    expect(findToday({ birthDate })).toHaveLength(1);
  });

  test.each([
    '1904',
    'APR 1904',
    'ABT 6 APR 1904',
    'BEF 6 APR 1904',
    'BET 6 APR 1904 AND 1910',
    '06/04/1904',
    '6 APR 2031',
  ])('"%s" has no anniversary', (birthDate) => {
    expect(findToday({ birthDate })).toEqual([]);
  });

  test('puts the most recent birth or death first, and other events last', () => {
    const lines = ['1 CENS', '2 DATE 6 APR 1911', '1 BIRT', '2 DATE 6 APR 1904'];

    const types = findToday({ deathDate: '6 APR 1989', lines }).map(({ event }) => event.type);

    expect(types).toEqual(['DEAT', 'BIRT', 'CENS']);
  });

  test('skips a birth date that is not the preferred one', () => {
    expect(findToday({ birthDate: '8 APR 1904', lines: ['1 BIRT', '2 DATE 6 APR 1904'] })).toEqual(
      [],
    );
  });
});

describe('upcoming', () => {
  test('covers one year from today in date order', () => {
    expect(listDateKeys(['5 APR 1900', '2 JAN 1900', '6 APR 1900', '9 MAY 1900'])).toEqual([
      2026_04_06, 2026_05_09, 2027_01_02, 2027_04_05,
    ]);
  });

  test('can start after today and stop at a maximum', () => {
    expect(
      listDateKeys(['6 APR 1900', '7 APR 1900', '8 APR 1900'], { skipsToday: true, maxCount: 1 }),
    ).toEqual([2026_04_07]);
  });

  test('lists a leap day in a common year', () => {
    expect(listDateKeys(['29 FEB 1904'])).toEqual([2027_02_29]);
  });

  test.each(['9 MAY 2026', '9 MAY 2031', '31 APR 1900'])('leaves out "%s"', (birthDate) => {
    expect(listDateKeys([birthDate])).toEqual([]);
  });

  test('leaves out events other than births, marriages and deaths', () => {
    expect(findUpcoming({ people: { ada: { lines: ['1 CENS', '2 DATE 9 MAY 1911'] } } })).toEqual(
      [],
    );
  });

  test('counts the years to the day of the anniversary', () => {
    expect(findUpcoming({ people: { ada: { birthDate: '2 JAN 1961' } } })[0].yearCount).toBe(66);
  });

  describe('with a home person', () => {
    const spec = {
      people: {
        stranger: { birthDate: '9 MAY 1990' },
        grandfather: { birthDate: '9 MAY 1910' },
        father: { birthDate: '9 MAY 1900' },
      },
      families: [
        { husband: 'grandfather', children: ['father'] },
        { husband: 'father', children: ['me'] },
      ],
    };
    const listXrefs = (kind: ScopeKind) =>
      findUpcoming(spec, {}, kind).map(({ event }) => event.owner.xref);

    test('lists the closest relative first within a day', () => {
      expect(listXrefs('everyone')).toEqual(['@father@', '@grandfather@', '@stranger@']);
    });

    test('lists only the members of a scope', () => {
      expect(listXrefs('myAncestors')).toEqual(['@father@', '@grandfather@']);
    });
  });
});

describe('a celebrated anniversary', () => {
  const countCelebrated = (spec: TreeSpec) => findUpcoming(spec, { isCelebratedOnly: true }).length;
  const birthDate = '9 MAY 1960';
  const couple = { husband: 'tam', wife: 'ada', marriageDate: '9 JUN 1985' };

  test.each<[string, PersonSpec, number]>([
    ['no death record', { birthDate }, 1],
    ['a death dated "Living"', { birthDate, deathDate: 'Living' }, 1],
    ['an undated death', { birthDate, lines: ['1 DEAT Y'] }, 0],
    ['an undated burial', { birthDate, lines: ['1 BURI', '2 PLAC Clun'] }, 0],
    ['a probate', { birthDate, lines: ['1 PROB', '2 DATE 2001'] }, 0],
    ['an age above 100', { birthDate: '9 MAY 1925' }, 0],
    ['a baptism a century earlier', { birthDate, lines: ['1 CHR', '2 DATE 1860'] }, 0],
  ])('of a birth: a person with %s', (_description, ada, expectedCount) => {
    expect(countCelebrated({ people: { ada } })).toBe(expectedCount);
  });

  test.each<[string, FamilySpec[], PersonSpec, number]>([
    ['two living partners', [couple], {}, 1],
    ['a dead partner', [couple], { deathDate: '2001' }, 0],
    ['a divorce', [{ ...couple, lines: ['1 DIV Y'] }], {}, 0],
    ['a later marriage', [couple, { wife: 'ada', marriageDate: '1999' }], {}, 0],
    ['a wedding over 75 years ago', [{ ...couple, marriageDate: '9 JUN 1940' }], {}, 0],
  ])('of a marriage: a couple with %s', (_description, families, ada, expectedCount) => {
    expect(countCelebrated({ people: { ada }, families })).toBe(expectedCount);
  });
});
