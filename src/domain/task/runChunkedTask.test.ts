import { runChunkedTask, TaskAbortedError } from './runChunkedTask';

/** Each step advances the fake clock past one time slice. */
function* createSlowTask(stepCount: number, onStep = () => {}) {
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    onStep();
    jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 10);
    yield stepIndex / stepCount;
  }
  return 'result';
}

afterEach(() => jest.restoreAllMocks());

test('resolves with the return value of the task', async () => {
  await expect(runChunkedTask(createSlowTask(3))).resolves.toBe('result');
});

test('reports the progress after each time slice', async () => {
  const onProgress = jest.fn();

  await runChunkedTask(createSlowTask(2), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('lets a timer run between two time slices', async () => {
  const log = [];
  setTimeout(() => log.push('timer'), 0);

  await runChunkedTask(createSlowTask(2, () => log.push('step')));

  expect(log).toEqual(['step', 'timer', 'step']);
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
