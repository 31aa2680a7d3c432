import type { Size } from '@/domain/model/geometry';

import { measureHeight } from './drawLines';
import type { Paragraph } from './Paragraph';
import { hasOverlongWord, wrapText } from './wrapText';

/** Each attempt limits the font size to this fraction of the way from the smallest to the largest. */
const FONT_SIZE_STEPS = [1, 2 / 3, 1 / 3, 0];
const SHRINK_RATIO = 0.94;

/**
 * Returns the lines of the first of `variants` that fits `box` at `minFontSize` or more. If none
 * does, the last one shrinks further, which enlarges the printed chart. No text is ever truncated.
 */
export function fitLabel(
  variants: readonly (readonly Paragraph[])[],
  box: Size,
  minFontSize: number,
): Paragraph[] {
  for (const variant of variants) {
    const maxFontSize = Math.max(...variant.map((paragraph) => paragraph.fontSize));
    for (const step of FONT_SIZE_STEPS) {
      const paragraphs = limitFontSize(variant, minFontSize + (maxFontSize - minFontSize) * step);
      if (paragraphs.some((paragraph) => hasOverlongWord(paragraph, box.width))) continue;
      const lines = wrapText(paragraphs, box.width);
      if (measureHeight(lines) <= box.height) return lines;
    }
  }
  for (let fontSize = minFontSize; ; fontSize *= SHRINK_RATIO) {
    const lines = wrapText(limitFontSize(variants.at(-1) ?? [], fontSize), box.width);
    if (measureHeight(lines) <= box.height) return lines;
  }
}

function limitFontSize(paragraphs: readonly Paragraph[], maxFontSize: number): Paragraph[] {
  return paragraphs.map((paragraph) => ({
    ...paragraph,
    fontSize: Math.min(paragraph.fontSize, maxFontSize),
  }));
}
