import type { SearchTermKind } from './searchTerms';
import { parseRangeWord } from './yearRanges';
import { computeJaroWinkler } from '../../text/jaroWinkler';

const MIN_SIMILARITY = 0.88;
const MIN_SIMILAR_WORD_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 2;

interface TermScores {
  /** The query word equals the term. */
  readonly equal: number;
  /** The query word is a part of the term. */
  readonly partial: number;
  /** The query word is another spelling of the term. */
  readonly similar: number;
}

/** Every match in a name scores at least this, and every other match less. */
export const MIN_NAME_SCORE = 13;

/** A score of 0 is no match. */
const SCORES: Readonly<Record<SearchTermKind, TermScores>> = {
  name: { equal: 20, partial: 17, similar: 14 },
  otherName: { equal: 19, partial: 16, similar: MIN_NAME_SCORE },
  spouseSurname: { equal: 18, partial: 15, similar: MIN_NAME_SCORE },
  year: { equal: 8, partial: 0, similar: 0 },
  fact: { equal: 7, partial: 6, similar: 0 },
  userNote: { equal: 5, partial: 5, similar: 0 },
  possibleYear: { equal: 4, partial: 0, similar: 0 },
  place: { equal: 3, partial: 3, similar: 0 },
  detail: { equal: 3, partial: 2, similar: 0 },
  note: { equal: 1, partial: 1, similar: 0 },
};

/** Returns how well a query word matches the folded term `key` of `kind`. */
export type TermScorer = (kind: SearchTermKind, key: string) => number;

/** `word` comes from `splitWordsAndRanges`. A range matches only the years of events. */
export function createTermScorer(word: string): TermScorer {
  const range = parseRangeWord(word);
  if (range === null) return (kind, key) => scoreTerm(kind, key, word);
  return (kind, key) => {
    const year = isYearKind(kind) ? Number(key) : NaN;
    return year >= range.startYear && year <= range.endYear ? SCORES[kind].equal : 0;
  };
}

function isYearKind(kind: SearchTermKind): boolean {
  return kind === 'year' || kind === 'possibleYear';
}

function scoreTerm(kind: SearchTermKind, key: string, word: string): number {
  const scores = SCORES[kind];
  if (!key.includes(word)) {
    return scores.similar > 0 && isSimilarSpelling(key, word) ? scores.similar : 0;
  }
  // A year before the common era is typed without its sign.
  const isEqual = key === word || (isYearKind(kind) && key === `-${word}`);
  return isEqual ? scores.equal : scores.partial;
}

/** The cheap conditions leave Jaro-Winkler to a small fraction of the names in a file. */
function isSimilarSpelling(key: string, word: string): boolean {
  return (
    (key[0] === word[0] || (key[1] === word[1] && key[2] === word[2])) &&
    Math.min(key.length, word.length) >= MIN_SIMILAR_WORD_LENGTH &&
    Math.abs(key.length - word.length) <= MAX_LENGTH_DIFFERENCE &&
    computeJaroWinkler(key, word) >= MIN_SIMILARITY
  );
}
