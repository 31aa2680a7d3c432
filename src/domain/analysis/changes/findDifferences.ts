import type { Change, RelativeRole, RemovedPerson } from './Change';
import { compareEvents } from './compareEvents';
import type { Pairing } from './pairRemainingPeople';
import { getBirthDate, getDeathDate } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import {
  getChildren,
  getParents,
  getPartners,
  getSpouseInFamily,
  getSpouses,
} from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 40;

interface Differences {
  /** Keyed by people of the current tree. */
  readonly changesByPerson: ReadonlyMap<Person, readonly Change[]>;
  readonly removed: readonly RemovedPerson[];
}

export function* findDifferences(
  previousTree: FamilyTree,
  pairing: Pairing,
): ChunkedTask<Differences> {
  const changesByPerson = new Map<Person, Change[]>();
  const removed: RemovedPerson[] = [];

  function addChanges(person: Person, changes: readonly Change[]): void {
    if (changes.length > 0)
      changesByPerson.set(person, (changesByPerson.get(person) ?? []).concat(changes));
  }

  function comparePerson(before: Person): void {
    const after = pairing.getCounterpart(before);
    if (!after) {
      removed.push(createRemovedPerson(before));
      return;
    }
    if (before.fullName !== after.fullName) {
      addChanges(after, [{ kind: 'name', before: before.fullName, after: after.fullName }]);
    }
    addChanges(after, compareRelatives('parents', getParents(before), getParents(after), pairing));
    addChanges(after, compareRelatives('spouses', getSpouses(before), getSpouses(after), pairing));
    addChanges(
      after,
      compareRelatives('children', getChildren(before), getChildren(after), pairing),
    );
    addChanges(after, compareEvents(before.events, after.events));
  }

  function compareFamily(previousFamily: Family): void {
    const partners = getPartners(previousFamily).map(pairing.getCounterpart);
    if (!partners.every((partner) => partner !== undefined)) return;
    const changes = compareFamilyEvents(previousFamily, partners);
    for (const partner of partners) addChanges(partner, changes);
  }

  yield* scaleProgress(forEachInBatches(previousTree.people, comparePerson, BATCH_SIZE), 0, 0.8);
  yield* scaleProgress(forEachInBatches(previousTree.families, compareFamily, BATCH_SIZE), 0.8, 1);
  return { changesByPerson, removed };
}

function createRemovedPerson(person: Person): RemovedPerson {
  const { fullName, givenName, surname, sex } = person;
  return {
    fullName,
    givenName,
    surname,
    sex,
    birthDate: getBirthDate(person),
    deathDate: getDeathDate(person),
    relativeNames: {
      parents: listNames(getParents(person)),
      spouses: listNames(getSpouses(person)),
      children: listNames(getChildren(person)),
    },
  };
}

function listNames(people: readonly Person[]): string[] {
  return people.map((person) => person.fullName);
}

/** A renamed relative is still the same relative, and so is an unpaired one of the same name. */
function compareRelatives(
  kind: RelativeRole,
  before: readonly Person[],
  after: readonly Person[],
  { getCounterpart }: Pairing,
): Change[] {
  const isUnchanged =
    before.length === after.length &&
    before.every((relative, index) => getCounterpart(relative) === after[index]);
  if (isUnchanged) return [];

  const countsByName = new Map<string, number>();
  for (const { fullName } of after)
    countsByName.set(fullName, (countsByName.get(fullName) ?? 0) + 1);
  for (const relative of before) {
    const { fullName } = getCounterpart(relative) ?? relative;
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
