import { formatDecadeOrCentury, formatYearRange } from './formatYearRange';

test.each([
  [1702, 2020, '1702–2020'],
  [-70, 1918, '70 BCE–1918'],
  [1702, 1702, '1702'],
])('shows the years %d to %d as "%s"', (startYear, endYear, expectedText) => {
  expect(formatYearRange({ startYear, endYear })).toBe(expectedText);
});

test.each([
  [1900, 1909, '1900s'],
  [-79, -70, '70s BCE'],
  [1, 99, '1–99'],
  [-99, -1, '99–1 BCE'],
])('names the period %d to %d "%s"', (startYear, endYear, expectedText) => {
  expect(formatDecadeOrCentury({ startYear, endYear })).toBe(expectedText);
});
