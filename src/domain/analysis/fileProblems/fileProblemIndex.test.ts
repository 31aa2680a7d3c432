import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { fileProblemIndex } from './fileProblemIndex';
import { MAX_WARNINGS_PER_KIND } from '../../gedcom/limits';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function findProblems(spec: TreeSpec) {
  return runTaskToCompletion(fileProblemIndex.load(buildTree(spec))).map(
    ({ kind, totalCount, problems }) => ({
      kind,
      totalCount,
      xrefs: problems.map(({ subject }) => subject.xref),
    }),
  );
}

test('finds nothing in a valid file', () => {
  const tam = { birthDate: '1702', lines: ['1 SOUR @S1@', '1 OBJE @VOID@', '1 NOTE Text'] };

  expect(findProblems({ people: { tam }, recordLines: ['0 @S1@ SOUR'] })).toEqual([]);
});

test.each([
  ['missingRecord', { lines: ['1 FAMC @F9@'] }],
  ['danglingPointer', { lines: ['1 BIRT', '2 SOUR @S9@'] }],
  ['invalidDate', { birthDate: '31 FEB 1702' }],
  ['unreadableDate', { birthDate: 'the year of the flood' }],
])('reports %s with its person', (kind, tam) => {
  expect(findProblems({ people: { orla: {}, tam } })).toEqual([
    { kind, totalCount: 1, xrefs: ['@tam@'] },
  ]);
});

test('attributes the problem of a family to its first member', () => {
  expect(
    findProblems({ families: [{ wife: 'orla', children: ['ivo'], lines: ['1 NOTE @N9@'] }] }),
  ).toMatchObject([{ xrefs: ['@orla@'] }]);
});

test('attributes a dangling pointer that follows chunks without one', () => {
  const people = Object.fromEntries(Array.from({ length: 3000 }, (_, index) => [`I${index}`, {}]));

  expect(findProblems({ people: { ...people, tam: { lines: ['1 NOTE @N9@'] } } })).toMatchObject([
    { xrefs: ['@tam@'] },
  ]);
});

test('finds a dangling pointer after an unpaired at sign', () => {
  const tam = { lines: ['1 NOTE tam@example.org', '1 NOTE @N9@'] };

  expect(findProblems({ people: { tam } })).toMatchObject([{ kind: 'danglingPointer' }]);
});

test('counts a problem that concerns no person', () => {
  expect(
    findProblems({ people: { tam: {} }, recordLines: ['0 @S1@ SOUR', '1 REPO @R9@'] }),
  ).toEqual([{ kind: 'danglingPointer', totalCount: 1, xrefs: [] }]);
});

test('lists the broken links of one person once, with their number', () => {
  const tree = buildTree({ families: [{ husband: 'tam', lines: ['1 CHIL @I8@', '1 CHIL @I9@'] }] });

  const [group] = runTaskToCompletion(fileProblemIndex.load(tree));

  expect(group.problems.map(({ subject, count }) => [subject.xref, count])).toEqual([['@tam@', 2]]);
});

test('stores a bounded number of problems and counts them all', () => {
  const entries = Array.from({ length: 2000 }, (_, index) => [
    `I${index}`,
    { lines: ['1 SOUR @S9@'] },
  ]);

  const [group] = findProblems({ people: Object.fromEntries(entries) });

  expect(group.xrefs).toHaveLength(MAX_WARNINGS_PER_KIND);
  expect(group.totalCount).toBe(2000);
});

test('reports a family that has a fact and no member', () => {
  const recordLines = ['0 @F7@ FAM', '1 MARR', '2 DATE 1463'];

  expect(findProblems({ people: { tam: {} }, recordLines })).toEqual([
    { kind: 'familyWithoutMembers', totalCount: 1, xrefs: ['@F7@'] },
  ]);
});

test('ignores a family that has only bookkeeping tags', () => {
  expect(findProblems({ people: { tam: {} }, recordLines: ['0 @F7@ FAM', '1 RIN 7'] })).toEqual([]);
});
