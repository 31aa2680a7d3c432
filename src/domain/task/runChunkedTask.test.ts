import { runChunkedTask, TaskAbortedError } from './runChunkedTask';

let timeMs = 0;

/** Each step advances the fake clock by one time slice. */
function* createSlowTask(stepCount: number, onStep = () => {}) {
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    onStep();
    timeMs += 8;
    yield stepIndex / stepCount;
  }
  return 'result';
}

beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => timeMs));

afterEach(() => jest.restoreAllMocks());

test('resolves with the return value of the task', async () => {
  await expect(runChunkedTask(createSlowTask(3))).resolves.toBe('result');
});

test('reports the progress after each time slice', async () => {
  const onProgress = jest.fn();

  await runChunkedTask(createSlowTask(2), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

describe('when idle callbacks run ahead of all timers, as on iOS', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation((callback) => {
      queueMicrotask(() => callback({ didTimeout: false, timeRemaining: () => 50 }));
      return 0;
    });
  });

  /** Returns the longest time during `runTasks` in which no timer fired. */
  async function measureMaxTimerDelayMs(runTasks: () => Promise<unknown>) {
    const timesMs = [timeMs];
    const interval = setInterval(() => timesMs.push(timeMs), 0);
    await runTasks();
    clearInterval(interval);
    timesMs.push(timeMs);
    return Math.max(...timesMs.slice(1).map((endMs, index) => endMs - timesMs[index]));
  }

  test('timers fire at least every 50 ms during a long task', async () => {
    const delayMs = await measureMaxTimerDelayMs(() => runChunkedTask(createSlowTask(100)));

    expect(delayMs).toBeLessThanOrEqual(50);
  });

  test('timers fire at least every 50 ms during two concurrent tasks', async () => {
    const delayMs = await measureMaxTimerDelayMs(() =>
      Promise.all([runChunkedTask(createSlowTask(100)), runChunkedTask(createSlowTask(100))]),
    );

    expect(delayMs).toBeLessThanOrEqual(50);
  });

  test('timers fire at least every 50 ms during a sequence of short tasks', async () => {
    const delayMs = await measureMaxTimerDelayMs(async () => {
      for (let index = 0; index < 50; index++) await runChunkedTask(createSlowTask(2));
    });

    expect(delayMs).toBeLessThanOrEqual(50);
  });
});

describe('a background task', () => {
  const isBackground = () => true;

  test('is paused while a foreground task runs', async () => {
    const steps: string[] = [];

    await Promise.all([
      runChunkedTask(
        createSlowTask(2, () => steps.push('background')),
        { isBackground },
      ),
      runChunkedTask(createSlowTask(2, () => steps.push('foreground'))),
    ]);

    expect(steps).toEqual(['background', 'foreground', 'foreground', 'background']);
  });

  test('is interleaved with another background task', async () => {
    const steps: string[] = [];

    await Promise.all([
      runChunkedTask(
        createSlowTask(2, () => steps.push('first')),
        { isBackground },
      ),
      runChunkedTask(
        createSlowTask(2, () => steps.push('second')),
        { isBackground },
      ),
    ]);

    expect(steps).toEqual(['first', 'second', 'first', 'second']);
  });

  test('resumes after a foreground task has failed', async () => {
    const failStep = () => {
      throw new RangeError();
    };
    await expect(runChunkedTask(createSlowTask(1, failStep))).rejects.toThrow(RangeError);

    await expect(runChunkedTask(createSlowTask(2), { isBackground })).resolves.toBe('result');
  });
});

test('runs no further time slice before an idle callback', async () => {
  jest.spyOn(globalThis, 'requestIdleCallback').mockReturnValue(0);
  const onStep = jest.fn();

  void runChunkedTask(createSlowTask(2, onStep));
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(onStep).toHaveBeenCalledTimes(1);
});

test('runs no further step after an abort', async () => {
  const controller = new AbortController();
  const onStep = jest.fn(() => controller.abort());

  const run = runChunkedTask(createSlowTask(3, onStep), { signal: controller.signal });

  await expect(run).rejects.toThrow(TaskAbortedError);
  expect(onStep).toHaveBeenCalledTimes(1);
});
