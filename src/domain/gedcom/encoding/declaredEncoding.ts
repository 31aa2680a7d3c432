import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

import { getChildValue, type GedNode } from '../../model/GedNode';
import { findTextEncoding, isUtf16, type TextEncoding } from '../../model/TextEncoding';

interface EncodingSignature {
  readonly prefix: readonly number[];
  readonly encoding: TextEncoding;
  readonly bomByteCount: number;
}

/** A BOM, or the "0" of the first line in UTF-16. */
const SIGNATURES: readonly EncodingSignature[] = [
  { prefix: [0xef, 0xbb, 0xbf], encoding: 'utf-8', bomByteCount: 3 },
  { prefix: [0xff, 0xfe], encoding: 'utf-16le', bomByteCount: 2 },
  { prefix: [0xfe, 0xff], encoding: 'utf-16be', bomByteCount: 2 },
  { prefix: [0x30, 0x00], encoding: 'utf-16le', bomByteCount: 0 },
  { prefix: [0x00, 0x30], encoding: 'utf-16be', bomByteCount: 0 },
];

/** HEAD.CHAR values that are not WHATWG labels, without their separators. */
const ENCODINGS_BY_CHARSET = new Map<string, TextEncoding>([
  ['ANSEL', 'ansel'],
  ['ANSI', 'windows-1252'],
  ['WINDOWS', 'windows-1252'],
  ['IBMWINDOWS', 'windows-1252'],
  ['IBM', 'ibm437'],
  ['IBMPC', 'ibm437'],
  ['IBMDOS', 'ibm437'],
  ['MSDOS', 'ibm437'],
  ['CP437', 'ibm437'],
  ['MACROMAN', 'macintosh'],
]);

export function findEncodingSignature(bytes: Uint8Array): EncodingSignature | null {
  return (
    SIGNATURES.find(({ prefix }) => prefix.every((byte, index) => bytes[index] === byte)) ?? null
  );
}

/** Returns the encoding that HEAD.CHAR names in a file without a signature; null if unknown. */
export function findCharsetEncoding(charsetNode: GedNode): TextEncoding | null {
  const charset = charsetNode.value.toUpperCase().replace(/[\s_-]/g, '');
  const codePageEncoding = findTextEncoding(`windows-${getChildValue(charsetNode, 'VERS')}`);
  if (charset === 'ANSI' && codePageEncoding) return codePageEncoding;

  const encoding =
    ENCODINGS_BY_CHARSET.get(charset) ?? findTextEncoding(normalizeEncoding(charsetNode.value));
  // A UTF-16 file has a signature, so "UNICODE" can only mean UTF-8 here.
  return encoding && isUtf16(encoding) ? 'utf-8' : encoding;
}
