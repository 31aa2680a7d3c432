import {
  hasCommonFullDate,
  hasCommonName,
  hasConflictingDates,
  hasConflictingSex,
  type FoldedName,
  type Identity,
} from './Identity';
import { splitFoldedWords } from '../../text/foldText';
import { computeJaroWinkler } from '../../text/jaroWinkler';

const MIN_WORD_SIMILARITY = 0.88;

/**
 * Compares the name, sex, life dates and relatives of two identities. One difference is taken for a
 * correction, and more for another person. A missing value differs from nothing.
 */
export function compareFacts(
  first: Identity,
  second: Identity,
): 'consistent' | 'corrected' | 'contradictory' {
  const isRenamed =
    !first.isPlaceholder && !second.isPlaceholder && first.nameKey !== second.nameKey;
  const differenceCount = [
    isRenamed,
    hasConflictingSex(first, second),
    hasConflictingDates(first, second),
    areOtherPeople(first.parents, second.parents) || areOtherPeople(first.spouses, second.spouses),
  ].filter(Boolean).length;

  if (differenceCount === 0) return 'consistent';
  if (differenceCount > 1) return 'contradictory';
  return !isRenamed || isNameCorrection(first, second) ? 'corrected' : 'contradictory';
}

/** Undated siblings also differ only in name, so common parents do not confirm a new name. */
function isNameCorrection(first: Identity, second: Identity): boolean {
  return (
    areNamesSimilar(first, second) ||
    hasCommonFullDate(first, second) ||
    hasCommonName(first.spouses, second.spouses)
  );
}

/** Similar names count as equal here, because a surname is corrected for a whole family at once. */
function areOtherPeople(first: readonly FoldedName[], second: readonly FoldedName[]): boolean {
  const firstNames = first.filter((name) => !name.isPlaceholder);
  const secondNames = second.filter((name) => !name.isPlaceholder);
  if (firstNames.length === 0 || secondNames.length === 0) return false;
  return !firstNames.some((name) => secondNames.some((other) => areNamesSimilar(name, other)));
}

/** Returns whether the names differ only in spelling and in words that one of them adds. */
function areNamesSimilar(first: FoldedName, second: FoldedName): boolean {
  const firstWords = splitFoldedWords(first.nameKey);
  const secondWords = splitFoldedWords(second.nameKey);
  return (
    includesSimilarWords(firstWords, secondWords) || includesSimilarWords(secondWords, firstWords)
  );
}

function includesSimilarWords(words: readonly string[], requiredWords: readonly string[]): boolean {
  return requiredWords.every((requiredWord) =>
    words.some((word) => computeJaroWinkler(word, requiredWord) >= MIN_WORD_SIMILARITY),
  );
}
