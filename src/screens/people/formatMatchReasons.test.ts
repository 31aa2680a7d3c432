import { filterPeople } from '@/domain/analysis/search/filterPeople';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatMatchReasons } from './formatMatchReasons';

const tree = buildTree({
  people: {
    mary: {
      name: 'Mary /Smith/',
      birthDate: 'ABT 1800',
      birthPlace: 'Ludlow, Shropshire',
      deathDate: '1887',
      deathPlace: 'Ludlow, Shropshire',
      lines: ['1 NAME Polly //'],
    },
    john: { name: 'John /Venn/' },
  },
  families: [{ husband: 'john', wife: 'mary' }],
});

function explainMatchOfMary(query: string, isBroad: boolean) {
  const { explainMatch } = runTaskToCompletion(filterPeople(tree, { query, isBroad, xrefs: null }));
  return formatMatchReasons(explainMatch(getPerson(tree, 'mary')));
}

test.each([
  ['mary smith', 'Name matches'],
  ['mary smyth', 'Similar spelling: Smith'],
  ['polly', 'Also known as Polly'],
  ['mary venn', 'Spouse of John Venn'],
  ['1801', 'Birth: c. 1800'],
  ['shropshire', 'Birth: c. 1800, Shropshire'],
  ['polly 1887', 'Also known as Polly · Death: 1887'],
])('explains a match for "%s" as "%s"', (query, expected) => {
  expect(explainMatchOfMary(query, true)).toBe(expected);
});

test('names one event when it has both the year and the place', () => {
  expect(explainMatchOfMary('ludlow 1887', true)).toBe('Death: 1887, Ludlow');
});

test('gives no explanation for the name search', () => {
  expect(explainMatchOfMary('mary', false)).toBe('');
});
