import { buildTree, getPerson } from '@tests/builders/buildTree';

import { getChildLinksInBirthOrder, getFamiliesInMarriageOrder, getSpouses } from './relatives';

test('orders families by marriage date', () => {
  const tree = buildTree({
    families: [
      { husband: 'tam', wife: 'second', marriageDate: '1910' },
      { husband: 'tam', wife: 'first', marriageDate: '1900' },
    ],
  });

  const families = getFamiliesInMarriageOrder(getPerson(tree, 'tam'));

  expect(families.map((family) => family.wife.xref)).toEqual(['@first@', '@second@']);
});

test('keeps an undated child after the child that precedes it in the file', () => {
  const tree = buildTree({
    people: { younger: { birthDate: '1910' }, older: { birthDate: '1900' } },
    families: [{ children: ['younger', 'older', 'undated'] }],
  });

  const links = getChildLinksInBirthOrder(tree.families[0]);

  expect(links.map((link) => link.child.xref)).toEqual(['@older@', '@undated@', '@younger@']);
});

test('lists a spouse once after two marriages to them', () => {
  const marriage = { husband: 'tam', wife: 'orla' };
  const tree = buildTree({ families: [marriage, marriage] });

  expect(getSpouses(getPerson(tree, 'tam')).map((spouse) => spouse.xref)).toEqual(['@orla@']);
});

test('a dated partnership takes its position among the marriages', () => {
  const tree = buildTree({
    families: [
      { husband: 'tom', wife: 'wife', marriageDate: '1910' },
      { husband: 'tom', wife: 'partner', marriageDate: '1900', lines: ['1 _MSTAT Partners'] },
    ],
  });

  const families = getFamiliesInMarriageOrder(getPerson(tree, 'tom'));

  expect(families.map(({ xref }) => xref)).toEqual(['@F2@', '@F1@']);
});
