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
import { applyElisions, getDateGrammar } from './dateGrammar';
import { capitalizeText } from './formatText';

type MonthNamesKey = 'months' | 'shortMonths' | 'hebrewMonths' | 'frenchRepublicanMonths';
type DayAndMonth = Pick<GedDate, 'month' | 'day'>;
/** It selects the preposition and article: "avant le 12 mars 1904", but "avant 1904". */
type Precision = 'day' | 'month' | 'year';

/** The French Republican calendar was in use for 14 years. */
const ROMAN_YEARS = 'I II III IV V VI VII VIII IX X XI XII XIII XIV'.split(' ');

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
      ? applyElisions(formatExpression(expression))
      : dateText.trim();
  return phrase ? `${text} ${phrase}` : text;
}

/** Returns "1904", "c. 1790" or "1702/1710", and an empty string without a year. */
export function formatDateYear(date: GedDate | null): string {
  if (!hasYear(date)) return '';
  const year = formatYear(date.year);
  if (date.qualifier === 'exact') return year;
  if (date.qualifier !== 'bet') return i18n.t(`dates:qualifiedYear.${date.qualifier}`, { year });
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
  if (day === null) return monthName;
  const length = namesKey === 'shortMonths' ? 'short' : 'long';
  const dayKind = day === 1 ? 'firstDay' : 'laterDay';
  return i18n.t(`dates:dayAndMonth.${length}.${dayKind}`, { day, month: monthName });
}

/** Returns "March 1904" as a heading, which is capitalized in every language. */
export function formatMonthAndYear(month: number, year: number): string {
  return capitalizeText(joinDateParts(formatDayAndMonth({ month, day: null }), formatYear(year)));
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
  const precision = getPrecision(start);
  let date = formatWrittenDate(start);
  if (end !== null) {
    const bounds = { start: date, end: formatWrittenDate(end) };
    const precisions = `${precision}.${getPrecision(end)}` as const;
    if (qualifier === 'bet') return i18n.t(`dates:range.${precisions}`, bounds);
    if (qualifier === 'from' || qualifier === null) {
      return i18n.t(`dates:period.${precisions}`, bounds);
    }
    date = i18n.t('dates:periodAfterQualifier', bounds);
  }
  if (qualifier === null || qualifier === 'bet') return date;
  const kind = qualifier === 'est' ? 'abt' : qualifier;
  return i18n.t(`dates:qualified.${kind}.${precision}`, { date });
}

function getPrecision({ month, day }: WrittenDate): Precision {
  if (month === null) return 'year';
  return day === null ? 'month' : 'day';
}

function formatWrittenDate(written: WrittenDate): string {
  const { calendar } = written;
  const year = formatWrittenYear(written);
  if (hasGregorianMonths(calendar)) {
    const date = joinDateParts(formatDayAndMonth(written), year);
    return calendar === 'julian' ? i18n.t('dates:julian', { date }) : date;
  }
  const dayAndMonth = formatDayAndMonth(written, `${calendar}Months`);
  const key = calendar === 'frenchRepublican' ? 'withFrenchRepublicanYear' : 'withYear';
  const date = joinDateParts(dayAndMonth, year, key);
  const converted = convertWrittenDate(date, written);
  if (!hasYear(converted)) return date;
  const gregorianDate = joinDateParts(formatDayAndMonth(converted), formatYear(converted.year));
  return i18n.t('dates:converted', { date, gregorianDate });
}

function formatWrittenYear({ calendar, era, year, endYear, isDualYear }: WrittenDate): string {
  if (year === null) return '';
  if (isDualYear) return i18n.t('dates:eitherYear', { start: year - 1, end: `${year}`.slice(-2) });
  if (endYear !== null) return i18n.t('dates:yearRange', { start: year, end: endYear });
  if (calendar === 'frenchRepublican') return formatRepublicanYear(year);
  return formatYear(era === 'BCE' ? -year : year);
}

function formatRepublicanYear(year: number): string {
  const numeral = getDateGrammar().usesRomanRepublicanYears ? ROMAN_YEARS[year - 1] : undefined;
  return i18n.t('dates:frenchRepublicanYear', { year: numeral ?? year });
}

function joinDateParts(
  dayAndMonth: string,
  year: string,
  key: 'withYear' | 'withFrenchRepublicanYear' = 'withYear',
): string {
  return dayAndMonth && year ? i18n.t(`dates:${key}`, { dayAndMonth, year }) : dayAndMonth || year;
}
