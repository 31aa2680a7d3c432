import { foldText } from '@/domain/text/foldText';

/** A vowel, or a Y before a consonant: "d’Yves", but "de Yolande". */
const VOWEL_SOUND = /^(?:[aeiou]|y[^aeiou])/;
/** French given names with a mute H. Other names keep "de", as in "de Hans". */
const MUTE_H_NAME =
  /^h(?:ector|elen|eloi|enri|ercul|ermin|erve|ilaire|ippol|onor|orace|ortens|ubert|ugu|yacin)/;

/** Whether "de", "le" and "la" lose their vowel before `text`. */
export function requiresElision(text: string): boolean {
  const letters = foldText(text).replace(/^[^\p{L}\p{N}]+/u, '');
  return VOWEL_SOUND.test(letters) || MUTE_H_NAME.test(letters);
}

/** Returns "de Marie" or "d’Anne". */
export function prependDe(text: string): string {
  return requiresElision(text) ? `d’${text}` : `de ${text}`;
}
