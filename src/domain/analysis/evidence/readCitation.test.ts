import { buildTree, getPerson } from '@tests/builders/buildTree';

import { findCitationNodes } from './findCitationNodes';
import { readCitation } from './readCitation';
import { readRecord } from '../../gedcom/readRecord';

const RECORD_LINES = [
  ...['0 @S1@ SOUR', '1 TITL <i>Register</i>', '1 AUTH The vicar', '1 REPO @R1@', '2 CALN P/4'],
  ...['0 @S2@ SOUR', '1 ABBR Census'],
  ...[
    '0 @R1@ REPO',
    '1 NAME Archive',
    '1 ADDR Castle St',
    '2 CONT Clun',
    '2 CITY Clun',
    '2 CTRY UK',
  ],
  ...['0 @M1@ OBJE', '1 FILE https://example.org/scan'],
];

function readCitations(lines: string[]) {
  const tree = buildTree({ people: { ada: { lines } }, recordLines: RECORD_LINES });
  const nodes = findCitationNodes(readRecord(tree, getPerson(tree, 'ada')));
  return nodes.map((node) => readCitation(tree, node));
}

test('reads the title and author of the source as plain text', () => {
  expect(readCitations(['1 SOUR @S1@'])).toMatchObject([
    { source: { xref: '@S1@', title: 'Register', author: 'The vicar' } },
  ]);
});

test('falls back to the abbreviated title', () => {
  expect(readCitations(['1 SOUR @S2@'])).toMatchObject([{ source: { title: 'Census' } }]);
});

test('reads the repository with its call number and address', () => {
  expect(readCitations(['1 SOUR @S1@'])[0]?.repositories).toMatchObject([
    {
      name: 'Archive',
      details: [
        { label: 'callNumber', text: 'P/4' },
        { label: 'address', text: 'Castle St, Clun, UK' },
      ],
    },
  ]);
});

test('reads the page and the transcription', () => {
  const lines = ['1 SOUR @S1@', '2 PAGE Folio 4', '2 DATA', '3 TEXT Ada, daughter of'];

  expect(readCitations(lines)[0]?.details).toMatchObject([
    { label: 'page', text: 'Folio 4' },
    { label: 'transcription', text: 'Ada, daughter of' },
  ]);
});

test.each([
  ['0', 'unreliable'],
  ['3', 'primary'],
  ['7', null],
  ['', null],
])('reads QUAY "%s" as %s', (value, quality) => {
  expect(readCitations(['1 SOUR @S1@', `2 QUAY ${value}`])).toMatchObject([{ quality }]);
});

test('reads an inline source', () => {
  expect(readCitations(['1 SOUR A letter', '2 TEXT Dear Ada'])).toMatchObject([
    { source: null, description: 'A letter', details: [{ text: 'Dear Ada' }] },
  ]);
});

test('keeps the page of a citation whose source is missing', () => {
  expect(readCitations(['1 SOUR @S9@', '2 PAGE 12'])).toMatchObject([
    { source: null, details: [{ label: 'page', text: '12' }] },
  ]);
});

test('reads web addresses from links and remote media', () => {
  const lines = ['1 SOUR @S1@', '2 _LINK https://example.org/entry', '2 OBJE @M1@'];

  expect(readCitations(lines)[0]?.details).toMatchObject([
    { label: 'webAddress', text: 'https://example.org/entry' },
    { label: 'media', qualifiers: [{ label: 'webAddress', text: 'https://example.org/scan' }] },
  ]);
});

test('reads the date of the entry', () => {
  expect(readCitations(['1 SOUR @S1@', '2 DATA', '3 DATE 9 MAR 1850'])[0]?.details).toMatchObject([
    { label: 'entryDate', text: '9 MAR 1850' },
  ]);
});

test('labels a REF that holds a URL as a web address', () => {
  expect(readCitations(['1 SOUR @S1@', '2 REF https://example.org/7'])[0]?.details).toMatchObject([
    { label: 'webAddress', text: 'https://example.org/7' },
  ]);
});

test('keeps a QUAY outside the scale as a detail', () => {
  expect(readCitations(['1 SOUR @S1@', '2 QUAY hearsay'])[0]?.details).toMatchObject([
    { label: 'quality', text: 'hearsay' },
  ]);
});

test('reads a citation inside the note of another as a qualifier of that note', () => {
  expect(readCitations(['1 SOUR @S1@', '2 NOTE Text', '3 SOUR @S2@'])).toMatchObject([
    { details: [{ label: 'note', qualifiers: [{ label: 'source', text: 'Census' }] }] },
  ]);
});
