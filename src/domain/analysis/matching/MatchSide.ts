import { createIdentity, createProfile, type PersonIdentity, type Profile } from './Identity';
import { namesakeIndex, type NamesakeIndex } from './namesakeIndex';
import { uidIndex, type UidIndex } from './uidIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** One tree in one run of the matcher. The identities are created on first use. */
export interface MatchSide {
  readonly tree: FamilyTree;
  readonly namesakes: NamesakeIndex;
  readonly uids: UidIndex;
  readonly getIdentity: (person: Person) => PersonIdentity;
  readonly getProfile: (person: Person) => Profile<PersonIdentity>;
  /** Returns the same person in the other tree, once that is known. */
  readonly getCounterpart: (person: Person) => Person | undefined;
}

export function* createMatchSide(tree: FamilyTree): ChunkedTask<MatchSide> {
  const namesakes = yield* scaleProgress(namesakeIndex.load(tree), 0, 0.7);
  const uids = yield* scaleProgress(uidIndex.load(tree), 0.7, 1);
  // On Hermes, reading a hole of an array is several times slower than reading null.
  const identities = new Array<PersonIdentity | null>(tree.people.length).fill(null);
  const getIdentity = (person: Person): PersonIdentity =>
    (identities[person.index] ??= createIdentity(person));
  return {
    tree,
    namesakes,
    uids,
    getIdentity,
    getProfile: (person) => createProfile(person, getIdentity),
    getCounterpart: (person) => identities[person.index]?.counterpart?.person,
  };
}
