import { convertLastDate, convertWrittenDate, createUndatedValue } from './convertWrittenDate';
import { DATE_KEYWORDS, removeDiacritics, type WrittenQualifier } from './dateKeywords';
import { readDateExpression, type DateExpression } from './readDateExpression';
import { MAX_DATE_LENGTH } from './tokenizeDate';
import {
  addYearsToKey,
  APPROXIMATION_MARGIN_YEARS,
  hasYear,
  type DateQualifier,
  type GedDate,
} from '../../model/GedDate';

/** A higher number is more likely a Hebrew year. */
const MAX_LONE_YEAR = 2999;
/** A calendar or era beside an unknown word: the year may not be a year of the common era. */
const CALENDAR_OR_ERA_PATTERN = /@#|_[A-Z]|\b(?:HEBREW|B\.?C)/i;

/** Reads a DATE value. Text that holds no date gives a value without a year; nothing throws. */
export function parseDate(raw: string): GedDate {
  const expression = readDateExpression(raw) ?? readLoneYear(raw);
  if (expression === null) return createUndatedValue(raw);

  const startDate = convertWrittenDate(raw, expression.start);
  const date = convertExpression(expression, startDate);
  return expression.qualifier === 'from' && hasYear(date)
    ? { ...date, periodStart: startDate }
    : date;
}

function convertExpression(expression: DateExpression, startDate: GedDate): GedDate {
  const { qualifier, start, end } = expression;
  const { raw } = startDate;
  if (end === null && start.endYear === null) {
    return qualifier === null ? startDate : applyQualifier(startDate, qualifier);
  }
  const endDate = convertLastDate(raw, expression);
  if (!hasYear(startDate) || !hasYear(endDate)) return createUndatedValue(raw);
  const range = copyWithBounds(
    startDate,
    'bet',
    Math.min(startDate.earliestKey, endDate.earliestKey),
    Math.max(startDate.latestKey, endDate.latestKey),
  );
  const isPlainRange = qualifier === null || qualifier === 'bet';
  // "FROM 1702-1710" is a period, whereas "FROM 1702/03" only has an uncertain start.
  const isPeriod = qualifier === 'from' && (end !== null || endDate.year > startDate.year + 1);
  return isPlainRange || isPeriod ? range : applyQualifier(range, qualifier);
}

function applyQualifier(date: GedDate, qualifier: WrittenQualifier): GedDate {
  switch (qualifier) {
    case 'bef':
    case 'to':
      return copyWithBounds(date, 'bef', -Infinity, date.latestKey);
    case 'aft':
    case 'from':
    case 'bet':
      return copyWithBounds(date, 'aft', date.earliestKey, Infinity);
    case 'abt':
    case 'est':
      return copyWithBounds(
        date,
        qualifier,
        addYearsToKey(date.earliestKey, -APPROXIMATION_MARGIN_YEARS),
        addYearsToKey(date.latestKey, APPROXIMATION_MARGIN_YEARS),
      );
  }
}

function copyWithBounds(
  { raw, calendar, era, year, month, day, sortKey }: GedDate,
  qualifier: DateQualifier,
  earliestKey: number,
  latestKey: number,
): GedDate {
  return { raw, qualifier, calendar, era, year, month, day, sortKey, earliestKey, latestKey };
}

/**
 * Reads the only four-digit number of "Easter 1902" as an estimate, and that of "after Easter 1902"
 * as a bound. The year of a phrase may belong to another event: "(after the fire of 1666)".
 */
function readLoneYear(raw: string): DateExpression | null {
  if (raw.length > MAX_DATE_LENGTH) return null;
  if (raw.includes('(') || CALENDAR_OR_ERA_PATTERN.test(raw)) return null;
  const years = raw.match(/\d{4,}/g);
  if (years?.length !== 1 || Number(years[0]) > MAX_LONE_YEAR) return null;
  const qualifiers = removeDiacritics(raw.toUpperCase()).split(/[ .]/).filter(isOpenBoundQualifier);
  return readDateExpression(`EST ${qualifiers.join(' ')} ${years[0]}`);
}

function isOpenBoundQualifier(word: string): boolean {
  const keyword = DATE_KEYWORDS.get(word);
  return keyword?.kind === 'qualifier' && ['bef', 'aft'].includes(keyword.qualifier);
}
