import { matchLinePrefix, type LinePrefix } from './matchLinePrefix';

export const CACHE_KEY_LENGTH = '2 _FREL '.length;
const MAX_CACHE_SIZE = 10_000;

/** Nearly every line starts like an earlier one, and on Hermes a lookup is far cheaper than a match. */
export interface PrefixCache {
  /** Keyed by the first `CACHE_KEY_LENGTH` characters of a line. */
  readonly prefixes: Map<string, LinePrefix>;
  /** The tag of every line that was read through this cache; null if they are not collected. */
  readonly tags: Set<string> | null;
}

export function createPrefixCache(tags: Set<string> | null): PrefixCache {
  return { prefixes: new Map(), tags };
}

export function matchAndCachePrefix(
  { prefixes, tags }: PrefixCache,
  text: string,
  offset: number,
  cacheKey: string,
): LinePrefix | null {
  const prefix = matchLinePrefix(text, offset);
  if (prefix === null) return null;
  tags?.add(prefix.tag);
  if (prefix.length <= CACHE_KEY_LENGTH) {
    if (prefixes.size === MAX_CACHE_SIZE) prefixes.clear();
    prefixes.set(cacheKey, prefix);
  }
  return prefix;
}
