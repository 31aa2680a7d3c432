import { parseGedcom, type ParseOptions } from '@/domain/gedcom/parseGedcom';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { buildTree } from './buildTree';

/** Parses `recordLines` between a 5.5.1 header and a trailer. */
export function parseLines(...recordLines: string[]) {
  return buildTree({ recordLines });
}

export function parseBytes(bytes: Uint8Array, options?: ParseOptions) {
  return runTaskToCompletion(parseGedcom(bytes, options));
}

/** Builds a file with the person `@I1@`. Each character of `personLines` becomes one byte. */
export function buildSingleByteFile(charset: string, ...personLines: string[]) {
  const lines = ['0 HEAD', `1 CHAR ${charset}`, '0 @I1@ INDI', ...personLines, '0 TRLR'];
  return Uint8Array.from(Buffer.from(lines.join('\r\n'), 'latin1'));
}
