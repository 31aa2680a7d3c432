import { appendToGroup } from '../../appendToGroup';
import type { Point } from '../../model/geometry';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 500;
/** Larger than the number of grid rows at any scale, so that cell keys are unique. */
const COLUMN_KEY_FACTOR = 100_000;

/** The first item gives the group its position. */
export type PointGroup<Item> = [Item, ...Item[]];

/**
 * Adds each of `items` to the nearest group within `radius`, or else starts a group with it. So the
 * most important items must come first, and no two groups are closer than `radius`.
 */
export function* clusterPoints<Item extends { readonly point: Point }>(
  items: readonly Item[],
  radius: number,
): ChunkedTask<PointGroup<Item>[]> {
  const groups: PointGroup<Item>[] = [];
  const groupsByCell = new Map<number, PointGroup<Item>[]>();
  const neighborOffsets = [-1, 0, 1].flatMap((column) =>
    [-1, 0, 1].map((row) => column * COLUMN_KEY_FACTOR + row),
  );

  function addItem(item: Item): void {
    const { x, y } = item.point;
    const cellKey = Math.floor(x / radius) * COLUMN_KEY_FACTOR + Math.floor(y / radius);
    const neighbors = neighborOffsets.flatMap((offset) => groupsByCell.get(cellKey + offset) ?? []);
    const nearestGroup = findNearest(neighbors, (group) => group[0].point, item.point, radius);
    if (nearestGroup) {
      nearestGroup.push(item);
      return;
    }
    const group: PointGroup<Item> = [item];
    groups.push(group);
    appendToGroup(groupsByCell, cellKey, group);
  }

  yield* forEachInBatches(items, addItem, BATCH_SIZE);
  return groups;
}

/** Returns the item that is nearest to `target`, or null if none is within `radius`. */
export function findNearest<Item>(
  items: readonly Item[],
  getPoint: (item: Item) => Point,
  target: Point,
  radius: number,
): Item | null {
  let nearestItem: Item | null = null;
  let minDistance = radius;
  for (const item of items) {
    const { x, y } = getPoint(item);
    const distance = Math.hypot(x - target.x, y - target.y);
    if (distance < minDistance) {
      minDistance = distance;
      nearestItem = item;
    }
  }
  return nearestItem;
}
