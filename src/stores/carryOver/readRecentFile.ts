import { createChunkedFile } from '@/domain/gedcom/createChunkedFile';
import type { ChunkedFile } from '@/domain/gedcom/scanChunks';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import type { Services } from '@/services/Services';

import { selectChosenEncoding } from '../createFilePreferencesStore';
import type { Stores } from '../createStores';
import { readStoredGedcom } from '../fileImport/importedCopies';

/** Reads a recent file without opening it. Returns null when it is removed or unreadable. */
export async function readRecentFile(
  stores: Stores,
  services: Services,
  fileHash: string,
): Promise<ChunkedFile | null> {
  if (!stores.recents.getState().records.has(fileHash)) return null;
  const bytes = await readStoredGedcom(services, fileHash).catch(() => null);
  if (!bytes) return null;
  const encoding = selectChosenEncoding(stores.filePreferences.getState(), fileHash);
  return runChunkedTask(createChunkedFile(bytes, encoding));
}
