import { TaskAbortedError, TIME_SLICE_MS, yieldToEventLoop } from '@/domain/task/runChunkedTask';

/**
 * Awaits `visitItem` for each item in turn, and yields to the event loop after each time slice,
 * because many file calls block although they return a promise.
 */
export async function forEachAsync<Item>(
  items: Iterable<Item>,
  signal: AbortSignal | undefined,
  visitItem: (item: Item) => Promise<void>,
): Promise<void> {
  let deadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    if (performance.now() >= deadline) {
      await yieldToEventLoop();
      deadline = performance.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) throw new TaskAbortedError();
    await visitItem(item);
  }
}
