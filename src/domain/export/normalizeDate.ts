import { MONTH_CODES } from '../gedcom/date/monthNames';
import { parseDate } from '../gedcom/date/parseDate';
import {
  getLastWrittenDate,
  readDateExpression,
  splitDatePhrase,
  type DateExpression,
} from '../gedcom/date/readDateExpression';
import type { WrittenDate } from '../gedcom/date/WrittenDate';
import { createNode } from '../model/editNodes';
import type { GedDate } from '../model/GedDate';
import type { GedNode } from '../model/GedNode';

const CALENDAR_ESCAPES = {
  gregorian: '',
  julian: '@#DJULIAN@',
  hebrew: '@#DHEBREW@',
  frenchRepublican: '@#DFRENCH R@',
};

const GREGORIAN_MONTH = `(?:${MONTH_CODES.gregorian.join('|')})`;
const DATE = `(?:(?:\\d\\d? )?${GREGORIAN_MONTH} )?\\d{3,4}(?:/\\d\\d)?`;
/** The DATE_VALUE grammar of 5.5.1, for Gregorian dates of the common era. */
const VALID_DATE_VALUE = new RegExp(
  `^(?:(?:(?:ABT|CAL|EST|BEF|AFT|FROM|TO|BET ${DATE} AND|FROM ${DATE} TO) )?${DATE}|\\(.*\\)|)$`,
);

/** Rewrites a DATE such as "Abt. 3 March 1702" in the syntax of 5.5.1, with the same meaning. */
export function normalizeDate(node: GedNode): GedNode {
  const raw = node.value.trim();
  if (VALID_DATE_VALUE.test(raw)) return { ...node, value: raw };
  const { value, phrase } = splitIntoValueAndPhrase(raw);
  if (phrase === '') return { ...node, value };
  // Only an interpreted date can have a phrase in its value.
  if (value.startsWith('EST '))
    return { ...node, value: `${value.replace('EST', 'INT')} ${phrase}` };
  return { ...node, value, children: [createNode('_PHRASE', phrase), ...node.children] };
}

function splitIntoValueAndPhrase(raw: string): { value: string; phrase: string } {
  const date = parseDate(raw);
  if (date.year === null) return { value: `(${raw})`, phrase: '' };
  const expression = readDateExpression(raw);
  if (expression === null) {
    return { value: `${date.qualifier.toUpperCase()} ${date.year}`, phrase: `(${raw})` };
  }
  const { dateText, phrase } = splitDatePhrase(raw);
  return { value: serializeExpression(date, expression) ?? `(${dateText})`, phrase };
}

/** Returns null when the syntax cannot express `date` in full. */
function serializeExpression(date: GedDate, expression: DateExpression): string | null {
  const { qualifier, start, end, hasDescription } = expression;
  if (hasDescription || !isSerializable(start) || !isSerializable(end ?? start)) return null;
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
