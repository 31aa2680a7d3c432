import { FILE_WORDS, listWords } from './fileText';
import type { RenderedText } from './readRenderedTexts';
import { getCatalog } from '../support/catalogs';

const WEB_ADDRESS_PATTERN = /\S+\.(com|org)\S*/g;

/**
 * Text from the file may be shortened. Of a text that mixes both, only the words that occur in no
 * file count as the app's own. A text that equals a message of `language` is all the app's own.
 */
export function findCutText(
  { text, hiddenWords, brokenWords }: RenderedText,
  language: string,
): string[] {
  if (hiddenWords.length === 0 && brokenWords.length === 0) return [];
  const isMessage = [...getCatalog(language).values()].includes(text);
  const hasFileWords = !isMessage && listWords(text).some((word) => FILE_WORDS.has(word));
  const isAppWord = (word: string) =>
    !hasFileWords || listWords(word).some((letters) => !FILE_WORDS.has(letters));
  const hiddenAppWord = hiddenWords.find(isAppWord);
  const webAddresses = text.match(WEB_ADDRESS_PATTERN)?.join() ?? '';
  return [
    ...(hiddenAppWord ? [`cut at "${hiddenAppWord}"`] : []),
    ...brokenWords
      .filter((word) => isAppWord(word) && !webAddresses.includes(word))
      .map((word) => `line break inside "${word}"`),
  ];
}
