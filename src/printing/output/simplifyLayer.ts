import { applyOpacity } from '@/theme/colors';

import type { Layer, PathShape, Shape, TextShape } from '../Page';
import { drawPolyline } from '../shapes';
import { measureText } from '../text/measureText';

// Sizes on the screen, in points.
const MIN_LEGIBLE_FONT_SIZE = 1.8;
const MIN_PORTRAIT_DIAMETER = 7;

/** A bar stands for the lower-case letters of a line. In multiples of the font size. */
const BAR_THICKNESS_RATIO = 0.45;
const BAR_OPACITY = 0.6;

/**
 * Returns `layer` for a preview at `pageScale`, where every shape is a native view. Text that is too
 * small to see becomes bars, a portrait that is too small keeps only its ring, and paths of one
 * style become one, so a poster of a thousand people needs a few dozen views.
 */
export function simplifyLayer(layer: Layer, pageScale: number): Layer {
  const scale = layer.scale * pageScale;
  const pathsByStyle = new Map<string, PathShape>();
  const otherShapes: Shape[] = [];

  function addPath(shape: PathShape): void {
    const key = JSON.stringify(shape.style);
    pathsByStyle.set(key, { ...shape, path: (pathsByStyle.get(key)?.path ?? '') + shape.path });
  }

  for (const shape of layer.shapes) {
    if (shape.kind === 'path') {
      addPath(shape);
    } else if (shape.kind === 'portrait') {
      if (shape.diameter * scale >= MIN_PORTRAIT_DIAMETER) otherShapes.push(shape);
    } else if (shape.fontSize * scale >= MIN_LEGIBLE_FONT_SIZE) {
      otherShapes.push(shape);
    } else {
      addPath(drawBar(shape));
    }
  }
  return { ...layer, shapes: [...pathsByStyle.values(), ...otherShapes] };
}

function drawBar(text: TextShape): PathShape {
  const width = measureText(text);
  const start = text.anchor === 'middle' ? -width / 2 : 0;
  const strokeWidth = Math.round(text.fontSize) * BAR_THICKNESS_RATIO;
  const angle = (text.rotationDegrees * Math.PI) / 180;
  const y = -strokeWidth / 2;
  const points = [start, start + width].map((x) => ({
    x: text.origin.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: text.origin.y + x * Math.sin(angle) + y * Math.cos(angle),
  }));
  const stroke = applyOpacity(text.color, BAR_OPACITY);
  return drawPolyline(points, { fill: 'none', stroke, strokeWidth });
}
