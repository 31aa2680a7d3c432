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
const DIGITS_PATTERN = /^\d+$/;

const UNKNOWN_WORD: DateKeyword = { kind: 'unknown' };
const MAX_TABULATED_NUMBER = 2100;
const TOKENS_BY_WORD = buildTokenTable();

/** Returns null when `text` holds a word that is neither a number nor a keyword. */
export function tokenizeDate(text: string): DateToken[] | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const upperCaseText = text.toUpperCase();
  return readTokens(upperCaseText.split(' ')) ?? readTokens(splitPunctuatedText(upperCaseText));
}

function readTokens(words: readonly string[]): DateToken[] | null {
  const tokens = words.map(readToken);
  return tokens.includes(UNKNOWN_WORD) ? null : tokens;
}

function readToken(word: string): DateToken {
  return TOKENS_BY_WORD.get(word) ?? (DIGITS_PATTERN.test(word) ? Number(word) : UNKNOWN_WORD);
}

/** Days and years are in the table too: on Hermes a lookup takes a tenth of a pattern match. */
function buildTokenTable(): ReadonlyMap<string, DateToken> {
  const tokensByWord = new Map<string, DateToken>(DATE_KEYWORDS);
  for (let value = 0; value <= MAX_TABULATED_NUMBER; value += 1) {
    tokensByWord.set(String(value), value).set(String(value).padStart(2, '0'), value);
  }
  return tokensByWord;
}

function splitPunctuatedText(text: string): string[] {
  const normalizedText = removeDiacritics(text)
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(BCE_PATTERN, ' BCE ')
    .replace(CE_PATTERN, ' CE ')
    .replace(NEGATIVE_YEAR_PATTERN, ' $2 BCE');
  return normalizedText.match(WORD_PATTERN) ?? [];
}
