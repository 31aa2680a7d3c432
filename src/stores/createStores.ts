import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import { createRepositories } from '@/storage/createRepositories';
import type { StoredRecord } from '@/storage/Repository';

import {
  createAnnotationsStore,
  type AnnotationsState,
} from './annotations/createAnnotationsStore';
import { createCarryOverStore, type CarryOverState } from './carryOver/createCarryOverStore';
import {
  createFilePreferencesStore,
  type FilePreferencesState,
} from './createFilePreferencesStore';
import { createFocusStore, type FocusState } from './createFocusStore';
import { createKnownFilesStore, type KnownFilesState } from './createKnownFilesStore';
import { createOpenFileStore, type OpenFileState } from './createOpenFileStore';
import { createPlaceChoicesStore, type PlaceChoicesState } from './createPlaceChoicesStore';
import { createRecentsStore, type RecentsState } from './createRecentsStore';
import type { RecordStore } from './createRecordStore';
import { createSettingsStore, type SettingsState } from './createSettingsStore';
import { createMediaStore } from './media/createMediaStore';
import type { MediaState } from './media/MediaState';

export interface Stores {
  readonly openFile: StoreApi<OpenFileState>;
  readonly media: StoreApi<MediaState>;
  readonly focus: StoreApi<FocusState>;
  readonly carryOver: StoreApi<CarryOverState>;
  readonly recents: StoreApi<RecentsState>;
  readonly settings: StoreApi<SettingsState>;
  readonly filePreferences: StoreApi<FilePreferencesState>;
  readonly knownFiles: StoreApi<KnownFilesState>;
  readonly annotations: StoreApi<AnnotationsState>;
  readonly placeChoices: StoreApi<PlaceChoicesState>;
  /** All of the above except `openFile`, `media`, `focus` and `carryOver`. */
  readonly persistedStores: readonly RecordStore<StoredRecord>[];
  /**
   * Resolves to whether every store is loaded. Never rejects: a store whose read fails starts empty
   * and sets its `readProblem`, and the next call repeats that read.
   */
  loadPersistedState(): Promise<boolean>;
  /** Writes the staged edits and those whose write has failed. Never rejects. */
  savePersistedState(): Promise<void>;
}

export function createStores(services: Services): Stores {
  const repositories = createRepositories(services);
  const stores = {
    recents: createRecentsStore(repositories.recents),
    settings: createSettingsStore(repositories.settings),
    filePreferences: createFilePreferencesStore(repositories.filePreferences),
    knownFiles: createKnownFilesStore(repositories.knownFiles),
    annotations: createAnnotationsStore(repositories.annotatedPeople, services.clock),
    placeChoices: createPlaceChoicesStore(repositories.placeChoices, services.clock),
  };
  const media = createMediaStore(services.files, stores.recents, (file): Promise<void> =>
    openFile.getState().importFile(file),
  );
  const openFile = createOpenFileStore({ ...stores, services, media });
  const persistedStores = Object.values(stores);

  return {
    ...stores,
    openFile,
    media: media.store,
    focus: createFocusStore({ ...stores, openFile }),
    carryOver: createCarryOverStore({ ...stores, openFile }),
    persistedStores,
    async loadPersistedState() {
      const loads = persistedStores.map((store) => store.getState().loadRecords());
      return (await Promise.all(loads)).every(Boolean);
    },
    async savePersistedState() {
      await Promise.all(persistedStores.map((store) => store.getState().saveChanges()));
    },
  };
}
