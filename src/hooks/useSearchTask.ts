import { useEffect, useState } from 'react';

import type { ChunkedTask } from '@/domain/task/ChunkedTask';

import type { TaskState } from './useAsyncTask';
import { useChunkedTask } from './useChunkedTask';

const PREVIOUS_RESULT_TIMEOUT_MS = 500;

/**
 * Like `useChunkedTask`, but returns the previous result for up to `PREVIOUS_RESULT_TIMEOUT_MS`
 * while a new task runs, so that a list does not disappear between keystrokes. It also returns
 * the previous result while `isDebouncing`, so that the task can run during the debounce interval.
 */
export function useSearchTask<Result extends object>(
  createTask: () => ChunkedTask<Result>,
  isDebouncing = false,
): TaskState<Result> {
  const state = useChunkedTask(createTask);
  const [previousResult, setPreviousResult] = useState<Result | null>(null);
  if (!isDebouncing && state.status === 'done' && state.result !== previousResult) {
    setPreviousResult(state.result);
  }
  const isWaitingForTask = !isDebouncing && state.status === 'running';

  useEffect(() => {
    if (!isWaitingForTask) return;
    const timer = setTimeout(() => setPreviousResult(null), PREVIOUS_RESULT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaitingForTask]);

  if (previousResult === null || !(isDebouncing || isWaitingForTask)) return state;
  return { status: 'done', result: previousResult, retry: state.retry };
}
