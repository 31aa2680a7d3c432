import { MONTH_CODES } from './monthNames';
import { parseDate } from './parseDate';
import { getLastWrittenDate, readDateExpression, type DateExpression } from './readDateExpression';
import type { WrittenDate } from './WrittenDate';
import { APPROXIMATION_MARGIN_YEARS, hasYear, type GedDate } from '../../model/GedDate';

const CALENDAR_ESCAPES = {
  gregorian: '',
  julian: '@#DJULIAN@',
  hebrew: '@#DHEBREW@',
  frenchRepublican: '@#DFRENCH R@',
};

/** Most dates have this form, and need no parsing. */
const PLAIN_DATE = new RegExp(
  `^(?:(?:[1-9]\\d? )?(?:${MONTH_CODES.gregorian.join('|')}) )?[12]\\d{3}$`,
);

/** Rewrites the parsed value of `raw` in 5.5.1, with none of its text. Null without a year. */
export function serializeDate(raw: string): string | null {
  if (PLAIN_DATE.test(raw)) return raw;
  const date = parseDate(raw);
  if (!hasYear(date)) return null;
  const expression = readDateExpression(raw);
  if (expression === null) return `${date.qualifier.toUpperCase()} ${date.year}`;
  return serializeExpression(date, expression) ?? serializeBounds(date, expression);
}

/** Returns null when the syntax of 5.5.1 cannot express the numbers of `expression`. */
export function serializeExpression(date: GedDate, expression: DateExpression): string | null {
  const { qualifier, start, end } = expression;
  if (!isSerializable(start) || !isSerializable(end ?? start)) return null;
  const startText = serializeWrittenDate(start);
  if (date.qualifier === 'bet') {
    const endText = serializeWrittenDate(getLastWrittenDate(expression));
    return qualifier === 'from'
      ? `FROM ${startText} TO ${endText}`
      : `BET ${startText} AND ${endText}`;
  }
  if (end !== null || start.endYear !== null || qualifier === 'bet') return null;
  if (qualifier === null) return startText;
  const isCalculated = qualifier === 'est' && /^CAL/i.test(date.raw);
  return `${isCalculated ? 'CAL' : qualifier.toUpperCase()} ${startText}`;
}

function isSerializable({ calendar, month, day, isAmbiguous }: WrittenDate): boolean {
  return month === null ? day === null && !isAmbiguous : month <= MONTH_CODES[calendar].length;
}

function serializeWrittenDate(written: WrittenDate): string {
  const { calendar, era, year, month, day, isDualYear } = written;
  const parts = [
    CALENDAR_ESCAPES[calendar],
    day,
    month && MONTH_CODES[calendar][month - 1],
    year && isDualYear ? `${year - 1}/${`${year}`.slice(-2)}` : year,
    era === 'BCE' && 'B.C.',
  ];
  return parts.filter(Boolean).join(' ');
}

/**
 * Drops a day and a month that are invalid or ambiguous. 5.5.1 has no approximate range, so
 * "ABT 1702/1704" becomes "ABT 1702", whose margin covers it, and "ABT 1702-1710" a plain range.
 */
function serializeBounds({ qualifier }: GedDate, expression: DateExpression): string {
  const { start } = expression;
  const end = getLastWrittenDate(expression);
  const [first, last] = [start, end].map((written) =>
    serializeWrittenDate(
      isSerializable(written) ? written : { ...written, month: null, day: null },
    ),
  );
  if (qualifier === 'bef') return `BEF ${last}`;
  if (qualifier === 'aft') return `AFT ${first}`;
  const isWithinMargin =
    Math.abs((end.year ?? 0) - (start.year ?? 0)) <= APPROXIMATION_MARGIN_YEARS;
  if (qualifier === 'bet' || !isWithinMargin) return `BET ${first} AND ${last}`;
  return qualifier === 'exact' ? `${first}` : `${qualifier.toUpperCase()} ${first}`;
}
