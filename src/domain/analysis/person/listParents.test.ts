import { buildTree, getPerson } from '@tests/builders/buildTree';

import { listParents } from './listParents';

test('lists each parent once, with the birth parents first', () => {
  const tree = buildTree({
    people: { ada: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] } },
    families: [
      { husband: 'secondHusband', wife: 'mother', children: ['ada'] },
      { husband: 'father', wife: 'mother', children: ['ada'] },
    ],
  });

  const links = listParents(getPerson(tree, 'ada'));

  expect(links.map(({ parent, pedigree }) => [parent.xref, pedigree])).toEqual([
    ['@father@', 'birth'],
    ['@mother@', 'birth'],
    ['@secondHusband@', 'adopted'],
  ]);
});
