import { readFileSync, statSync } from 'node:fs';

import { extractGedcom } from '@/domain/gedcom/archive/extractGedcom';
import { assertFileSize } from '@/domain/gedcom/GedcomError';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { TextEncoding } from '@/domain/model/TextEncoding';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

export function loadTree(filePath: string, encoding?: TextEncoding | null): FamilyTree {
  assertFileSize(statSync(filePath).size);
  const bytes = runTaskToCompletion(extractGedcom(readFileSync(filePath)));
  return runTaskToCompletion(parseGedcom(bytes, { encoding }));
}
