import { getKeyYear, hasYear, type DateWithYear } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';

/** A date whose bounds are further apart matches only its written year. */
const MAX_POSSIBLE_YEAR_SPAN = 10;

/** One word, year or place by which the broader search finds a person, with its origin. */
export type SearchTerm = { readonly text: string } & (
  | { readonly kind: 'name' }
  | { readonly kind: 'otherName'; readonly name: string }
  | { readonly kind: 'spouseSurname'; readonly spouse: Person }
  | { readonly kind: 'year' | 'possibleYear' | 'place'; readonly event: GedEvent }
);

export type SearchTermKind = SearchTerm['kind'];

export function listSearchTerms(person: Person, otherNames: readonly string[]): SearchTerm[] {
  const terms: SearchTerm[] = [];
  for (const text of splitName(person.fullName)) terms.push({ kind: 'name', text });
  for (const name of otherNames) {
    for (const text of splitName(name)) terms.push({ kind: 'otherName', text, name });
  }
  for (const event of person.events) addEventTerms(terms, event);
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) addEventTerms(terms, event);
    const spouse = getSpouseInFamily(person, family);
    if (!spouse) continue;
    for (const text of splitName(spouse.surname))
      terms.push({ kind: 'spouseSurname', text, spouse });
  }
  return terms;
}

function splitName(name: string): string[] {
  return name.replaceAll('_', ' ').split(' ');
}

function addEventTerms(terms: SearchTerm[], event: GedEvent): void {
  const { date, place } = event;
  if (place !== null) terms.push({ kind: 'place', text: place, event });
  if (!hasYear(date)) return;
  terms.push({ kind: 'year', text: String(Math.abs(date.year)), event });
  if (date.qualifier === 'exact') return;
  for (const year of listPossibleYears(date)) {
    terms.push({ kind: 'possibleYear', text: String(Math.abs(year)), event });
  }
}

function listPossibleYears({ earliestKey, latestKey }: DateWithYear): number[] {
  const firstYear = getKeyYear(earliestKey);
  const span = getKeyYear(latestKey) - firstYear;
  if (span > MAX_POSSIBLE_YEAR_SPAN) return [];
  return Array.from({ length: span + 1 }, (_, offset) => firstYear + offset);
}
