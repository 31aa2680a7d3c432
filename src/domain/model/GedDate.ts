/** FROM…TO is `bet`, a lone FROM is `aft`, a lone TO is `bef`, and CAL and INT are `est`. */
export type DateQualifier = 'exact' | 'abt' | 'bef' | 'aft' | 'bet' | 'est';

export type Calendar = 'gregorian' | 'julian' | 'hebrew' | 'frenchRepublican' | 'unknown';

export type Era = 'CE' | 'BCE';

/** ABT, EST and CAL widen both bounds by this much. */
export const APPROXIMATION_MARGIN_YEARS = 2;

export interface GedDate {
  /** The DATE value as the file has it. */
  readonly raw: string;
  readonly qualifier: DateQualifier;
  readonly calendar: Calendar;
  readonly era: Era;
  /**
   * Negative for BCE; there is no year 0. `year`, `month` and `day` are as written for Gregorian
   * and Julian dates and converted to Gregorian otherwise. A range gives its first bound.
   */
  readonly year: number | null;
  readonly month: number | null;
  readonly day: number | null;
  /** Gregorian year × 10000 + month × 100 + day, with 0 for a missing part; 0 without a year. */
  readonly sortKey: number;
  /** Sort key of the earliest possible day; -Infinity when the bound is open or unknown. */
  readonly earliestKey: number;
  /** Sort key of the latest possible day; Infinity when the bound is open or unknown. */
  readonly latestKey: number;
  /** Only for a period (FROM), in which something lasted: the date on which it began. */
  readonly periodStart?: GedDate;
}

export interface DateWithYear extends GedDate {
  readonly year: number;
}

/** An event is "dated" exactly when this holds for its date. */
export function hasYear(date: GedDate | null): date is DateWithYear {
  return date !== null && date.year !== null;
}

export function hasExactDay({ qualifier, day }: GedDate): boolean {
  return qualifier === 'exact' && day !== null;
}

/** A future year is a typo, such as 2977 for 1977, or a plan. Neither belongs to a span of years. */
export function hasPastYear(date: GedDate | null, todayKey: number): date is DateWithYear {
  return hasYear(date) && date.year <= getKeyYear(todayKey);
}

export function hasGregorianMonths(calendar: Calendar): calendar is 'gregorian' | 'julian' {
  return calendar === 'gregorian' || calendar === 'julian';
}

const YEAR_KEY_UNIT = 10_000;
const MONTH_KEY_UNIT = 100;

export function createDateKey(year: number, month: number, day: number): number {
  return year * YEAR_KEY_UNIT + month * MONTH_KEY_UNIT + day;
}

/** Returns the key of the day on which `date` falls in the device's time zone. */
export function createLocalDateKey(date: Date): number {
  return createDateKey(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the year of a sort key or bound; infinite for an open bound. */
export function getKeyYear(key: number): number {
  return Math.floor(key / YEAR_KEY_UNIT);
}

export function splitDateKey(key: number): { year: number; month: number; day: number } {
  const year = getKeyYear(key);
  const monthAndDay = key - year * YEAR_KEY_UNIT;
  return {
    year,
    month: Math.floor(monthAndDay / MONTH_KEY_UNIT),
    day: monthAndDay % MONTH_KEY_UNIT,
  };
}

/** Skips year 0. `yearCount` may be negative. */
export function addYearsToKey(key: number, yearCount: number): number {
  const shiftedKey = closeYearZeroGap(key) + yearCount * YEAR_KEY_UNIT;
  return shiftedKey < YEAR_KEY_UNIT ? shiftedKey - YEAR_KEY_UNIT : shiftedKey;
}

/** Returns `date` with the bounds that it would have without ABT, EST or CAL. */
export function removeApproximationMargin(date: GedDate): GedDate {
  if (date.qualifier !== 'abt' && date.qualifier !== 'est') return date;
  return {
    ...date,
    earliestKey: addYearsToKey(date.earliestKey, APPROXIMATION_MARGIN_YEARS),
    latestKey: addYearsToKey(date.latestKey, -APPROXIMATION_MARGIN_YEARS),
  };
}

/** Counts completed years; the result is negative exactly when `endKey` precedes `startKey`. */
export function countYearsBetweenKeys(startKey: number, endKey: number): number {
  return Math.floor((closeYearZeroGap(endKey) - closeYearZeroGap(startKey)) / YEAR_KEY_UNIT);
}

/** Renumbers 1 BCE as year 0, so that years can be added and subtracted. */
function closeYearZeroGap(key: number): number {
  return key < 0 ? key + YEAR_KEY_UNIT : key;
}
