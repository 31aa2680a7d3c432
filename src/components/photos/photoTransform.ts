import type { Point, Size } from '@/domain/model/geometry';

const MAX_SCALE = 6;

/** The translation of the photo's centre from that of the viewport, and its scale. */
export interface PhotoTransform extends Point {
  readonly scale: number;
}

export const IDENTITY_TRANSFORM: PhotoTransform = { x: 0, y: 0, scale: 1 };

/** Translates by `offset`, as far as the scaled photo's frame still covers `viewport`. */
export function panTransform(
  { x, y, scale }: PhotoTransform,
  offset: Point,
  viewport: Size,
): PhotoTransform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
    scale,
  };
}

/** Multiplies the scale by `factor`, within its limits, so that `focalPoint` does not move. */
export function zoomTransform(
  transform: PhotoTransform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): PhotoTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const offsetFactor = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * offsetFactor,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * offsetFactor,
  };
  return panTransform({ ...transform, scale }, offset, viewport);
}
