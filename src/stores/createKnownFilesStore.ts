import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/storage/Repository';
import type { KnownFile } from '@/storage/schemas';

import { createRecordStore, type RecordState } from './createRecordStore';

/** `records` is keyed by file key. */
export interface KnownFilesState extends RecordState<KnownFile> {
  /** A file that is already known keeps its `addedAt`. */
  saveKnownFile(file: Required<KnownFile>): Promise<boolean>;
}

export function createKnownFilesStore(
  repository: Repository<KnownFile>,
): StoreApi<KnownFilesState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      saveKnownFile(file: Required<KnownFile>) {
        const { records, putRecords } = getState();
        const stored = records.get(file.id);
        return putRecords([{ ...stored, ...file, addedAt: stored?.addedAt ?? file.addedAt }]);
      },
    }),
  });
}
