import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';

/** Pattern of the text between the two parts of a value that a CONC line continues. */
export const CONC_BOUNDARY = '[\\r\\n]\\s*\\d+ (?:CONC|conc) ';

const SPLIT_UTF8_SEQUENCE = new RegExp(`([\\x80-\\xff])${CONC_BOUNDARY}(?=[\\x80-\\xbf])`, 'g');

/** Removes each CONC boundary that is inside a UTF-8 sequence. */
export function joinSplitUtf8Sequences(bytes: Uint8Array): Uint8Array {
  return isomorphicEncode(isomorphicDecode(bytes).replace(SPLIT_UTF8_SEQUENCE, '$1'));
}
