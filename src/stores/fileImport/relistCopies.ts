import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import { getFileKey } from '@/storage/recordIds';

import { createRecentFile } from './createRecentFile';
import { listCopyHashes, readStoredGedcom } from './importedCopies';
import type { OpenFileDependencies } from './OpenFileState';
import { selectChosenEncoding } from '../createFilePreferencesStore';

/**
 * Gives a row to each intact copy that has none, as after a damaged list or a device backup without
 * the key-value storage. A copy whose name is lost too is listed as `fallbackFileName`.
 */
export async function relistCopies(
  { services, recents, knownFiles, filePreferences }: OpenFileDependencies,
  fallbackFileName: string,
  signal: AbortSignal,
): Promise<void> {
  const { readProblem } = recents.getState();
  // In these two cases the stored list may still have the rows.
  if (readProblem === 'readError' || readProblem === 'newerVersion') return;

  const isListed = (fileHash: string): boolean =>
    recents.getState().records.get(fileHash)?.contentHash === fileHash;

  async function relistCopy(fileHash: string): Promise<void> {
    const bytes = await readStoredGedcom(services, fileHash);
    const encoding = selectChosenEncoding(filePreferences.getState(), fileHash);
    const tree = await runChunkedTask(parseGedcom(bytes, { encoding }), { signal });
    if (signal.aborted || isListed(fileHash)) return;
    const knownFile = knownFiles.getState().records.get(getFileKey(fileHash));
    const fileName = knownFile?.fileName ?? fallbackFileName;
    const openedAt = knownFile?.addedAt ?? services.clock.getCurrentDate().toISOString();
    const row = createRecentFile({ fileHash, fileName, tree }, openedAt);
    await recents.getState().saveRecentFile(row);
  }

  for (const fileHash of await listCopyHashes(services.files)) {
    // An unreadable copy stays as it is, and the next launch tries it again.
    if (!isListed(fileHash)) await relistCopy(fileHash).catch(() => undefined);
  }
}
