import { createFoldedName, hasCommonFullDate, hasCommonRelative, type Identity } from './Identity';
import { createIdentity } from './identityIndex';
import { getLifeDates } from './LifeBounds';
import type { PersonFingerprint } from './PersonFingerprint';
import { readUniqueUids } from './readUids';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getParents, getSpouses } from '../../model/relatives';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { isPlaceholderName } from '../../text/isPlaceholderName';
import { findNamesakes } from '../search/findNamesakes';
import { searchIndex } from '../search/searchIndex';

/** Bounds the time of one call. With more namesakes, the strongest overlap is assumed. */
const MAX_COMPARED_NAMESAKE_COUNT = 200;

export function createFingerprint(tree: FamilyTree, person: Person): PersonFingerprint {
  const { birthDate, deathDate, baptismDate, burialDate } = getLifeDates(person);
  return {
    uids: readUniqueUids(tree, person),
    fullName: person.fullName,
    givenName: person.givenName,
    surname: person.surname,
    sex: person.sex,
    birthDate: birthDate?.raw ?? null,
    deathDate: deathDate?.raw ?? null,
    baptismDate: baptismDate?.raw ?? null,
    burialDate: burialDate?.raw ?? null,
    parentNames: listKnownNames(getParents(person)),
    spouseNames: listKnownNames(getSpouses(person)),
    namesakeOverlap: findNamesakeOverlap(tree, person),
  };
}

function listKnownNames(people: readonly Person[]): string[] {
  return people.filter((person) => !isPlaceholderName(person)).map((person) => person.fullName);
}

function findNamesakeOverlap(
  tree: FamilyTree,
  person: Person,
): PersonFingerprint['namesakeOverlap'] {
  // The search index is built right after parsing, so this normally returns the cached value.
  const index = runTaskToCompletion(searchIndex.load(tree));
  const namesakes = findNamesakes(index, person);
  if (namesakes.length > MAX_COMPARED_NAMESAKE_COUNT) return 'date';
  const identity = createIdentityWithoutUids(person);
  const others = namesakes.map(createIdentityWithoutUids);
  if (others.some((other) => hasCommonFullDate(identity, other))) return 'date';
  return others.some((other) => hasCommonRelative(identity, other)) ? 'relative' : 'none';
}

/** UIDs do not tell namesakes apart in an export of another program. */
function createIdentityWithoutUids(person: Person): Identity {
  return createIdentity(person, [], createFoldedName);
}
