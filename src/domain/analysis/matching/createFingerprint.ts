import { compareWithNamesakes } from './compareWithNamesakes';
import { listCloseRelatives, listIndirectRelatives } from './Identity';
import { getLifeBounds } from './LifeBounds';
import { matchByFacts } from './matchByFacts';
import { describeUnchangedRecord } from './matchUnchangedRecord';
import { getNamesakes, namesakeIndex } from './namesakeIndex';
import type { PersonFingerprint, RelativeFingerprint } from './PersonFingerprint';
import { getUniqueUids, uidIndex } from './uidIndex';
import { getBirthDate, getDeathDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { hasYear } from '../../model/GedDate';
import type { Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { isPlaceholderName } from '../../text/isPlaceholderName';

const MAX_PARENT_COUNT = 4;
const MAX_SPOUSE_COUNT = 4;
const MAX_RELATIVE_COUNT = 10;
/** Indirect relatives fill the list up to this length. */
const MIN_RELATIVE_COUNT = 6;

/** Builds the tree's indexes unless `createFingerprints` or a match has, which blocks the caller. */
export function createFingerprint(tree: FamilyTree, person: Person): PersonFingerprint {
  const uids = runTaskToCompletion(uidIndex.load(tree));
  const birthDate = getBirthDate(person);
  const deathDate = getDeathDate(person);
  const { startDate, endDate } = getLifeBounds(person);
  const [relativeUid] = listCloseRelatives(person).flatMap((other) => getUniqueUids(uids, other));
  const facts: PersonFingerprint = {
    uids: getUniqueUids(uids, person),
    fullName: person.fullName,
    givenName: person.givenName,
    surname: person.surname,
    sex: person.sex,
    birthDate: birthDate?.raw ?? null,
    deathDate: deathDate?.raw ?? null,
    baptismDate: hasYear(birthDate) ? null : (startDate?.raw ?? null),
    burialDate: hasYear(deathDate) ? null : (endDate?.raw ?? null),
    parentNames: selectNamed(getParents(person), MAX_PARENT_COUNT).map(({ fullName }) => fullName),
    spouseNames: selectNamed(getSpouses(person), MAX_SPOUSE_COUNT).map(({ fullName }) => fullName),
    namesakeOverlap: 'none',
    relatives: listRelatives(person),
    ...(relativeUid && { relativeUid }),
  };

  const index = runTaskToCompletion(namesakeIndex.load(tree));
  const fingerprint = { ...facts, ...compareWithNamesakes(index, person, facts) };
  const namesakes = getNamesakes(index, index.nameKeys[person.index]);
  if (matchByFacts(fingerprint, namesakes) === person) return fingerprint;
  const unchangedRecord = describeUnchangedRecord(tree, index, person);
  return unchangedRecord ? { ...fingerprint, unchangedRecord } : fingerprint;
}

function listRelatives(person: Person): RelativeFingerprint[] {
  const relatives: RelativeFingerprint[] = [];
  function addRelatives(role: RelativeFingerprint['role'], people: Person[], count: number): void {
    for (const relative of selectNamed(people, count)) {
      const { startDate, endDate } = getLifeBounds(relative);
      relatives.push({
        role,
        fullName: relative.fullName,
        ...(startDate && { birthDate: startDate.raw }),
        ...(endDate && { deathDate: endDate.raw }),
      });
    }
  }
  addRelatives('parent', getParents(person), MAX_PARENT_COUNT);
  addRelatives('spouse', getSpouses(person), MAX_SPOUSE_COUNT);
  addRelatives('child', getChildren(person), MAX_RELATIVE_COUNT - relatives.length);
  if (relatives.length < MIN_RELATIVE_COUNT) {
    addRelatives('indirect', listIndirectRelatives(person), MIN_RELATIVE_COUNT - relatives.length);
  }
  return relatives;
}

function selectNamed(people: readonly Person[], maxCount: number): Person[] {
  return people.filter((person) => !isPlaceholderName(person)).slice(0, maxCount);
}
