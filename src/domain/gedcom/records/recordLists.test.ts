import { appendItem, NO_ITEMS } from './recordLists';

test('appends items in order', () => {
  expect(appendItem(appendItem<string>(NO_ITEMS, 'first'), 'second')).toEqual(['first', 'second']);
});

test('does not mutate the shared empty list', () => {
  appendItem(NO_ITEMS, 'first');

  expect(NO_ITEMS).toEqual([]);
});
