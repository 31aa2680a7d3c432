import type { FanSegment } from './FanChart';
import { expandBounds, getSize, type Bounds } from '../../model/geometry';

/** Space for half of a stroke's width. */
const STROKE_MARGIN = 2;

/** A transition shows two fans, which together stay under 64 MB at 4 bytes for each pixel. */
const MAX_PIXEL_COUNT = 7_500_000;

/** Panning changes the mounted segments, and should rarely make all of them draw again. */
const RESOLUTION_STEP = 0.25;

/** Returns the area of the bitmap in which `segment` is drawn upright. */
export function getShapeBounds(segment: FanSegment): Bounds {
  return expandBounds(segment.uprightShape.bounds, STROKE_MARGIN);
}

/** Returns `sharpResolution`, or less if the bitmaps of `segments` would exceed their budget. */
export function getShapeResolution(
  segments: readonly FanSegment[],
  sharpResolution: number,
  pixelRatio: number,
): number {
  const totalArea = segments
    .map((segment) => getSize(getShapeBounds(segment)))
    .reduce((sum, { width, height }) => sum + width * height, 0);
  const maxResolution = Math.sqrt(MAX_PIXEL_COUNT / totalArea) / pixelRatio;
  return Math.min(sharpResolution, Math.floor(maxResolution / RESOLUTION_STEP) * RESOLUTION_STEP);
}
