import { buildTree } from '@tests/builders/buildTree';

import { findNamesakes } from './findNamesakes';
import { searchIndex } from './searchIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function findNamesakeXrefs(name: string, otherName: string) {
  const tree = buildTree({ people: { person: { name }, other: { name: otherName } } });
  const index = runTaskToCompletion(searchIndex.load(tree));
  return findNamesakes(index, tree.people[0]).map((person) => person.xref);
}

test.each([
  ['the same name', 'Mary /Venn/', 'Mary /Venn/'],
  ['other case and accents', 'Zoë /Venn/', 'Zoe /VENN/'],
  ['another surname boundary', 'Tam /de Venne/', 'Tam de /Venne/'],
  ['a no-break space', 'Mary Ann /Venn/', 'Mary\u00a0Ann /Venn/'],
  ['no name, like the person', '//', '//'],
])('finds a person with %s', (_description, name, otherName) => {
  expect(findNamesakeXrefs(name, otherName)).toEqual(['@other@']);
});

test.each([
  ['a further word', 'Mary /Venn/', 'Mary Ann /Venn/'],
  ['a missing word', 'Mary Ann /Venn/', 'Mary /Venn/'],
  ['another word order', 'Mary Ann /Venn/', 'Ann Mary /Venn/'],
])('excludes a person with %s', (_description, name, otherName) => {
  expect(findNamesakeXrefs(name, otherName)).toEqual([]);
});
