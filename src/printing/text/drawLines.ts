import type { Point } from '@/domain/model/geometry';

import type { TextShape } from '../Page';
import type { Paragraph } from './Paragraph';

/** Both are multiples of the font size. */
const LINE_HEIGHT_RATIO = 1.18;
const BASELINE_RATIO = 0.9;

export function measureHeight(lines: readonly Paragraph[]): number {
  return LINE_HEIGHT_RATIO * lines.reduce((sum, line) => sum + line.fontSize, 0);
}

/** Stacks `lines` downward from `start`, which is their top left or top centre. */
export function drawLines(
  lines: readonly Paragraph[],
  start: Point,
  anchor: TextShape['anchor'],
): TextShape[] {
  let lineTop = start.y;
  return lines.map((line) => {
    const origin = { x: start.x, y: lineTop + line.fontSize * BASELINE_RATIO };
    lineTop += line.fontSize * LINE_HEIGHT_RATIO;
    return { ...line, kind: 'text', origin, anchor, rotationDegrees: 0 };
  });
}

/** Draws `lines` as a block that is centred on `center` and rotated clockwise about it. */
export function drawCenteredLines(
  lines: readonly Paragraph[],
  center: Point,
  rotationDegrees: number = 0,
): TextShape[] {
  const angle = (rotationDegrees * Math.PI) / 180;
  return drawLines(lines, { x: 0, y: -measureHeight(lines) / 2 }, 'middle').map((line) => {
    const { y } = line.origin;
    const origin = { x: center.x - y * Math.sin(angle), y: center.y + y * Math.cos(angle) };
    return { ...line, origin, rotationDegrees };
  });
}
