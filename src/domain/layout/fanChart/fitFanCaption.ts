import type { Size } from '../../model/geometry';
import { fitCaption, LINE_HEIGHT_RATIO, type Caption, type CaptionLine } from '../fitCaption';

// All sizes here are in points as the user sees them, after the scale.

const MIN_FONT_SIZE = 7.5;
/** At scale 1. Text grows with the cube root of the scale, which leaves space for more lines. */
const MAX_FONT_SIZE = 13;
const MAX_FONT_SIZE_PER_WIDTH = 1 / 3.4;

const MIN_NAME_BOX_SIZE: Size = { width: 22, height: 9 };
/** The smallest label box for one, two and three lines. */
const MIN_BOX_SIZES: readonly Size[] = [
  MIN_NAME_BOX_SIZE,
  { width: 54, height: 28 },
  { width: 66, height: 42 },
];

/** Returns the scale, rounded up to a hundredth, from which `labelBox` shows a name. */
export function getMinCaptionScale({ width, height }: Size): number {
  const scale = Math.max(MIN_NAME_BOX_SIZE.width / width, MIN_NAME_BOX_SIZE.height / height);
  return Math.ceil(scale * 100) / 100;
}

/**
 * Returns the lines that fit `labelBox` at `scale`, with font sizes in chart units: no line, the
 * given name, then also the surname, then also the life span.
 */
export function fitFanCaption(caption: Caption, labelBox: Size, scale: number): CaptionLine[] {
  const width = labelBox.width * scale;
  const height = labelBox.height * scale;
  const lineCount = MIN_BOX_SIZES.filter(
    (size) => width >= size.width && height >= size.height,
  ).length;
  if (lineCount === 0) return [];

  const maxFontSize = Math.min(
    MAX_FONT_SIZE * Math.cbrt(Math.max(scale, 1)),
    Math.max(width * MAX_FONT_SIZE_PER_WIDTH, MIN_FONT_SIZE),
    height / (lineCount * LINE_HEIGHT_RATIO),
  );
  return fitCaption(caption, lineCount, {
    maxWidth: labelBox.width,
    maxFontSize: maxFontSize / scale,
    minFontSize: MIN_FONT_SIZE / scale,
  });
}
