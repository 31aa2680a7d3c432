import { NavigationContext } from '@react-navigation/native';
import { startTransition, use, useCallback, useEffect, useEffectEvent, useState } from 'react';

import type { RunOptions } from '@/domain/task/runChunkedTask';
import { throttleProgress } from '@/domain/task/throttleProgress';

type TaskOutcome<Result> =
  | { readonly status: 'running'; readonly progress: number }
  | { readonly status: 'done'; readonly result: Result }
  | { readonly status: 'failed'; readonly error: unknown };

export type TaskState<Result> = TaskOutcome<Result> & { readonly retry: () => void };

type AsyncTask<Result> = (options: RunOptions) => Promise<Result>;

interface TaskRun<Result> {
  readonly runTask: AsyncTask<Result>;
  readonly outcome: TaskOutcome<Result>;
}

/**
 * Calls the memoised `runTask`. A new `runTask` or an unmount aborts the
 * previous task, and its outcome is never returned for the new one. The task of a screen that is
 * not focused is a background task.
 */
export function useAsyncTask<Result>(runTask: AsyncTask<Result>): TaskState<Result> {
  const [run, setRun] = useState<TaskRun<Result> | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const navigation = use(NavigationContext);
  const isScreenCovered = useEffectEvent(() => navigation?.isFocused() === false);

  useEffect(() => {
    const controller = new AbortController();

    function setOutcome(outcome: TaskOutcome<Result>): void {
      // A transition renders a large result in time slices.
      if (!controller.signal.aborted) startTransition(() => setRun({ runTask, outcome }));
    }

    const onProgress = throttleProgress((progress) => setOutcome({ status: 'running', progress }));
    runTask({ signal: controller.signal, onProgress, isBackground: () => isScreenCovered() }).then(
      (result) => setOutcome({ status: 'done', result }),
      (error: unknown) => setOutcome({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [runTask, retryCount]);

  const retry = useCallback(() => {
    setRun(null);
    setRetryCount((count) => count + 1);
  }, []);

  if (run?.runTask !== runTask) return { status: 'running', progress: 0, retry };
  return { ...run.outcome, retry };
}
