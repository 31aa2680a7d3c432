/** The array that all empty lists of records share. Extend a list only through `appendItem`. */
export const NO_ITEMS: never[] = [];
Object.freeze(NO_ITEMS);

/**
 * Returns the list with `item` appended. It changes `items` unless that is empty: most lists keep
 * one item, and an array literal reserves no spare capacity.
 */
export function appendItem<Item>(items: Item[], item: Item): Item[] {
  if (items.length === 0) return [item];
  items[items.length] = item;
  return items;
}
