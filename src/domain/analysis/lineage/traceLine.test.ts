import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { traceLine, type LineRole } from './traceLine';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function traceTree(spec: TreeSpec, role: LineRole) {
  return runTaskToCompletion(traceLine(getPerson(buildTree(spec), 'p1'), role));
}

function listLineNames(spec: TreeSpec, role: LineRole) {
  return traceTree(spec, role).steps.map(({ person }) => person.givenName);
}

test.each([
  ['father', ['p1', 'p2', 'p4', 'p8']],
  ['mother', ['p1', 'p3', 'p7', 'p15']],
] as const)('follows only each %s', (role, expectedNames) => {
  expect(listLineNames({ families: buildPedigreeFamilies(3) }, role)).toEqual(expectedNames);
});

test('ends before a person who is already in the line', () => {
  const families = [
    { husband: 'p2', children: ['p1'] },
    { husband: 'p1', children: ['p2'] },
  ];

  expect(traceTree({ families }, 'father')).toMatchObject({
    earliestPerson: { givenName: 'p2' },
    cycleParent: { givenName: 'p1' },
  });
});

test('marks every step beyond an adoption as adoptive', () => {
  const families = [
    { husband: 'p2', children: ['p1'], lines: ['2 _FREL Adopted'] },
    { husband: 'p4', children: ['p2'] },
  ];

  const { steps } = traceTree({ families }, 'father');

  expect(steps.map((step) => step.pathPedigree)).toEqual(['birth', 'adopted', 'adopted']);
});

test('takes neither of two mothers as the father', () => {
  const people = { p2: { sex: 'F' }, p3: { sex: 'F' } };

  expect(listLineNames({ people, families: buildPedigreeFamilies(1) }, 'father')).toEqual(['p1']);
});

test('follows the chosen set of parents', () => {
  const families = [
    { husband: 'birthFather', children: ['p1'] },
    { husband: 'adoptiveFather', children: ['p1'], lines: ['2 _FREL Adopted'] },
  ];
  const person = getPerson(buildTree({ families }), 'p1');

  const line = runTaskToCompletion(traceLine(person, 'father', new Map([[person, 1]])));

  expect(line.earliestPerson.givenName).toBe('adoptiveFather');
});
