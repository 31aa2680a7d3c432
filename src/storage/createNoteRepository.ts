import { createRecordStorage, type StorageServices } from './createRecordStorage';
import type { Repository } from './Repository';
import { userNoteSchema, type UserNote } from './schemas';

const NOTE_KEY_PREFIX = 'note:';

/** Stores each note under its own key, because one value holds only about 400 full notes. */
export function createNoteRepository(services: StorageServices): Repository<UserNote> {
  const recordStorage = createRecordStorage(services, userNoteSchema);
  return {
    async load() {
      const keys = await services.keyValueStorage.listKeys();
      return recordStorage.readRecords(keys.filter((key) => key.startsWith(NOTE_KEY_PREFIX)));
    },

    async save(notes, changedIds) {
      const changedKeys = changedIds.map((id) => NOTE_KEY_PREFIX + id);
      // Writing a corrupt key moves its value to a backup key, which ends the notice at launch.
      const keys = new Set([...changedKeys, ...recordStorage.listCorruptKeys()]);
      const errors: unknown[] = [];
      for (const key of keys) {
        const note = notes.get(key.slice(NOTE_KEY_PREFIX.length));
        // One note that cannot be written must not block the others.
        await recordStorage.writeRecords(key, note ? [note] : []).catch((error: unknown) => {
          errors.push(error);
        });
      }
      if (errors.length > 0) throw errors[0];
    },
  };
}
