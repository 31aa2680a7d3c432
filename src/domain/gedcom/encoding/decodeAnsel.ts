import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

import { CONC_BOUNDARY } from './concBoundary';

const FIRST_TABLE_BYTE = 0xa0;

/** Bytes A0 to FF, 16 a row: ANSI Z39.47 with the additions of GEDCOM 5.5 and MARC 21. */
const CHARACTER_TABLE = [
  '\ufffdŁØĐÞÆŒʹ·♭®±ƠƯʼ\ufffd',
  'ʻłøđþæœʺı£ð\ufffdơư□■',
  '°ℓ℗©♯¿¡ß€\ufffd\ufffd\ufffd\ufffdeoß',
  '\ufffd'.repeat(16),
  '\u0309\u0300\u0301\u0302\u0303\u0304\u0306\u0307\u0308\u030c\u030a\ufe20\ufe21\u0315\u030b\u0310',
  '\u0327\u0328\u0323\u0324\u0325\u0333\u0332\u0326\u031c\u032e\ufe22\ufe23\u0338\ufffd\u0313\ufffd',
].join('');

const DIACRITICS_AND_LETTER = new RegExp(
  `([\\u0300-\\u036f\\ufe20-\\ufe23]{1,4})(${CONC_BOUNDARY}|)(.?)`,
  'g',
);

/** ANSEL writes diacritics before their letter, and Unicode after it. */
export function decodeAnsel(bytes: Uint8Array): string {
  return isomorphicDecode(bytes)
    .replace(
      /[\x80-\xff]/g,
      (byte) => CHARACTER_TABLE[byte.charCodeAt(0) - FIRST_TABLE_BYTE] ?? '\ufffd',
    )
    .replace(
      DIACRITICS_AND_LETTER,
      (_match, diacritics: string, concBoundary: string, letter: string) =>
        concBoundary + (letter + diacritics).normalize('NFC'),
    );
}
