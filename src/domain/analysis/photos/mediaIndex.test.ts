import { buildTree } from '@tests/builders/buildTree';

import { mediaIndex } from './mediaIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const SCAN_RECORD_LINES = ['0 @M1@ OBJE', '1 FILE scan.jpg', '0 @S1@ SOUR'];

function listItems(spec: Parameters<typeof buildTree>[0]) {
  return runTaskToCompletion(mediaIndex.load(buildTree(spec))).items;
}

function listAdaItems(lines: string[], recordLines = SCAN_RECORD_LINES) {
  return listItems({ people: { ada: { lines } }, recordLines });
}

test('a file that two people link is one item with both', () => {
  const people = {
    ada: { name: 'Ada', lines: ['1 OBJE @M1@'] },
    ben: { name: 'Ben', lines: ['1 OBJE', '2 FILE scan.jpg'] },
  };

  expect(listItems({ people, recordLines: SCAN_RECORD_LINES })).toMatchObject([
    { people: [{ fullName: 'Ada' }, { fullName: 'Ben' }] },
  ]);
});

test("a family's media belong to the partners and not to the children", () => {
  const items = listItems({
    people: { ada: { name: 'Ada' }, ben: { name: 'Ben' }, cy: { name: 'Cy' } },
    families: [{ husband: 'ben', wife: 'ada', children: ['cy'], lines: ['1 OBJE @M1@'] }],
    recordLines: SCAN_RECORD_LINES,
  });

  expect(items[0]?.people.map(({ fullName }) => fullName)).toEqual(['Ben', 'Ada']);
});

test('a link in a citation names its event and its source', () => {
  expect(listAdaItems(['1 CENS', '2 SOUR @S1@', '3 OBJE @M1@'])).toMatchObject([
    { uses: [{ event: { type: 'CENS' }, sourceXref: '@S1@' }] },
  ]);
});

test('a link in a source record names that source and nobody', () => {
  expect(listAdaItems(['1 SOUR @S1@'], [...SCAN_RECORD_LINES, '1 OBJE @M1@'])).toMatchObject([
    { people: [], uses: [{ sourceXref: '@S1@' }] },
  ]);
});

test('a media record without a link is listed', () => {
  expect(listAdaItems([])).toMatchObject([{ filePath: 'scan.jpg', uses: [] }]);
});

test("a link's own title and crop do not describe the shared file", () => {
  const lines = ['1 OBJE @M1@', '2 TITL Ada, on the left', '2 CROP', '3 LEFT 10'];

  expect(listAdaItems(lines, ['0 @M1@ OBJE', '1 FILE a.jpg', '2 TITL The wedding'])).toMatchObject([
    { caption: 'The wedding', crop: null },
  ]);
});

test.each([
  ['photo', "a person's image", ['1 OBJE', '2 FILE a.jpg']],
  ['document', 'a PDF', ['1 OBJE', '2 FILE a.pdf']],
  ['document', 'an SVG', ['1 OBJE', '2 FILE a.svg', '3 FORM image/svg+xml']],
  ['document', 'an image in a citation', ['1 SOUR @S1@', '2 OBJE', '3 FILE a.jpg']],
  ['document', 'a newspaper image', ['1 OBJE', '2 FILE a.jpg', '3 FORM jpg', '4 MEDI newspaper']],
  [
    'photo',
    'a cited image of type photo',
    ['1 SOUR @S1@', '2 OBJE', '3 FILE a.jpg', '3 _TYPE PHOTO'],
  ],
])('the kind is %s for %s', (kind, _description, lines) => {
  expect(listAdaItems(lines, [])).toMatchObject([{ kind }]);
});

test.each([
  ['2 _DATE 2 MAY 1900', '2 MAY 1900'],
  ['2 _DATE 5/20/2017 1:51:01 PM', null],
])('the date of "%s" is %s', (line, dateText) => {
  expect(listAdaItems(['1 OBJE', '2 FILE a.jpg', line], [])).toMatchObject([{ dateText }]);
});
