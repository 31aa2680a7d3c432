/** FROM…TO is `bet`, a lone FROM is `aft`, a lone TO is `bef`, and CAL and INT are `est`. */
export type DateQualifier = 'exact' | 'abt' | 'bef' | 'aft' | 'bet' | 'est';

export type Calendar = 'gregorian' | 'julian' | 'hebrew' | 'frenchRepublican' | 'unknown';

export type Era = 'CE' | 'BCE';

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
}

export interface DateWithYear extends GedDate {
  readonly year: number;
}

/** An event is "dated" exactly when this holds for its date. */
export function hasYear(date: GedDate | null): date is DateWithYear {
  return date !== null && date.year !== null;
}

/** Orders dates by `sortKey`, with undated values last. */
export function compareDates(first: GedDate | null, second: GedDate | null): number {
  if (hasYear(first) && hasYear(second)) return first.sortKey - second.sortKey;
  return Number(hasYear(second)) - Number(hasYear(first));
}
