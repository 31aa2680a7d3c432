/** Returns `items` without one item for each of `others` that has its key. */
export function subtractByKey<Item>(
  items: readonly Item[],
  others: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  const countsByKey = new Map<unknown, number>();
  for (const key of others.map(getKey)) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  return items.filter((item) => {
    const key = getKey(item);
    const count = countsByKey.get(key) ?? 0;
    countsByKey.set(key, count - 1);
    return count <= 0;
  });
}
