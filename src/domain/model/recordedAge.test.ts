import { parseRecordedAge } from './recordedAge';

test.each([
  ['55', { kind: 'exact', years: 55 }],
  ['72y 3m 5d', { kind: 'exact', years: 72 }],
  ['72 years, 3 months', { kind: 'exact', years: 72 }],
  ['30m', { kind: 'exact', years: 2 }],
  ['0y 9m 2d', { kind: 'months', count: 9 }],
  ['3w', { kind: 'weeks', count: 3 }],
  ['5d', { kind: 'days', count: 5 }],
  ['< 5y', { kind: 'atMost', years: 4 }],
  ['<5y 6m', { kind: 'atMost', years: 5 }],
  ['>50y', { kind: 'atLeast', years: 50 }],
  ['about 40', { kind: 'approximate', years: 40 }],
  ['About 20-21', { kind: 'range', years: 20, maxYears: 21 }],
  ['STILLBORN', { kind: 'stillborn' }],
  ['Child', { kind: 'child' }],
])('reads "%s"', (ageText, expectedAge) => {
  expect(parseRecordedAge(ageText)).toEqual(expectedAge);
});

test.each(['of full age', '<', '1850', '>3m'])('does not reduce "%s" to a number', (ageText) => {
  expect(parseRecordedAge(ageText)).toBeNull();
});
