import { createMaskedName, normalizeName, type MaskedName } from './MaskedName';
import { memoize } from '../../memoize';
import { getPreferredEvent, getEventDate } from '../../model/events';
import { hasYear, type DateWithYear } from '../../model/GedDate';
import { getGenerationNumeral } from '../../model/names';
import { getMainParents } from '../../model/parents';
import type { Family, GedEvent, Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';
import { isPlaceholderText } from '../../text/isPlaceholderText';
import { splitPlaceParts } from '../../text/placeNames';

/** Bounds the cost of comparing two people who have thousands of children. */
const MAX_COMPARED_RELATIVE_COUNT = 20;

/** Other events, such as ordinances, may be dated centuries after the life. */
const VITAL_EVENT_TYPES: ReadonlySet<string> = new Set([
  'BIRT',
  'CHR',
  'BAPM',
  'MARR',
  'DEAT',
  'BURI',
]);

export interface RelativeProfile {
  readonly person: Person;
  /** Null when missing or a placeholder. */
  readonly givenName: MaskedName | null;
  readonly surname: MaskedName | null;
  readonly birthDate: DateWithYear | null;
}

/** The facts of a person that are compared, extracted once however many pairs they are in. */
export interface PersonProfile {
  readonly person: Person;
  readonly birthDate: DateWithYear | null;
  readonly deathDate: DateWithYear | null;
  /** The normalised first part of the place; empty when unknown. */
  readonly birthPlace: string;
  readonly deathPlace: string;
  /** The year of an event of the person, else of their marriage, else of a close relative. */
  readonly eraYear: number | null;
  readonly generationNumeral: string | null;
  readonly parentFamily: Family | null;
  readonly father: RelativeProfile | null;
  readonly mother: RelativeProfile | null;
  readonly parents: readonly Person[];
  readonly spouses: readonly RelativeProfile[];
  readonly children: readonly RelativeProfile[];
}

/** Returns a function that builds profiles and caches them. */
export function createProfileReader(): (person: Person) => PersonProfile {
  const getPlaceKey = memoize((place: string | null) =>
    normalizeName(splitPlaceParts(place)[0] ?? ''),
  );
  const getNamePart = memoize((namePart: string) =>
    isPlaceholderText(namePart) ? null : createMaskedName(namePart),
  );
  const getRelativeProfile = memoize((person: Person): RelativeProfile => ({
    person,
    givenName: getNamePart(person.givenName),
    surname: getNamePart(person.surname),
    birthDate: getDateWithYear(getPreferredEvent(person, 'BIRT')),
  }));

  return memoize((person: Person): PersonProfile => {
    const birth = getPreferredEvent(person, 'BIRT');
    const death = getPreferredEvent(person, 'DEAT');
    const { father, mother } = getMainParents(person);
    const parents = getParents(person);
    const spouses = getSpouses(person).slice(0, MAX_COMPARED_RELATIVE_COUNT);
    const children = getChildren(person).slice(0, MAX_COMPARED_RELATIVE_COUNT);
    return {
      person,
      birthDate: getDateWithYear(birth),
      deathDate: getDateWithYear(death),
      birthPlace: getPlaceKey(birth?.place ?? null),
      deathPlace: getPlaceKey(death?.place ?? null),
      eraYear:
        findFirstYear([person]) ??
        findFirstYear([...person.familyAsSpouse, ...spouses, ...parents, ...children]),
      generationNumeral: getGenerationNumeral(person),
      parentFamily: (father ?? mother ?? person.familyAsChild[0])?.family ?? null,
      father: father && getRelativeProfile(father.parent),
      mother: mother && getRelativeProfile(mother.parent),
      parents,
      spouses: spouses.map(getRelativeProfile),
      children: children.map(getRelativeProfile),
    };
  });
}

function getDateWithYear(event: GedEvent | null): DateWithYear | null {
  const date = getEventDate(event);
  return hasYear(date) ? date : null;
}

function findFirstYear(owners: readonly (Person | Family)[]): number | null {
  for (const { events } of owners) {
    for (const event of events) {
      const date = VITAL_EVENT_TYPES.has(event.type) ? getDateWithYear(event) : null;
      if (date) return date.year;
    }
  }
  return null;
}
