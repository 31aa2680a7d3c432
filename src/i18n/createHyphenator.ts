export const SOFT_HYPHEN = '\u00ad';

const WORD_PATTERN = /\p{L}+/gu;
const MIN_REMAINING_LETTER_COUNT = 3;

/** Inserts soft hyphens into the words of `text` that have at least `minWordLength` letters. */
export type Hyphenator = (text: string, minWordLength: number) => string;

/** A line may break after each of `wordParts`, wherever it occurs in a word and in any case. */
export function createHyphenator(wordParts: readonly string[]): Hyphenator {
  const partPattern = new RegExp(
    `(?:${wordParts.join('|')})(?=.{${MIN_REMAINING_LETTER_COUNT}})`,
    'gi',
  );
  return (text, minWordLength) =>
    text.length < minWordLength
      ? text
      : text.replace(WORD_PATTERN, (word) =>
          word.length < minWordLength ? word : word.replace(partPattern, `$&${SOFT_HYPHEN}`),
        );
}
