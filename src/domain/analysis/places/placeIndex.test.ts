import { buildTree } from '@tests/builders/buildTree';

import { findPlace, placeIndex } from './placeIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function buildIndex(...birthPlaces: string[]) {
  const entries = birthPlaces.map((birthPlace, index) => [`I${index}`, { birthPlace }]);
  return runTaskToCompletion(placeIndex.load(buildTree({ people: Object.fromEntries(entries) })));
}

function listCounts(...birthPlaces: string[]) {
  return buildIndex(...birthPlaces).places.map((place) => [place.fullName, place.totalEventCount]);
}

test('counts an event at every level of its place', () => {
  expect(listCounts('Ludlow, Shropshire, England', 'Bristol, England')).toEqual([
    ['England', 2],
    ['Bristol, England', 1],
    ['Shropshire, England', 1],
    ['Ludlow, Shropshire, England', 1],
  ]);
});

test('joins the spellings that differ in case, accents, spaces or empty levels', () => {
  expect(listCounts('Québec, Canada', 'QUEBEC,canada', ', Quebec, , Canada,')).toEqual([
    ['Canada', 3],
    ['Québec, Canada', 3],
  ]);
});

test('keeps places of one name in different regions apart', () => {
  const index = buildIndex('Newport, Wales', 'Newport, England');

  expect(findPlace(index, 'Newport, Wales')?.totalEventCount).toBe(1);
});

test('orders the places within a place by their event counts', () => {
  const index = buildIndex('Bath, England', 'York, England', 'York, England');

  expect(findPlace(index, 'England')?.children.map(({ name }) => name)).toEqual(['York', 'Bath']);
});

test('ignores a value of only commas', () => {
  expect(listCounts(', , ,')).toEqual([]);
});

test('finds a place by any of its spellings', () => {
  expect(findPlace(buildIndex('Québec, Canada'), 'quebec,,CANADA')?.name).toBe('Québec');
});

test('returns null for a place that no event names', () => {
  expect(findPlace(buildIndex('Bath, England'), 'York, England')).toBeNull();
});

test('bounds the levels of a value with a thousand commas, and loses no text', () => {
  const text = Array.from({ length: 1000 }, (_, index) => `Part ${index}`).join(', ');

  const index = buildIndex(text);

  expect(index.places).toHaveLength(12);
  expect(findPlace(index, text)?.fullName).toBe(text);
});
