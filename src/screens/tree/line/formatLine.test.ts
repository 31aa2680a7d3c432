import { traceLine } from '@/domain/analysis/lineage/traceLine';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { buildPerson, buildTree, getPerson } from '@tests/builders/buildTree';

import { formatLifeEvents, formatLineEnd } from './formatLine';

test('gives a baptism in place of an unknown birth', () => {
  const person = buildPerson({ lines: ['1 BAPM', '2 DATE 1702', '2 PLAC Clun'] });

  expect(formatLifeEvents(person)).toEqual(['Baptism: 1702 · Clun']);
});

test('shortens a place to its town and country', () => {
  const person = buildPerson({ birthDate: '1875', birthPlace: 'Ludlow, Shropshire, England' });

  expect(formatLifeEvents(person)).toEqual(['Birth: 1875 · Ludlow, England']);
});

test('names the link at which a line loops back', () => {
  const tree = buildTree({ families: [{ husband: 'Tom', children: ['Tom'] }] });

  const line = runTaskToCompletion(traceLine(getPerson(tree, 'Tom'), 'father'));

  expect(formatLineEnd(line).message).toContain('gives Tom Test, who is already in this line');
});

test('mentions other parents where a line ends without following them', () => {
  const families = [
    { wife: 'birthMother', children: ['Tom'] },
    { husband: 'adoptiveFather', children: ['Tom'], lines: ['2 _FREL Adopted'] },
  ];

  const line = runTaskToCompletion(traceLine(getPerson(buildTree({ families }), 'Tom'), 'father'));

  expect(formatLineEnd(line).message).toContain('also gives Tom Test other parents');
});
