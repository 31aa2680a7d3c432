import type { Point } from '../model/geometry';

export const CORNER_RADIUS = 8;

/** Returns SVG path data for the polyline through `points`, with rounded corners. */
export function createRoundedPath(points: readonly Point[]): string {
  const commands = points.map((point, index) => {
    const previousPoint = points[index - 1];
    const nextPoint = points[index + 1];
    if (!previousPoint) return `M${formatPoint(point)}`;
    if (!nextPoint) return `L${formatPoint(point)}`;

    // A segment between two corners gives each of them half of its length.
    const radius = Math.min(
      CORNER_RADIUS,
      getDistance(point, previousPoint) / (index === 1 ? 1 : 2),
      getDistance(point, nextPoint) / (index === points.length - 2 ? 1 : 2),
    );
    if (radius === 0) return `L${formatPoint(point)}`;
    const curveStart = moveTowards(point, previousPoint, radius);
    const curveEnd = moveTowards(point, nextPoint, radius);
    return `L${formatPoint(curveStart)}Q${formatPoint(point)} ${formatPoint(curveEnd)}`;
  });
  return commands.join('');
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

function moveTowards(start: Point, target: Point, distance: number): Point {
  const fraction = distance / getDistance(start, target);
  return {
    x: start.x + (target.x - start.x) * fraction,
    y: start.y + (target.y - start.y) * fraction,
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
