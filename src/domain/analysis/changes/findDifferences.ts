import type { Change, RelativeRole, RemovedPerson } from './Change';
import { compareEvents } from './compareEvents';
import type { Pairing } from './pairRemainingPeople';
import { scanChunks, type ChunkedFile } from '../../gedcom/scanChunks';
import { getBirthDate, getDeathDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { getPartners, getSpouseInFamily } from '../../model/relatives';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';
import type { FileIdentities, RecordIdentity } from '../matching/readIdentities';

const BATCH_SIZE = 40;

interface Differences {
  /** Keyed by people of the current tree. */
  readonly changesByPerson: ReadonlyMap<Person, readonly Change[]>;
  readonly removed: readonly RemovedPerson[];
}

/** Scans `previousFile` a second time, because its identities hold no events. */
export function* findDifferences(
  previousFile: ChunkedFile,
  previous: FileIdentities,
  pairing: Pairing,
  tree: FamilyTree,
): ChunkedTask<Differences> {
  const changesByPerson = new Map<Person, Change[]>();
  const removed: RemovedPerson[] = [];
  let scannedPersonCount = 0;

  function findCurrentPerson(source: RecordIdentity | undefined): Person | undefined {
    const target = source && pairing.pairs.get(source);
    return target && tree.people[target.index];
  }

  function addChanges(person: Person, changes: readonly Change[]): void {
    if (changes.length > 0)
      changesByPerson.set(person, (changesByPerson.get(person) ?? []).concat(changes));
  }

  function comparePerson(previousPerson: Person): void {
    const source = previous.identities[scannedPersonCount++];
    if (!source) return;
    const person = findCurrentPerson(source);
    if (person) {
      addChanges(person, compareNamesAndRelatives(source, pairing));
      addChanges(person, compareEvents(previousPerson.events, person.events));
    } else {
      removed.push(createRemovedPerson(previousPerson, source));
    }
  }

  function compareFamily(previousFamily: Family): void {
    const partners = getPartners(previousFamily).map(({ xref }) =>
      findCurrentPerson(previous.identitiesByXref.get(xref)),
    );
    if (!partners.every((partner) => partner !== undefined)) return;
    const changes = compareFamilyEvents(previousFamily, partners);
    for (const partner of partners) addChanges(partner, changes);
  }

  yield* scanChunks(previousFile, function* compareChunk({ people, families }) {
    yield* forEachInBatches(people, comparePerson, BATCH_SIZE);
    yield* forEachInBatches(families, compareFamily, BATCH_SIZE);
  });
  return { changesByPerson, removed };
}

function createRemovedPerson(person: Person, identity: RecordIdentity): RemovedPerson {
  const { fullName, givenName, surname, sex } = person;
  const listNames = (role: RelativeRole): string[] =>
    identity[role].map((relative) => relative.fullName);
  return {
    fullName,
    givenName,
    surname,
    sex,
    birthDate: getBirthDate(person),
    deathDate: getDeathDate(person),
    relativeNames: {
      parents: listNames('parents'),
      spouses: listNames('spouses'),
      children: listNames('children'),
    },
  };
}

function compareNamesAndRelatives(source: RecordIdentity, { pairs }: Pairing): Change[] {
  const target = pairs.get(source);
  if (!target) return [];
  const nameChanges: Change[] =
    source.fullName === target.fullName
      ? []
      : [{ kind: 'name', before: source.fullName, after: target.fullName }];
  return nameChanges.concat(
    compareRelatives('parents', source.parents, target.parents, pairs),
    compareRelatives('spouses', source.spouses, target.spouses, pairs),
    compareRelatives('children', source.children, target.children, pairs),
  );
}

/** A renamed relative is still the same relative, and so is an unpaired one of the same name. */
function compareRelatives(
  kind: RelativeRole,
  before: readonly RecordIdentity[],
  after: readonly RecordIdentity[],
  pairs: Pairing['pairs'],
): Change[] {
  const isUnchanged =
    before.length === after.length &&
    before.every((relative, index) => pairs.get(relative) === after[index]);
  if (isUnchanged) return [];

  const countsByName = new Map<string, number>();
  for (const { fullName } of after)
    countsByName.set(fullName, (countsByName.get(fullName) ?? 0) + 1);
  for (const relative of before) {
    const { fullName } = pairs.get(relative) ?? relative;
    countsByName.set(fullName, (countsByName.get(fullName) ?? 0) - 1);
  }
  return [...countsByName].flatMap(([name, addedCount]) => {
    const change =
      addedCount > 0 ? { kind, before: null, after: name } : { kind, before: name, after: null };
    return Array.from({ length: Math.abs(addedCount) }, () => change);
  });
}

/** A couple that married twice has two families; the one that differs least is the counterpart. */
function compareFamilyEvents(previousFamily: Family, partners: readonly Person[]): Change[] {
  const [partner, spouse = null] = partners;
  if (!partner) return [];
  const comparisons = partner.familyAsSpouse
    .filter((family) => getSpouseInFamily(partner, family) === spouse)
    .map((family) => compareEvents(previousFamily.events, family.events));
  return comparisons.sort((first, second) => first.length - second.length)[0] ?? [];
}
