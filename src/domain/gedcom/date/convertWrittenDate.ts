import { CALENDAR_SYSTEMS, convertJulianDayToKey, type KnownCalendar } from './calendars';
import { getLastWrittenDate, type DateExpression } from './readDateExpression';
import { MAX_DAY, type WrittenDate } from './WrittenDate';
import {
  createDateKey,
  hasGregorianMonths,
  splitDateKey,
  type DateWithYear,
  type GedDate,
} from '../../model/GedDate';

/** Returns `written` as an exact date, without a year, month or day that does not exist. */
export function convertWrittenDate(raw: string, written: WrittenDate): GedDate {
  const { calendar } = written;
  const system = CALENDAR_SYSTEMS[calendar];
  const era = written.era ?? 'CE';
  const year = getSignedYear(written);
  const month = written.month !== null && written.month <= system.monthCount ? written.month : null;
  const lastDay = year !== null && month !== null ? system.countDaysInMonth(year, month) : MAX_DAY;
  const day = month !== null && written.day !== null && written.day <= lastDay ? written.day : null;
  if (year === null) {
    const undatedValue = createUndatedValue(raw);
    return hasGregorianMonths(calendar) ? { ...undatedValue, calendar, month, day } : undatedValue;
  }

  const date: DateWithYear = {
    raw,
    qualifier: 'exact',
    calendar,
    era,
    year,
    month,
    day,
    sortKey: createDateKey(year, month ?? 0, day ?? 0),
    earliestKey: createDateKey(year, month ?? 1, day ?? 1),
    latestKey: createDateKey(year, month ?? 12, day ?? lastDay),
  };
  return calendar === 'gregorian' ? date : convertToGregorian(date, calendar);
}

export function convertLastDate(raw: string, expression: DateExpression): GedDate {
  return convertWrittenDate(raw, getLastWrittenDate(expression));
}

export function createUndatedValue(raw: string): GedDate {
  return {
    raw,
    qualifier: 'exact',
    calendar: 'unknown',
    era: 'CE',
    year: null,
    month: null,
    day: null,
    sortKey: 0,
    earliestKey: -Infinity,
    latestKey: Infinity,
  };
}

function getSignedYear({ year, era, calendar }: WrittenDate): number | null {
  if (year === null || year === 0) return null;
  if (era !== 'BCE') return year;
  return hasGregorianMonths(calendar) ? -year : null;
}

/** A Julian date keeps its written year, month and day; only its keys are converted. */
function convertToGregorian(date: DateWithYear, calendar: KnownCalendar): GedDate {
  const keys = computeGregorianKeys(date, calendar);
  if (calendar === 'julian') return { ...date, ...keys };
  const { year, month, day } = splitDateKey(keys.sortKey);
  const era = year < 0 ? 'BCE' : 'CE';
  return { ...date, ...keys, era, year, month: month || null, day: day || null };
}

function computeGregorianKeys(
  { year, month, day }: DateWithYear,
  calendar: KnownCalendar,
): Pick<GedDate, 'sortKey' | 'earliestKey' | 'latestKey'> {
  const system = CALENDAR_SYSTEMS[calendar];
  const firstJulianDay = system.convertToJulianDay(year, month ?? 1, day ?? 1);
  const earliestKey = convertJulianDayToKey(firstJulianDay);
  if (day !== null) return { sortKey: earliestKey, earliestKey, latestKey: earliestKey };

  const lastMonth = month ?? system.monthCount;
  const lastDay = system.countDaysInMonth(year, lastMonth);
  const lastJulianDay = system.convertToJulianDay(year, lastMonth, lastDay);
  // A year or month overlaps two Gregorian ones; its middle day is in the larger overlap.
  const middleJulianDay = firstJulianDay + Math.floor((lastJulianDay - firstJulianDay) / 2);
  const middle = splitDateKey(convertJulianDayToKey(middleJulianDay));
  return {
    sortKey: createDateKey(middle.year, month === null ? 0 : middle.month, 0),
    earliestKey,
    latestKey: convertJulianDayToKey(lastJulianDay),
  };
}
