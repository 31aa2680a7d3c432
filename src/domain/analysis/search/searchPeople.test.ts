import { buildTree } from '@tests/builders/buildTree';

import { searchPeople } from './searchPeople';
import { runTaskToCompletion } from '../../task/ChunkedTask';
import { splitFoldedWords } from '../../text/foldText';

function searchNames(names: string[], query: string) {
  const people = Object.fromEntries(names.map((name, index) => [`I${index}`, { name }]));
  const task = searchPeople(buildTree({ people }), splitFoldedWords(query));
  return runTaskToCompletion(task).map((person) => person.fullName);
}

test('matches any part of the given name or the surname', () => {
  const names = ['Jasmine /Cole/', 'Ada /Cole/', 'John /Smith/'];

  expect(searchNames(names, 'smi')).toEqual(['Jasmine Cole', 'John Smith']);
});

test('requires every word, in any order', () => {
  const names = ['Mary /Smith/', 'Mary /Cole/', 'John /Smith/'];

  expect(searchNames(names, 'smith mar')).toEqual(['Mary Smith']);
});

test('does not count a word that occurs twice in place of a missing word', () => {
  expect(searchNames(['Mary /Marsh/'], 'mar smith')).toEqual([]);
});

test.each([
  ['Hélène /Marchand/', 'HELENE'],
  ['Helene /Marchand/', 'hélène'],
  ['Łusia /Væßen/', 'lusia vaessen'],
  ['Tam /de Venne/', 'de venne'],
  ['Tam /de Venne/', 'tam venne'],
  ['Tam of_Venn //', 'of venn'],
  ['Tam /Venn/ III', 'venn iii'],
  ['Иван /Веннов/', 'веннов'],
  ['/文/ 淑兰', '文淑兰'],
])('finds %s by "%s"', (name, query) => {
  expect(searchNames([name], query)).toHaveLength(1);
});

test('ignores every name after the first', () => {
  const tree = buildTree({ people: { ada: { name: 'Ada /Cole/', lines: ['1 NAME Ada /Venn/'] } } });

  expect(runTaskToCompletion(searchPeople(tree, ['venn']))).toHaveLength(0);
});

test('orders by surname, then by given name, without regard to accents', () => {
  const names = ['Zoe /Ashby/', 'Ada /Bevan/', 'Émile /Ashby/', 'Inés /Álvarez/'];

  expect(searchNames(names, '')).toEqual(['Inés Álvarez', 'Émile Ashby', 'Zoe Ashby', 'Ada Bevan']);
});

test('lists the people without a surname last, and unnamed people after them', () => {
  expect(searchNames(['//', 'Ada //', 'Tam /Zorn/'], '')).toEqual(['Tam Zorn', 'Ada', '']);
});
