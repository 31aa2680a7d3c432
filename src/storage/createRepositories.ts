import { createRepository, type StorageServices } from './createRepository';
import type { Repository } from './Repository';
import {
  bookmarkSchema,
  dismissedDuplicateSchema,
  filePreferencesSchema,
  homePersonSchema,
  recentFileSchema,
  settingsSchema,
  userNoteSchema,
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
    recents: createRepository(services, 'recentFiles', recentFileSchema),
    settings: createRepository(services, 'settings', settingsSchema),
    filePreferences: createRepository(services, 'filePreferences', filePreferencesSchema),
    // One value holds only about 400 full notes.
    notes: createRepository(services, 'note', userNoteSchema, 'keyPerRecord'),
    bookmarks: createRepository(services, 'bookmarks', bookmarkSchema),
    dismissedDuplicates: createRepository(
      services,
      'dismissedDuplicates',
      dismissedDuplicateSchema,
    ),
    homePeople: createRepository(services, 'homePeople', homePersonSchema),
  };
}
