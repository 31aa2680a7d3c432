import { computeAge, computeMaximumAgeYears, computeMinimumAgeYears } from './age';
import { parseDate } from '../gedcom/date/parseDate';

describe('computeAge', () => {
  test.each([
    ['12 MAR 1904', '11 MAR 1927', { kind: 'exact', years: 22 }],
    ['12 MAR 1904', '12 MAR 1927', { kind: 'exact', years: 23 }],
    ['MAR 1904', 'JUN 1927', { kind: 'exact', years: 23 }],
    ['1904', '1927', { kind: 'approximate', years: 23 }],
    ['ABT 1904', '4 JUN 1927', { kind: 'approximate', years: 23 }],
    ['12 MAR 1904', 'AFT JUN 1927', { kind: 'atLeast', years: 23 }],
    ['12 MAR 1904', 'BEF JUN 1927', { kind: 'atMost', years: 23 }],
    ['12 MAR 1904', 'BET JUN 1927 AND JUN 1937', { kind: 'range', years: 23, maxYears: 33 }],
    ['12 MAR 1904', 'FROM JUN 1927 TO JUN 1960', { kind: 'exact', years: 23 }],
    ['12 MAR 1904', 'FROM JUN 1927', { kind: 'exact', years: 23 }],
  ])('from "%s" to "%s" is %j', (birthDate, date, expectedAge) => {
    expect(computeAge(parseDate(birthDate), parseDate(date))).toEqual(expectedAge);
  });

  test('skips year 0', () => {
    expect(computeAge(parseDate('23 SEP 63 BC'), parseDate('19 AUG 14'))?.years).toBe(75);
  });

  test('converts a Julian birth before comparing it with a Gregorian date', () => {
    expect(computeAge(parseDate('JULIAN 25 DEC 1699'), parseDate('1 JAN 1720'))?.years).toBe(19);
  });

  test.each([
    ['1950', '1900'],
    ['3 MAR', '1900'],
    ['BEF 1900', 'BEF 1950'],
    ['1904', 'BET 1927 AND 1938'],
  ])('from "%s" to "%s" is unknown', (birthDate, date) => {
    expect(computeAge(parseDate(birthDate), parseDate(date))).toBeNull();
  });
});

test.each([
  ['JUN 1900', '1900', 0, 0],
  ['1800', '1921', 121, 121],
  ['20 JUN 1900', 'JUN 1912', 12, 12],
  ['JULIAN 25 DEC 1699', 'JULIAN 1699', 0, 0],
  ['5 JAN 1701', 'JULIAN DEC 1700', -1, 0],
  ['ABT 1900', '1950', 47, 52],
  ['BEF 1900', '1950', 49, Infinity],
  ['1900', 'BEF 1950', -Infinity, 50],
  ['HEBREW 5783', '1 TSH 5783', -1, 0],
])('the age from "%s" to "%s" is between %d and %d', (birthText, dateText, minYears, maxYears) => {
  const dates = [parseDate(birthText), parseDate(dateText)] as const;

  expect([computeMinimumAgeYears(...dates), computeMaximumAgeYears(...dates)]).toEqual([
    minYears,
    maxYears,
  ]);
});
