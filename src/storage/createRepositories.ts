import { createRepository, type StorageServices } from './createRepository';
import { migrateStorage } from './format1/migrateStorage';
import type { DataProblem, Repository, StoredRecord } from './Repository';
import {
  annotatedPersonSchema,
  filePreferencesSchema,
  knownFileSchema,
  placeChoiceSchema,
  recentFileSchema,
  settingsSchema,
  type AnnotatedPerson,
  type FilePreferences,
  type KnownFile,
  type RecentFile,
  type StoredPlaceChoice,
  type StoredSettings,
} from './schemas';

interface Repositories {
  readonly recents: Repository<RecentFile>;
  readonly settings: Repository<StoredSettings>;
  readonly filePreferences: Repository<FilePreferences>;
  readonly knownFiles: Repository<KnownFile>;
  readonly placeChoices: Repository<StoredPlaceChoice>;
  readonly annotatedPeople: Repository<AnnotatedPerson>;
}

export function createRepositories(services: StorageServices): Repositories {
  let runningMigration: Promise<DataProblem | null> | null = null;

  function runMigration(): Promise<DataProblem | null> {
    // A repository has state from its last load, so the migration gets instances of its own.
    runningMigration ??= migrateStorage(services, createFormat2Repositories(services)).finally(
      () => (runningMigration = null),
    );
    return runningMigration;
  }

  /** A failed migration is a read error, which blocks writes and offers a retry. */
  function migrateBeforeLoad<Item extends StoredRecord>(
    repository: Repository<Item>,
  ): Repository<Item> {
    return {
      ...repository,
      async load() {
        const migrationProblem = await runMigration();
        const { records, problem } = await repository.load();
        return { records, problem: problem ?? migrationProblem };
      },
    };
  }

  const repositories = createFormat2Repositories(services);
  return {
    ...repositories,
    knownFiles: migrateBeforeLoad(repositories.knownFiles),
    annotatedPeople: migrateBeforeLoad(repositories.annotatedPeople),
  };
}

function createFormat2Repositories(services: StorageServices): Repositories {
  return {
    recents: createRepository(services, 'recentFiles', recentFileSchema),
    settings: createRepository(services, 'settings', settingsSchema),
    filePreferences: createRepository(services, 'filePreferences', filePreferencesSchema),
    knownFiles: createRepository(services, 'knownFiles', knownFileSchema),
    placeChoices: createRepository(services, 'placeChoices', placeChoiceSchema),
    // One value holds only about 400 full notes.
    annotatedPeople: createRepository(services, 'person', annotatedPersonSchema, 'keyPerRecord'),
  };
}
