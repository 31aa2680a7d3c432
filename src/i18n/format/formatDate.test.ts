import { parseDate } from '@/domain/gedcom/date/parseDate';

import { formatDate, formatDateYear, formatYearCaption } from './formatDate';

describe('formatDate', () => {
  test.each([
    ['12 MAR 1904', '12 March 1904'],
    ['MAR 1904', 'March 1904'],
    ['3 MAR', '3 March'],
    ['ABT 1790', 'c. 1790'],
    ['BEF 1851', 'bef. 1851'],
    ['FROM 1851', 'from 1851'],
    ['BET MAR AND MAY 1702', 'between March 1702 and May 1702'],
    ['FROM 1702 TO 1710', '1702 to 1710'],
    ['-070', '70 BCE'],
    ['9 FEB 1702/3', '9 February 1702/03'],
    ['1716/17', '1716–1717'],
    ['@#DJULIAN@ 3 MAR 1702', '3 March 1702 (Julian)'],
    ['@#DHEBREW@ 3 NSN 5600', '3 Nisan 5600 (6 April 1840)'],
    ['@#DFRENCH R@ 3 GERM 5', '3 Germinal an 5 (23 March 1797)'],
    ['INT 1702 (from her age)', 'c. 1702 (from her age)'],
    ['(in infancy)', 'in infancy'],
  ])('shows "%s" as "%s"', (raw, expectedText) => {
    expect(formatDate(parseDate(raw))).toBe(expectedText);
  });

  test.each(['03/04/1902', '31 FEB 1902', 'Easter 1702', 'Summer 1702', 'UNKNOWN', '_CUSTOM 12'])(
    'shows "%s" as written',
    (raw) => {
      expect(formatDate(parseDate(raw))).toBe(raw);
    },
  );
});

test.each([
  ['12 MAR 1904', '1904'],
  ['EST 1790', 'c. 1790'],
  ['AFT 70 BC', 'aft. 70 BCE'],
  ['BET MAR AND MAY 1702', '1702'],
  ['BET JULIAN 1702 AND JULIAN 1710', '1702/1710'],
  ['3 MAR', ''],
])('formatDateYear shows "%s" as "%s"', (raw, expectedText) => {
  expect(formatDateYear(parseDate(raw))).toBe(expectedText);
});

test.each([
  ['2 MAY 1900', '2 May'],
  ['APR 1908', 'Apr'],
  ['1913', ''],
  ['ABT 1902', 'about'],
  ['FROM 1702 TO 1710', 'to 1710'],
])('formatYearCaption shows "%s" as "%s"', (raw, expectedText) => {
  expect(formatYearCaption(parseDate(raw))).toBe(expectedText);
});
