import type { StoreApi } from 'zustand/vanilla';

import { findTextEncoding, type TextEncoding } from '@/domain/model/TextEncoding';
import type { Repository } from '@/storage/Repository';
import type { FilePreferences } from '@/storage/schemas';

import { createRecordStore, type RecordState } from './createRecordStore';

type PreferenceChanges = Omit<FilePreferences, 'id'>;

/** `records` is keyed by content hash. */
export interface FilePreferencesState extends RecordState<FilePreferences> {
  updatePreferences(fileHash: string, changes: PreferenceChanges): Promise<boolean>;
}

export function createFilePreferencesStore(
  repository: Repository<FilePreferences>,
): StoreApi<FilePreferencesState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      updatePreferences(fileHash: string, changes: PreferenceChanges) {
        const { records, putRecords } = getState();
        return putRecords([{ ...records.get(fileHash), ...changes, id: fileHash }]);
      },
    }),
  });
}

export function selectChosenEncoding(
  { records }: FilePreferencesState,
  fileHash: string,
): TextEncoding | null {
  return findTextEncoding(records.get(fileHash)?.chosenEncoding ?? null);
}
