import { createFoldedName, type FoldedName, type Identity } from './Identity';
import { createLifeBounds, getLifeDates } from './LifeBounds';
import { readUids, type OwnedUids } from './readUids';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getParents, getSpouses } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { appendToGroup } from '../appendToGroup';

const BATCH_SIZE = 200;
const NO_UIDS: readonly string[] = [];

/** The `owner` is a person of a tree, or the stored fingerprint of one. */
export interface OwnedIdentity<Owner> extends Identity {
  readonly owner: Owner;
}

/** One side of a match. It holds no identities, since most are needed only briefly or never. */
export interface IdentityIndex<Owner> {
  readonly uidEntries: readonly OwnedUids<Owner>[];
  readonly ownersByNameKey: ReadonlyMap<string, readonly Owner[]>;
  readonly getIdentity: (owner: Owner) => OwnedIdentity<Owner>;
}

interface TreeIdentityIndex extends IdentityIndex<Person> {
  readonly getName: (person: Person) => FoldedName;
}

export const identityIndex = defineTreeIndex(buildIdentityIndex);

export function createIdentity(
  person: Person,
  uids: readonly string[],
  getName: (person: Person) => FoldedName,
): OwnedIdentity<Person> {
  const { nameKey, isPlaceholder } = getName(person);
  const bounds = createLifeBounds(getLifeDates(person));
  return {
    owner: person,
    uids,
    nameKey,
    isPlaceholder,
    sex: person.sex,
    earliestBirthKey: bounds.earliestBirthKey,
    latestBirthKey: bounds.latestBirthKey,
    earliestDeathKey: bounds.earliestDeathKey,
    latestDeathKey: bounds.latestDeathKey,
    parents: getParents(person).map(getName),
    spouses: getSpouses(person).map(getName),
  };
}

function* buildIdentityIndex(tree: FamilyTree): ChunkedTask<TreeIdentityIndex> {
  const names = new Array<FoldedName | undefined>(tree.people.length);
  const getName = (person: Person): FoldedName =>
    (names[person.index] ??= createFoldedName(person));

  const ownersByNameKey = new Map<string, Person[]>();
  const grouping = forEachInBatches(
    tree.people,
    (person) => appendToGroup(ownersByNameKey, getName(person).nameKey, person),
    BATCH_SIZE,
  );
  yield* scaleProgress(grouping, 0, 0.6);

  const uidEntries = yield* scaleProgress(readUids(tree), 0.6, 0.95);
  const uidsByPersonIndex = new Array<readonly string[] | undefined>(tree.people.length);
  const uidIndexing = forEachInBatches(uidEntries, ({ owner, uids }) => {
    uidsByPersonIndex[owner.index] = uids;
  });
  yield* scaleProgress(uidIndexing, 0.95, 1);
  return {
    uidEntries,
    ownersByNameKey,
    getName,
    getIdentity: (person) =>
      createIdentity(person, uidsByPersonIndex[person.index] ?? NO_UIDS, getName),
  };
}
