import { useCallback } from 'react';

import type { Anniversary } from '@/domain/analysis/anniversaries/Anniversary';
import { findTodayAnniversaries } from '@/domain/analysis/anniversaries/findAnniversaries';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import type { TaskState } from './useAsyncTask';
import { usePersonScope, useScopedTask } from './usePersonScope';
import { useTodayKey } from './useTodayKey';

/** Finds everyone's anniversaries of the local date. */
export function useTodayAnniversaries(tree: FamilyTree): TaskState<Anniversary[]> {
  const todayKey = useTodayKey();
  return useScopedTask(
    tree,
    usePersonScope(tree).membersIndex,
    useCallback(
      (members: ScopeMembers) => findTodayAnniversaries(tree, members, todayKey),
      [tree, todayKey],
    ),
  );
}
