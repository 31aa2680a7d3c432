import { shortenPlaceName } from './shortenPlaceName';

test.each([
  ['Ludlow, Shropshire, England', 'Ludlow, England'],
  ['Ludlow, Shropshire, England, United Kingdom', 'Ludlow, England'],
  ['Salem, Essex, Massachusetts, USA', 'Salem, Massachusetts'],
  ['Virginia, USA', 'Virginia, USA'],
  [null, ''],
])('keeps the town and the region of %j', (place, expectedText) => {
  expect(shortenPlaceName(place)).toBe(expectedText);
});

test.each([
  [', Vienne, 38544, Isère, Rhône-Alpes, France', 'Vienne, France'],
  ['Ajaccio,2A004,Corse,France,', 'Ajaccio, France'],
  ['69001 Lyon, France', 'Lyon, France'],
  ['Lyon (69)', 'Lyon'],
  ['Salem, MA 01970', 'Salem, MA'],
  ['Ludlow, SY8 1AB', 'Ludlow'],
])('removes the code from %j', (place, expectedText) => {
  expect(shortenPlaceName(place)).toBe(expectedText);
});

test.each([
  ['12 Mill Lane, Clun, Shropshire, England', '12 Mill Lane, Clun, England'],
  ['Oak Hill Cemetery, Salem, Massachusetts', 'Oak Hill Cemetery, Salem, Massachusetts'],
  ['Kirche St. Lambert, Lüttich, Belgien', 'Kirche St. Lambert, Lüttich, Belgien'],
  ['Église Notre-Dame, Caen, Calvados, France', 'Église Notre-Dame, Caen, France'],
  ['Estressin, Vienne, 38544, Isère, Rhône-Alpes, France', 'Estressin, Vienne, France'],
])('keeps the town after the site in %j', (place, expectedText) => {
  expect(shortenPlaceName(place)).toBe(expectedText);
});

test('keeps a place that is only a number', () => {
  expect(shortenPlaceName('1466')).toBe('1466');
});
