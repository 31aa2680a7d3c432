import { convertLastDate, convertWrittenDate } from './convertWrittenDate';
import { readDateExpression, type DateExpression } from './readDateExpression';
import type { WrittenDate } from './WrittenDate';
import type { GedDate } from '../../model/GedDate';

/** A phrase or an extension calendar, both of which GEDCOM allows to be any text. */
const FREE_TEXT_PATTERN = /^\s*\(|(?:^|\s)_[A-Z]|@#D(?:ROMAN|UNKNOWN)@/i;

/**
 * `invalid` is a date that does not exist, such as 31 February, or a range that ends before it
 * starts. `unreadable` is text that is not understood in full.
 */
export function findDateProblem(raw: string): 'invalid' | 'unreadable' | null {
  const expression = readDateExpression(raw);
  if (expression === null) return FREE_TEXT_PATTERN.test(raw) ? null : 'unreadable';
  return isValidExpression(raw, expression) ? null : 'invalid';
}

function isValidExpression(raw: string, expression: DateExpression): boolean {
  const { start, end } = expression;
  const startDate = convertWrittenDate(raw, start);
  if (!hasAllParts(startDate, start)) return false;
  if (end === null) return true;
  const endDate = convertLastDate(raw, expression);
  return hasAllParts(endDate, end) && startDate.earliestKey <= endDate.latestKey;
}

function hasAllParts(date: GedDate, written: WrittenDate): boolean {
  return (
    (date.year !== null || written.year === null) &&
    (date.month !== null || written.month === null) &&
    (date.day !== null || written.day === null)
  );
}
