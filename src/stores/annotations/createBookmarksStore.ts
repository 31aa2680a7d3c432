import type { StoreApi } from 'zustand/vanilla';

import type { Person } from '@/domain/model/records';
import type { Clock } from '@/services/Services';
import { getPersonRecordId } from '@/storage/recordIds';
import type { Repository } from '@/storage/Repository';
import type { Bookmark } from '@/storage/schemas';

import { createRecordStore, type RecordState } from '../createRecordStore';
import type { OpenFile } from '../OpenFile';
import { createPersonAnnotation } from './createAnnotation';

export interface BookmarksState extends RecordState<Bookmark> {
  toggleBookmark(file: OpenFile, person: Person): Promise<boolean>;
}

export function createBookmarksStore(
  repository: Repository<Bookmark>,
  clock: Clock,
): StoreApi<BookmarksState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      toggleBookmark(file: OpenFile, person: Person) {
        const { records, putRecords, removeRecords } = getState();
        const id = getPersonRecordId(file.fileHash, person.xref);
        if (records.has(id)) return removeRecords([id]);
        const createdAt = clock.getCurrentDate().toISOString();
        return putRecords([{ ...createPersonAnnotation(file, person), createdAt }]);
      },
    }),
  });
}
