import { buildTree, getPerson } from '@tests/builders/buildTree';

import { findStoredPhotos, readPortraits } from './readPortraits';

const MEDIA_RECORD_LINES = ['0 @M1@ OBJE', '1 FILE first.jpg', '0 @M2@ OBJE', '1 FILE second.jpg'];

function readAdaPortraits(lines: string[], recordLines = MEDIA_RECORD_LINES) {
  const tree = buildTree({ people: { ada: { lines } }, recordLines });
  return readPortraits(tree, getPerson(tree, 'ada'));
}

function readFirstPath(lines: string[], recordLines?: string[]) {
  return readAdaPortraits(lines, recordLines)[0]?.filePath;
}

describe('the first portrait', () => {
  test.each(['2 _PRIM Y', '2 _PRIMARY y', '1 _PHOTO @M2@'])(
    'is the photo tagged by "%s"',
    (line) => {
      expect(readFirstPath(['1 OBJE @M1@', '1 OBJE @M2@', line])).toBe('second.jpg');
    },
  );

  test('is the photo whose record is tagged as primary', () => {
    expect(
      readFirstPath(['1 OBJE @M1@', '1 OBJE @M2@'], [...MEDIA_RECORD_LINES, '1 _PRIM Y']),
    ).toBe('second.jpg');
  });

  test("follows the person's own tag rather than that of a shared record", () => {
    const lines = ['1 OBJE @M2@', '1 OBJE @M1@', '2 _PRIM Y'];

    expect(readFirstPath(lines, [...MEDIA_RECORD_LINES, '1 _PRIM Y'])).toBe('first.jpg');
  });

  test('ignores "_PRIM N"', () => {
    expect(readFirstPath(['1 OBJE @M1@', '1 OBJE @M2@', '2 _PRIM N'])).toBe('first.jpg');
  });
});

test.each([
  ['the image of an event', ['1 BURI', '2 OBJE @M1@']],
  ['the image of a citation', ['1 SOUR Parish register', '2 OBJE @M1@']],
  ['a document', ['1 OBJE', '2 FILE will.pdf']],
  ['an image whose medium is a book', ['1 OBJE', '2 FILE a.jpg', '3 FORM jpg', '4 MEDI book']],
  [
    'an image that Ancestry calls a document',
    ['1 OBJE', '2 FILE a.jpg', '3 FORM jpg', '4 TYPE photo', '4 _MTYPE document'],
  ],
  ['an own image that a citation links too', ['1 OBJE @M1@', '1 SOUR Register', '2 OBJE @M1@']],
  ['an image titled as a record', ['1 OBJE', '2 FILE a.jpg', '2 TITL Acte de Baptême de Louis']],
  ['an image named as a record', ['1 OBJE', '2 FILE scans/Ada_BirthCertificate.jpg']],
  ['a dangling link', ['1 OBJE @M9@', '1 OBJE @VOID@']],
])('%s is no portrait', (_description, lines) => {
  expect(readAdaPortraits(lines)).toEqual([]);
});

describe('an own image that a cited source links too', () => {
  const recordLines = ['0 @S1@ SOUR', '1 OBJE @M2@', ...MEDIA_RECORD_LINES];
  const lines = ['1 BIRT', '2 SOUR @S1@', '1 OBJE @M2@'];

  test('is no portrait', () => {
    expect(readAdaPortraits(lines, recordLines)).toEqual([]);
  });

  test('is the portrait when it is marked primary', () => {
    expect(readFirstPath([...lines, '2 _PRIM Y'], recordLines)).toBe('second.jpg');
  });

  test('is the portrait when its medium is a photo', () => {
    expect(readFirstPath(lines, [...recordLines, '1 _TYPE PHOTO'])).toBe('second.jpg');
  });
});

test("a family's image is no portrait", () => {
  const tree = buildTree({
    people: { ada: {} },
    families: [{ wife: 'ada', lines: ['1 OBJE @M1@'] }],
    recordLines: MEDIA_RECORD_LINES,
  });

  expect(readPortraits(tree, getPerson(tree, 'ada'))).toEqual([]);
});

test('reads CROP, with the defaults of GEDCOM 7', () => {
  const [portrait] = readAdaPortraits(['1 OBJE @M1@', '2 CROP', '3 LEFT 30', '3 HEIGHT 80']);

  expect(portrait?.crop).toEqual({ left: 30, top: 0, width: null, height: 80 });
});

test('findStoredPhotos skips the images that the catalog lacks', () => {
  const portraits = readAdaPortraits(['1 OBJE @M1@', '1 OBJE @M2@']);

  expect(findStoredPhotos(new Map([['second.jpg', 'uri']]), portraits)).toEqual([
    { uri: 'uri', crop: null },
  ]);
});

test.each([
  ['a directory named like a record', ['2 FILE Census/ada.jpg']],
  ['a title with the name Will', ['2 FILE a.jpg', '2 TITL Will and Ada']],
  ['the medium photo', ['2 FILE a.jpg', '2 TITL Ada with her certificate', '2 _TYPE PHOTO']],
])('an image with %s is a portrait', (_description, lines) => {
  expect(readAdaPortraits(['1 OBJE', ...lines])).toHaveLength(1);
});
