import { createChunkedFile } from '@/domain/gedcom/createChunkedFile';
import type { ChunkedFile } from '@/domain/gedcom/scanChunks';
import { findTextEncoding } from '@/domain/model/TextEncoding';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import type { Services } from '@/services/Services';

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
  const preferences = stores.filePreferences.getState().records.get(fileHash);
  const encoding = findTextEncoding(preferences?.chosenEncoding ?? null);
  return runChunkedTask(createChunkedFile(bytes, encoding));
}
