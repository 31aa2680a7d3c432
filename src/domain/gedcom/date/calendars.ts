import 'world-calendars/dist/calendars/hebrew';
import 'world-calendars/dist/calendars/julian';
import worldCalendars from 'world-calendars/dist/main';

import { memoize } from '../../memoize';
import { createDateKey, type Calendar } from '../../model/GedDate';

export type KnownCalendar = Exclude<Calendar, 'unknown'>;

/** Months are numbered from 1 in GEDCOM's order, which starts with the first month of the year. */
interface CalendarSystem {
  readonly monthCount: number;
  countDaysInMonth(year: number, month: number): number;
  convertToJulianDay(year: number, month: number, day: number): number;
}

const gregorian = worldCalendars.instance('gregorian');
const julian = worldCalendars.instance('julian');
const hebrew = worldCalendars.instance('hebrew');

/** February has no entry, since its length depends on the year. */
const FIXED_MONTH_LENGTHS = [31, null, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const countDaysInFebruary = memoize((year: number) => gregorian.daysInMonth(year, 2));
const HEBREW_MONTH_NISAN = 8;
const FRENCH_COMPLEMENTARY_MONTH = 13;
/** 22 September 1792, which is 1 Vendémiaire of year 1. */
const FRENCH_EPOCH_JULIAN_DAY = 2_375_839.5;

export const CALENDAR_SYSTEMS: Record<KnownCalendar, CalendarSystem> = {
  gregorian: {
    monthCount: 12,
    countDaysInMonth: (year, month) => FIXED_MONTH_LENGTHS[month - 1] ?? countDaysInFebruary(year),
    convertToJulianDay: (year, month, day) => gregorian.toJD(year, month, day),
  },
  julian: {
    monthCount: 12,
    countDaysInMonth: (year, month) => julian.daysInMonth(year, month),
    convertToJulianDay: (year, month, day) => julian.toJD(year, month, day),
  },
  hebrew: {
    monthCount: 13,
    countDaysInMonth: (year, month) => hebrew.daysInMonth(year, renumberFromNisan(year, month)),
    convertToJulianDay: (year, month, day) =>
      hebrew.toJD(year, renumberFromNisan(year, month), day),
  },
  // Twelve months of 30 days, then 5 complementary days, or 6 in the years 3, 7, 11 and so on.
  frenchRepublican: {
    monthCount: 13,
    countDaysInMonth: (year, month) => {
      if (month !== FRENCH_COMPLEMENTARY_MONTH) return 30;
      return year % 4 === 3 ? 6 : 5;
    },
    convertToJulianDay: (year, month, day) => {
      const daysBeforeYear = (year - 1) * 365 + Math.floor(year / 4);
      return FRENCH_EPOCH_JULIAN_DAY + daysBeforeYear + (month - 1) * 30 + (day - 1);
    },
  },
};

export function convertJulianDayToKey(julianDay: number): number {
  const date = gregorian.fromJD(julianDay);
  return createDateKey(date.year(), date.month(), date.day());
}

/** `world-calendars` counts months from Nisan. In a common year, both ADR and ADS mean Adar. */
function renumberFromNisan(year: number, month: number): number {
  if (month >= HEBREW_MONTH_NISAN) return month - HEBREW_MONTH_NISAN + 1;
  return Math.min(month + 6, hebrew.monthsInYear(year));
}
