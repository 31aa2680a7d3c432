import { throttleProgress } from './throttleProgress';

jest.useFakeTimers();

test('passes on one report every 100 ms', () => {
  const listener = jest.fn();
  const reportProgress = throttleProgress(listener);

  for (const progress of [0.1, 0.2, 0.3, 0.4, 0.5]) {
    jest.advanceTimersByTime(50);
    reportProgress(progress);
  }

  expect(listener.mock.calls).toEqual([[0.2], [0.4]]);
});
