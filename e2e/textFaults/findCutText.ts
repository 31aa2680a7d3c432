import { FILE_WORDS, listWords } from './fileText';
import type { RenderedText } from './readRenderedTexts';

const WEB_ADDRESS_PATTERN = /\S+\.(com|org)\S*/g;

/**
 * Text from the file may be shortened. Of a text that mixes both, only the words that occur in no
 * file count as the app's own.
 */
export function findCutText({ text, hiddenWords, brokenWords }: RenderedText): string[] {
  const hasFileWords = listWords(text).some((word) => FILE_WORDS.has(word));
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
