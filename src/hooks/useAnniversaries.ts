import { useCallback } from 'react';

import {
  findNextAnniversaries,
  type Anniversaries,
} from '@/domain/analysis/anniversaries/findNextAnniversaries';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import type { TaskState } from './useAsyncTask';
import { useChunkedTask } from './useChunkedTask';
import { useTodayKey } from './useTodayKey';

/** Finds the anniversaries of the local date, or the next ones when it has none. */
export function useAnniversaries(tree: FamilyTree): TaskState<Anniversaries | null> {
  const todayKey = useTodayKey();
  return useChunkedTask(useCallback(() => findNextAnniversaries(tree, todayKey), [tree, todayKey]));
}
