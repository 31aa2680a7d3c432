import { pointRadial } from 'd3-shape';

import type { Sector } from './FanChart';
import { enclosePoints, type Bounds, type Point } from '../../model/geometry';

export const QUARTER_TURN = Math.PI / 2;

export function getPolarPoint(angle: number, radius: number): Point {
  const [x, y] = pointRadial(angle, radius);
  return { x, y };
}

export function containsPolarPoint(sector: Sector, { x, y }: Point): boolean {
  const radius = Math.hypot(x, y);
  const angle = Math.atan2(x, -y);
  return (
    radius >= sector.innerRadius &&
    radius <= sector.outerRadius &&
    angle >= sector.startAngle &&
    angle <= sector.endAngle
  );
}

export function getSectorBounds({
  innerRadius,
  outerRadius,
  startAngle,
  endAngle,
}: Sector): Bounds {
  const points = [
    getPolarPoint(startAngle, innerRadius),
    getPolarPoint(startAngle, outerRadius),
    getPolarPoint(endAngle, innerRadius),
    getPolarPoint(endAngle, outerRadius),
  ];
  // The outer arc extends beyond the corners where it crosses an axis.
  const firstAxisAngle = Math.ceil(startAngle / QUARTER_TURN) * QUARTER_TURN;
  for (let angle = firstAxisAngle; angle < endAngle; angle += QUARTER_TURN) {
    points.push(getPolarPoint(angle, outerRadius));
  }
  return enclosePoints(points);
}
