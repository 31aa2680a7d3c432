import { forEachBatch, runTaskToCompletion } from './ChunkedTask';

describe('forEachBatch', () => {
  test('visits consecutive ranges, the last of which may be shorter', () => {
    const visitBatch = jest.fn();

    runTaskToCompletion(forEachBatch(5, 2, visitBatch));

    expect(visitBatch.mock.calls).toEqual([
      [0, 2],
      [2, 4],
      [4, 5],
    ]);
  });

  test('yields the progress after each batch', () => {
    expect([...forEachBatch(5, 2, jest.fn())]).toEqual([0.4, 0.8, 1]);
  });

  test('has no batch when there are no items', () => {
    expect([...forEachBatch(0, 2, jest.fn())]).toEqual([]);
  });
});
