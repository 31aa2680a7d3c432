import type { Person } from '@/domain/model/records';
import { splitPlaceParts } from '@/domain/text/placeNames';

import { i18n } from '../i18n';

export const DETAIL_SEPARATOR = ' · ';

export function formatPersonName(person: Pick<Person, 'fullName'>): string {
  return person.fullName || i18n.t('unnamedPerson');
}

/** Separates the names with middle dots, because a name such as "Anne, Princess Royal" has a comma. */
export function formatPersonNames(people: readonly Pick<Person, 'fullName'>[]): string {
  return joinDetails(people.map(formatPersonName));
}

export function formatNumber(value: number): string {
  return i18n.t('number', { value });
}

/** Returns "42%" for a `ratio` of 0.42. */
export function formatPercentage(ratio: number): string {
  return i18n.t('percentage', { ratio });
}

/** Returns "A, B and C" from the non-empty `items`. */
export function formatList(items: readonly string[]): string {
  const leadingItems = items.filter(Boolean);
  const lastItem = leadingItems.pop() ?? '';
  if (leadingItems.length === 0) return lastItem;
  // Intl.ListFormat gets two items, because it would add a serial comma to an English list of three.
  return i18n.t('list', { items: [joinWithCommas(leadingItems), lastItem] });
}

/** Returns "A, B, C" from the non-empty `items`, for a list that is not part of a sentence. */
export function joinWithCommas(items: readonly (string | null | undefined)[]): string {
  return items.filter(Boolean).join(', ');
}

/** Joins the non-empty `parts` with middle dots, as in "1904–1989 · Bristol". */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Returns the most specific part of `place`: "Ludlow" for "Ludlow, Shropshire, England". */
export function formatShortPlace(place: string | null): string | null {
  return splitPlaceParts(place)[0] ?? null;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
