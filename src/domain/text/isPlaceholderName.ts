import { isPlaceholderText } from './isPlaceholderText';
import type { Person } from '../model/records';

/**
 * Returns whether the name identifies nobody, such as "", "? /Venn/", "Unknown //" or
 * "Son_2 /Tudor/". The surname is examined only when there is no given name.
 */
export function isPlaceholderName(name: Pick<Person, 'givenName' | 'surname'>): boolean {
  return isPlaceholderText(name.givenName || name.surname);
}
