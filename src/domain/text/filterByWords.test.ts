import { filterByWords } from './filterByWords';
import { runTaskToCompletion } from '../task/ChunkedTask';

test('finds the matches of every batch, in order', () => {
  const items = Array.from({ length: 25_000 }, (_, index) => ({ key: `item ${index}.` }));
  const keys = items.map((item) => item.key);

  const matches = runTaskToCompletion(filterByWords(items, keys, ['item', '4999.']));

  expect(matches).toEqual([{ key: 'item 4999.' }, { key: 'item 14999.' }, { key: 'item 24999.' }]);
});
