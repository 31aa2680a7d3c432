import { gazetteer } from '@tests/support/locateTestPlaces';

import { searchTowns, suggestTowns } from './searchTowns';
import { runTaskToCompletion } from '../../task/ChunkedTask';

test.each([
  ['the start of its name', 'shrewsb', /^Shrewsbury, Shropshire/],
  ['a native name', 'München', /^Munich/],
  ['its area after a comma', 'newport, wal', /^Newport, .*Wales/],
  ['an abbreviation without a comma', 'paris tx', /^Paris, .*Texas/],
])('finds a town by %s', (_, query, expected) => {
  expect(runTaskToCompletion(searchTowns(gazetteer, query))[0]?.fullName).toMatch(expected);
});

test.each(['', ',', 'qqqq'])('finds no town for "%s"', (query) => {
  expect(runTaskToCompletion(searchTowns(gazetteer, query))).toEqual([]);
});

test('suggests the namesake nearest to the present location first', () => {
  const [first] = suggestTowns(gazetteer, 'Old Smithy, Ludlow', { latitude: 44, longitude: -73 });

  expect(first?.fullName).toMatch(/Vermont/);
});
