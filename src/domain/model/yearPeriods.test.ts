import { getDecadeYears } from './yearPeriods';

test.each([
  [1900, 1900, 1909],
  [1909, 1900, 1909],
  [1, 1, 9],
  [-1, -9, -1],
  [-9, -9, -1],
  [-10, -19, -10],
  [-79, -79, -70],
])('the decade of year %d runs from %d to %d', (year, startYear, endYear) => {
  expect(getDecadeYears(year)).toEqual({ startYear, endYear });
});
