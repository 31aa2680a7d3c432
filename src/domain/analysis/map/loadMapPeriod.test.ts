import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildPlaceLocations } from '@tests/builders/buildPlaceLocations';
import { buildTree } from '@tests/builders/buildTree';

import { ALL_YEARS, loadMapData, type MapCategory } from './loadMapData';
import { loadMapPeriod } from './loadMapPeriod';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { createEveryoneMembers } from '../scope/ScopeMembers';

const EMIGRANT = {
  birthDate: '1850',
  birthPlace: 'Ludlow',
  deathDate: '1920',
  deathPlace: 'Boston',
};

function loadPeriod(spec: TreeSpec, endYear = ALL_YEARS, category: MapCategory = 'all') {
  const tree = buildTree(spec);
  const data = runTaskToCompletion(
    loadMapData(buildPlaceLocations(tree), createEveryoneMembers(tree), category),
  );
  return runTaskToCompletion(loadMapPeriod(data, endYear, true));
}

function listPlaceNames(...parameters: Parameters<typeof loadPeriod>) {
  return loadPeriod(...parameters).sites.map(({ place }) => place.name);
}

function listRoutes(fatherPlace: string, motherPlace: string, childPlace: string) {
  const { moves } = loadPeriod({
    people: {
      tam: { birthPlace: fatherPlace },
      ada: { birthPlace: motherPlace },
      eve: { birthPlace: childPlace },
    },
    families: [{ husband: 'tam', wife: 'ada', children: ['eve'] }],
  });
  return moves?.map(({ origin, destination, childCount }) => [
    origin.place.name,
    destination.place.name,
    childCount,
  ]);
}

test('a person with events in two places is counted once', () => {
  expect(loadPeriod({ people: { tam: EMIGRANT } }).personCount).toBe(1);
});

test('an event after the end year is left out', () => {
  expect(listPlaceNames({ people: { tam: EMIGRANT } }, 1919)).toEqual(['Ludlow']);
});

test('a category leaves the other events out', () => {
  expect(listPlaceNames({ people: { tam: EMIGRANT } }, ALL_YEARS, 'death')).toEqual(['Boston']);
});

test.each([
  [2000, []],
  [ALL_YEARS, ['Lyon']],
])('up to the year %s an undated event gives %j', (endYear, expectedNames) => {
  expect(listPlaceNames({ people: { tam: { birthPlace: 'Lyon' } } }, endYear)).toEqual(
    expectedNames,
  );
});

test('a move leads from the birthplace of a parent to that of a child', () => {
  expect(listRoutes('Ludlow', 'Lyon', 'Lyon')).toEqual([['Ludlow', 'Lyon', 1]]);
});

test('two parents from one place count their child once', () => {
  expect(listRoutes('Ludlow', 'Ludlow', 'Lyon')).toEqual([['Ludlow', 'Lyon', 1]]);
});

test('an area that may contain the other birthplace is no move', () => {
  expect(listRoutes('England', 'Ludlow', 'Ludlow')).toEqual([]);
});

test('an area far from the other birthplace is a move', () => {
  expect(listRoutes('England', 'Boston', 'Boston')).toEqual([['England', 'Boston', 1]]);
});
