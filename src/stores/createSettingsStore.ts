import type { StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/storage/Repository';
import type { StoredSettings } from '@/storage/schemas';
import { DEFAULT_TREE_OPTIONS } from '@/storage/treeOptions';

import { createRecordStore, type RecordState } from './createRecordStore';

/** `printPaper` is absent until the user chooses one, since its default depends on the region. */
export type Settings = Required<Omit<StoredSettings, 'id' | 'printPaper'>> &
  Pick<StoredSettings, 'printPaper'>;

export interface SettingsState extends RecordState<StoredSettings> {
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
}

const SETTINGS_ID = 'app';
const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  lastFileId: null,
  ...DEFAULT_TREE_OPTIONS,
};

export function createSettingsStore(
  repository: Repository<StoredSettings>,
): StoreApi<SettingsState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      updateSettings(changes: Partial<Settings>) {
        const { records, putRecords } = getState();
        return putRecords([{ ...records.get(SETTINGS_ID), ...changes, id: SETTINGS_ID }]);
      },
    }),
  });
}

export function selectSettings({ records }: SettingsState): Settings {
  return { ...DEFAULT_SETTINGS, ...records.get(SETTINGS_ID) };
}
