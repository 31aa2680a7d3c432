import * as fc from 'fast-check';

import type { FamilySpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { createFamiliesArbitrary } from '@tests/builders/familyArbitraries';

import { buildDescendantOutline } from './buildDescendantOutline';
import { countDescendants } from './descent';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const COUSIN_MARRIAGE: FamilySpec[] = [
  { husband: 'root', children: ['ann', 'bob'] },
  { wife: 'ann', children: ['cal'] },
  { husband: 'bob', children: ['dee'] },
  { husband: 'cal', wife: 'dee', children: ['eve'] },
];

function buildOutline(families: FamilySpec[], people?: TreeSpec['people']) {
  const rootPerson = getPerson(buildTree({ people, families }), 'root');
  return runTaskToCompletion(buildDescendantOutline(rootPerson));
}

test('lists each person before their descendants', () => {
  const { rows } = buildOutline(COUSIN_MARRIAGE);

  expect(rows.map(({ person, generation }) => `${generation} ${person.givenName}`)).toEqual([
    '1 ann',
    '2 cal',
    '3 eve',
    '1 bob',
    '2 dee',
    '3 eve',
  ]);
});

test('lists children in birth order', () => {
  const people = { ann: { birthDate: '1905' }, bob: { birthDate: '1901' } };

  const { rows } = buildOutline(COUSIN_MARRIAGE.slice(0, 1), people);

  expect(rows.map(({ person }) => person.givenName)).toEqual(['bob', 'ann']);
});

test('counts someone who is reached twice once', () => {
  expect(buildOutline(COUSIN_MARRIAGE).generationCounts).toEqual([2, 2, 1]);
});

test('names the parent under whom a repeated person is counted', () => {
  expect(buildOutline(COUSIN_MARRIAGE).rows.at(-1)).toMatchObject({
    kind: 'repeat',
    countedUnder: { givenName: 'cal' },
  });
});

test('does not count the root person as their own descendant', () => {
  expect(buildOutline([{ husband: 'root', children: ['root'] }]).descendantCount).toBe(0);
});

test.each([
  ['Adopted', 'descendant'],
  ['Step', 'nonDescendant'],
  ['Foster', 'nonDescendant'],
])('lists a child with the link type %s as a %s', (linkType, kind) => {
  const { rows } = buildOutline([
    { husband: 'root', children: ['ann'], lines: [`2 _FREL ${linkType}`] },
  ]);

  expect(rows).toMatchObject([{ kind }]);
});

test('lists a child of two of the same parent’s families once, by the stronger link', () => {
  const { rows } = buildOutline([
    { husband: 'root', wife: 'first', children: ['ann'], lines: ['2 _FREL Step'] },
    { husband: 'root', wife: 'second', children: ['ann'] },
  ]);

  expect(rows).toMatchObject([{ pedigree: 'birth' }]);
});

test('follows a line of 20,000 generations', () => {
  const families = Array.from({ length: 20_000 }, (_, index) => ({
    husband: index === 0 ? 'root' : `p${index}`,
    children: [`p${index + 1}`],
  }));

  expect(buildOutline(families).generationCounts).toHaveLength(20_000);
});

test('has the same total as countDescendants', async () => {
  const property = fc.property(createFamiliesArbitrary(20, 20), (families) => {
    for (const person of buildTree({ people: { p0: {} }, families }).people) {
      const { descendantCount } = runTaskToCompletion(buildDescendantOutline(person));

      expect(descendantCount).toBe(runTaskToCompletion(countDescendants(person)));
    }
  });

  await fc.assert(property, { seed: 1837, numRuns: 50 });
});
