import { joinWords } from '../../gedcom/splitName';
import { memoize } from '../../memoize';
import { getGenerationNumeral } from '../../model/names';
import type { Person } from '../../model/records';
import { splitFoldedWords } from '../../text/foldText';
import { computeJaroWinkler } from '../../text/jaroWinkler';

const MIN_WORD_SIMILARITY = 0.88;
const MIN_SIMILAR_WORD_LENGTH = 4;
/** "XVII" and "XVIII" are similar strings, and the only difference between two people. */
const NUMBER_PATTERN = /\d|^[ivxl]+$/;

export type Name = Pick<Person, 'fullName' | 'givenName' | 'surname'>;

/**
 * `affixed` names differ only in pieces that one of them lacks, such as a prefix or a patronymic. A
 * `variant` adds other words, spells them differently or has another title.
 */
export type NameAgreement = 'equal' | 'affixed' | 'variant' | 'different';

const MAX_CACHED_NAME_COUNT = 2000;

/** Each relative of a person is compared with each relative of every candidate. */
const getWords = memoize<string, readonly string[]>(splitFoldedWords, MAX_CACHED_NAME_COUNT);

export function compareNames(first: Name, second: Name): NameAgreement {
  if (first.fullName === second.fullName) return 'equal';
  const firstWords = getWords(first.fullName);
  const secondWords = getWords(second.fullName);
  const [shorter, longer] =
    firstWords.length <= secondWords.length ? [firstWords, secondWords] : [secondWords, firstWords];
  if (shorter.length === 0) return 'different';

  const hasSameCore =
    joinWords(first.givenName, first.surname) === joinWords(second.givenName, second.surname);
  if (shorter.every((word) => longer.includes(word))) {
    if (longer.every((word) => shorter.includes(word))) return 'equal';
    return hasSameCore ? 'affixed' : 'variant';
  }
  if (hasSameCore) {
    return getGenerationNumeral(first) === getGenerationNumeral(second) ? 'variant' : 'different';
  }
  const isRespelled = shorter.every((word) => longer.some((other) => isSimilar(word, other)));
  return isRespelled ? 'variant' : 'different';
}

function isSimilar(first: string, second: string): boolean {
  if (first === second) return true;
  return (
    first[0] === second[0] &&
    Math.min(first.length, second.length) >= MIN_SIMILAR_WORD_LENGTH &&
    !NUMBER_PATTERN.test(first) &&
    computeJaroWinkler(first, second) >= MIN_WORD_SIMILARITY
  );
}
