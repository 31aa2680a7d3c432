export const MONTHS_PER_YEAR = 12;
export const DECADE_YEARS = 10;
export const CENTURY_YEARS = 100;

/** Both years are inclusive, and negative for BCE. */
export interface YearRange {
  readonly startYear: number;
  readonly endYear: number;
}

/**
 * Numbers the periods of `lengthYears` consecutively across both eras. Decade 190 is 1900 to 1909,
 * decade 0 is 1 to 9, decade -1 is 9 to 1 BCE, and decade -2 is 19 to 10 BCE.
 */
export function getPeriodIndex(year: number, lengthYears: number): number {
  return Math.floor((year < 0 ? year - 1 : year) / lengthYears);
}

export function getPeriodYears(periodIndex: number, lengthYears: number): YearRange {
  const startYear = periodIndex * lengthYears;
  const endYear = startYear + lengthYears - 1;
  return periodIndex < 0
    ? { startYear: startYear + 1, endYear: Math.min(endYear + 1, -1) }
    : { startYear: Math.max(startYear, 1), endYear };
}

export function getDecadeYears(year: number): YearRange {
  return getPeriodYears(getPeriodIndex(year, DECADE_YEARS), DECADE_YEARS);
}
