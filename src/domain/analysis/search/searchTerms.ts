import { readRecordTexts, type TextLabel } from './recordTexts';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { createLineReader, readRecord } from '../../gedcom/readRecord';
import { getEventDate, isGenericEventType } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { getKeyYear, hasYear } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';

/** A date whose bounds are further apart matches only its written year. */
const MAX_POSSIBLE_YEAR_SPAN = 10;

/** A term that the parsed model holds, and that the name search does not cover. */
type ModelTerm = { readonly text: string } & (
  | { readonly kind: 'otherName'; readonly name: string }
  | { readonly kind: 'spouseSurname'; readonly person: Person; readonly spouse: Person }
  | { readonly kind: 'year' | 'possibleYear' | 'place' | 'fact'; readonly event: GedEvent }
);

/** One word, year or text by which the broader search finds a person, with its origin. */
export type SearchTerm =
  | ModelTerm
  | { readonly kind: 'name' | 'userNote'; readonly text: string }
  | { readonly kind: 'note' | 'detail'; readonly text: string; readonly label: TextLabel };

export type SearchTermKind = SearchTerm['kind'];

export interface TermSources {
  readonly tree: FamilyTree;
  readonly person: Person;
  readonly otherNames: readonly string[];
  readonly userNote: string | undefined;
}

/** Visits all the terms of one person. It reads their record and those of their families. */
export function forEachSearchTerm(
  { tree, person, otherNames, userNote }: TermSources,
  visitTerm: (term: SearchTerm) => void,
): void {
  for (const text of listNameWords(person)) visitTerm({ kind: 'name', text });
  forEachModelTerm(person, otherNames, visitTerm);
  if (userNote !== undefined) visitTerm({ kind: 'userNote', text: userNote });
  for (const record of [person, ...person.familyAsSpouse]) {
    for (const { label, value, pointer } of readRecordTexts(createLineReader(tree, record))) {
      const sharedNote = pointer === null ? undefined : tree.supportingRecordsByXref.get(pointer);
      if (pointer !== null && !sharedNote) continue;
      const text = convertToPlainText(sharedNote ? readRecord(tree, sharedNote).value : value);
      visitTerm({ kind: getTextKind(label), text, label });
    }
  }
}

export function getTextKind(label: TextLabel): 'note' | 'detail' {
  return label === 'note' ? 'note' : 'detail';
}

export function forEachModelTerm(
  person: Person,
  otherNames: readonly string[],
  visitTerm: (term: ModelTerm) => void,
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

/** Returns the words of all parts of the primary name. */
export function listNameWords({ fullName, nameDetails }: Person): string[] {
  const words = splitAtSpaces(fullName);
  return nameDetails ? words.concat(nameDetails.otherWords) : words;
}

/** Splits at spaces and underscores. A regular expression costs three times as much as a string. */
function splitAtSpaces(name: string): string[] {
  return name.split(name.includes('_') ? /[ _]/ : ' ');
}

function forEachEventTerm(event: GedEvent, visitTerm: (term: ModelTerm) => void): void {
  const { place, value, typeDescription } = event;
  const date = getEventDate(event);
  if (place !== null) visitTerm({ kind: 'place', text: place, event });
  if (value !== null) visitTerm({ kind: 'fact', text: value, event });
  if (typeDescription !== null && isGenericEventType(event.type)) {
    visitTerm({ kind: 'fact', text: typeDescription, event });
  }
  if (!hasYear(date)) return;
  visitTerm({ kind: 'year', text: String(date.year), event });
  if (date.qualifier === 'exact') return;
  const firstYear = getKeyYear(date.earliestKey);
  const lastYear = getKeyYear(date.latestKey);
  if (lastYear - firstYear > MAX_POSSIBLE_YEAR_SPAN) return;
  for (let year = firstYear; year <= lastYear; year++) {
    visitTerm({ kind: 'possibleYear', text: String(year), event });
  }
}
