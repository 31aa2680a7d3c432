/** Orders precomputed sort keys by code unit. */
export function compareKeys(first: { key: string }, second: { key: string }): number {
  if (first.key < second.key) return -1;
  return first.key === second.key ? 0 : 1;
}
