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
