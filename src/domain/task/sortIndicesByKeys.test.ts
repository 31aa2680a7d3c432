import * as fc from 'fast-check';

import { runTaskToCompletion } from './ChunkedTask';
import { sortIndicesByKeys } from './sortIndicesByKeys';

function createColumn(keys: number[], keyCount: number) {
  const itemCounts = new Int32Array(keyCount);
  for (const key of keys) itemCounts[key] += 1;
  return { keys: Int32Array.from(keys), itemCounts };
}

test('gives the order of a stable sort by both keys', async () => {
  const keyPairLists = fc.array(fc.tuple(fc.nat(9), fc.nat(4)), { maxLength: 200, size: 'max' });

  await fc.assert(
    fc.property(keyPairLists, (keyPairs) => {
      const primaryKeys = keyPairs.map(([key]) => key);
      const secondaryKeys = keyPairs.map(([, key]) => key);
      const expectedIndices = [...keyPairs.keys()].sort(
        (first, second) =>
          primaryKeys[first] - primaryKeys[second] || secondaryKeys[first] - secondaryKeys[second],
      );

      const task = sortIndicesByKeys(createColumn(primaryKeys, 10), createColumn(secondaryKeys, 5));

      expect([...runTaskToCompletion(task)]).toEqual(expectedIndices);
    }),
    { seed: 1 },
  );
});

test('sorts more items and keys than one batch holds', () => {
  const descendingKeys = Array.from({ length: 25_000 }, (_, index) => index).reverse();
  const column = createColumn(descendingKeys, descendingKeys.length);

  expect([...runTaskToCompletion(sortIndicesByKeys(column, column))]).toEqual(descendingKeys);
});
