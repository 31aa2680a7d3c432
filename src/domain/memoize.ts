/**
 * Returns `compute` with a cache of its results, which lives as long as the returned function. The
 * cache is cleared when it would exceed `maxSize` entries.
 */
export function memoize<Key, Value extends NonNullable<unknown> | null>(
  compute: (key: Key) => Value,
  maxSize = Infinity,
): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      if (values.size >= maxSize) values.clear();
      values.set(key, value);
    }
    return value;
  };
}
