import type { PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { filterPeople, type PeopleFilter } from './filterPeople';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { loadScopeMembers } from '../scope/ScopeMembers';

function findXrefs(spec: TreeSpec, filter: PeopleFilter) {
  const { people } = runTaskToCompletion(filterPeople(buildTree(spec), filter));
  return people.map((person) => person.xref);
}

function searchBroadly(spec: TreeSpec, query: string) {
  return findXrefs(spec, { query, isBroad: true, xrefs: null });
}

test('limits the matches to the given xrefs', () => {
  const people = { ada: {}, adam: {}, tam: {} };
  const filter = { query: 'ada', isBroad: false, xrefs: ['@adam@', '@tam@'] };

  expect(findXrefs({ people }, filter)).toEqual(['@adam@']);
});

describe('broader search', () => {
  test.each<[string, PersonSpec, string]>([
    ['a second name', { lines: ['1 NAME Mary /Venn/'] }, 'venn'],
    ['a nickname', { lines: ['2 NICK Polly'] }, 'polly'],
    ['a nickname with a lower-case tag', { lines: ['2 nick Polly'] }, 'polly'],
    ['a married name', { lines: ['2 _MARNM Venn'] }, 'venn'],
    ['a similar surname', { name: 'Mary /Smith/' }, 'smyth'],
    ['a similar name with another initial', { name: 'Catherine /Cole/' }, 'katherine'],
    ['the year of an event', { deathDate: '3 MAR 1887' }, '1887'],
    ['a year near an approximate date', { birthDate: 'ABT 1800' }, '1802'],
    ['a year within a range', { birthDate: 'BET 1800 AND 1805' }, '1803'],
    ['a year before the common era', { birthDate: '70 BC' }, '70'],
    ['any level of a place', { birthPlace: 'Ludlow, Shropshire' }, 'shrop'],
    ['the place of an undated event', { lines: ['1 BURI', '2 PLAC Ludlow'] }, 'ludlow'],
    ['the value of a fact', { lines: ['1 OCCU School teacher'] }, 'teacher'],
    ['the type of a custom event', { lines: ['1 EVEN', '2 TYPE Voyage', '2 DATE 1850'] }, 'voyage'],
    ['a cause of death', { lines: ['1 DEAT', '2 CAUS Typhoid'] }, 'typhoid'],
    ['a cemetery', { lines: ['1 BURI', '2 CEME Oak Hill'] }, 'oak hill'],
    ['a note', { lines: ['1 NOTE She joined the march'] }, 'march'],
    ['a note on an event', { lines: ['1 BIRT', '2 note Born at sea'] }, 'sea'],
    ['a word of a note that CONC splits', { lines: ['1 NOTE A tea', '2 CONC cher'] }, 'teacher'],
    ['a word of a note with an HTML entity', { lines: ['1 NOTE March&eacute;'] }, 'marche'],
    ['the first year of a range', { birthDate: '1850' }, '1850-1900'],
    ['the last year of a range', { deathDate: 'DEC 1900' }, '1850 – 1900'],
    ['a range with an abbreviated end', { birthDate: '1855' }, '(1850-60)'],
    ['an abbreviated end in the next century', { birthDate: '1905' }, '1890-10'],
    ['a reversed range', { birthDate: '1855' }, '1900 to 1850'],
    ['a range that an approximate date reaches', { birthDate: 'ABT 1849' }, 'mary 1850-1900'],
  ])('matches %s', (_description, mary, query) => {
    expect(searchBroadly({ people: { ada: {}, mary, tam: {} } }, query)).toEqual(['@mary@']);
  });

  test.each<[string, PersonSpec, string]>([
    ['a dissimilar name', { name: 'Mary /Smith/' }, 'stone'],
    ['the year after an exact date', { deathDate: '1887' }, '1888'],
    ['a part of a year', { deathDate: '1887' }, '188'],
    ['a year within an open interval', { deathDate: 'AFT 1887' }, '1890'],
    ['the markup of a note', { lines: ['1 NOTE <strong>Born</strong>'] }, 'strong'],
    ['a note on the change date', { lines: ['1 CHAN', '2 NOTE Imported'] }, 'imported'],
    ['a year outside a range', { birthDate: '1849', deathDate: '1901' }, '1850-1900'],
    ['a year before the common era in a range', { birthDate: '350 BC' }, '300-400'],
    ['a number of a note in a range', { lines: ['1 NOTE 1860'] }, '1850-1900'],
  ])('does not match %s', (_description, mary, query) => {
    expect(searchBroadly({ people: { mary } }, query)).toEqual([]);
  });

  test('matches the surname of a spouse', () => {
    const people = { mary: { name: 'Mary /Jones/' }, john: { name: 'John /Smith/' } };
    const families = [{ husband: 'john', wife: 'mary' }];

    expect(searchBroadly({ people, families }, 'mary smith')).toEqual(['@mary@']);
  });

  test('matches the marriage of both partners', () => {
    const families = [{ husband: 'john', wife: 'mary', children: ['ada'], marriageDate: '1850' }];

    expect(searchBroadly({ families }, '1850')).toEqual(['@john@', '@mary@']);
  });

  test('requires a match for every word', () => {
    const people = {
      ludlow: { name: 'Mary /Smith/', deathDate: '1887', deathPlace: 'Ludlow' },
      clun: { name: 'Mary /Smith/', deathDate: '1887', deathPlace: 'Clun' },
      later: { name: 'Mary /Smith/', deathDate: '1901', deathPlace: 'Ludlow' },
    };

    expect(searchBroadly({ people }, 'mary smyth 1887 ludlow')).toEqual(['@ludlow@']);
  });

  test('ranks the exact name above another name, and that above a similar spelling', () => {
    const people = {
      similar: { name: 'Mary /Smith/' },
      other: { name: 'Mary /Cole/', lines: ['1 NAME Mary /Smyth/'] },
      exact: { name: 'Mary /Smyth/' },
    };

    expect(searchBroadly({ people }, 'smyth')).toEqual(['@exact@', '@other@', '@similar@']);
  });

  test('ranks a person by their best match for a word', () => {
    const people = {
      partial: { name: 'Mary /Abclun/' },
      exact: { name: 'Mary /Clun/', birthPlace: 'Clun' },
    };

    expect(searchBroadly({ people }, 'clun')).toEqual(['@exact@', '@partial@']);
  });

  test('adds the scores of all words', () => {
    const people = { partial: { name: 'Mary /Abclun/' }, exact: { name: 'Mary /Clun/' } };

    expect(searchBroadly({ people }, 'mary clun')).toEqual(['@exact@', '@partial@']);
  });

  test('finds an other name in any chunk of the file', () => {
    const otherPeople = Array.from({ length: 3000 }, (_, index) => [`I${index}`, {}]);
    const people = { ...Object.fromEntries(otherPeople), mary: { lines: ['2 NICK Polly'] } };

    expect(searchBroadly({ people }, 'polly')).toEqual(['@mary@']);
  });

  test('explains each word by its best matching term', () => {
    const tree = buildTree({
      people: { mary: { name: 'Mary /Clun/', birthPlace: 'Clun, Salop' } },
    });
    const filter = { query: 'clun salop', isBroad: true, xrefs: null };

    const { groups } = runTaskToCompletion(filterPeople(tree, filter));
    const reasons = groups.explainMatch(tree.people[0]);

    expect(reasons.map(({ term }) => term.kind)).toEqual(['name', 'place']);
  });

  test('matches a shared note', () => {
    const people = { ada: {}, mary: { lines: ['1 NOTE @N1@'] } };

    expect(searchBroadly({ people, recordLines: ['0 @N1@ NOTE A teacher'] }, 'teacher')).toEqual([
      '@mary@',
    ]);
  });

  test('matches the note of a family for both partners', () => {
    const families = [
      { husband: 'john', wife: 'mary', children: ['ada'], lines: ['1 NOTE Eloped'] },
    ];

    expect(searchBroadly({ families }, 'eloped')).toEqual(['@john@', '@mary@']);
  });

  test('matches a note of the user', () => {
    const userNotes = new Map([['@mary@', 'Ask for the tithe map']]);
    const filter = { query: 'tithe', isBroad: true, xrefs: null, userNotes };

    expect(findXrefs({ people: { ada: {}, mary: {} } }, filter)).toEqual(['@mary@']);
  });

  describe('groups', () => {
    const tree = buildTree({
      people: {
        me: { name: 'Luc /Marchand/', birthPlace: 'Lyon, Marche' },
        father: { name: 'Jean /Roux/', birthPlace: 'Marche', lines: ['1 OCCU Marchand'] },
        other: { name: 'Ada /Cole/', birthPlace: 'March' },
      },
      families: [{ husband: 'father', children: ['me'] }],
    });

    function findGroups(filter: Partial<PeopleFilter> = {}) {
      const task = filterPeople(tree, { query: 'march', isBroad: true, xrefs: null, ...filter });
      return runTaskToCompletion(task).groups;
    }

    test('separates the matches in names from those in facts', () => {
      expect(findGroups()).toMatchObject({
        names: [{ xref: '@me@' }],
        facts: [{ xref: '@father@' }, { xref: '@other@' }],
      });
    });

    test('lists the places whose own name matches', () => {
      expect(findGroups().places.map(({ place }) => place.name)).toEqual(['Marche', 'March']);
    });

    test('lists and counts the places of the scope only', () => {
      const members = runTaskToCompletion(loadScopeMembers(tree, 'ancestors', tree.people[0]));

      expect(findGroups({ members }).places).toMatchObject([
        { place: { name: 'Marche' }, eventCount: 1 },
      ]);
    });
  });

  test('reports the first matches before the index is complete', () => {
    const teachers = Array.from({ length: 5000 }, (_, index) => [
      `I${index}`,
      { lines: ['1 OCCU Teacher'] },
    ]);
    const tree = buildTree({ people: Object.fromEntries(teachers) });
    const matchCounts: number[] = [];
    const filter = { query: 'teacher', isBroad: true, xrefs: null };

    runTaskToCompletion(
      filterPeople(tree, filter, ({ people }) => matchCounts.push(people.length)),
    );

    expect(matchCounts.some((count) => count > 0 && count < 5000)).toBe(true);
  });

  test('lists everyone for an empty query', () => {
    expect(searchBroadly({ people: { ada: {}, tam: {} } }, '')).toEqual(['@ada@', '@tam@']);
  });
});
