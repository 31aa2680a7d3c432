import { createNoteRepository } from './createNoteRepository';
import type { StorageServices } from './createRecordStorage';
import { createSingleKeyRepository } from './createSingleKeyRepository';
import type { Repository } from './Repository';
import {
  bookmarkSchema,
  dismissedDuplicateSchema,
  filePreferencesSchema,
  homePersonSchema,
  recentFileSchema,
  settingsSchema,
  type Bookmark,
  type DismissedDuplicate,
  type FilePreferences,
  type HomePerson,
  type RecentFile,
  type StoredSettings,
  type UserNote,
} from './schemas';

interface Repositories {
  readonly recents: Repository<RecentFile>;
  readonly settings: Repository<StoredSettings>;
  readonly filePreferences: Repository<FilePreferences>;
  readonly notes: Repository<UserNote>;
  readonly bookmarks: Repository<Bookmark>;
  readonly dismissedDuplicates: Repository<DismissedDuplicate>;
  readonly homePeople: Repository<HomePerson>;
}

export function createRepositories(services: StorageServices): Repositories {
  return {
    recents: createSingleKeyRepository(services, 'recentFiles', recentFileSchema),
    settings: createSingleKeyRepository(services, 'settings', settingsSchema),
    filePreferences: createSingleKeyRepository(services, 'filePreferences', filePreferencesSchema),
    notes: createNoteRepository(services),
    bookmarks: createSingleKeyRepository(services, 'bookmarks', bookmarkSchema),
    dismissedDuplicates: createSingleKeyRepository(
      services,
      'dismissedDuplicates',
      dismissedDuplicateSchema,
    ),
    homePeople: createSingleKeyRepository(services, 'homePeople', homePersonSchema),
  };
}
