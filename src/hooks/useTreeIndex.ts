import { useCallback } from 'react';

import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { TreeIndex } from '@/domain/task/TreeIndex';

import type { TaskState } from './useAsyncTask';
import { useChunkedTask } from './useChunkedTask';

/** Loads `index` for `tree`. A cached value is returned on the first render. */
export function useTreeIndex<Value>(index: TreeIndex<Value>, tree: FamilyTree): TaskState<Value> {
  const state = useChunkedTask(useCallback(() => index.load(tree), [index, tree]));
  const result = index.getCached(tree);
  return result === null ? state : { status: 'done', result, retry: state.retry };
}
