import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { loadDemographics, loadOverview, loadRankings } from './statisticsIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { createEveryoneMembers, loadScopeMembers } from '../scope/ScopeMembers';

function loadStatistics(tree: FamilyTree, members = createEveryoneMembers(tree)) {
  return {
    ...runTaskToCompletion(loadOverview(tree, members, TODAY_KEY)),
    ...runTaskToCompletion(loadRankings(tree, members)),
    ...runTaskToCompletion(loadDemographics(tree, members)),
  };
}

function computeStatistics(specs: PersonSpec[]) {
  const people = Object.fromEntries(specs.map((spec, index) => [`I${index}`, spec]));
  return loadStatistics(buildTree({ people }));
}

function rankSurnames(surnames: string[]) {
  const { topSurnames } = computeStatistics(
    surnames.map((surname) => ({ name: `Ada /${surname}/` })),
  );
  return topSurnames.map(({ item, count }) => [item.name, count]);
}

test('finds the earliest and the latest year', () => {
  const { yearRange } = computeStatistics([
    { birthDate: '1900', deathDate: '1989' },
    { deathDate: '44 BC' },
  ]);

  expect(yearRange).toEqual({ startYear: -44, endYear: 1989 });
});

test('leaves a future year out of the year range', () => {
  const { yearRange } = computeStatistics([{ birthDate: '1900' }, { birthDate: '2977' }]);

  expect(yearRange).toEqual({ startYear: 1900, endYear: 1900 });
});

test('has no year range without a dated event', () => {
  expect(computeStatistics([{ birthDate: '3 MAR' }]).yearRange).toBeNull();
});

function countBirths(specs: PersonSpec[]) {
  return computeStatistics(specs).centuries.map(({ startYear, birthCount }) => [
    startYear,
    birthCount,
  ]);
}

test('counts births by century in ascending order', () => {
  const birthDates = ['200', '199', 'ABT 100', '44', '44 BC', 'UNKNOWN'];

  expect(countBirths(birthDates.map((birthDate) => ({ birthDate })))).toEqual([
    [-99, 1],
    [1, 1],
    [100, 2],
    [200, 1],
  ]);
});

test('keeps a century without births', () => {
  expect(countBirths([{ birthDate: '1750' }, { birthDate: '1950' }])).toEqual([
    [1700, 1],
    [1800, 0],
    [1900, 1],
  ]);
});

test('counts only the preferred birth of a person', () => {
  expect(countBirths([{ birthDate: '1900', lines: ['1 BIRT', '2 DATE 1899'] }])).toEqual([
    [1900, 1],
  ]);
});

test('ranks surnames by count, then alphabetically', () => {
  expect(rankSurnames(['Venn', 'Cole', 'VENN', 'Ashby', 'Venn'])).toEqual([
    ['Venn', 3],
    ['Ashby', 1],
    ['Cole', 1],
  ]);
});

test('does not rank a missing surname or one without letters', () => {
  expect(rankSurnames(['', '?', '_____', 'Venn'])).toEqual([['Venn', 1]]);
});

test('keeps the 10 most frequent surnames', () => {
  const names = rankSurnames([...'ABCDEFGHIJKLL']).map(([name]) => name);

  expect(names).toEqual([...'LABCDEFGHI']);
});

test('ranks places by their own events, not by those of the places within them', () => {
  const { topPlaces } = computeStatistics([
    { birthPlace: 'Clun, England', deathPlace: 'Ludlow, England' },
    { birthPlace: 'Ludlow, England' },
  ]);

  expect(topPlaces.map(({ item }) => item.fullName)).toEqual(['Ludlow, England', 'Clun, England']);
});

test('counts only the members of a scope', () => {
  const tree = buildTree({
    people: {
      me: { name: 'Ada /Venn/', birthDate: '1950', birthPlace: 'Clun' },
      father: { name: 'Tam /Venn/', birthDate: '1899', birthPlace: 'Clun' },
    },
    families: [{ husband: 'father', children: ['me'], marriageDate: '1920' }, { wife: 'me' }],
  });
  const members = runTaskToCompletion(loadScopeMembers(tree, 'ancestors', tree.people[0]));

  expect(loadStatistics(tree, members)).toMatchObject({
    personCount: 1,
    familyCount: 1,
    eventCount: 2,
    yearRange: { startYear: 1899, endYear: 1920 },
    centuries: [{ startYear: 1800, birthCount: 1 }],
    topSurnames: [{ count: 1 }],
    topPlaces: [{ count: 1 }],
  });
});

test('includes the places within a top place in its count', () => {
  const { topPlaces } = computeStatistics([{ birthPlace: 'London', deathPlace: 'Soho, London' }]);

  expect(topPlaces.map(({ item, count }) => [item.name, count])).toEqual([
    ['London', 2],
    ['Soho', 1],
  ]);
});

test('ranks the first given name, without titles, initials and placeholders', () => {
  const names = ['JOSÉ /A/', 'Jose Luis /B/', 'Sir Tam /C/', 'J. /D/', 'Unknown /E/', '/F/'];

  expect(computeStatistics(names.map((name) => ({ name }))).topGivenNames).toEqual([
    { item: 'Jose', count: 2 },
    { item: 'Tam', count: 1 },
  ]);
});

test('counts an occupation once for each person', () => {
  const { topOccupations } = computeStatistics([
    { lines: ['1 OCCU Smith', '1 OCCU smith'] },
    { lines: ['1 OCCU Smith'] },
  ]);

  expect(topOccupations).toEqual([{ item: 'Smith', count: 2 }]);
});
