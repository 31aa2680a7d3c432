import { expandBounds, getSize, type Bounds, type Point } from '@/domain/model/geometry';
import type { ShapeStyle } from '@/theme/chartStyles';

import type { PathShape } from './Page';

export function drawPath(path: string, style: ShapeStyle): PathShape {
  return { kind: 'path', path, style };
}

export function drawPolyline(points: readonly Point[], style: ShapeStyle): PathShape {
  const coordinates = points.map(({ x, y }) => formatNumbers(x, y));
  return drawPath(`M${coordinates.join('L')}`, style);
}

export function drawBox(bounds: Bounds, radius: number, style: ShapeStyle): PathShape {
  const { width, height } = getSize(expandBounds(bounds, -radius));
  const formatCorner = (signX: number, signY: number): string =>
    `a${formatNumbers(radius, radius, 0, 0, 1, signX * radius, signY * radius)}`;
  const commands = [
    `M${formatNumbers(bounds.left + radius, bounds.top)}`,
    `h${formatNumbers(width)}${formatCorner(1, 1)}v${formatNumbers(height)}${formatCorner(-1, 1)}`,
    `h${formatNumbers(-width)}${formatCorner(-1, -1)}v${formatNumbers(-height)}${formatCorner(1, -1)}Z`,
  ];
  return drawPath(commands.join(''), style);
}

export function drawCircle({ x, y }: Point, radius: number, style: ShapeStyle): PathShape {
  const formatHalf = (sign: number): string =>
    `a${formatNumbers(radius, radius, 0, 1, 1, sign * 2 * radius, 0)}`;
  return drawPath(`M${formatNumbers(x - radius, y)}${formatHalf(1)}${formatHalf(-1)}Z`, style);
}

export function drawDiamond({ x, y }: Point, radius: number, style: ShapeStyle): PathShape {
  const corners = [
    { x, y: y - radius },
    { x: x + radius, y },
    { x, y: y + radius },
    { x: x - radius, y },
  ];
  return drawPolyline(corners, style);
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => Math.round(value * 100) / 100).join(' ');
}
