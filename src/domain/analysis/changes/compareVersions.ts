import type { Change, ChangedPerson, RelativeRole } from './Change';
import { compareEvents } from './compareEvents';
import { pairRemainingPeople, type Pairing } from './pairRemainingPeople';
import { scanChunks, type ChunkedFile } from '../../gedcom/scanChunks';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { getPartners, getSpouseInFamily } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { matchVersions } from '../matching/matchVersions';
import type { FileIdentities, RecordIdentity } from '../matching/readIdentities';
import { searchIndex } from '../search/searchIndex';

const BATCH_SIZE = 40;

export interface VersionComparison {
  /** In name order. */
  readonly added: readonly Person[];
  /** In name order. */
  readonly changed: readonly ChangedPerson[];
  /** In the order of the previous file. */
  readonly removed: readonly RecordIdentity[];
  readonly isSameTree: boolean;
}

/** Compares another file with `tree`. It reads that file chunk by chunk and never builds its tree. */
export function* compareVersions(
  previousFile: ChunkedFile,
  tree: FamilyTree,
): ChunkedTask<VersionComparison> {
  const match = yield* scaleProgress(matchVersions(previousFile, tree), 0, 0.7);
  const pairing = yield* scaleProgress(pairRemainingPeople(match), 0.7, 0.75);
  const changesByPerson = yield* scaleProgress(
    findChanges(previousFile, match.previous, pairing, tree),
    0.75,
    1,
  );

  const addedIndexes = new Set<number>();
  yield* scaleProgress(
    forEachInBatches(pairing.added, ({ index }) => addedIndexes.add(index)),
    1,
    1,
  );
  const { people: peopleInNameOrder } = yield* scaleProgress(searchIndex.load(tree), 1, 1);
  const added: Person[] = [];
  const changed: ChangedPerson[] = [];
  const listing = forEachInBatches(peopleInNameOrder, (person) => {
    const changes = changesByPerson.get(person);
    if (changes) changed.push({ person, changes });
    if (addedIndexes.has(person.index)) added.push(person);
  });
  yield* scaleProgress(listing, 1, 1);
  return { added, changed, removed: pairing.removed, isSameTree: match.isSameTree };
}

function* findChanges(
  previousFile: ChunkedFile,
  previous: FileIdentities,
  pairing: Pairing,
  tree: FamilyTree,
): ChunkedTask<Map<Person, Change[]>> {
  const changesByPerson = new Map<Person, Change[]>();
  let scannedPersonCount = 0;

  function findCurrentPerson(source: RecordIdentity | undefined): Person | undefined {
    const target = source && pairing.pairs.get(source);
    return target && tree.people[target.index];
  }

  function addChanges(person: Person, changes: readonly Change[]): void {
    if (changes.length > 0)
      changesByPerson.set(person, (changesByPerson.get(person) ?? []).concat(changes));
  }

  function comparePerson({ events }: Person): void {
    const source = previous.identities[scannedPersonCount++];
    const person = findCurrentPerson(source);
    if (!source || !person) return;
    addChanges(person, compareNamesAndRelatives(source, pairing));
    addChanges(person, compareEvents(events, person.events));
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
  return changesByPerson;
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
