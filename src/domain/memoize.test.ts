import { memoize } from './memoize';

test('computes the value of a key once', () => {
  const getLength = jest.fn((text: string) => text.length);

  const lengths = ['Ann', 'Emma', 'Ann'].map(memoize(getLength));

  expect(lengths).toEqual([3, 4, 3]);
  expect(getLength.mock.calls).toEqual([['Ann'], ['Emma']]);
});

test('computes a value again after the cache has exceeded maxSize', () => {
  const getLength = jest.fn((text: string) => text.length);

  ['Ann', 'Emma', 'Ann', 'Jo', 'Ann'].forEach(memoize(getLength, 2));

  expect(getLength.mock.calls).toEqual([['Ann'], ['Emma'], ['Jo'], ['Ann']]);
});
