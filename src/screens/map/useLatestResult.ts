import { useState } from 'react';

import type { TaskState } from '@/hooks/useAsyncTask';

/**
 * Returns the last result for as long as a new task runs, so that the map keeps its camera and its
 * pins. Returns null before the first result and after a failure.
 */
export function useLatestResult<Result extends object>(state: TaskState<Result>): Result | null {
  const [latestResult, setLatestResult] = useState<Result | null>(null);
  if (state.status !== 'done') return state.status === 'running' ? latestResult : null;
  if (state.result !== latestResult) setLatestResult(state.result);
  return state.result;
}
