import { TaskAbortedError } from '@/domain/task/runChunkedTask';
import { assertSpaceAvailable, type FileService } from '@/services/FileService';

import { deleteUnusedMedia } from './deleteUnusedMedia';
import { getSkipReason } from './describeFailure';
import { forEachAsync } from './forEachAsync';
import type { MediaContext } from './MediaContext';
import {
  filterStoredItems,
  getItemPath,
  readManifest,
  writeManifest,
  writeUnfinishedImport,
  type ManifestItem,
} from './mediaManifest';
import type { MediaSource } from './MediaSource';
import type { MediaProgress, SkipReason } from './MediaState';
import { planImport, type PlannedFile } from './planImport';
import { rethrowWithReason } from '../fileImport/ImportError';

export interface ImportListener {
  onProgress(progress: MediaProgress): void;
  onFileStored(references: readonly string[], uri: string): void;
}

/**
 * Stores the files of `source` that the tree refers to, and counts the skipped ones by reason.
 * It can end at any point: the manifest is written before the files, and each file is atomic.
 */
export async function importMedia(
  context: MediaContext,
  source: MediaSource,
  listener: ImportListener,
): Promise<Map<SkipReason, number>> {
  const { files, fileHash, signal } = context;
  await writeUnfinishedImport(files, fileHash, source.kind);
  const storedItems = await filterStoredItems(files, await readManifest(files, fileHash));
  const plan = await source
    .listFiles(signal)
    .then((listing) => planImport(context, listing, storedItems))
    .catch(rethrowWithReason('unreadable'));

  const items = [...storedItems, ...plan.map(({ item }) => item)];
  await writeManifest(files, fileHash, items);
  const skippedCounts = await copyFiles(context, plan, listener);

  await writeManifest(files, fileHash, removeReplacedItems(await filterStoredItems(files, items)));
  await writeUnfinishedImport(files, fileHash, null);
  await deleteUnusedMedia(files, fileHash);
  return skippedCounts;
}

async function copyFiles(
  { files, signal }: MediaContext,
  plan: readonly PlannedFile[],
  listener: ImportListener,
): Promise<Map<SkipReason, number>> {
  const newFiles = plan.filter(({ isStored }) => !isStored);
  let remainingByteCount = newFiles.reduce((total, { byteCount }) => total + byteCount, 0);
  let storedCount = plan.length - newFiles.length;
  const skippedCounts = new Map<SkipReason, number>();
  if (newFiles.length > 0) await assertSpaceFor(files, remainingByteCount);
  listener.onProgress({ storedCount, totalCount: plan.length });

  await forEachAsync(newFiles, signal, async ({ source, item, byteCount }) => {
    try {
      await source.copyTo(getItemPath(item), signal);
      storedCount += 1;
    } catch (error) {
      if (signal.aborted) throw new TaskAbortedError();
      // The file system reports a full disk like any other error, which affects only this file.
      await assertSpaceFor(files, remainingByteCount);
      const reason = getSkipReason(error);
      skippedCounts.set(reason, (skippedCounts.get(reason) ?? 0) + 1);
      return;
    } finally {
      remainingByteCount -= byteCount;
    }
    listener.onFileStored(item.references ?? [], await files.getFileUri(getItemPath(item)));
    listener.onProgress({ storedCount, totalCount: plan.length });
  });
  return skippedCounts;
}

async function assertSpaceFor(files: FileService, byteCount: number): Promise<void> {
  assertSpaceAvailable(byteCount, await files.getFreeByteCount());
}

/** Leaves each reference with the last item that has it. */
function removeReplacedItems(items: readonly ManifestItem[]): ManifestItem[] {
  const itemsByReference = new Map(
    items.flatMap((item) => (item.references ?? []).map((reference) => [reference, item] as const)),
  );
  return items
    .map((item) => ({
      ...item,
      references: item.references?.filter((reference) => itemsByReference.get(reference) === item),
    }))
    .filter(({ references }) => references?.length !== 0);
}
