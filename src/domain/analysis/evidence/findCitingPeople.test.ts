import { buildTree } from '@tests/builders/buildTree';

import { findCitingPeople } from './findCitingPeople';
import { runTaskToCompletion } from '../../task/ChunkedTask';

test('orders the citing people as the People list does', () => {
  const lines = ['1 SOUR @S1@'];
  const tree = buildTree({
    people: {
      ada: { name: 'Ada //', lines },
      tam: { name: 'Tam /(Zorn)/', lines },
      orla: { name: 'Orla /Venn/', lines },
    },
    recordLines: ['0 @S1@ SOUR', '1 TITL Parish register'],
  });

  const citingPeople = runTaskToCompletion(findCitingPeople(tree, '@S1@'));

  expect(citingPeople.map(({ person }) => person.givenName)).toEqual(['Orla', 'Tam', 'Ada']);
});

test('finds a person whose linked note cites the source', () => {
  const tree = buildTree({
    people: { ada: { lines: ['1 NOTE @N1@'] }, tam: {} },
    recordLines: ['0 @N1@ NOTE Kept bees', '1 SOUR @S1@', '0 @S1@ SOUR', '1 TITL Family bible'],
  });

  const citingPeople = runTaskToCompletion(findCitingPeople(tree, '@S1@'));

  expect(citingPeople.map(({ person }) => person.xref)).toEqual(['@ada@']);
});
