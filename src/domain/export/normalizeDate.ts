import { MONTH_CODES } from '../gedcom/date/monthNames';
import { parseDate } from '../gedcom/date/parseDate';
import { readDateExpression, splitDatePhrase } from '../gedcom/date/readDateExpression';
import { serializeDate, serializeExpression } from '../gedcom/date/serializeDate';
import { createNode } from '../model/editNodes';
import type { GedNode } from '../model/GedNode';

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
  if (expression === null) return { value: serializeDate(raw) ?? '', phrase: `(${raw})` };
  const { dateText, phrase } = splitDatePhrase(raw);
  const value = expression.hasDescription ? null : serializeExpression(date, expression);
  return { value: value ?? `(${dateText})`, phrase };
}
