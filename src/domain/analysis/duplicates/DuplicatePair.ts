import type { Person } from '../../model/records';

/** A fact on which the two records agree. */
export type MatchingFact =
  | 'birthDate'
  | 'birthYear'
  | 'closeBirthYear'
  | 'birthPlace'
  | 'deathDate'
  | 'deathYear'
  | 'closeDeathYear'
  | 'deathPlace'
  | 'parents'
  | 'parent'
  | 'spouse'
  | 'child'
  | 'rareName';

/** A fact in the file that implies two different people. */
export type Contradiction =
  | 'parentAndChild'
  | 'spouses'
  | 'siblings'
  | 'differentGenerations'
  | 'distantEras'
  | 'deathBeforeBirth'
  | 'distantDeaths'
  | 'differentParents';

export interface DuplicatePair {
  /** Precedes `second` in the file. */
  readonly first: Person;
  readonly second: Person;
  /** Jaro-Winkler similarity of the normalised full names. */
  readonly nameSimilarity: number;
  /** A positive integer: the similarity in percent plus points for `matchingFacts`. */
  readonly score: number;
  /** In the order in which the reason for the rank names it. */
  readonly matchingFacts: readonly MatchingFact[];
  /** Set for an unlikely pair. */
  readonly contradiction: Contradiction | null;
}

export interface DuplicateResult {
  /** The best pairs in display order: by score, with the unlikely ones last. */
  readonly pairs: readonly DuplicatePair[];
  /** The number of all candidate pairs, including those beyond `pairs`. */
  readonly totalCount: number;
  /** How many of `totalCount` have a contradiction. */
  readonly unlikelyCount: number;
}
