import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { extractGedcom, type ExtractedGedcom } from '@/domain/gedcom/archive/extractGedcom';
import { bindSource } from '@/domain/gedcom/archive/ReadingTask';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { TextEncoding } from '@/domain/model/TextEncoding';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

export function loadTree(filePath: string, encoding?: TextEncoding | null): FamilyTree {
  return runTaskToCompletion(parseGedcom(readGedcomFile(filePath).bytes, { encoding }));
}

export function readGedcomFile(filePath: string): ExtractedGedcom {
  const descriptor = openSync(filePath, 'r');
  try {
    return runTaskToCompletion(
      bindSource(extractGedcom(fstatSync(descriptor).size), ({ offset, length }) => {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      }),
    );
  } finally {
    closeSync(descriptor);
  }
}
