import { act, renderHook } from '@testing-library/react-native';

import type { ChunkedTask } from '@/domain/task/ChunkedTask';

import { useSearchTask } from './useSearchTask';

const STEP_DURATION_MS = 10;

function* findAda(): ChunkedTask<string[]> {
  yield 1;
  return ['Ada'];
}

/** Each step advances only `performance.now`, which ends the runner's time slice. */
function* searchForever(): ChunkedTask<string[]> {
  const getTime = jest.spyOn(performance, 'now');
  for (;;) {
    getTime.mockReturnValue(performance.now() + STEP_DURATION_MS);
    yield 0.5;
  }
}

async function getStateDuringSecondSearch(elapsedMs: number) {
  const { result, rerender } = await renderHook(useSearchTask<string[]>, { initialProps: findAda });
  await rerender(searchForever);
  await act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current;
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('keeps the previous result while a new task starts', async () => {
  expect(await getStateDuringSecondSearch(400)).toMatchObject({ status: 'done', result: ['Ada'] });
});

test('reports a running task once the previous result has timed out', async () => {
  expect(await getStateDuringSecondSearch(600)).toMatchObject({ status: 'running' });
});
