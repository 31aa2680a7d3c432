import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { selectBranch, type BranchOptions } from './selectBranch';
import { runTaskToCompletion } from '../task/ChunkedTask';

const FIVE_GENERATIONS: TreeSpec = {
  families: [
    { husband: 'grandfather', children: ['father'] },
    { husband: 'father', wife: 'mother', children: ['root', 'sibling'] },
    { husband: 'root', wife: 'spouse', children: ['child'] },
    { husband: 'child', wife: 'childSpouse', children: ['grandchild'] },
  ],
};

function selectIds(options: Partial<BranchOptions>, spec = FIVE_GENERATIONS) {
  const root = getPerson(buildTree(spec), 'root');
  const task = selectBranch(root, { scope: 'both', depth: 1, includesSpouses: false, ...options });
  const { people, families } = runTaskToCompletion(task);
  const getId = ({ xref }: { xref: string }) => xref.slice(1, -1);
  return { people: [...people].map(getId), families: [...families].map(getId) };
}

test('selects ancestors up to the depth', () => {
  expect(selectIds({ scope: 'ancestors' }).people).toEqual(['root', 'father', 'mother']);
});

test('selects descendants down to the depth', () => {
  const { people } = selectIds({ scope: 'descendants', depth: 2 });

  expect(people).toEqual(['root', 'child', 'grandchild']);
});

test('selects both directions without collateral lines', () => {
  expect(selectIds({ scope: 'both' }).people).toEqual(['root', 'father', 'mother', 'child']);
});

test('adds the spouses of the selected people', () => {
  const { people } = selectIds({ scope: 'descendants', includesSpouses: true });

  expect(people).toEqual(['root', 'child', 'spouse', 'childSpouse']);
});

test('omits a family with only one selected member', () => {
  expect(selectIds({ scope: 'descendants' }).families).toEqual(['F3']);
});

test('terminates on an ancestor cycle', () => {
  const families = [
    { husband: 'root', children: ['child'] },
    { husband: 'child', children: ['root'] },
  ];

  expect(selectIds({ depth: 10 }, { families }).people).toEqual(['root', 'child']);
});

test.each([0, 11, 1.5])('rejects depth %d', (depth) => {
  expect(() => selectIds({ depth })).toThrow(`depth must be between 1 and 10, got ${depth}`);
});
