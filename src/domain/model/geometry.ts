export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function createBounds(center: Point, { width, height }: Size): Bounds {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

export function enclosePoints(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

export function encloseBounds(boundsList: readonly Bounds[]): Bounds {
  return enclosePoints(
    boundsList.flatMap(({ left, top, right, bottom }) => [
      { x: left, y: top },
      { x: right, y: bottom },
    ]),
  );
}

export function expandBounds(bounds: Bounds, marginX: number, marginY: number = marginX): Bounds {
  return {
    left: bounds.left - marginX,
    top: bounds.top - marginY,
    right: bounds.right + marginX,
    bottom: bounds.bottom + marginY,
  };
}

export function translateBounds(bounds: Bounds, offsetX: number, offsetY: number): Bounds {
  return {
    left: bounds.left + offsetX,
    top: bounds.top + offsetY,
    right: bounds.right + offsetX,
    bottom: bounds.bottom + offsetY,
  };
}

export function getCenter({ left, top, right, bottom }: Bounds): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function getSize({ left, top, right, bottom }: Bounds): Size {
  return { width: right - left, height: bottom - top };
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
