import type { ChunkedTask } from '../../task/ChunkedTask';
import { runChunkedTask, type RunOptions } from '../../task/runChunkedTask';

export interface ByteRange {
  readonly offset: number;
  readonly length: number;
}

/**
 * A `ChunkedTask` over a file that is not in memory. Besides its progress it yields byte ranges,
 * and is resumed with their bytes, which are fewer than `length` only at the end of the file.
 */
export type ReadingTask<Result> = Generator<number | ByteRange, Result, Uint8Array>;

const NO_BYTES = new Uint8Array(0);

/** Runs `task` in time slices. Rejects with `TaskAbortedError` once the signal is aborted. */
export async function runReadingTask<Result>(
  task: ReadingTask<Result>,
  readRange: (range: ByteRange) => Promise<Uint8Array>,
  options: RunOptions = {},
): Promise<Result> {
  let step = await runChunkedTask(advanceToNextRead(task, NO_BYTES), options);
  while (!step.done)
    step = await runChunkedTask(advanceToNextRead(task, await readRange(step.value)), options);
  return step.value;
}

/** Supplies `task` from a synchronous source: for terminal commands, benchmarks and tests. */
export function* bindSource<Result>(
  task: ReadingTask<Result>,
  readRange: (range: ByteRange) => Uint8Array,
): ChunkedTask<Result> {
  let step = yield* advanceToNextRead(task, NO_BYTES);
  while (!step.done) step = yield* advanceToNextRead(task, readRange(step.value));
  return step.value;
}

export function sliceRange(bytes: Uint8Array, { offset, length }: ByteRange): Uint8Array {
  return bytes.subarray(offset, offset + length);
}

function* advanceToNextRead<Result>(
  task: ReadingTask<Result>,
  bytes: Uint8Array,
): ChunkedTask<IteratorResult<ByteRange, Result>> {
  let step = task.next(bytes);
  while (!step.done) {
    if (typeof step.value !== 'number') return { value: step.value };
    yield step.value;
    step = task.next(NO_BYTES);
  }
  return step;
}
