import { addYearsToKey, hasYear, type GedDate } from '../../model/GedDate';
import { convertLastDate, convertWrittenDate, createUndatedValue } from './convertWrittenDate';
import type { WrittenQualifier } from './dateKeywords';
import { readDateExpression, splitDatePhrase, type DateExpression } from './readDateExpression';
import { MAX_DATE_LENGTH } from './tokenizeDate';

const APPROXIMATION_MARGIN_YEARS = 2;
/** A calendar or era beside an unknown word: the year may not be a year of the common era. */
const OTHER_RECKONING_PATTERN = /@#|_[A-Z]|\b(?:HEBREW|B\.?C)/i;

/** Reads a DATE value. Text that holds no date gives a value without a year; nothing throws. */
export function parseDate(raw: string): GedDate {
  const expression = readDateExpression(splitDatePhrase(raw).dateText) ?? readLoneYear(raw);
  if (expression === null) return createUndatedValue(raw);

  const { qualifier, start, end } = expression;
  const startDate = convertWrittenDate(raw, start);
  if (end === null && start.endYear === null) {
    return qualifier === null ? startDate : applyQualifier(startDate, qualifier);
  }
  const endDate = convertLastDate(raw, expression);
  if (!hasYear(startDate) || !hasYear(endDate)) return createUndatedValue(raw);
  const range: GedDate = {
    ...startDate,
    qualifier: 'bet',
    earliestKey: Math.min(startDate.earliestKey, endDate.earliestKey),
    latestKey: Math.max(startDate.latestKey, endDate.latestKey),
  };
  const isPlainRange = qualifier === null || qualifier === 'bet';
  const isPeriod = qualifier === 'from' && end !== null;
  return isPlainRange || isPeriod ? range : applyQualifier(range, qualifier);
}

function applyQualifier(date: GedDate, qualifier: WrittenQualifier): GedDate {
  switch (qualifier) {
    case 'bef':
    case 'to':
      return { ...date, qualifier: 'bef', earliestKey: -Infinity };
    case 'aft':
    case 'from':
    case 'bet':
      return { ...date, qualifier: 'aft', latestKey: Infinity };
    case 'abt':
    case 'est':
      return {
        ...date,
        qualifier,
        earliestKey: addYearsToKey(date.earliestKey, -APPROXIMATION_MARGIN_YEARS),
        latestKey: addYearsToKey(date.latestKey, APPROXIMATION_MARGIN_YEARS),
      };
  }
}

/**
 * Reads the only four-digit number of "Easter 1902" as an estimate. A phrase is excluded, since
 * its year may belong to another event: "(ten years after the fire of 1666)".
 */
function readLoneYear(raw: string): DateExpression | null {
  if (raw.length > MAX_DATE_LENGTH) return null;
  if (raw.includes('(') || OTHER_RECKONING_PATTERN.test(raw)) return null;
  const years = raw.match(/\d{4,}/g);
  return years?.length === 1 ? readDateExpression(`EST ${years[0]}`) : null;
}
