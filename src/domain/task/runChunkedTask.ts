import type { ChunkedTask } from './ChunkedTask';

const TIME_SLICE_MS = 8;

export class TaskAbortedError extends Error {
  constructor() {
    super('The task was aborted through its AbortSignal');
    this.name = 'TaskAbortedError';
  }
}

export interface RunOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: number) => void;
}

/**
 * Runs `task` in slices of about `TIME_SLICE_MS`, yielding to the event loop between them.
 * Rejects with `TaskAbortedError` once `signal` is aborted.
 */
export async function runChunkedTask<Result>(
  task: ChunkedTask<Result>,
  { signal, onProgress }: RunOptions = {},
): Promise<Result> {
  while (!signal?.aborted) {
    const step = runTimeSlice(task);
    if (step.done) return step.value;
    onProgress?.(step.value);
    await waitForIdleCallback();
  }
  throw new TaskAbortedError();
}

/**
 * React Native runs an idle callback as soon as no input or render is pending. It would fire a
 * timer only on the next frame, and then ahead of pending renders.
 */
function waitForIdleCallback(): Promise<unknown> {
  return new Promise((resolve) => requestIdleCallback(resolve));
}

function runTimeSlice<Result>(task: ChunkedTask<Result>): IteratorResult<number, Result> {
  const deadline = performance.now() + TIME_SLICE_MS;
  let step = task.next();
  while (!step.done && performance.now() < deadline) step = task.next();
  return step;
}
