import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import {
  encloseBounds,
  expandBounds,
  getCenter,
  getSize,
  type Bounds,
} from '@/domain/model/geometry';
import { getNodeColors } from '@/theme/chartStyles';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import type { Shape } from '../Page';
import type { Figure } from '../PrintDocument';
import { drawBox } from '../shapes';
import { drawPortrait } from './drawPortrait';
import { listLabelVariants, type LabelFontSizes } from './listLabelVariants';
import { drawCenteredLines } from '../text/drawLines';
import { fitLabel } from '../text/fitLabel';
import { measureText } from '../text/measureText';
import { createParagraph, type Paragraph } from '../text/Paragraph';

// All lengths are in the units of the screen's charts.

const BOX_RADIUS = 10;
const TEXT_PADDING = 3;
const FONT_SIZES = { name: 12, detail: 10 };
/** A label leaves something out before it gets smaller than this. */
const MIN_LABEL_FONT_SIZE = 9;
const OUTLINE_STYLE = { stroke: palette.goldLine, strokeWidth: 2.5 };
const SIDE_PORTRAIT_INSET = 7;
const MAX_SIDE_PORTRAIT_DIAMETER = 48;
const TAG_PADDING = 5;
const TAG_FONT_SIZE = 11;

interface PersonBox {
  readonly person: PrintablePerson;
  readonly bounds: Bounds;
  /** The part of `bounds` that the portrait leaves for text. */
  readonly textBounds?: Bounds;
  readonly portraitBounds?: Bounds;
  readonly isOutlined: boolean;
  readonly isMarriedIn?: boolean;
  readonly fontSizes?: LabelFontSizes;
  /** A line above the name, such as the person's relationship. */
  readonly overline?: string;
}

/** Draws a box in the colour of the person's sex, with their name, years and birthplace. */
export function drawPersonBox(box: PersonBox): Figure {
  const { person, bounds, textBounds = bounds, portraitBounds, isMarriedIn = false } = box;
  const colors = getNodeColors(person.sex, palette, isMarriedIn);
  const fill = isMarriedIn ? palette.surface : colors.fill[0];
  const border = box.isOutlined ? OUTLINE_STYLE : { stroke: colors.border, strokeWidth: 0.9 };
  const overline = createParagraph('accent', box.overline, FONT_SIZES.detail);
  const variants = listLabelVariants(person, box.fontSizes ?? FONT_SIZES).map((lines) => [
    overline,
    ...lines,
  ]);
  const shapes = [
    drawBox(bounds, BOX_RADIUS, { fill, ...border }),
    ...drawLabel(variants, textBounds),
  ];
  if (!portraitBounds) return { bounds, shapes };
  const portrait = drawPortrait(person, getCenter(portraitBounds), getSize(portraitBounds).width);
  return { bounds: encloseBounds([bounds, portraitBounds]), shapes: [...shapes, ...portrait] };
}

/** Divides a wide box into a portrait at the left and text at the right. */
export function layOutSidePortrait(
  bounds: Bounds,
): Pick<PersonBox, 'textBounds' | 'portraitBounds'> {
  const diameter = Math.min(
    getSize(bounds).height - 2 * SIDE_PORTRAIT_INSET,
    MAX_SIDE_PORTRAIT_DIAMETER,
  );
  const left = bounds.left + SIDE_PORTRAIT_INSET;
  const top = getCenter(bounds).y - diameter / 2;
  return {
    portraitBounds: { left, top, right: left + diameter, bottom: top + diameter },
    textBounds: { ...bounds, left: left + diameter },
  };
}

/** Draws a dashed box for people whom the file does not record. */
export function drawEmptyBox(text: string, bounds: Bounds): Figure {
  const style = { fill: 'none', stroke: palette.outline, strokeWidth: 0.7, strokeDasharray: '4 3' };
  const label = drawLabel([[createParagraph('aside', text, FONT_SIZES.detail)]], bounds);
  return { bounds, shapes: [drawBox(bounds, BOX_RADIUS, style), ...label] };
}

/** Draws `text` on a pill that is centred in `frame`. */
export function drawTag(text: string, frame: Bounds): Figure {
  const textSize = getSize(expandBounds(frame, -TAG_PADDING, 0));
  const paragraph = createParagraph('heading', text, TAG_FONT_SIZE);
  const lines = fitLabel([[paragraph]], textSize, MIN_LABEL_FONT_SIZE);
  const textWidth = Math.max(0, ...lines.map(measureText));
  const bounds = expandBounds(frame, (textWidth - textSize.width) / 2, 0);
  const radius = Math.min(textSize.height, getSize(bounds).width) / 2;
  const pill = drawBox(bounds, radius, { fill: palette.primaryContainer });
  return { bounds, shapes: [pill, ...drawCenteredLines(lines, getCenter(frame))] };
}

/** Returns one figure, which a sheet shows whole or not at all. */
export function joinFigures(figures: readonly Figure[]): Figure {
  return {
    bounds: encloseBounds(figures.map((figure) => figure.bounds)),
    shapes: figures.flatMap((figure) => figure.shapes),
  };
}

function drawLabel(variants: readonly (readonly Paragraph[])[], bounds: Bounds): Shape[] {
  const size = getSize(expandBounds(bounds, -TEXT_PADDING, -1));
  return drawCenteredLines(fitLabel(variants, size, MIN_LABEL_FONT_SIZE), getCenter(bounds));
}
