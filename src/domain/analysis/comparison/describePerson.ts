import { copyEventFacts, type EventFacts } from './EventFacts';
import { getBirthDate, getDeathDate, getPreferredEvent } from '../../model/events';
import type { GedDate } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';

export const RELATIVE_KINDS = ['parents', 'spouses', 'children'] as const;

export type RelativeKind = (typeof RELATIVE_KINDS)[number];

export const RELATIVE_GETTERS: Readonly<Record<RelativeKind, (person: Person) => Person[]>> = {
  parents: getParents,
  spouses: getSpouses,
  children: getChildren,
};

/** A copy of what tells a person from a namesake. It does not keep the person's tree in memory. */
export interface PersonSummary extends Pick<Person, 'fullName' | 'sex'> {
  readonly birthDate: GedDate | null;
  readonly deathDate: GedDate | null;
}

export interface PersonDescription
  extends PersonSummary, Readonly<Record<RelativeKind, readonly PersonSummary[]>> {
  readonly birth: EventFacts | null;
  readonly death: EventFacts | null;
}

export function summarizePerson(person: Person): PersonSummary {
  const { fullName, sex } = person;
  return { fullName, sex, birthDate: getBirthDate(person), deathDate: getDeathDate(person) };
}

export function describePerson(person: Person): PersonDescription {
  const birth = getPreferredEvent(person, 'BIRT');
  const death = getPreferredEvent(person, 'DEAT');
  return {
    ...summarizePerson(person),
    birth: birth && copyEventFacts(birth),
    death: death && copyEventFacts(death),
    parents: getParents(person).map(summarizePerson),
    spouses: getSpouses(person).map(summarizePerson),
    children: getChildren(person).map(summarizePerson),
  };
}
