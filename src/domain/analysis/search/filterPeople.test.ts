import type { PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { filterPeople, type PeopleFilter } from './filterPeople';
import { runTaskToCompletion } from '../../task/ChunkedTask';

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
  ])('matches %s', (_description, mary, query) => {
    expect(searchBroadly({ people: { ada: {}, mary, tam: {} } }, query)).toEqual(['@mary@']);
  });

  test.each<[string, PersonSpec, string]>([
    ['a dissimilar name', { name: 'Mary /Smith/' }, 'stone'],
    ['the year after an exact date', { deathDate: '1887' }, '1888'],
    ['a part of a year', { deathDate: '1887' }, '188'],
    ['a year within an open interval', { deathDate: 'AFT 1887' }, '1890'],
    ['the text of a note', { lines: ['1 NOTE Her NAME was not Venn'] }, 'venn'],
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

    const reasons = runTaskToCompletion(filterPeople(tree, filter)).explainMatch(tree.people[0]);

    expect(reasons.map(({ term }) => term.kind)).toEqual(['name', 'place']);
  });

  test('lists everyone for an empty query', () => {
    expect(searchBroadly({ people: { ada: {}, tam: {} } }, '')).toEqual(['@ada@', '@tam@']);
  });
});
