import type { StoreApi } from 'zustand/vanilla';

import type { Person } from '@/domain/model/records';
import type { Repository } from '@/storage/Repository';
import type { DismissedDuplicate } from '@/storage/schemas';

import { createRecordStore, type RecordState } from '../createRecordStore';
import type { OpenFile } from '../OpenFile';
import { createDismissedDuplicate } from './createAnnotation';

export interface DismissedDuplicatesState extends RecordState<DismissedDuplicate> {
  dismissPair(file: OpenFile, personA: Person, personB: Person): Promise<boolean>;
}

export function createDismissedDuplicatesStore(
  repository: Repository<DismissedDuplicate>,
): StoreApi<DismissedDuplicatesState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      dismissPair: (file: OpenFile, personA: Person, personB: Person) =>
        getState().putRecords([createDismissedDuplicate(file, personA, personB)]),
    }),
  });
}
