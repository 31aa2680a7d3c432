import { getPerson, parseGedcomText } from '@tests/builders/buildTree';
import { buildSingleByteFile, parseBytes } from '@tests/builders/parseLines';

import type { ParseOptions } from '../parseGedcom';

const UNICODE_TEXT = '0 HEAD\r\n1 CHAR UNICODE\r\n0 @I1@ INDI\r\n1 NAME Пётр /𠮷田/\r\n0 TRLR';

function parseFullName(bytes: Uint8Array, options?: ParseOptions) {
  return getPerson(parseBytes(bytes, options), 'I1').fullName;
}

describe('HEAD.CHAR', () => {
  test.each([
    ['ANSI', 'O\x92Ne\x9a\x9c', 'O’Nešœ'],
    ['ANSI\r\n2 VERS 1250', '\xa3usia', 'Łusia'],
    ['ASCII', 'Ren\xe9e', 'Renée'],
    ['IBMPC', 'Ren\x82e M\x81ller', 'Renée Müller'],
    ['IBM WINDOWS', 'Ren\xe9e', 'Renée'],
    ['MACINTOSH', 'Ren\x8ee', 'Renée'],
    ['cp1252', 'Ren\xe9e', 'Renée'],
    ['windows-1251', '\xce\xeb\xff', 'Оля'],
    ['utf8', 'Ren\xc3\xa9e', 'Renée'],
    ['UNICODE', 'Ren\xc3\xa9e', 'Renée'],
  ])('%j selects the encoding', (charset, nameBytes, expectedName) => {
    expect(parseFullName(buildSingleByteFile(charset, `1 NAME ${nameBytes}`))).toBe(expectedName);
  });

  test('defaults to UTF-8', () => {
    expect(parseFullName(Buffer.from('0 HEAD\n0 @I1@ INDI\n1 NAME Renée'))).toBe('Renée');
  });

  test('is overridden by a UTF-8 BOM', () => {
    const bytes = Buffer.from('\ufeff0 HEAD\n1 CHAR ANSEL\n0 @I1@ INDI\n1 NAME Renée');

    expect(parseFullName(bytes)).toBe('Renée');
  });

  test.each([
    ['utf-8', 'Ren\xc3\xa9e', 'Renée'],
    ['windows-1251', '\xce\xeb\xff', 'Оля'],
  ] as const)('is overridden by the chosen encoding %s', (encoding, nameBytes, expectedName) => {
    const bytes = buildSingleByteFile('ANSI', `1 NAME ${nameBytes}`);

    expect(parseFullName(bytes, { encoding })).toBe(expectedName);
  });
});

describe('UTF-16', () => {
  test.each([
    ['little-endian with a BOM', Buffer.from(`\ufeff${UNICODE_TEXT}`, 'utf16le')],
    ['little-endian without a BOM', Buffer.from(UNICODE_TEXT, 'utf16le')],
    ['big-endian with a BOM', Buffer.from(`\ufeff${UNICODE_TEXT}`, 'utf16le').swap16()],
    ['big-endian without a BOM', Buffer.from(UNICODE_TEXT, 'utf16le').swap16()],
  ])('is detected when %s', (_description, bytes) => {
    expect(parseFullName(bytes)).toBe('Пётр 𠮷田');
  });
});

describe('ANSEL', () => {
  test.each([
    ['composes a diacritic with the next letter', 'Ren\xe2ee', 'Ren\u00e9e'],
    ['keeps the order of two diacritics', 'Nguy\xe3\xe4en', 'Nguy\u1ec5n'],
    ['decodes special letters', '\xa1\xb2\xb5\xcf\xba', 'Łøæßð'],
    ['moves a diacritic across a CONC boundary', 'Ren\xe2\r\n2 CONC ee', 'Ren\u00e9e'],
    ['leaves a final diacritic on its line', 'X\xe2\r\n1 SEX F', 'X\u0301'],
  ])('%s', (_description, nameBytes, expectedName) => {
    expect(parseFullName(buildSingleByteFile('ANSEL', `1 NAME ${nameBytes}`))).toBe(expectedName);
  });
});

describe('CONC inside a UTF-8 sequence', () => {
  const bytes = buildSingleByteFile(
    'UTF-8',
    '1 NAME Ren\xc3',
    '2 CONC \xa9e \xe6',
    '2 CONC \x96',
    '2 CONC \x87',
  );

  test('is joined before decoding', () => {
    expect(parseFullName(bytes)).toBe('Renée 文');
  });

  test('raises no notice', () => {
    expect(parseBytes(bytes).encodingNoticeCause).toBeNull();
  });
});

describe('encodingNoticeCause', () => {
  test.each([
    ['UTF-8', 'Orla', null],
    ['ANSEL', 'Orla', 'legacyCharset'],
    ['ANSI', 'Ren\xc3\xa9e', 'legacyCharset'],
    ['EBCDIC', 'Orla', 'unknownCharset'],
    ['UTF-8', 'Ren\xe9e', 'undecodableBytes'],
  ])('for CHAR %s and the name %j is %s', (charset, nameBytes, expectedCause) => {
    const tree = parseBytes(buildSingleByteFile(charset, `1 NAME ${nameBytes}`));

    expect(tree.encodingNoticeCause).toBe(expectedCause);
  });

  test('is null once a chosen encoding decodes every byte', () => {
    const tree = parseBytes(buildSingleByteFile('ANSI', '1 NAME \xce'), {
      encoding: 'windows-1251',
    });

    expect(tree.encodingNoticeCause).toBeNull();
  });
});

test.each(['\n', '\r', '\r\n', '\n\r', '\r\r\n'])('splits lines at %j', (lineEnding) => {
  const tree = parseGedcomText(
    ['0 HEAD', '0 @I1@ INDI', '1 NAME Orla', '1 SEX F'].join(lineEnding),
  );

  expect(getPerson(tree, 'I1')).toMatchObject({ fullName: 'Orla', sex: 'F' });
});
