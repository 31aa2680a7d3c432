import { encloseBounds, expandBounds, getCenter, type Bounds } from '@/domain/model/geometry';

import type { Layer } from '../Page';
import type { Drawing, Figure } from '../PrintDocument';
import { MIN_FONT_SIZE } from '../text/Paragraph';

/** Space for half of a stroke's width. */
const STROKE_MARGIN = 2;

export interface MeasuredDrawing extends Drawing {
  readonly bounds: Bounds;
  /** The points per unit at which the smallest text has `MIN_FONT_SIZE`. */
  readonly minScale: number;
}

export function measureDrawing(drawing: Drawing): MeasuredDrawing {
  const figures = [...drawing.background, ...drawing.items];
  let minFontSize = Infinity;
  for (const { shapes } of drawing.items) {
    for (const shape of shapes) {
      if (shape.kind === 'text') minFontSize = Math.min(minFontSize, shape.fontSize);
    }
  }
  return {
    ...drawing,
    bounds: expandBounds(encloseBounds(figures.map((figure) => figure.bounds)), STROKE_MARGIN),
    // A drawing without text can print at one point per unit.
    minScale: Number.isFinite(minFontSize) ? MIN_FONT_SIZE / minFontSize : 1,
  };
}

/** Returns a layer of `figures` that puts the centre of `bounds` on the centre of `area`. */
export function centerFigures(
  figures: readonly Figure[],
  bounds: Bounds,
  scale: number,
  area: Bounds,
): Layer {
  const source = getCenter(bounds);
  const target = getCenter(area);
  const offset = { x: target.x - source.x * scale, y: target.y - source.y * scale };
  return { shapes: figures.flatMap((figure) => figure.shapes), scale, offset };
}
