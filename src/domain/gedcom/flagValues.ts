const NEGATIVE_WORD = /^\s*(?:n|no|false)\s*$/i;

export function isNegativeWord(value: string): boolean {
  return NEGATIVE_WORD.test(value);
}

/** A flag such as `_PRIM` or `_PRIV` is set by any other value, the empty one included. */
export function isUnsetFlag(value: string): boolean {
  return isNegativeWord(value) || value.trim() === '0';
}
