import { buildTree, getPerson } from '@tests/builders/buildTree';

import { searchMedia } from './searchMedia';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { createEveryoneMembers, loadScopeMembers } from '../scope/ScopeMembers';

const tree = buildTree({
  people: {
    ada: {
      name: 'Ada /Cole/',
      lines: ['1 OBJE', '2 FILE ada.jpg', '2 TITL At school', '1 SOUR @S2@'],
    },
    ben: { name: 'Bén /Cole/', lines: ['1 OBJE', '2 FILE will.pdf', '1 SOUR @S1@'] },
  },
  families: [{ husband: 'ben', children: ['ada'] }],
  recordLines: [
    ...['0 @S1@ SOUR', '1 OBJE', '2 FILE register.jpg'],
    ...['0 @S2@ SOUR', '1 OBJE', '2 FILE diary.jpg'],
  ],
});

function searchPaths(query: Partial<Parameters<typeof searchMedia>[1]>) {
  const defaults = { kind: null, words: [], members: createEveryoneMembers(tree) };
  const items = runTaskToCompletion(searchMedia(tree, { ...defaults, ...query }));
  return items.map(({ filePath }) => filePath);
}

test('the kind selects the photos', () => {
  expect(searchPaths({ kind: 'photo' })).toEqual(['ada.jpg']);
});

test.each([
  ['title', 'school', 'ada.jpg'],
  ['file name', 'register', 'register.jpg'],
  ['linked person', 'ben', 'will.pdf'],
])('a word matches the %s', (_field, word, expectedPath) => {
  expect(searchPaths({ words: [word] })).toEqual([expectedPath]);
});

test("a scope selects its members' media and those of the sources that they cite", () => {
  const members = runTaskToCompletion(loadScopeMembers(tree, 'ancestors', getPerson(tree, 'ada')));

  expect(searchPaths({ members })).toEqual(['will.pdf', 'register.jpg']);
});
