import { isPlaceholderName } from './isPlaceholderName';

/** Returns whether `text` names no place, such as "Unknown", "?" or ", , ,". */
export function isPlaceholderPlace(text: string): boolean {
  return isPlaceholderName({ givenName: '', surname: text });
}
