import type { PrintOptions } from '@/printing/layOutDocument';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { getPrintedText } from '@tests/support/layOutPages';

import { createLifeSheetDocument } from './createLifeSheetDocument';

const SPEC: TreeSpec = {
  people: {
    ada: {
      name: 'Ada /Cole/',
      sex: 'F',
      birthDate: '3 MAR 1880',
      deathDate: '1950',
      lines: [
        ...['1 OCCU Weaver', '2 NOTE At the mill', '1 NOTE Kept bees', '1 NOTE @N1@'],
        ...['1 NOTE Left the hives to Emma Hart', '1 SOUR @S1@', '2 PAGE Folio 3'],
      ],
    },
    hugh: { name: 'Hugh /Cole/', sex: 'M', birthDate: '1850', deathDate: '1911' },
    rose: { name: 'Rose /Hart/', birthDate: '1950', deathDate: '2020', lines: ['1 NOTE Sang'] },
    emma: { name: 'Emma /Hart/', birthDate: '1985', lines: ['1 NOTE @N1@'] },
  },
  families: [
    { husband: 'hugh', children: ['ada'] },
    { wife: 'rose', children: ['emma'] },
  ],
  recordLines: ['0 @N1@ NOTE Shared story', '0 @S1@ SOUR', '1 TITL Parish register'],
};

function printSheet(id: string, options: Partial<PrintOptions> = {}) {
  const tree = buildTree(SPEC);
  return getPrintedText(tree, createLifeSheetDocument(getPerson(tree, id), 'Ask Tam'), options);
}

test.each(['Daughter of Hugh Cole', '3 March 1880', 'Father Hugh died', 'Father · 1850–1911'])(
  'the default sheet has %j',
  (text) => expect(printSheet('ada')).toContain(text),
);

describe.each(['Weaver', 'At the mill', 'Kept bees', 'Parish register · Folio 3'])('%j', (text) => {
  test('is left out by default', () => {
    expect(printSheet('ada')).not.toContain(text);
  });

  test('is added by the switch for details', () => {
    expect(printSheet('ada', { includesDetails: true })).toContain(text);
  });
});

test.each([
  ['a note that names a living person', 'ada', 'hives'],
  ['a note that a living person shares', 'ada', 'Shared story'],
  ['the note of a close relative of a living person', 'rose', 'Sang'],
  ['a living child', 'rose', 'Emma'],
  ["the user's note", 'ada', 'Ask Tam'],
])('the switch for details does not add %s', (_name, id, text) => {
  expect(printSheet(id, { includesDetails: true })).not.toContain(text);
});

test("the user's note is added by its own switch", () => {
  expect(printSheet('ada', { includesUserNote: true })).toContain('Ask Tam');
});

test("the user's note is left out while nobody is hidden", () => {
  expect(printSheet('ada', { hidesLivingPeople: false })).not.toContain('Ask Tam');
});

test('the sheet of a hidden person says nothing of them with both switches on', () => {
  const text = printSheet('emma', { includesDetails: true, includesUserNote: true });

  expect(text).not.toMatch(/Emma|Hart|1985|Ask Tam|Shared story/);
});
