import type { Person } from './records';

/** Returns the first letters of the given name and the surname, in their written order. */
export function getInitials({
  givenName,
  surname,
  fullName,
}: Pick<Person, 'givenName' | 'surname' | 'fullName'>): string {
  const nameParts = fullName.startsWith(givenName) ? [givenName, surname] : [surname, givenName];
  return nameParts.map((part) => part.match(/\p{L}/u)?.[0].toUpperCase() ?? '').join('');
}
