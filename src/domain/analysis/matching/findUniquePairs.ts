import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { appendToGroup } from '../appendToGroup';

/** A key that more items share is ignored: it identifies none of them, and costs quadratic time. */
const MAX_ITEMS_PER_KEY = 100;
const INDEX_BATCH_SIZE = 100;
const PAIRING_BATCH_SIZE = 10;

type Key = string | number;

export interface PairingRule<Item> {
  /** Only items that share a key are compared. */
  readonly listKeys: (item: Item) => readonly Key[];
  readonly isMatch: (first: Item, second: Item) => boolean;
  /** An item stays unpaired when this holds with another item of its own list. */
  readonly isIndistinguishable?: (first: Item, second: Item) => boolean;
}

/** Calls `addPair` for each source and target that match each other and nothing else. */
export function* findUniquePairs<Source extends Item, Target extends Item, Item>(
  sources: readonly Source[],
  targets: readonly Target[],
  { listKeys, isMatch, isIndistinguishable }: PairingRule<Item>,
  addPair: (source: Source, target: Target) => void,
): ChunkedTask<void> {
  const sourcesByKey = yield* scaleProgress(indexByKeys<Source>(sources, listKeys), 0, 0.2);
  const targetsByKey = yield* scaleProgress(indexByKeys<Target>(targets, listKeys), 0.2, 0.4);

  function pairSource(source: Source): void {
    const sourceKeys = listKeys(source);
    const target = findItem(targetsByKey, sourceKeys, (item) => isMatch(source, item));
    if (!target) return;
    const targetKeys = listKeys(target);
    const competitor =
      findItem(targetsByKey, sourceKeys, (item) => item !== target && isMatch(source, item)) ??
      findItem(sourcesByKey, targetKeys, (item) => item !== source && isMatch(item, target)) ??
      findIndistinguishable(sourcesByKey, sourceKeys, source) ??
      findIndistinguishable(targetsByKey, targetKeys, target);
    if (!competitor) addPair(source, target);
  }

  function findIndistinguishable(
    itemsByKey: ReadonlyMap<Key, readonly Item[]>,
    keys: readonly Key[],
    item: Item,
  ): Item | null {
    if (!isIndistinguishable) return null;
    return findItem(
      itemsByKey,
      keys,
      (other) => other !== item && isIndistinguishable(item, other),
    );
  }

  yield* scaleProgress(forEachInBatches(sources, pairSource, PAIRING_BATCH_SIZE), 0.4, 1);
}

/** Lists each item under each of its keys, in the order of `items`. */
export function* indexByKeys<Item>(
  items: readonly Item[],
  listKeys: (item: Item) => readonly Key[],
): ChunkedTask<Map<Key, Item[]>> {
  const itemsByKey = new Map<Key, Item[]>();

  function addItem(item: Item): void {
    for (const key of listKeys(item)) appendToGroup(itemsByKey, key, item);
  }

  yield* forEachInBatches(items, addItem, INDEX_BATCH_SIZE);
  return itemsByKey;
}

function findItem<Item>(
  itemsByKey: ReadonlyMap<Key, readonly Item[]>,
  keys: readonly Key[],
  predicate: (item: Item) => boolean,
): Item | null {
  for (const key of keys) {
    const items = itemsByKey.get(key);
    const item = items && items.length <= MAX_ITEMS_PER_KEY && items.find(predicate);
    if (item) return item;
  }
  return null;
}
