import type { ChunkedTask } from './ChunkedTask';

export const TIME_SLICE_MS = 8;
/** Leaves two time slices, for two concurrent tasks, before a timer is 50 ms late. */
const MAX_TIME_WITHOUT_TIMERS_MS = 32;

/** Every timer that was due at this time has fired. It is shared, since any task can block timers. */
let timersFiredUntilMs = 0;

/** The options of the tasks that have started and not yet ended. */
const activeRuns = new Set<RunOptions>();

export class TaskAbortedError extends Error {
  constructor() {
    super('The task was aborted through its AbortSignal');
    this.name = 'TaskAbortedError';
  }
}

export interface RunOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: number) => void;
  /** While it returns true, the task is paused whenever a foreground task is running. */
  readonly isBackground?: () => boolean;
}

/**
 * Runs `task` in slices of about `TIME_SLICE_MS`, yielding to the event loop between them.
 * Rejects with `TaskAbortedError` once `signal` is aborted.
 */
export async function runChunkedTask<Result>(
  task: ChunkedTask<Result>,
  options: RunOptions = {},
): Promise<Result> {
  // A copy, because concurrent tasks can share their options.
  const run = { ...options };
  activeRuns.add(run);
  try {
    while (!run.signal?.aborted) {
      if (isForeground(run) || ![...activeRuns].some(isForeground)) {
        const step = runTimeSlice(task);
        if (step.done) return step.value;
        run.onProgress?.(step.value);
      }
      await yieldToEventLoop();
    }
    throw new TaskAbortedError();
  } finally {
    activeRuns.delete(run);
  }
}

function isForeground({ signal, isBackground }: RunOptions): boolean {
  return !signal?.aborted && !isBackground?.();
}

/** Lets input, renders and timers run between two time slices. */
export async function yieldToEventLoop(): Promise<void> {
  await waitForOverdueTimers();
  await waitForIdleCallback();
}

/**
 * On iOS, timers fire from the run loop, to which the scheduler returns only when its queue is
 * empty: an unbroken chain of idle callbacks blocks them. Where timers fire between the slices,
 * as on Android, they are rarely overdue.
 */
async function waitForOverdueTimers(): Promise<void> {
  const nowMs = performance.now();
  const nextTimer = new Promise((resolve) => setTimeout(resolve, 0)).then(() => {
    timersFiredUntilMs = nowMs;
  });
  if (nowMs - timersFiredUntilMs >= MAX_TIME_WITHOUT_TIMERS_MS) await nextTimer;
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
