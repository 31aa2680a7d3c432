import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/storage/Repository';
import type { RecentFile } from '@/storage/schemas';

import { createRecordStore, type RecordState } from './createRecordStore';

/** `records` is keyed by content hash. It holds a removed file until its copy is deleted. */
export interface RecentsState extends RecordState<RecentFile> {
  saveRecentFile(file: Omit<RecentFile, 'id'>): Promise<boolean>;
}

export function createRecentsStore(repository: Repository<RecentFile>): StoreApi<RecentsState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      saveRecentFile(file: Omit<RecentFile, 'id'>) {
        const { records, putRecords } = getState();
        return putRecords([{ ...records.get(file.contentHash), ...file, id: file.contentHash }]);
      },
    }),
  });
}

/** Returns a new array without the removed files, with the most recently opened file first. */
export function selectRecentFiles({ records }: RecentsState): RecentFile[] {
  return [...records.values()]
    .filter(({ isRemoved }) => !isRemoved)
    .reverse()
    .sort((first, second) => Date.parse(second.openedAt) - Date.parse(first.openedAt));
}
