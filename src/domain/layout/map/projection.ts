import type { Coordinates } from '../../gazetteer/Coordinates';
import {
  enclosePoints,
  getCenter,
  getSize,
  type Bounds,
  type Point,
  type Size,
} from '../../model/geometry';

/** The side of the Web Mercator square, in map units. At scale 3 a phone shows about a county. */
export const WORLD_SIZE = 65_536;
export const WORLD_BOUNDS: Bounds = {
  left: -WORLD_SIZE / 2,
  top: -WORLD_SIZE / 2,
  right: WORLD_SIZE / 2,
  bottom: WORLD_SIZE / 2,
};
/** The whole world is then narrower than any phone. Android cannot apply a scale below 0.0032. */
export const MIN_MAP_SCALE = 0.004;

const MAX_LATITUDE = 85;
const UNITS_PER_RADIAN = WORLD_SIZE / (2 * Math.PI);
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The point in the middle of a viewport, and the number of screen points per map unit. */
export interface MapPose extends Point {
  readonly scale: number;
}

/** Latitude 0, longitude 0 is the origin, and y grows southward. */
export function projectCoordinates({ latitude, longitude }: Coordinates): Point {
  const clampedLatitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
  return {
    x: longitude * RADIANS_PER_DEGREE * UNITS_PER_RADIAN,
    y: -Math.asinh(Math.tan(clampedLatitude * RADIANS_PER_DEGREE)) * UNITS_PER_RADIAN,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    latitude: Math.atan(Math.sinh(-y / UNITS_PER_RADIAN)) / RADIANS_PER_DEGREE,
    longitude: x / UNITS_PER_RADIAN / RADIANS_PER_DEGREE,
  };
}

/** Shows all `points` at least `margin` screen points from the edges. Without points, the world. */
export function fitPoints(
  points: readonly Point[],
  viewport: Size,
  margin: number,
  maxScale: number,
): MapPose {
  const bounds = points.length > 0 ? enclosePoints(points) : WORLD_BOUNDS;
  const { width, height } = getSize(bounds);
  const scale = Math.min(
    Math.max(viewport.width - 2 * margin, 1) / width,
    Math.max(viewport.height - 2 * margin, 1) / height,
    maxScale,
  );
  return { ...getCenter(bounds), scale: Math.max(scale, MIN_MAP_SCALE) };
}
