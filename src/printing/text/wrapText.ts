import { measureText } from './measureText';
import type { Paragraph } from './Paragraph';

/** A line can break after a space, a hyphen, a dash, a slash or a Chinese, Japanese or Korean character. */
const WORD = /[^ \-–/\u2E80-\uD7AF]*(?:[\-–/\u2E80-\uD7AF] ?| |$)/g;

/** Returns the lines of `paragraphs`. A word that is wider than `maxWidth` continues on the next line. */
export function wrapText(paragraphs: readonly Paragraph[], maxWidth: number): Paragraph[] {
  return paragraphs.flatMap((paragraph) =>
    paragraph.text
      .split('\n')
      .flatMap((text) => wrapWords(splitWords(text), paragraph, maxWidth))
      .map((text) => ({ ...paragraph, text })),
  );
}

/** Returns whether `wrapText` would break a word of `paragraph`. */
export function hasOverlongWord(paragraph: Paragraph, maxWidth: number): boolean {
  return splitWords(paragraph.text).some((word) => !isWithinWidth(word, paragraph, maxWidth));
}

function wrapWords(words: readonly string[], style: Paragraph, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    const parts = isWithinWidth(word, style, maxWidth) ? [word] : Array.from(word);
    for (const part of parts) {
      if (line !== '' && !isWithinWidth(line + part, style, maxWidth)) {
        lines.push(line.trim());
        line = '';
      }
      line += part;
    }
  }
  return [...lines, line.trim()].filter((text) => text !== '');
}

/**
 * Each word keeps the space that follows it. The narrow no-break space of French numbers and
 * punctuation has no entry in glyphWidths.json, so it becomes an ordinary no-break space.
 */
function splitWords(text: string): string[] {
  return (
    text
      .replace(/\u202F/g, '\u00A0')
      .replace(/[^\S\u00A0]+/g, ' ')
      .trim()
      .match(WORD) ?? []
  );
}

function isWithinWidth(text: string, style: Paragraph, maxWidth: number): boolean {
  return measureText({ ...style, text: text.trimEnd() }) <= maxWidth;
}
