import { buildTree } from '@tests/builders/buildTree';

import { runTaskToCompletion } from './ChunkedTask';
import { defineTreeIndex } from './TreeIndex';

const tree = buildTree({ people: { ada: {} } });

function* countPeople({ people }) {
  yield 0.5;
  return people.length;
}

test('builds the value once for two loads', () => {
  const buildValue = jest.fn(countPeople);
  const index = defineTreeIndex(buildValue);

  runTaskToCompletion(index.load(tree));
  runTaskToCompletion(index.load(tree));

  expect(buildValue).toHaveBeenCalledTimes(1);
});

test('keeps a separate value for each tree', () => {
  const index = defineTreeIndex(countPeople);
  runTaskToCompletion(index.load(tree));

  const otherTree = buildTree({ people: { ada: {}, ben: {} } });

  expect(runTaskToCompletion(index.load(otherTree))).toBe(2);
});

test('has no cached value during the build', () => {
  const index = defineTreeIndex(countPeople);

  index.load(tree).next();

  expect(index.getCached(tree)).toBeNull();
});

test('resumes the build of an aborted load', () => {
  const index = defineTreeIndex(countPeople);
  index.load(tree).next();

  expect(index.load(tree).next()).toEqual({ done: true, value: 1 });
});

test('starts a new build after a failed one', () => {
  const buildValue = jest
    .fn(countPeople)
    .mockImplementationOnce(() => countPeople({ people: null }));
  const index = defineTreeIndex(buildValue);
  expect(() => runTaskToCompletion(index.load(tree))).toThrow(TypeError);

  expect(runTaskToCompletion(index.load(tree))).toBe(1);
});
