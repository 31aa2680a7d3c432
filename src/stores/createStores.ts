import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';
import { createRepositories } from '@/storage/createRepositories';
import type { StoredRecord } from '@/storage/Repository';

import { createBookmarksStore, type BookmarksState } from './annotations/createBookmarksStore';
import {
  createDismissedDuplicatesStore,
  type DismissedDuplicatesState,
} from './annotations/createDismissedDuplicatesStore';
import { createHomePeopleStore, type HomePeopleState } from './annotations/createHomePeopleStore';
import { createNotesStore, type NotesState } from './annotations/createNotesStore';
import {
  createFilePreferencesStore,
  type FilePreferencesState,
} from './createFilePreferencesStore';
import { createFocusStore, type FocusState } from './createFocusStore';
import { createOpenFileStore, type OpenFileState } from './createOpenFileStore';
import { createRecentsStore, type RecentsState } from './createRecentsStore';
import type { RecordStore } from './createRecordStore';
import { createSettingsStore, type SettingsState } from './createSettingsStore';

export interface Stores {
  readonly openFile: StoreApi<OpenFileState>;
  readonly focus: StoreApi<FocusState>;
  readonly recents: StoreApi<RecentsState>;
  readonly settings: StoreApi<SettingsState>;
  readonly filePreferences: StoreApi<FilePreferencesState>;
  readonly notes: StoreApi<NotesState>;
  readonly bookmarks: StoreApi<BookmarksState>;
  readonly dismissedDuplicates: StoreApi<DismissedDuplicatesState>;
  readonly homePeople: StoreApi<HomePeopleState>;
  /** All of the above except `openFile` and `focus`. */
  readonly persistedStores: readonly RecordStore<StoredRecord>[];
  /** Never rejects: a store whose read fails starts empty and sets its `readProblem`. */
  loadPersistedState(): Promise<void>;
  /** Writes the staged edits and those whose write has failed. Never rejects. */
  savePersistedState(): Promise<void>;
}

export function createStores(services: Services): Stores {
  const repositories = createRepositories(services);
  const stores = {
    recents: createRecentsStore(repositories.recents),
    settings: createSettingsStore(repositories.settings),
    filePreferences: createFilePreferencesStore(repositories.filePreferences),
    notes: createNotesStore(repositories.notes, services.clock),
    bookmarks: createBookmarksStore(repositories.bookmarks, services.clock),
    dismissedDuplicates: createDismissedDuplicatesStore(repositories.dismissedDuplicates),
    homePeople: createHomePeopleStore(repositories.homePeople, services.clock),
  };
  const { recents, settings, filePreferences, homePeople } = stores;
  const openFile = createOpenFileStore({ services, recents, settings, filePreferences });
  const persistedStores = Object.values(stores);

  return {
    ...stores,
    openFile,
    focus: createFocusStore({ openFile, filePreferences, homePeople }),
    persistedStores,
    async loadPersistedState() {
      await Promise.all(persistedStores.map((store) => store.getState().loadRecords()));
    },
    async savePersistedState() {
      await Promise.all(persistedStores.map((store) => store.getState().saveChanges()));
    },
  };
}
