import { CENTURY_YEARS, type YearRange } from '../../model/yearPeriods';
import { splitFoldedWords } from '../../text/foldText';

/** The end can omit the century, as in "1850-60". */
const RANGE_IN_QUERY = /\b(\d{3,4})\s*(?:[-–—]|\.{2,3}|…|to)\s*(\d{2,4})\b/gi;
const RANGE_WORD = /^(\d+)-(\d+)$/;
const ABBREVIATED_YEAR_LENGTH = 2;

/** Returns the folded words of `query`, then each of its year ranges as one word: "1850-1900". */
export function splitWordsAndRanges(query: string): string[] {
  const rangeWords: string[] = [];
  const rest = query.replace(RANGE_IN_QUERY, (_range, start: string, end: string) => {
    const years = [Number(start), parseEndYear(start, end)];
    rangeWords.push(`${Math.min(...years)}-${Math.max(...years)}`);
    return ' ';
  });
  const words = splitFoldedWords(rest);
  // Punctuation alone counts as a word, but not the brackets around a range.
  const isPunctuation = rangeWords.length > 0 && !/[\p{L}\d]/u.test(rest);
  return isPunctuation ? rangeWords : [...words, ...rangeWords];
}

/** An abbreviated `end` is the next year that has its digits: "1890-10" ends in 1910. */
function parseEndYear(start: string, end: string): number {
  if (end.length !== ABBREVIATED_YEAR_LENGTH) return Number(end);
  const year = Number(start.slice(0, -ABBREVIATED_YEAR_LENGTH) + end);
  return year < Number(start) ? year + CENTURY_YEARS : year;
}

/** `word` comes from `splitWordsAndRanges`. Returns null unless it is a range. */
export function parseRangeWord(word: string): YearRange | null {
  const match = RANGE_WORD.exec(word);
  return match && { startYear: Number(match[1]), endYear: Number(match[2]) };
}
