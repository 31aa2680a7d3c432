import type { GedEvent, Person } from '../../model/records';
import { getChildren, getParentLinks, getSpouses } from '../../model/relatives';

/** Returns a text that is equal for records with the same name, sex, events and relatives' names. */
export function createSignature(person: Person): string {
  const parts = [
    ...person.events.map(describeEvent),
    ...person.familyAsSpouse.flatMap((family) => family.events.map(describeEvent)),
    ...getParentLinks(person).map(({ parent, pedigree }) => `${pedigree} ${parent.fullName}`),
    ...getSpouses(person).map(({ fullName }) => `spouse ${fullName}`),
    ...getChildren(person).map(({ fullName }) => `child ${fullName}`),
  ];
  return [person.fullName, person.sex, ...parts.sort()].join('\n');
}

function describeEvent({ type, value, dateText, place }: GedEvent): string {
  return [type, value, dateText, place].join('|');
}
