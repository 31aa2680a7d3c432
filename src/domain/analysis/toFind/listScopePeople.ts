import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import type { ScopeKind } from '../scope/PersonScope';
import { selectMembers, type ScopeMembers } from '../scope/ScopeMembers';
import { nameOrderIndex } from '../surnames/surnameIndex';

/**
 * Returns `members` by name. A line of ancestors also gets its root, whose unknown parents are the
 * first ancestors to find.
 */
export function* listScopePeople(
  tree: FamilyTree,
  kind: ScopeKind,
  members: ScopeMembers,
): ChunkedTask<readonly Person[]> {
  const { people } = yield* scaleProgress(nameOrderIndex.load(tree), 0, 0.9);
  const memberList = yield* scaleProgress(selectMembers(people, members), 0.9, 1);
  const { root } = members;
  const isAncestorLine = kind === 'ancestors' || kind === 'myAncestors';
  return isAncestorLine && root && !members.has(root) ? [root].concat(memberList) : memberList;
}
