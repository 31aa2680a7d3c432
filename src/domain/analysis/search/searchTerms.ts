import { getEventDate } from '../../model/events';
import { getKeyYear, hasYear } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';

/** A date whose bounds are further apart matches only its written year. */
const MAX_POSSIBLE_YEAR_SPAN = 10;

/** One word, year or place by which the broader search finds a person, with its origin. */
export type SearchTerm = { readonly text: string } & (
  | { readonly kind: 'name' }
  | { readonly kind: 'otherName'; readonly name: string }
  | { readonly kind: 'spouseSurname'; readonly person: Person; readonly spouse: Person }
  | { readonly kind: 'year' | 'possibleYear' | 'place'; readonly event: GedEvent }
);

export type SearchTermKind = SearchTerm['kind'];

/** A term that the name search does not cover. */
type BroadTerm = Exclude<SearchTerm, { kind: 'name' }>;

export function forEachSearchTerm(
  person: Person,
  otherNames: readonly string[],
  visitTerm: (term: SearchTerm) => void,
): void {
  for (const text of listNameWords(person)) visitTerm({ kind: 'name', text });
  forEachBroadTerm(person, otherNames, visitTerm);
}

export function forEachBroadTerm(
  person: Person,
  otherNames: readonly string[],
  visitTerm: (term: BroadTerm) => void,
): void {
  for (const name of otherNames) {
    for (const text of splitAtSpaces(name)) visitTerm({ kind: 'otherName', text, name });
  }
  for (const event of person.events) forEachEventTerm(event, visitTerm);
  for (const family of person.familyAsSpouse) {
    for (const event of family.events) forEachEventTerm(event, visitTerm);
    const spouse = getSpouseInFamily(person, family);
    if (!spouse) continue;
    for (const text of splitAtSpaces(spouse.surname))
      visitTerm({ kind: 'spouseSurname', text, person, spouse });
  }
}

/** Returns the words of all parts of the primary name, those of `fullName` first. */
export function listNameWords({ fullName, nameDetails }: Person): string[] {
  const words = splitAtSpaces(fullName);
  return nameDetails ? words.concat(nameDetails.otherWords) : words;
}

/** Splits at spaces and underscores. A regular expression costs three times as much as a string. */
function splitAtSpaces(name: string): string[] {
  return name.split(name.includes('_') ? /[ _]/ : ' ');
}

function forEachEventTerm(event: GedEvent, visitTerm: (term: BroadTerm) => void): void {
  const { place } = event;
  const date = getEventDate(event);
  if (place !== null) visitTerm({ kind: 'place', text: place, event });
  if (!hasYear(date)) return;
  visitTerm({ kind: 'year', text: String(Math.abs(date.year)), event });
  if (date.qualifier === 'exact') return;
  const firstYear = getKeyYear(date.earliestKey);
  const lastYear = getKeyYear(date.latestKey);
  if (lastYear - firstYear > MAX_POSSIBLE_YEAR_SPAN) return;
  for (let year = firstYear; year <= lastYear; year++) {
    visitTerm({ kind: 'possibleYear', text: String(Math.abs(year)), event });
  }
}
