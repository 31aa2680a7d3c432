import { foldText } from '@/domain/text/foldText';

/** An initial I or HI that does not start a diphthong: "e Isabel", but "y Hierro". */
const I_SOUND = /^h?i(?![aeou])/;

/** Returns "y Ana" or "e Isabel". */
export function prependY(text: string): string {
  const letters = foldText(text).replace(/^[^\p{L}\p{N}]+/u, '');
  return I_SOUND.test(letters) ? `e ${text}` : `y ${text}`;
}
