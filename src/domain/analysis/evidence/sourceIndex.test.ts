import { buildTree } from '@tests/builders/buildTree';

import { findCitingPeople } from './findCitingPeople';
import { searchSources } from './sourceIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const tree = buildTree({
  people: {
    tam: { name: 'Tam /Venn/', lines: ['2 SOUR @S1@', '1 BIRT', '2 sour @S1@', '1 SOUR @S1@'] },
    ada: { name: 'Ada /Cole/' },
  },
  families: [{ husband: 'tam', wife: 'ada', lines: ['1 MARR', '2 SOUR @S2@'] }],
  recordLines: [
    '0 @S0@ SOUR',
    ...['0 @S1@ SOUR', '1 TITL "Parish register"'],
    ...['0 @S2@ SOUR', '1 TITL État civil', '1 AUTH Ville de Lyon'],
  ],
});

function searchXrefs(words: string[]) {
  return runTaskToCompletion(searchSources(tree, words)).map(({ xref }) => xref);
}

test('sorts by title without accents or quotes, and untitled sources last', () => {
  expect(searchXrefs([])).toEqual(['@S2@', '@S1@', '@S0@']);
});

test('matches words across title and author', () => {
  expect(searchXrefs(['lyon', 'etat'])).toEqual(['@S2@']);
});

test('lists what a person cites a source for', () => {
  const [citingPerson] = runTaskToCompletion(findCitingPeople(tree, '@S1@'));

  const subjects = citingPerson?.uses.map(({ subject }) =>
    typeof subject === 'string' ? subject : subject.type,
  );
  expect(subjects).toEqual(['name', 'BIRT', 'record']);
});

test('attributes the citation of a family to both partners, by surname', () => {
  const citingPeople = runTaskToCompletion(findCitingPeople(tree, '@S2@'));

  expect(citingPeople.map(({ person }) => person.xref)).toEqual(['@ada@', '@tam@']);
});
