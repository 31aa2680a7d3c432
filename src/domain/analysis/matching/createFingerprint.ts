import { createComparableName, isConfirmedNamesake, type Identity } from './Identity';
import type { PersonFingerprint } from './PersonFingerprint';
import { createLineReader } from '../../gedcom/readRecord';
import { readUids } from '../../gedcom/readUids';
import { getBirthDate, getDeathDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getParents, getSpouses } from '../../model/relatives';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { searchIndex } from '../search/searchIndex';
import { isPlaceholderName } from '../text/isPlaceholderName';

/** Bounds the time of one call. A person with more namesakes counts as ambiguous. */
const MAX_COMPARED_NAMESAKE_COUNT = 200;

export function createFingerprint(tree: FamilyTree, person: Person): PersonFingerprint {
  return {
    uids: readUids(createLineReader(tree, person)),
    fullName: person.fullName,
    givenName: person.givenName,
    surname: person.surname,
    sex: person.sex,
    birthDate: getBirthDate(person)?.raw ?? null,
    deathDate: getDeathDate(person)?.raw ?? null,
    parentNames: listKnownNames(getParents(person)),
    spouseNames: listKnownNames(getSpouses(person)),
    isAmbiguous: hasConfirmedNamesake(tree, person),
  };
}

function listKnownNames(people: readonly Person[]): string[] {
  return people.filter((person) => !isPlaceholderName(person)).map((person) => person.fullName);
}

function hasConfirmedNamesake(tree: FamilyTree, person: Person): boolean {
  // The search index is built right after parsing, so this normally returns the cached value.
  const { people, keys } = runTaskToCompletion(searchIndex.load(tree));
  const identity = createIdentity(person);
  let namesakeCount = 0;
  let index = keys.indexOf(identity.nameKey);
  while (index >= 0) {
    const other = people[index];
    if (other && other !== person) {
      namesakeCount += 1;
      if (namesakeCount > MAX_COMPARED_NAMESAKE_COUNT) return true;
      if (isConfirmedNamesake(identity, createIdentity(other))) return true;
    }
    index = keys.indexOf(identity.nameKey, index + 1);
  }
  return false;
}

/** The UIDs are omitted: they do not tell namesakes apart in an export of another program. */
function createIdentity(person: Person): Identity {
  return {
    ...createComparableName(person),
    uids: [],
    sex: person.sex,
    birthDate: getBirthDate(person),
    deathDate: getDeathDate(person),
    parents: getParents(person).map(createComparableName),
    spouses: getSpouses(person).map(createComparableName),
  };
}
