import { useCallback } from 'react';

import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { runChunkedTask } from '@/domain/task/runChunkedTask';

import { useAsyncTask, type TaskState } from './useAsyncTask';

/** Runs the task of the memoised `createTask` until it ends, changes or is unmounted. */
export function useChunkedTask<Result>(createTask: () => ChunkedTask<Result>): TaskState<Result> {
  return useAsyncTask(
    useCallback((options) => runChunkedTask(createTask(), options), [createTask]),
  );
}
