import type { FamilySpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { measureFamilySizes, measureMarriageAges } from './measureFamilies';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { createEveryoneMembers } from '../scope/ScopeMembers';

test.each<[string, FamilySpec[], number]>([
  ['the earliest of two marriages', [{ marriageDate: '1940' }, { marriageDate: '1924' }], 24],
  ['no undated first marriage', [{}, { marriageDate: '1940' }], 0],
  ['no marriage before the age of 12', [{ marriageDate: '1905' }], 0],
  [
    'the marriage that follows a partnership',
    [{ lines: ['1 _NMR'] }, { marriageDate: '1940' }],
    40,
  ],
])('the age at first marriage counts %s', (_description, families, expectedTotal) => {
  const tree = buildTree({
    people: { ada: { sex: 'F', birthDate: '1900' } },
    families: families.map((family) => ({ ...family, wife: 'ada' })),
  });

  expect(runTaskToCompletion(measureMarriageAges(tree.people)).sumsBySex.F.total).toBe(
    expectedTotal,
  );
});

describe('family sizes', () => {
  const tree = buildTree({
    families: [
      { wife: 'ada' },
      { wife: 'ada', children: [...'abcd'] },
      { children: [...'efghijk'] },
    ],
  });
  const sizes = runTaskToCompletion(measureFamilySizes(tree.families, createEveryoneMembers(tree)));

  test('are counted in bins', () => {
    expect(sizes.bins.map(({ count }) => count)).toEqual([1, 0, 0, 0, 1, 1]);
  });

  test('give the largest family that has a parent', () => {
    expect(sizes.largestFamily?.xref).toBe('@F2@');
  });
});
