import type { SearchTermKind } from './searchTerms';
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

/** A score of 0 is no match. */
const SCORES: Readonly<Record<SearchTermKind, TermScores>> = {
  name: { equal: 10, partial: 7, similar: 4 },
  otherName: { equal: 9, partial: 6, similar: 3 },
  spouseSurname: { equal: 8, partial: 5, similar: 3 },
  year: { equal: 8, partial: 0, similar: 0 },
  possibleYear: { equal: 4, partial: 0, similar: 0 },
  place: { equal: 2, partial: 2, similar: 0 },
};

/** Returns how well the query word `word` matches the term `key` of `kind`. Both are folded. */
export function scoreTerm(kind: SearchTermKind, key: string, word: string): number {
  const scores = SCORES[kind];
  if (key.includes(word)) return key === word ? scores.equal : scores.partial;
  return scores.similar > 0 && isSimilarSpelling(key, word) ? scores.similar : 0;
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
