import { buildTree } from '@tests/builders/buildTree';

import { buildSurnameList } from './buildSurnameList';
import { findSurnameGroup, surnameIndex } from './surnameIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function buildTreeWithSurnames(...surnames: string[]) {
  const entries = surnames.map((surname, index) => [`I${index}`, { name: `Tam /${surname}/` }]);
  return buildTree({ people: Object.fromEntries(entries) });
}

function listInitials(...surnames: string[]) {
  const tree = buildTreeWithSurnames(...surnames);
  const { headers } = runTaskToCompletion(buildSurnameList(tree, tree.people));
  return headers.map((header) => header.initial);
}

describe('surnameIndex', () => {
  test('joins the spellings that differ in case or accents under the most frequent one', () => {
    const tree = buildTreeWithSurnames('BRONTE', 'Brontë', 'Brontë');

    const groups = runTaskToCompletion(surnameIndex.load(tree));

    expect(groups.map(({ name, people }) => [name, people.length])).toEqual([['Brontë', 3]]);
  });

  test('names a group by the spelling that first reaches the highest count', () => {
    const tree = buildTreeWithSurnames('BRONTE', 'Brontë', 'Brontë', 'BRONTE');

    expect(runTaskToCompletion(surnameIndex.load(tree))).toMatchObject([{ name: 'Brontë' }]);
  });

  test('keeps a surname of underscores apart from a missing one', () => {
    const groups = runTaskToCompletion(surnameIndex.load(buildTreeWithSurnames('', '_____')));

    expect(groups.map((group) => group.name)).toEqual(['_____', '']);
  });
});

describe('findSurnameGroup', () => {
  const tree = buildTreeWithSurnames('Brontë', 'Cole');

  test('finds a group by another spelling', () => {
    expect(runTaskToCompletion(findSurnameGroup(tree, 'BRONTE'))?.name).toBe('Brontë');
  });

  test('returns null for a surname that nobody has', () => {
    expect(runTaskToCompletion(findSurnameGroup(tree, 'Venn'))).toBeNull();
  });
});

describe('buildSurnameList', () => {
  test('files an accented surname under its base letter', () => {
    expect(listInitials('Ashby', 'Álvarez', 'Łaski')).toEqual(['A', 'L']);
  });

  test('builds sections for the scripts in the data', () => {
    expect(listInitials('文', 'Веннов', 'Venn')).toEqual(['V', 'В', '文']);
  });

  test('files a surname under its first letter, after any punctuation', () => {
    expect(listInitials('(Venn)', "'t Hart")).toEqual(['T', 'V']);
  });

  test('ends with one section for missing surnames and those without letters', () => {
    expect(listInitials('', '?', 'Zorn', '_____')).toEqual(['Z', '#']);
  });

  test('gives each header its index in the rows', () => {
    const tree = buildTreeWithSurnames('Abbott', 'Ashby', 'Bevan');

    const { headers } = runTaskToCompletion(buildSurnameList(tree, tree.people));

    expect(headers.map((header) => header.rowIndex)).toEqual([0, 3]);
  });

  test('lists and counts only the given people', () => {
    const tree = buildTreeWithSurnames('Ashby', 'Ashby', 'Ashby', 'Bevan');

    const { rows } = runTaskToCompletion(buildSurnameList(tree, tree.people.slice(0, 2)));

    expect(rows).toMatchObject([{ initial: 'A' }, { group: { name: 'Ashby' }, matchCount: 2 }]);
  });

  test('does not count a missing surname as a surname', () => {
    const tree = buildTreeWithSurnames('Ashby', '');

    expect(runTaskToCompletion(buildSurnameList(tree, tree.people)).surnameCount).toBe(1);
  });
});
