import { convertLastDate, convertWrittenDate } from '@/domain/gedcom/date/convertWrittenDate';
import { findDateProblem } from '@/domain/gedcom/date/findDateProblem';
import {
  readDateExpression,
  splitDatePhrase,
  type DateExpression,
} from '@/domain/gedcom/date/readDateExpression';
import type { WrittenDate } from '@/domain/gedcom/date/WrittenDate';
import {
  hasGregorianMonths,
  hasYear,
  type DateWithYear,
  type GedDate,
} from '@/domain/model/GedDate';

import { i18n } from '../i18n';

type MonthNamesKey = 'months' | 'shortMonths' | 'hebrewMonths' | 'frenchRepublicanMonths';
type DayAndMonth = Pick<GedDate, 'month' | 'day'>;

/**
 * Returns "12 March 1904" or "bef. 1851". A value that is not understood in full is shown as
 * written, and null gives an empty string.
 */
export function formatDate(date: GedDate | null): string {
  if (date === null) return '';
  const { dateText, phrase } = splitDatePhrase(date.raw);
  const expression = readDateExpression(date.raw);
  const text =
    expression !== null && isFullyUnderstood(date, expression)
      ? formatExpression(expression)
      : dateText.trim();
  return phrase ? `${text} ${phrase}` : text;
}

/** Returns "1904", "c. 1790" or "1702/1710", and an empty string without a year. */
export function formatDateYear(date: GedDate | null): string {
  if (!hasYear(date)) return '';
  const year = formatYear(date.year);
  if (date.qualifier === 'exact') return year;
  if (date.qualifier !== 'bet') return i18n.t(`dates:qualified.${date.qualifier}`, { date: year });
  const endYear = readLastYear(date);
  if (endYear === date.year) return year;
  return i18n.t('dates:eitherYear', { start: year, end: formatYear(endYear) });
}

/** Returns what `formatYear` omits, for a caption under the year: "2 May", "about" or "to 1710". */
export function formatYearCaption(date: GedDate | null): string {
  if (!hasYear(date)) return '';
  if (date.qualifier === 'exact') return formatDayAndMonth(date, 'shortMonths');
  if (date.qualifier !== 'bet') return i18n.t(`dates:qualifierCaption.${date.qualifier}`);
  const endYear = readLastYear(date);
  if (endYear === date.year) return '';
  return i18n.t('dates:qualifierCaption.bet', { year: formatYear(endYear) });
}

export function formatYear(year: number): string {
  return year < 0 ? i18n.t('dates:bceYear', { year: -year }) : String(year);
}

/** Returns "12 March" or "March", and an empty string without a month. */
export function formatDayAndMonth(
  { month, day }: DayAndMonth,
  namesKey: MonthNamesKey = 'months',
): string {
  if (month === null) return '';
  const monthName = i18n.t(`dates:${namesKey}.${month - 1}`, { defaultValue: '' });
  return day === null ? monthName : i18n.t('dates:dayAndMonth', { day, month: monthName });
}

/** `latestKey` does not give this year: the Julian year 1750 ends in the Gregorian year 1751. */
function readLastYear({ raw, year }: DateWithYear): number {
  const expression = readDateExpression(raw);
  return (expression && convertLastDate(raw, expression).year) ?? year;
}

function isFullyUnderstood(date: GedDate, expression: DateExpression): boolean {
  const { start, end, hasDescription } = expression;
  if (hasDescription || start.isAmbiguous || end?.isAmbiguous) return false;
  return (date.year !== null || date.month !== null) && findDateProblem(date.raw) === null;
}

function formatExpression({ qualifier, start, end }: DateExpression): string {
  let date = formatWrittenDate(start);
  if (end !== null) {
    const bounds = { start: date, end: formatWrittenDate(end) };
    if (qualifier === 'bet') return i18n.t('dates:range', bounds);
    date = i18n.t('dates:period', bounds);
    if (qualifier === 'from') return date;
  }
  return qualifier === null ? date : i18n.t(`dates:qualified.${qualifier}`, { date });
}

function formatWrittenDate(written: WrittenDate): string {
  const { calendar } = written;
  const year = formatWrittenYear(written);
  if (hasGregorianMonths(calendar)) {
    const date = joinDateParts(formatDayAndMonth(written), year);
    return calendar === 'julian' ? i18n.t('dates:julian', { date }) : date;
  }
  const date = joinDateParts(formatDayAndMonth(written, `${calendar}Months`), year);
  const converted = convertWrittenDate(date, written);
  if (!hasYear(converted)) return date;
  const gregorianDate = joinDateParts(formatDayAndMonth(converted), formatYear(converted.year));
  return i18n.t('dates:converted', { date, gregorianDate });
}

function formatWrittenYear({ calendar, era, year, endYear, isDualYear }: WrittenDate): string {
  if (year === null) return '';
  if (isDualYear) return i18n.t('dates:eitherYear', { start: year - 1, end: `${year}`.slice(-2) });
  if (endYear !== null) return i18n.t('dates:yearRange', { start: year, end: endYear });
  if (calendar === 'frenchRepublican') return i18n.t('dates:frenchRepublicanYear', { year });
  return formatYear(era === 'BCE' ? -year : year);
}

function joinDateParts(dayAndMonth: string, year: string): string {
  return dayAndMonth && year
    ? i18n.t('dates:withYear', { dayAndMonth, year })
    : dayAndMonth || year;
}
