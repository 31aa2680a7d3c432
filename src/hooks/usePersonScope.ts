import { useCallback, useMemo, useState } from 'react';

import { EVERYONE, findScopeRoot, type PersonScope } from '@/domain/analysis/scope/PersonScope';
import { loadScopeMembers, type ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { defineTreeIndex, type TreeIndex } from '@/domain/task/TreeIndex';

import type { TaskState } from './useAsyncTask';
import { useHomePerson } from './useHomePerson';
import { useSearchTask } from './useSearchTask';

interface ScopeSelection {
  /** Everyone, while the chosen scope has no root, as after "This is me" is cleared. */
  readonly scope: PersonScope;
  readonly setScope: (scope: PersonScope) => void;
  /** For `useScopedTask`, or `useTreeIndex`. */
  readonly membersIndex: TreeIndex<ScopeMembers>;
}

/** Holds the scope of one screen, for a `ScopeChip`. */
export function usePersonScope(tree: FamilyTree, initialScope = EVERYONE): ScopeSelection {
  const homePerson = useHomePerson();
  const [chosenScope, setScope] = useState(initialScope);
  const scope = findScopeRoot(tree, chosenScope, homePerson) ? chosenScope : EVERYONE;
  const root = findScopeRoot(tree, scope, homePerson);
  const { kind } = scope;
  const membersIndex = useMemo(
    () => defineTreeIndex((indexedTree) => loadScopeMembers(indexedTree, kind, root)),
    [kind, root],
  );
  return { scope, setScope, membersIndex };
}

/** Like `useSearchTask`, for a memoised `createTask` that takes the members of a scope. */
export function useScopedTask<Result extends object>(
  tree: FamilyTree,
  membersIndex: TreeIndex<ScopeMembers>,
  createTask: (members: ScopeMembers) => ChunkedTask<Result>,
  isDebouncing = false,
): TaskState<Result> {
  const createScopedTask = useCallback(
    () => runWithMembers(membersIndex.load(tree), createTask),
    [tree, membersIndex, createTask],
  );
  return useSearchTask(createScopedTask, isDebouncing);
}

function* runWithMembers<Result>(
  membersTask: ChunkedTask<ScopeMembers>,
  createTask: (members: ScopeMembers) => ChunkedTask<Result>,
): ChunkedTask<Result> {
  const members = yield* scaleProgress(membersTask, 0, 0.1);
  return yield* scaleProgress(createTask(members), 0.1, 1);
}
