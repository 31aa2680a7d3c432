import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import {
  fitCaption,
  LINE_HEIGHT_RATIO,
  type Caption,
  type CaptionLine,
} from '@/domain/layout/fitCaption';
import { expandBounds, getCenter, getSize, type Bounds, type Point } from '@/domain/model/geometry';
import { formatCaption } from '@/i18n/format/formatCaption';
import { FOCUS_OUTLINE_OFFSET, FOCUS_OUTLINE_WIDTH, NODE_RADIUS } from '@/theme/chartStyles';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import { createElement, type Markup } from './markup';

/** Prints a name at 9 points, or at about 6 if it is long. */
export const MIN_BOX_SCALE = 0.64;

const BOX_TINT_OPACITY = 0.1;
const BOX_PADDING = 4;
const BOX_LINE_COUNT = 3;
const BOX_FONT_SIZES = { maxFontSize: 14, minFontSize: 9 };
/** The distance from the top of a line to its baseline, in em. */
const BASELINE_RATIO = 0.95;

/** Draws a box in the colour of the person's sex, with their name and life span. */
export function drawPersonBox(
  person: PrintablePerson,
  bounds: Bounds,
  isOutlined: boolean,
): Markup[] {
  const color = palette[SEX_COLOR_ROLES[person.sex]];
  const maxWidth = getSize(bounds).width - 2 * BOX_PADDING;
  const boxStyle = { fill: color, fillOpacity: BOX_TINT_OPACITY, stroke: color };
  const outlineStyle = { fill: 'none', stroke: palette.gold, strokeWidth: FOCUS_OUTLINE_WIDTH };
  return [
    createElement('rect', { ...getBoxFrame(bounds, 0), ...boxStyle }),
    ...(isOutlined
      ? [createElement('rect', { ...getBoxFrame(bounds, FOCUS_OUTLINE_OFFSET), ...outlineStyle })]
      : []),
    drawCaption(
      person,
      (caption) => fitCaption(caption, BOX_LINE_COUNT, { maxWidth, ...BOX_FONT_SIZES }),
      getCenter(bounds),
    ),
  ];
}

/** Draws a dashed box for people whom the file does not record. */
export function drawPlaceholderBox(text: string, bounds: Bounds): Markup[] {
  const boxStyle = { fill: 'none', stroke: palette.outline, strokeDasharray: '4 3' };
  return [
    createElement('rect', { ...getBoxFrame(bounds, 0), ...boxStyle }),
    drawLines([{ part: 'surname', text, fontSize: BOX_FONT_SIZES.maxFontSize }], getCenter(bounds)),
  ];
}

/** Draws the name and the life span of `person`, in the lines that `fitLines` chooses. */
export function drawCaption(
  person: PrintablePerson,
  fitLines: (caption: Caption) => readonly CaptionLine[],
  center: Point,
  rotationDegrees: number = 0,
): Markup {
  return drawLines(fitLines(formatCaption(person)), center, rotationDegrees);
}

/** Draws `lines` as a block that is centred on `center`. */
function drawLines(
  lines: readonly CaptionLine[],
  center: Point,
  rotationDegrees: number = 0,
): Markup {
  let lineTop = (-LINE_HEIGHT_RATIO * lines.reduce((sum, line) => sum + line.fontSize, 0)) / 2;
  const texts = lines.map(({ part, text, fontSize }) => {
    const y = lineTop + fontSize * BASELINE_RATIO;
    lineTop += fontSize * LINE_HEIGHT_RATIO;
    const fontWeight = part === 'givenName' ? 600 : 400;
    return createElement('text', { y, fontSize, fontWeight }, [text]);
  });
  const transform = `translate(${center.x} ${center.y}) rotate(${rotationDegrees})`;
  return createElement('g', { transform, textAnchor: 'middle', fill: palette.onSurface }, texts);
}

function getBoxFrame(bounds: Bounds, offset: number): Record<string, number> {
  const frame = expandBounds(bounds, offset);
  return { x: frame.left, y: frame.top, ...getSize(frame), rx: NODE_RADIUS + offset };
}
