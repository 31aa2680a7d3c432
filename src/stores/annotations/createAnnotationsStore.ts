import type { StoreApi } from 'zustand/vanilla';

import type { Person } from '@/domain/model/records';
import type { Clock } from '@/services/Services';
import type { Repository } from '@/storage/Repository';
import type { AnnotatedPerson } from '@/storage/schemas';

import { createRecordStore, type RecordState } from '../createRecordStore';
import type { OpenFile } from '../OpenFile';
import { collapseCopies } from './collapseCopies';
import { createDraft, type Draft } from './createDraft';
import {
  dismissPair,
  editNote,
  setHomePerson,
  toggleBookmark,
  undismissPair,
} from './editAnnotations';

interface AnnotationActions {
  /** Stages `text` for the next `saveChanges`. A blank `text` deletes the note. */
  editNote(file: OpenFile, person: Person, text: string): void;
  toggleBookmark(file: OpenFile, person: Person): Promise<boolean>;
  /** A null `person` clears the file's home person. */
  setHomePerson(file: OpenFile, person: Person | null): Promise<boolean>;
  dismissPair(file: OpenFile, first: Person, second: Person): Promise<boolean>;
  undismissPair(file: OpenFile, first: Person, second: Person): Promise<boolean>;
  /** Calls `edit` on the current records, and saves what it changes. */
  applyEdit(edit: (draft: Draft) => void): Promise<boolean>;
}

/** Read `records` through `getFileAnnotations` or `getAnnotationIndex`. */
export type AnnotationsState = RecordState<AnnotatedPerson> & AnnotationActions;

export function createAnnotationsStore(
  repository: Repository<AnnotatedPerson>,
  clock: Clock,
): StoreApi<AnnotationsState> {
  function stageEdit(state: RecordState<AnnotatedPerson>, edit: (draft: Draft) => void): void {
    const draft = createDraft(state.records, clock.getCurrentDate());
    edit(draft);
    const people = draft.listChangedPeople();
    const mergedIds = people.flatMap((person) => person.mergedIds ?? []);
    if (people.length > 0) state.stageChanges(people, mergedIds);
  }

  function createActions(getState: () => RecordState<AnnotatedPerson>): AnnotationActions {
    function applyEdit(edit: (draft: Draft) => void): Promise<boolean> {
      stageEdit(getState(), edit);
      return getState().saveChanges();
    }

    return {
      applyEdit,
      editNote: (...parameters) => stageEdit(getState(), (draft) => editNote(draft, ...parameters)),
      toggleBookmark: (...parameters) => applyEdit((draft) => toggleBookmark(draft, ...parameters)),
      setHomePerson: (...parameters) => applyEdit((draft) => setHomePerson(draft, ...parameters)),
      dismissPair: (...parameters) => applyEdit((draft) => dismissPair(draft, ...parameters)),
      undismissPair: (...parameters) => applyEdit((draft) => undismissPair(draft, ...parameters)),
    };
  }

  return createRecordStore({
    repository,
    createActions,
    onLoad: (state) => stageEdit(state, collapseCopies),
  });
}
