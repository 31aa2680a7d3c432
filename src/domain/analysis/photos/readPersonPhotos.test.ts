import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readPersonPhotos } from './readPersonPhotos';

const CATALOG = new Map([
  ['first.jpg', 'first'],
  ['second.jpg', 'second'],
]);
const MEDIA_RECORD_LINES = ['0 @M1@ OBJE', '1 FILE first.jpg', '0 @M2@ OBJE', '1 FILE second.jpg'];

function readPhotos(lines: string[], recordLines = MEDIA_RECORD_LINES) {
  const tree = buildTree({ people: { ada: { lines } }, recordLines });
  return readPersonPhotos(tree, getPerson(tree, 'ada'), CATALOG);
}

describe('the avatar', () => {
  test('is the first local image', () => {
    const lines = ['1 OBJE', '2 FILE https://example.com/a.jpg', '1 OBJE @M2@', '1 OBJE @M1@'];

    expect(readPhotos(lines).avatar?.uri).toBe('second');
  });

  test.each(['2 _PRIM Y', '2 _PRIMARY y', '1 _PHOTO @M2@'])(
    'is the photo tagged by "%s"',
    (line) => {
      expect(readPhotos(['1 OBJE @M1@', '1 OBJE @M2@', line]).avatar?.uri).toBe('second');
    },
  );

  test('is the photo whose record is tagged as primary', () => {
    const { avatar } = readPhotos(
      ['1 OBJE @M1@', '1 OBJE @M2@'],
      [...MEDIA_RECORD_LINES, '1 _PRIM Y'],
    );

    expect(avatar?.uri).toBe('second');
  });

  test("follows the person's own tag rather than that of a shared record", () => {
    const lines = ['1 OBJE @M2@', '1 OBJE @M1@', '2 _PRIM Y'];

    expect(readPhotos(lines, [...MEDIA_RECORD_LINES, '1 _PRIM Y']).avatar?.uri).toBe('first');
  });

  test('ignores "_PRIM N"', () => {
    expect(readPhotos(['1 OBJE @M1@', '1 OBJE @M2@', '2 _PRIM N']).avatar?.uri).toBe('first');
  });

  test('is never the image of an event', () => {
    expect(readPhotos(['1 BURI', '2 OBJE @M1@'])).toMatchObject({
      avatar: null,
      photos: [{ uri: 'first' }],
    });
  });
});

test('reads CROP, with the defaults of GEDCOM 7', () => {
  const { avatar } = readPhotos(['1 OBJE @M1@', '2 CROP', '3 LEFT 30', '3 HEIGHT 80']);

  expect(avatar?.crop).toEqual({ left: 30, top: 0, width: null, height: 80 });
});

test('prefers the title of the link to that of the file', () => {
  const { photos } = readPhotos(
    ['1 OBJE @M1@', '2 TITL Ada, on the left', '1 OBJE @M1@'],
    ['0 @M1@ OBJE', '1 FILE first.jpg', '2 TITL The wedding'],
  );

  expect(photos.map((photo) => photo.caption)).toEqual(['Ada, on the left', 'The wedding']);
});

test('lists a photo once when the person and an event both link it', () => {
  expect(readPhotos(['1 OBJE @M1@', '1 BIRT', '2 OBJE @M1@']).photos).toHaveLength(1);
});

test('lists missing and remote images as unavailable', () => {
  const lines = [
    '1 OBJE',
    '2 FILE lost.png',
    '1 OBJE',
    '2 FORM jpg',
    '2 FILE https://example.com/7',
  ];

  expect(readPhotos(lines)).toMatchObject({
    photos: [],
    unavailablePhotos: [{ filePath: 'lost.png' }, { filePath: 'https://example.com/7' }],
  });
});

test('ignores other media and dangling links', () => {
  const lines = ['1 OBJE', '2 FILE interview.mp3', '1 OBJE @M9@', '1 OBJE @VOID@'];

  expect(readPhotos(lines)).toEqual({ avatar: null, photos: [], unavailablePhotos: [] });
});
