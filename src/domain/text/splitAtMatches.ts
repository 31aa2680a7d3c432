import { foldText } from './foldText';

interface TextSegment {
  readonly text: string;
  readonly isMatch: boolean;
}

/** Splits `text` into alternating segments inside and outside occurrences of `foldedWords`. */
export function splitAtMatches(text: string, foldedWords: readonly string[]): TextSegment[] {
  const characters = Array.from(text);
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const isOffsetMatched = markOccurrences(foldedText, foldedWords);

  const segments: { text: string; isMatch: boolean }[] = [];
  let foldedOffset = 0;
  foldedCharacters.forEach(({ length }, index) => {
    const character = characters[index] ?? '';
    const isMatch = isOffsetMatched.slice(foldedOffset, foldedOffset + length).includes(true);
    const lastSegment = segments[segments.length - 1];
    // A combining accent folds to nothing and stays with its letter.
    if (lastSegment && (length === 0 || lastSegment.isMatch === isMatch)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    foldedOffset += length;
  });
  return segments;
}

function markOccurrences(text: string, words: readonly string[]): boolean[] {
  const isOffsetMatched = new Array<boolean>(text.length).fill(false);
  for (const word of words) {
    for (let start = text.indexOf(word); start >= 0; start = text.indexOf(word, start + 1)) {
      isOffsetMatched.fill(true, start, start + word.length);
    }
  }
  return isOffsetMatched;
}
