import { enclosePoints, expandBounds, type Bounds, type Point } from '../../model/geometry';

/** The control point's distance from the chord, as a fraction of the chord's length. */
const BEND_RATIO = 0.2;
/** In screen points. */
const ARROW_SIZE = 5;

export interface MapArc {
  readonly start: Point;
  readonly end: Point;
  readonly bounds: Bounds;
  /** SVG path data in map units. */
  readonly curve: string;
  /** An arrowhead in the middle of `curve`. */
  readonly arrow: string;
}

/** The arc bends to its left, so the way back does not cover it. `start` must differ from `end`. */
export function createArc(start: Point, end: Point, scale: number): MapArc {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const offsetFromChord = (ratio: number): Point => ({
    x: start.x + deltaX / 2 + deltaY * ratio,
    y: start.y + deltaY / 2 - deltaX * ratio,
  });
  const control = offsetFromChord(BEND_RATIO);
  const middle = offsetFromChord(BEND_RATIO / 2);
  const arrowRatio = ARROW_SIZE / scale / Math.hypot(deltaX, deltaY);
  const formatArrowPoint = (along: number, across: number): string =>
    formatPoint({
      x: middle.x + (deltaX * along + deltaY * across) * arrowRatio,
      y: middle.y + (deltaY * along - deltaX * across) * arrowRatio,
    });
  return {
    start,
    end,
    bounds: expandBounds(enclosePoints([start, control, end]), ARROW_SIZE / scale),
    curve: `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`,
    arrow: `M${formatArrowPoint(-0.8, 0.7)}L${formatArrowPoint(0.8, 0)}L${formatArrowPoint(-0.8, -0.7)}Z`,
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
