import { buildTree, getPerson } from '@tests/builders/buildTree';

import { readEventMedia, readPersonMedia } from './readLinkedMedia';

const CITED_BIRTH_LINES = [
  '1 BIRT',
  '2 SOUR Register',
  '3 OBJE',
  '4 FILE scan.jpg',
  '2 OBJE',
  '3 FILE baby.jpg',
];

function buildAda(lines: string[], familyLines: string[] = []) {
  const tree = buildTree({
    people: { ada: { lines }, cy: {} },
    families: [{ wife: 'ada', children: ['cy'], lines: familyLines }],
    recordLines: ['0 @M1@ OBJE', '1 FILE wedding.jpg', '2 TITL The wedding'],
  });
  return { tree, ada: getPerson(tree, 'ada') };
}

test("a person's own media come first, then those of events and families, then of citations", () => {
  const { tree, ada } = buildAda(
    [...CITED_BIRTH_LINES, '1 OBJE', '2 FILE will.pdf'],
    ['1 OBJE @M1@'],
  );

  expect(readPersonMedia(tree, ada).map(({ filePath }) => filePath)).toEqual([
    'will.pdf',
    'baby.jpg',
    'wedding.jpg',
    'scan.jpg',
  ]);
});

test("a child does not get the media of the parents' family", () => {
  const { tree } = buildAda([], ['1 OBJE @M1@']);

  expect(readPersonMedia(tree, getPerson(tree, 'cy'))).toEqual([]);
});

test('a file that a family and its event both link is listed once', () => {
  const { tree, ada } = buildAda([], ['1 MARR', '2 OBJE @M1@', '1 OBJE @M1@']);

  expect(readPersonMedia(tree, ada)).toHaveLength(1);
});

test('the title of a link takes precedence over that of its file', () => {
  const { tree, ada } = buildAda(['1 OBJE @M1@', '2 TITL Ada, on the left']);

  expect(readPersonMedia(tree, ada)).toMatchObject([{ caption: 'Ada, on the left' }]);
});

test("an event's media exclude those of its citations", () => {
  const { tree, ada } = buildAda(CITED_BIRTH_LINES);

  expect(readEventMedia(tree, ada.events[0]!)).toMatchObject([{ filePath: 'baby.jpg' }]);
});
