import { useEffect, useState } from 'react';

import type { ChunkedTask } from '@/domain/task/ChunkedTask';

import { useChunkedTask, type TaskState } from './useChunkedTask';

const PREVIOUS_RESULT_TIMEOUT_MS = 500;

/**
 * Like `useChunkedTask`, but returns the previous result for up to `PREVIOUS_RESULT_TIMEOUT_MS`
 * while a new task runs, so that a list does not disappear between keystrokes.
 */
export function useSearchTask<Result extends object>(
  createTask: () => ChunkedTask<Result>,
): TaskState<Result> {
  const state = useChunkedTask(createTask);
  const [previousResult, setPreviousResult] = useState<Result | null>(null);
  if (state.status === 'done' && state.result !== previousResult) setPreviousResult(state.result);
  const isRunning = state.status === 'running';

  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setPreviousResult(null), PREVIOUS_RESULT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);

  if (!isRunning || previousResult === null) return state;
  return { status: 'done', result: previousResult, retry: state.retry };
}
