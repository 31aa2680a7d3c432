import { intersectsBounds, type Bounds } from '@/domain/model/geometry';

/** Returns the `candidates` that intersect any of `others` but themselves. */
export function findIntersecting(candidates: Bounds[], others: Bounds[]) {
  return candidates.filter((bounds) =>
    others.some((other) => other !== bounds && intersectsBounds(bounds, other)),
  );
}
