import { getFileKey } from '@/storage/recordIds';
import type { RecentFile } from '@/storage/schemas';

import { createRecentFile } from './createRecentFile';
import { getGedcomPath, listCopyHashes } from './importedCopies';
import type { LoadedFile } from './LoadContext';
import type { OpenFileDependencies } from './OpenFileState';
import { deleteCopy } from '../media/deleteUnusedMedia';

/** Longer than a snackbar shows its action. */
export const UNDO_PERIOD_MS = 10_000;
const UNAVAILABLE_ERROR = 'unavailable';

/** Keeps the recents list and the imported copies consistent with each other. */
export interface RecentFileManager {
  recordOpenedFile(file: LoadedFile): Promise<void>;
  setAvailability(fileHash: string, isAvailable: boolean): Promise<void>;
  refreshAvailability(): Promise<void>;
  /**
   * Returns a function that restores the row during the Undo period. Each removal restarts the
   * period of the earlier ones, because one Undo restores them together.
   */
  removeFile(file: RecentFile, onDeleteFailure: () => void): () => void;
  /** Deletes the copies that the user has removed, and the media that no tree uses any more. */
  deleteUnusedCopies(): Promise<void>;
}

export function createRecentFileManager(
  { services, media, recents, knownFiles }: OpenFileDependencies,
  isWritingCopy: () => boolean,
): RecentFileManager {
  const { files, clock } = services;
  /** Holds the files whose removal can still be undone. */
  const restorableHashes = new Set<string>();
  let deletionTimer: ReturnType<typeof setTimeout> | undefined;

  async function recordOpenedFile(file: LoadedFile): Promise<void> {
    const row = createRecentFile(file, clock.getCurrentDate().toISOString());
    const { fileName, personCount, openedAt: addedAt } = row;
    const id = getFileKey(file.fileHash);
    await Promise.all([
      recents.getState().saveRecentFile(row),
      knownFiles.getState().saveKnownFile({ id, fileName, personCount, addedAt }),
    ]);
  }

  /** Does nothing when the row is gone, as after "Delete all app data". */
  async function updateRow(id: string, changes: Partial<RecentFile>): Promise<void> {
    const { records, putRecords } = recents.getState();
    const row = records.get(id);
    if (row) await putRecords([{ ...row, ...changes }]);
  }

  async function setAvailability(fileHash: string, isAvailable: boolean): Promise<void> {
    const lastError = isAvailable ? null : UNAVAILABLE_ERROR;
    if (recents.getState().records.get(fileHash)?.lastError !== lastError)
      await updateRow(fileHash, { lastError });
  }

  async function refreshAvailability(): Promise<void> {
    for (const { id, contentHash } of recents.getState().records.values()) {
      await setAvailability(id, await files.hasFile(getGedcomPath(contentHash)));
    }
  }

  function removeFile({ id }: RecentFile, onDeleteFailure: () => void): () => void {
    void updateRow(id, { isRemoved: true });
    restorableHashes.add(id);
    clearTimeout(deletionTimer);
    deletionTimer = setTimeout(() => {
      restorableHashes.clear();
      deleteUnusedCopies().catch(onDeleteFailure);
    }, UNDO_PERIOD_MS);

    return function restoreFile() {
      restorableHashes.delete(id);
      void updateRow(id, { isRemoved: false });
    };
  }

  function isRemovalFinal(fileHash: string): boolean {
    const { records, saveFailureCount } = recents.getState();
    // After a failed write, the stored row may not be marked as removed.
    const isRemovalSaved = records.get(fileHash)?.isRemoved === true && saveFailureCount === 0;
    return isRemovalSaved && !restorableHashes.has(fileHash) && !isWritingCopy();
  }

  /**
   * Such a directory is left by a failed import, or by a removed tree whose media another one used.
   * A listed file keeps its media for "choose again".
   */
  async function isWithoutTree(fileHash: string): Promise<boolean> {
    if (await files.hasFile(getGedcomPath(fileHash))) return false;
    const { records, readProblem } = recents.getState();
    return readProblem === null && !records.has(fileHash) && !isWritingCopy();
  }

  function deleteUnusedCopies(): Promise<void> {
    return media.enqueue(deleteUnusedCopiesNow);
  }

  async function deleteUnusedCopiesNow(): Promise<void> {
    for (const fileHash of recents.getState().records.keys()) {
      if (isRemovalFinal(fileHash)) await deleteCopy(files, fileHash);
      // The row goes last: a copy without a row would be listed again.
      if (isRemovalFinal(fileHash)) await recents.getState().removeRecords([fileHash]);
    }
    for (const fileHash of await listCopyHashes(files)) {
      if (await isWithoutTree(fileHash)) await deleteCopy(files, fileHash);
    }
  }

  return { recordOpenedFile, setAvailability, refreshAvailability, removeFile, deleteUnusedCopies };
}
