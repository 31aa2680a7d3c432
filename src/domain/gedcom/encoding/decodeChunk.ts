import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { joinSplitUtf8Sequences } from './concBoundary';
import { decodeAnsel } from './decodeAnsel';
import { decodeIbm437 } from './decodeIbm437';
import { memoize } from '../../memoize';
import type { TextEncoding } from '../../model/TextEncoding';

const REPLACEMENT_CHARACTER = '\ufffd';

const getDecoder = memoize((encoding: string) => new TextDecoder(encoding, { ignoreBOM: true }));

/** Returns the text of a record-aligned chunk, in which every line ends with LF. */
export function decodeChunk(chunk: Uint8Array, encoding: TextEncoding): string {
  let text = decodeBytes(chunk, encoding);
  if (encoding === 'utf-8' && hasUndecodableBytes(text)) {
    text = decodeBytes(joinSplitUtf8Sequences(chunk), encoding);
  }
  if (text.includes('\r')) text = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  return text.endsWith('\n') ? text : `${text}\n`;
}

export function hasUndecodableBytes(decodedText: string): boolean {
  return decodedText.includes(REPLACEMENT_CHARACTER);
}

export function decodeBytes(bytes: Uint8Array, encoding: TextEncoding): string {
  if (encoding === 'ansel') return decodeAnsel(bytes);
  if (encoding === 'ibm437') return decodeIbm437(bytes);
  return getDecoder(encoding).decode(bytes);
}
