import type { WrittenQualifier } from './dateKeywords';
import { readWrittenDate } from './readWrittenDate';
import { tokenizeDate, type DateToken } from './tokenizeDate';
import { MAX_DAY, type WrittenDate } from './WrittenDate';

const MIN_PHRASE_YEAR = 1000;

/** The syntax of a DATE value, before validation and calendar conversion. */
export interface DateExpression {
  readonly qualifier: WrittenQualifier | null;
  readonly start: WrittenDate;
  /** The second date of a range or period. */
  readonly end: WrittenDate | null;
  /** The text has a word such as "early" or "summer", which the other fields do not record. */
  readonly hasDescription: boolean;
}

/** Splits "INT 1702 (text)" into its date and its phrase. A lone phrase is read as the date. */
export function splitDatePhrase(raw: string): { dateText: string; phrase: string } {
  const phraseIndex = raw.indexOf('(');
  if (phraseIndex === -1) return { dateText: raw, phrase: '' };
  const dateText = raw.slice(0, phraseIndex).trim();
  const phrase = raw.slice(phraseIndex).trim();
  return dateText ? { dateText, phrase } : { dateText: phrase.replace(/^\(|\)$/g, ''), phrase: '' };
}

/** Returns null when the DATE value `raw` is not a date, a range or a period. */
export function readDateExpression(raw: string): DateExpression | null {
  const tokens = tokenizeDate(splitDatePhrase(raw).dateText);
  const expression = tokens && readTokenSequence(tokens);
  if (expression === null) return null;
  const { year, month, era } = expression.start;
  // In a phrase such as "(about 3)", a small number alone is more likely an age than a year.
  const isSmallNumber = year !== null && year < MIN_PHRASE_YEAR && month === null && era === null;
  return isSmallNumber && raw.trimStart().startsWith('(') ? null : expression;
}

/** Returns the last date of a range or period, or the only date of any other expression. */
export function getLastWrittenDate({ start, end }: DateExpression): WrittenDate {
  const last = end ?? start;
  return { ...last, year: last.endYear ?? last.year };
}

function readTokenSequence(tokens: readonly DateToken[]): DateExpression | null {
  let qualifier: WrittenQualifier | null = null;
  let connector: DateToken | null = null;
  let hasStart = false;
  let hasDescription = false;
  for (const token of tokens) {
    if (typeof token === 'number' || token.kind === 'month') {
      hasStart = true;
    } else if (token.kind === 'description') {
      hasDescription = true;
    } else if (token.kind === 'and' && hasStart) {
      connector = token;
    } else if (token.kind === 'qualifier' && token.qualifier === 'to' && hasStart) {
      connector = token;
      qualifier ??= 'from';
    } else if (token.kind === 'qualifier' && token.qualifier === 'bef' && qualifier === 'aft') {
      connector = token;
      qualifier = 'bet';
    } else if (token.kind === 'qualifier' && !hasDirection(qualifier)) {
      // In "BEF ABT 1702" and "probably before 1702", the open bound is what matters.
      qualifier = token.qualifier;
    }
  }

  const start = connector === null ? readWrittenDate(tokens) : null;
  if (start !== null) return { qualifier, start, end: null, hasDescription };
  const separatorIndex = connector ? tokens.lastIndexOf(connector) : findSeparatorIndex(tokens);
  const range = separatorIndex === -1 ? null : readRange(tokens, separatorIndex);
  return range && { qualifier: qualifier ?? 'bet', ...range, hasDescription };
}

function hasDirection(qualifier: WrittenQualifier | null): boolean {
  return qualifier !== null && qualifier !== 'abt' && qualifier !== 'est';
}

/** Finds the dash of "12-19 AUG 1295", or else the slash of "MAR/APR 1702". */
function findSeparatorIndex(tokens: readonly DateToken[]): number {
  const kinds = tokens.map((token) => (typeof token === 'number' ? null : token.kind));
  return kinds.indexOf(kinds.includes('dash') ? 'dash' : 'slash');
}

function readRange(
  tokens: readonly DateToken[],
  separatorIndex: number,
): { start: WrittenDate; end: WrittenDate } | null {
  const start = readWrittenDate(tokens.slice(0, separatorIndex));
  const end = readWrittenDate(tokens.slice(separatorIndex + 1));
  if (start === null || end === null || end.year === null) return null;
  return { start: completeRangeStart(start, end), end };
}

/** Copies the parts that only `end` states, as in "BET 12 AND 19 AUG 1295" and "100-44 BC". */
function completeRangeStart(start: WrittenDate, end: WrittenDate): WrittenDate {
  if (start.calendar !== end.calendar) return start;
  if (start.year === null) return { ...end, month: start.month, day: start.day, endYear: null };
  const canBeDay = start.year <= MAX_DAY && start.month === null && start.era === null;
  if (canBeDay && end.day !== null) return { ...end, day: start.year || null, endYear: null };
  return { ...start, era: start.era ?? end.era };
}
