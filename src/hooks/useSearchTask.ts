import { useState } from 'react';

import type { ChunkedTask } from '@/domain/task/ChunkedTask';

import { useChunkedTask, type TaskState } from './useChunkedTask';

/**
 * Like `useChunkedTask`, but returns the previous result until the new task ends or reports
 * progress, so that a list does not disappear between keystrokes.
 */
export function useSearchTask<Result extends object>(
  createTask: () => ChunkedTask<Result>,
): TaskState<Result> {
  const state = useChunkedTask(createTask);
  const [previousResult, setPreviousResult] = useState<Result | null>(null);
  if (state.status === 'done' && state.result !== previousResult) setPreviousResult(state.result);

  const isStarting = state.status === 'running' && state.progress === 0;
  if (!isStarting || previousResult === null) return state;
  return { status: 'done', result: previousResult, retry: state.retry };
}
