import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatParentageText } from './formatParentage';

function formatParentageOfAda(linkLines: string[]) {
  const tree = buildTree({
    people: {
      ada: { sex: 'F', lines: ['1 FAMC @F1@', ...linkLines] },
      hugh: { name: 'Hugh /Cole/', sex: 'M' },
      ivy: { name: 'Ivy /Dale/', sex: 'F' },
    },
    families: [{ husband: 'hugh', wife: 'ivy' }],
  });
  return formatParentageText(getPerson(tree, 'ada'));
}

test.each([
  ['birth parents', [], 'Daughter of Hugh Cole and Ivy Dale'],
  ['adoptive parents', ['2 PEDI adopted'], 'Adopted daughter of Hugh Cole and Ivy Dale'],
  ['only the birth parent of a mixed couple', ['2 _FREL Adopted'], 'Daughter of Ivy Dale'],
  ['no disproven parents', ['2 STAT disproven'], ''],
])('names %s', (_name, linkLines, expectedText) => {
  expect(formatParentageOfAda(linkLines)).toBe(expectedText);
});
