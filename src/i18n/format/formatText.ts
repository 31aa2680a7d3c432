import type { Person } from '@/domain/model/records';
import { splitPlaceParts } from '@/domain/text/placeNames';

import { i18n } from '../i18n';

export const DETAIL_SEPARATOR = ' · ';

export function formatPersonName(person: Pick<Person, 'fullName'>): string {
  return person.fullName || i18n.t('unnamedPerson');
}

export function formatNumber(value: number): string {
  return i18n.t('number', { value });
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
