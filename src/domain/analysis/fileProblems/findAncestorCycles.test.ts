import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { findAncestorCycles } from './findAncestorCycles';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function findCycleXrefs(families: FamilySpec[]) {
  const members = runTaskToCompletion(findAncestorCycles(buildTree({ families })));
  return members.map((person) => person.xref).sort();
}

/** Makes each of `ids` the father of the next. */
function buildLineage(ids: string[]) {
  return ids.slice(1).map((id, index) => ({ husband: ids[index], children: [id] }));
}

test('finds a person who is their own parent', () => {
  expect(findCycleXrefs(buildLineage(['a', 'a']))).toEqual(['@a@']);
});

test('finds the members of a cycle, without their other ancestors and descendants', () => {
  expect(findCycleXrefs(buildLineage(['first', 'a', 'b', 'c', 'a', 'last']))).toEqual([
    '@a@',
    '@b@',
    '@c@',
  ]);
});

test('omits a person between two cycles', () => {
  expect(findCycleXrefs(buildLineage(['a', 'b', 'a', 'between', 'c', 'd', 'c']))).toEqual([
    '@a@',
    '@b@',
    '@c@',
    '@d@',
  ]);
});

test('finds no cycle where two lines lead to one ancestor', () => {
  expect(
    findCycleXrefs([
      { husband: 'a', children: ['b', 'c'] },
      { husband: 'b', wife: 'c', children: ['d'] },
    ]),
  ).toEqual([]);
});

test('finds no cycle through a step-parent', () => {
  expect(
    findCycleXrefs([
      { husband: 'a', children: ['b'] },
      { husband: 'b', children: ['a'], lines: ['2 _FREL Step'] },
    ]),
  ).toEqual([]);
});

test('finds a cycle of 100,000 generations', () => {
  const ids = Array.from({ length: 100_000 }, (_, index) => `I${index}`);

  expect(findCycleXrefs(buildLineage([...ids, 'I0'])).length).toBe(100_000);
});
