import { forEachLineParent, measureGenerations } from './measureGenerations';
import type { ScopeKind } from './PersonScope';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, GedEvent, Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { forEachDescentChild } from '../lineage/descent';
import { getHomeRelationshipIndex } from '../relationship/homeRelationshipIndex';

export interface ScopeMembers {
  readonly isEveryone: boolean;
  /** The person from whom closeness is measured. They are a member of Everyone only. */
  readonly root: Person | null;
  /** It takes constant time. */
  readonly has: (person: Person) => boolean;
  /** A family is in the scope if either partner is. */
  readonly hasRecord: (record: Person | Family) => boolean;
  /** Tests the event's owner with `hasRecord`. */
  readonly hasEvent: (event: GedEvent) => boolean;
  /**
   * Returns a getter of a member's number of links from `root`, which is `Infinity` for someone
   * unrelated or without a `root`. It is a task, because Everyone waits for the relationship index.
   */
  readonly loadDistances: () => ChunkedTask<GetDistance>;
}

export type GetDistance = (person: Person) => number;

/** `root` is the result of `findScopeRoot`. Without one, every scope holds everyone. */
export function* loadScopeMembers(
  tree: FamilyTree,
  kind: ScopeKind,
  root: Person | null,
): ChunkedTask<ScopeMembers> {
  if (kind === 'everyone' || root === null) return createEveryoneMembers(tree, root);
  if (kind === 'bloodRelatives') {
    const { isBloodRelative, getBloodDistance } = yield* getHomeRelationshipIndex(root.index).load(
      tree,
    );
    const has = (person: Person): boolean => person !== root && isBloodRelative(person);
    return createMembers(root, has, getBloodDistance);
  }
  const forEachRelative = kind === 'descendants' ? forEachDescentChild : forEachLineParent;
  const generations = yield* measureGenerations(tree.people.length, root, forEachRelative);
  return createMembers(
    root,
    (person) => generations[person.index] !== 0,
    (person) => (person === root ? 0 : generations[person.index] || Infinity),
  );
}

/** Returns the members among `people`, in the same order. */
export function* selectMembers(
  people: readonly Person[],
  members: ScopeMembers,
): ChunkedTask<readonly Person[]> {
  return members.isEveryone ? people : yield* filterInBatches(people, members.has);
}

export function createEveryoneMembers(tree: FamilyTree, root: Person | null = null): ScopeMembers {
  return {
    isEveryone: true,
    root,
    has: () => true,
    hasRecord: () => true,
    hasEvent: () => true,
    *loadDistances() {
      if (root === null) return () => Infinity;
      return (yield* getHomeRelationshipIndex(root.index).load(tree)).getDistance;
    },
  };
}

function createMembers(
  root: Person,
  has: ScopeMembers['has'],
  getDistance: GetDistance,
): ScopeMembers {
  function hasRecord(record: Person | Family): boolean {
    if (record.kind === 'person') return has(record);
    const { husband, wife } = record;
    return (husband !== null && has(husband)) || (wife !== null && has(wife));
  }
  return {
    isEveryone: false,
    root,
    has,
    hasRecord,
    hasEvent: (event) => hasRecord(event.owner),
    *loadDistances() {
      return getDistance;
    },
  };
}
