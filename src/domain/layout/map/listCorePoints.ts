import { projectCoordinates } from './projection';
import type { MapSite } from '../../analysis/map/loadMapData';
import { containsPoint, type Point } from '../../model/geometry';

/** The fraction of the events that may lie beyond each edge of the core. */
const OUTLIER_RATIO = 0.08;

/** Returns the points of `sites` without the remote few that would shrink the rest to one pin. */
export function listCorePoints(sites: readonly MapSite[]): Point[] {
  const items = sites.map(({ location, events }) => ({
    ...projectCoordinates(location),
    eventCount: events.length,
  }));
  const outlierCount = OUTLIER_RATIO * items.reduce((sum, { eventCount }) => sum + eventCount, 0);

  function findEdge(sortedItems: typeof items, axis: keyof Point): number {
    let skippedCount = 0;
    for (const item of sortedItems) {
      skippedCount += item.eventCount;
      if (skippedCount > outlierCount) return item[axis];
    }
    return 0;
  }

  const left = findEdge(
    items.sort((first, second) => first.x - second.x),
    'x',
  );
  const right = findEdge(items.reverse(), 'x');
  const top = findEdge(
    items.sort((first, second) => first.y - second.y),
    'y',
  );
  const bottom = findEdge(items.reverse(), 'y');
  return items
    .filter((item) => containsPoint({ left, top, right, bottom }, item))
    .map(({ x, y }) => ({ x, y }));
}
