import { getBirthDate, getDeathDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getParents, getSpouses } from '../../model/relatives';
import type { PersonFingerprint } from './PersonFingerprint';

export function createFingerprint(tree: FamilyTree, person: Person): PersonFingerprint {
  const hasNamesake = tree.people.some(
    (other) => other !== person && other.fullName === person.fullName,
  );
  return {
    uids: [],
    fullName: person.fullName,
    givenName: person.givenName,
    surname: person.surname,
    sex: person.sex,
    birthDate: getBirthDate(person)?.raw ?? null,
    deathDate: getDeathDate(person)?.raw ?? null,
    parentNames: getParents(person).map((parent) => parent.fullName),
    spouseNames: getSpouses(person).map((spouse) => spouse.fullName),
    uniqueBy: hasNamesake ? null : 'name',
  };
}
