import type { StoreApi } from 'zustand/vanilla';

import type { Person } from '@/domain/model/records';
import type { Clock } from '@/services/Services';
import type { Repository } from '@/storage/Repository';
import type { HomePerson } from '@/storage/schemas';

import { createRecordStore, type RecordState } from '../createRecordStore';
import type { OpenFile } from '../OpenFile';
import { createHomePersonAnnotation } from './createAnnotation';

/** `records` is keyed by content hash. */
export interface HomePeopleState extends RecordState<HomePerson> {
  /** A null `person` clears the file's home person. */
  setHomePerson(file: OpenFile, person: Person | null): Promise<boolean>;
}

export function createHomePeopleStore(
  repository: Repository<HomePerson>,
  clock: Clock,
): StoreApi<HomePeopleState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      setHomePerson(file: OpenFile, person: Person | null) {
        const { putRecords, removeRecords } = getState();
        if (!person) return removeRecords([file.fileHash]);
        const createdAt = clock.getCurrentDate().toISOString();
        return putRecords([{ ...createHomePersonAnnotation(file, person), createdAt }]);
      },
    }),
  });
}
