import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { runChunkedTask } from '@/domain/task/runChunkedTask';

import { readStoredGedcom } from './importedCopies';
import { rethrowWithReason } from './ImportError';
import type { LoadContext, LoadedFile } from './LoadContext';

/** Parses the copy that an earlier `importFile` stored. */
export async function loadRecentFile(
  { fileHash, fileName }: Pick<LoadedFile, 'fileHash' | 'fileName'>,
  { services, getChosenEncoding, ...runOptions }: LoadContext,
): Promise<LoadedFile> {
  const bytes = await readStoredGedcom(services, fileHash).catch(
    rethrowWithReason('copyUnavailable'),
  );
  const parsing = parseGedcom(bytes, { encoding: getChosenEncoding(fileHash) });
  const tree = await runChunkedTask(parsing, runOptions);
  return { fileHash, fileName, tree };
}
