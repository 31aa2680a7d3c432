import * as fc from 'fast-check';

import { runTaskToCompletion } from './ChunkedTask';
import { sortInChunks } from './sortInChunks';

const compareKeys = (first, second) => first.key - second.key;

test('gives the order of the native stable sort', async () => {
  const keyLists = fc.array(fc.integer({ min: 0, max: 50 }), { maxLength: 3000, size: 'max' });

  await fc.assert(
    fc.property(keyLists, (keys) => {
      const items = keys.map((key, index) => ({ key, index }));

      const sortedItems = runTaskToCompletion(sortInChunks(items, compareKeys));

      expect(sortedItems).toEqual([...items].sort(compareKeys));
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('reports increasing progress for a long list', () => {
  const items = Array.from({ length: 20_000 }, (_, index) => ({ key: (index * 7919) % 1000 }));

  const progressValues = [...sortInChunks(items, compareKeys)];

  expect(progressValues.length).toBeGreaterThan(10);
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
});
