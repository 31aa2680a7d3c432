import { DATE_KEYWORDS, removeDiacritics, type DateKeyword } from './dateKeywords';

export type DateToken = number | DateKeyword;

/** A longer text is prose, and is not searched for a date. */
export const MAX_DATE_LENGTH = 120;

/** B.C., B.C.E., v. Chr., f. Kr., av. J.-C. and a.C. */
const BCE_PATTERN = /\b(?:B\. ?C(?:\.E)?|V\.? ?CHR|F\.? ?KR|AV\.? J\.?-?C|A\. ?C)\b/g;
const CE_PATTERN = /\b(?:A\. ?D|C\.E|N\.? ?CHR|E\.? ?KR|APR?\.? J\.?-?C|D\. ?C)\b/g;
const NEGATIVE_YEAR_PATTERN = /(^| )-(\d+)(?= |$)/g;
const TIME_OF_DAY_PATTERN = /[T ]\d\d?:\d\d.*/;
/** A calendar escape, a year with missing digits (185?, 18--), a number, a word or a symbol. */
const WORD_PATTERN = /@#[^@]*@|\d{1,3}(?:\?|--)|\d+|[\p{L}_]+|[-–—/<>~?&]/gu;

/** Returns null when `text` holds a word that is neither a number nor a keyword. */
export function tokenizeDate(text: string): DateToken[] | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const upperCaseText = text.toUpperCase();
  return readTokens(upperCaseText.split(' ')) ?? readTokens(splitPunctuatedText(upperCaseText));
}

function readTokens(words: readonly string[]): DateToken[] | null {
  const tokens: DateToken[] = [];
  for (const word of words) {
    if (word === '') continue;
    const value = Number(word);
    const token = value >= 0 && value % 1 === 0 ? value : DATE_KEYWORDS.get(word);
    if (token === undefined) return null;
    tokens.push(token);
  }
  return tokens;
}

function splitPunctuatedText(text: string): string[] {
  const normalizedText = removeDiacritics(text)
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(BCE_PATTERN, ' BCE ')
    .replace(CE_PATTERN, ' CE ')
    .replace(NEGATIVE_YEAR_PATTERN, ' $2 BCE');
  return normalizedText.match(WORD_PATTERN) ?? [];
}
