import { foldText } from './foldText';
import { splitAtMatches } from './splitAtMatches';

/** A note can be megabytes long, so only the window with the match is split into characters. */
const WINDOW_LENGTH = 500;
const LENGTH_BEFORE_MATCH = 24;
const EXCERPT_LENGTH = 72;

/** Returns the text around the first occurrence of `foldedWord`, on one line, with ellipses. */
export function createMatchExcerpt(text: string, foldedWord: string): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= EXCERPT_LENGTH) return line;
  const matchOffset = findMatchOffset(line, foldedWord);
  const startOffset = Math.max(0, matchOffset - LENGTH_BEFORE_MATCH);
  const matchEndOffset = matchOffset + foldedWord.length;
  const endOffset = Math.max(startOffset + EXCERPT_LENGTH, matchEndOffset);
  const before = line.slice(startOffset, matchOffset);
  const after = line.slice(matchEndOffset, endOffset);
  // A cut drops the incomplete word, unless the script has no spaces.
  return [
    startOffset > 0 ? `…${before.replace(/^\S* /, '')}` : before,
    line.slice(matchOffset, matchEndOffset),
    endOffset < line.length ? `${after.replace(/[,;:.]? \S*$/, '')}…` : after,
  ].join('');
}

/** Returns 0 when `text` lacks the word. The windows overlap, so that none splits it. */
function findMatchOffset(text: string, foldedWord: string): number {
  for (let offset = 0; offset < text.length; offset += WINDOW_LENGTH) {
    const window = text.slice(offset, offset + 2 * WINDOW_LENGTH);
    if (!foldText(window).includes(foldedWord)) continue;
    const [firstSegment] = splitAtMatches(window, [foldedWord]);
    return firstSegment?.isMatch === false ? offset + firstSegment.text.length : offset;
  }
  return 0;
}
