import { formatShortPlace } from './formatText';

test.each([
  ['Ludlow, Shropshire, England', 'Ludlow'],
  [', , England', 'England'],
  ['杭州，浙江', '杭州'],
  [null, null],
])('shortens the place %j to %j', (place, expectedText) => {
  expect(formatShortPlace(place)).toBe(expectedText);
});
