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
  ['Tam Fitzroy /Venn/', 'Tam F. Venn'],
  ["Tam /O'Venn/", 'ovenn'],
  ['Tam /OVenn/', 'o’venn'],
  ['Tam /St. Venn/', 'st.venn'],
  ['Tam /Lee Venn/', 'lee-venn'],
  ['? /Venn/', '?'],
  ['/文/ 淑兰', '文淑兰'],
])('finds %s by "%s"', (name, query) => {
  expect(searchNames([name], query)).toHaveLength(1);
});

test.each(['Tam /Lee-Venn/', 'Tam Lee /Venn/'])('does not match across two words of %s', (name) => {
  expect(searchNames([name], 'leevenn')).toEqual([]);
});

test.each([
  ['2 NPFX Rev.', 'rev tam'],
  ['2 NSFX IV', 'tam iv'],
  ['2 _PATR Bramse', 'bramse'],
  ['2 SECG Ivo', 'ivo venn'],
  ['2 GIVN Thomas, Ivo', 'thomas ivo'],
  ['2 SURN Fenn', 'tam fenn'],
])('finds a name with the piece "%s" by "%s"', (line, query) => {
  const tree = buildTree({ people: { tam: { name: 'Tam /Venn/', lines: [line] } } });

  expect(runTaskToCompletion(searchPeople(tree, splitFoldedWords(query)))).toHaveLength(1);
});

test('ignores every name but the primary name', () => {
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
