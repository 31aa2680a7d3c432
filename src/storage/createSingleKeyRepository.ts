import type { z } from 'zod';

import { createRecordStorage, type StorageServices } from './createRecordStorage';
import type { Repository, StoredRecord } from './Repository';

/** Stores all records of one type in the value of `key`. */
export function createSingleKeyRepository<Item extends StoredRecord>(
  services: StorageServices,
  key: string,
  recordSchema: z.ZodType<Item>,
): Repository<Item> {
  const recordStorage = createRecordStorage(services, recordSchema);
  return {
    load: () => recordStorage.readRecords([key]),
    save: (records) => recordStorage.writeRecords(key, [...records.values()]),
  };
}
