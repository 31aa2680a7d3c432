import type { Sex } from '@/domain/model/records';

/**
 * Returns the i18next `context` for a text that agrees with a person of `sex`. A catalog may
 * define `key_M` and `key_F`; the base key serves an unknown sex and a catalog without them.
 */
export function getSexContext(sex: Sex): 'M' | 'F' | undefined {
  return sex === 'U' ? undefined : sex;
}
