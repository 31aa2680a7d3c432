import type { StoreApi } from 'zustand/vanilla';

import type { Person } from '@/domain/model/records';
import type { Clock } from '@/services/Services';
import { getPersonRecordId } from '@/storage/recordIds';
import type { Repository } from '@/storage/Repository';
import type { UserNote } from '@/storage/schemas';

import { createRecordStore, type RecordState } from '../createRecordStore';
import type { OpenFile } from '../OpenFile';
import { createPersonAnnotation } from './createAnnotation';
import { mergeNotes } from './mergeNotes';

export interface NotesState extends RecordState<UserNote> {
  /** Stages `text` for the next `saveChanges`. An empty `text` removes the note. */
  editNote(file: OpenFile, person: Person, text: string): void;
}

export function createNotesStore(
  repository: Repository<UserNote>,
  clock: Clock,
): StoreApi<NotesState> {
  return createRecordStore({
    repository,
    mergeRecords: mergeNotes,
    createActions: (getState) => ({
      editNote(file: OpenFile, person: Person, text: string) {
        const { records, stageChanges } = getState();
        const id = getPersonRecordId(file.fileHash, person.xref);
        if (text === '') {
          stageChanges([], [id]);
          return;
        }
        const annotation = records.get(id) ?? createPersonAnnotation(file, person);
        stageChanges([{ ...annotation, text, updatedAt: clock.getCurrentDate().toISOString() }]);
      },
    }),
  });
}
