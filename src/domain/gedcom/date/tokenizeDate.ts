import { DATE_KEYWORDS, removeDiacritics, type DateKeyword } from './dateKeywords';
import { rewriteQuarter } from './rewriteQuarter';

export type DateToken = number | DateKeyword;

/** A longer text is prose, and is not searched for a date. */
export const MAX_DATE_LENGTH = 120;

/** Notations that span several words or symbols, each with its equivalent in keywords. */
const REWRITE_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // A time of day
  [/[T ]\d\d?:\d\d.*/, ''],
  // B.C., B.C.E., v. Chr., f. Kr., av. J.-C. and a.C.
  [/\b(?:B\. ?C(?:\.E)?|V\.? ?CHR|F\.? ?KR|AV\.? J\.?-?C|A\. ?C)\b/g, ' BCE '],
  [/\b(?:A\. ?D|C\.E|N\.? ?CHR|E\.? ?KR|APR?\.? J\.?-?C|D\. ?C)\b/g, ' CE '],
  [/(^| )-(\d+)(?= |$)/g, ' $2 BCE'],
  // Ancestral File and PAF put an estimate in angle brackets.
  [/^<(.*)>$/, 'EST $1'],
  // An unknown day or month, as in "?? MAR 1902"
  [/(^|\D)(?:\?\?+|__+)(?=.*\d)/g, '$1 0 '],
  [/^NOT (?:BEF|EARLIER THAN)\w*/, 'AFT'],
  [/^NOT (?:AFT|LATER THAN)\w*/, 'BEF'],
];
/** A calendar escape, an incomplete year (185?, 18--, 3-MAR-85), a number, a word or a symbol. */
const WORD_PATTERN = /@#[^@]*@|\d{1,3}(?:\?|--)|^\d\d?-[A-Z]+-\d\d$|\d+|[\p{L}_]+|[-–—/<>~?&]/gu;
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
  const normalizedText = REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    rewriteQuarter(removeDiacritics(text)),
  );
  return normalizedText.match(WORD_PATTERN) ?? [];
}
