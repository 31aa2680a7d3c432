import type { Sex } from '@/domain/model/records';

/** Without an `unknown` form, an unknown sex gets both others: "oncle/tante". */
export type SexForms = readonly [male: string, female: string, unknown?: string];

export type NumberForms = readonly [singular: string, plural: string];

export function selectBySex([male, female, unknown]: SexForms, sex: Sex): string {
  if (sex === 'U') return unknown ?? `${male}/${female}`;
  return sex === 'M' ? male : female;
}

export function selectByCount([singular, plural]: NumberForms, count: number): string {
  return count === 1 ? singular : plural;
}

/** Prepends `malePrefix` to the male and unknown forms, and `femalePrefix` to the female form. */
export function prefixForms(
  [male, female, unknown]: SexForms,
  malePrefix: string,
  femalePrefix: string = malePrefix,
): SexForms {
  return [malePrefix + male, femalePrefix + female, unknown && malePrefix + unknown];
}

/** Joins the non-empty `words` with spaces. */
export function joinWords(words: readonly (string | null | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

/** Returns the forms of a word that is the same for every sex. */
export function repeatForm(word: string): SexForms {
  return [word, word, word];
}

/** Returns the forms of a Spanish, Italian or Portuguese word in -o and -a. */
export function inflectStem(stem: string): SexForms {
  return [`${stem}o`, `${stem}a`, `${stem}o/a`];
}
