import type { RecentFile } from '@/storage/schemas';

import { deleteCopies, getGedcomPath } from './importedCopies';
import type { LoadedFile } from './LoadContext';
import type { OpenFileDependencies } from './OpenFileState';

/** Longer than a snackbar shows its action. */
export const UNDO_PERIOD_MS = 10_000;
const UNAVAILABLE_ERROR = 'unavailable';

/** Keeps the recents list and the imported copies consistent with each other. */
export interface RecentFileManager {
  recordOpenedFile(file: LoadedFile): Promise<void>;
  setAvailability(fileHash: string, isAvailable: boolean): Promise<void>;
  refreshAvailability(): Promise<void>;
  /** Returns a function that restores the row during the Undo period. */
  removeFile(file: RecentFile, onDeleteFailure: () => void): () => void;
  /** Deletes the copies without a row: removed ones, and those of unfinished imports. */
  deleteUnlistedCopies(): Promise<void>;
}

export function createRecentFileManager(
  { services, recents }: OpenFileDependencies,
  isWritingCopy: () => boolean,
): RecentFileManager {
  /** Holds the files whose removal can still be undone. */
  const deletionTimersByHash = new Map<string, ReturnType<typeof setTimeout>>();

  async function recordOpenedFile({ fileHash, fileName, tree }: LoadedFile): Promise<void> {
    await recents.getState().saveRecentFile({
      contentHash: fileHash,
      fileName,
      sourceUri: getGedcomPath(fileHash),
      version: tree.version,
      personCount: tree.people.length,
      familyCount: tree.families.length,
      openedAt: services.clock.getCurrentDate().toISOString(),
      lastError: null,
    });
  }

  async function setAvailability(fileHash: string, isAvailable: boolean): Promise<void> {
    const { records, saveRecentFile } = recents.getState();
    const file = records.get(fileHash);
    const lastError = isAvailable ? null : UNAVAILABLE_ERROR;
    if (file && file.lastError !== lastError) await saveRecentFile({ ...file, lastError });
  }

  async function refreshAvailability(): Promise<void> {
    for (const { contentHash, sourceUri } of recents.getState().records.values()) {
      await setAvailability(contentHash, await services.files.hasFile(sourceUri));
    }
  }

  function removeFile(file: RecentFile, onDeleteFailure: () => void): () => void {
    void recents.getState().removeRecords([file.id]);
    clearDeletionTimer(file.contentHash);
    const timer = setTimeout(() => {
      clearDeletionTimer(file.contentHash);
      deleteUnlistedCopies().catch(onDeleteFailure);
    }, UNDO_PERIOD_MS);
    deletionTimersByHash.set(file.contentHash, timer);

    return function restoreFile() {
      clearDeletionTimer(file.contentHash);
      void recents.getState().saveRecentFile(file);
    };
  }

  function clearDeletionTimer(fileHash: string): void {
    clearTimeout(deletionTimersByHash.get(fileHash));
    deletionTimersByHash.delete(fileHash);
  }

  function isCopyInUse(fileHash: string): boolean {
    const { records, readProblem, saveFailureCount } = recents.getState();
    // After a failed read or write, the stored list may have rows that `records` lacks.
    const isListComplete = readProblem === null && saveFailureCount === 0;
    return (
      !isListComplete ||
      isWritingCopy() ||
      records.has(fileHash) ||
      deletionTimersByHash.has(fileHash)
    );
  }

  function deleteUnlistedCopies(): Promise<void> {
    return deleteCopies(services.files, isCopyInUse);
  }

  return {
    recordOpenedFile,
    setAvailability,
    refreshAvailability,
    removeFile,
    deleteUnlistedCopies,
  };
}
