import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import type { Services } from '@/services/Services';

import { selectChosenEncoding } from '../createFilePreferencesStore';
import type { Stores } from '../createStores';
import { readStoredGedcom } from '../fileImport/importedCopies';

interface RecentTreeRequest<Result> extends RunOptions {
  readonly fileHash: string;
  /** The result must not refer to a record of `recentTree`, or the whole tree stays in memory. */
  readonly createTask: (recentTree: FamilyTree) => ChunkedTask<Result>;
}

/** Runs a task on a recent file without opening it. Returns null when it is removed or unreadable. */
export async function runOnRecentTree<Result>(
  stores: Stores,
  services: Services,
  { fileHash, createTask, ...runOptions }: RecentTreeRequest<Result>,
): Promise<Result | null> {
  function* parseAndRunTask(bytes: Uint8Array): ChunkedTask<Result> {
    const encoding = selectChosenEncoding(stores.filePreferences.getState(), fileHash);
    const recentTree = yield* scaleProgress(parseGedcom(bytes, { encoding }), 0, 0.4);
    return yield* scaleProgress(createTask(recentTree), 0.4, 1);
  }

  if (!stores.recents.getState().records.has(fileHash)) return null;
  const storedBytes = await readStoredGedcom(services, fileHash).catch(() => null);
  return storedBytes && runChunkedTask(parseAndRunTask(storedBytes), runOptions);
}
