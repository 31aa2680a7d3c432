import type { StoreApi } from 'zustand/vanilla';

import { findTextEncoding, type TextEncoding } from '@/domain/model/TextEncoding';
import type { Repository } from '@/storage/Repository';
import type { FilePreferences } from '@/storage/schemas';

import { createRecordStore, type RecordState } from './createRecordStore';

export const MAX_RECENTLY_VIEWED_COUNT = 12;

type PreferenceChanges = Omit<FilePreferences, 'id'>;

/** `records` is keyed by content hash. */
export interface FilePreferencesState extends RecordState<FilePreferences> {
  updatePreferences(fileHash: string, changes: PreferenceChanges): Promise<boolean>;
  /** Moves `xref` to the start of the file's `recentlyViewedXrefs`. */
  recordPersonView(fileHash: string, xref: string): Promise<void>;
}

export function createFilePreferencesStore(
  repository: Repository<FilePreferences>,
): StoreApi<FilePreferencesState> {
  return createRecordStore({
    repository,
    createActions(getState) {
      function updatePreferences(fileHash: string, changes: PreferenceChanges): Promise<boolean> {
        const { records, putRecords } = getState();
        return putRecords([{ ...records.get(fileHash), ...changes, id: fileHash }]);
      }

      async function recordPersonView(fileHash: string, xref: string): Promise<void> {
        const previousXrefs = getState().records.get(fileHash)?.recentlyViewedXrefs ?? [];
        if (previousXrefs[0] === xref) return;
        const xrefs = [...new Set([xref, ...previousXrefs])];
        await updatePreferences(fileHash, {
          recentlyViewedXrefs: xrefs.slice(0, MAX_RECENTLY_VIEWED_COUNT),
        });
      }

      return { updatePreferences, recordPersonView };
    },
  });
}

export function selectChosenEncoding(
  { records }: FilePreferencesState,
  fileHash: string,
): TextEncoding | null {
  return findTextEncoding(records.get(fileHash)?.chosenEncoding ?? null);
}
