import type { Messages } from './Locale';

/**
 * Returns `messages` with each `_other` form also under `suffixes`, unless that key exists.
 * i18next does not fall back to `_other` when the form that a count selects is missing.
 */
export function addPluralAliases(messages: Messages, suffixes: readonly string[]): Messages {
  const result: Record<string, Messages[string]> = {};
  for (const [key, value] of Object.entries(messages)) {
    const isGroup = typeof value === 'object' && !Array.isArray(value);
    result[key] = isGroup ? addPluralAliases(value, suffixes) : value;
    if (key.endsWith('_other')) {
      for (const suffix of suffixes) result[key.replace(/_other$/, suffix)] ??= value;
    }
  }
  return result;
}
