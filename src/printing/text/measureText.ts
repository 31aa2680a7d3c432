import { memoize } from '@/domain/memoize';

import glyphWidths from './glyphWidths.json';
import type { Paragraph, PrintFont } from './Paragraph';

/** A character that the fonts lack comes from a system font, and is taken to be full width. */
const UNKNOWN_WIDTH_EM = 1;

/** glyphWidths.json lists each font's characters by their advance in hundredths of an em. */
const getWidthsByCharacter = memoize((font: PrintFont): ReadonlyMap<string, number> => {
  const entries = Object.entries(glyphWidths[font]).flatMap(([width, characters]) =>
    Array.from(characters, (character) => [character, Number(width) / 100] as const),
  );
  return new Map(entries);
});

/** Returns the width of one line, without kerning. */
export function measureText({ text, font, fontSize }: Paragraph): number {
  const widths = getWidthsByCharacter(font);
  let widthEm = 0;
  for (const character of text) widthEm += widths.get(character) ?? UNKNOWN_WIDTH_EM;
  return widthEm * fontSize;
}
