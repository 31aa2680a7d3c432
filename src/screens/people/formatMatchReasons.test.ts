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
      lines: [
        '1 NAME Polly //',
        '1 OCCU Silk weaver',
        '1 NOTE Joined the march to Hyde Park',
        '1 BURI',
        '2 CEME Oak Hill',
      ],
    },
    john: { name: 'John /Venn/' },
  },
  families: [{ husband: 'john', wife: 'mary' }],
});

function explainMatchOfMary(query: string) {
  const filter = {
    query,
    isBroad: true,
    xrefs: null,
    userNotes: new Map([['@mary@', 'Find the will']]),
  };
  const { groups } = runTaskToCompletion(filterPeople(tree, filter));
  return formatMatchReasons(groups.explainMatch(getPerson(tree, 'mary')));
}

test.each([
  ['mary smith', ''],
  ['silk weaver', 'Occupation: Silk weaver'],
  ['march park', 'Note: “Joined the march to Hyde Park”'],
  ['will', 'Your note: “Find the will”'],
  ['oak', 'Cemetery: Oak Hill'],
  ['1880-1890', 'Death: 1887'],
  ['mary smyth', 'Similar spelling: Smith'],
  ['polly', 'Also known as Polly'],
  ['mary venn', 'Spouse of John Venn'],
  ['1801', 'Birth: c. 1800'],
  ['shropshire', 'Birth: c. 1800, Shropshire'],
  ['polly 1887', 'Also known as Polly · Death: 1887'],
])('explains a match for "%s" as "%s"', (query, expected) => {
  expect(explainMatchOfMary(query)).toBe(expected);
});

test('names one event when it has both the year and the place', () => {
  expect(explainMatchOfMary('ludlow 1887')).toBe('Death: 1887, Ludlow');
});
