import { useCallback, useEffect } from 'react';

import type { Person } from '@/domain/model/records';
import { useNotesStore, useOpenFileStore, useStores } from '@/stores/StoresContext';

import { useUserNoteText } from './useUserNoteText';

const SAVE_DEBOUNCE_MS = 600;

interface UserNoteEditing {
  readonly text: string;
  readonly hasSaveFailed: boolean;
  readonly editText: (text: string) => void;
  readonly saveText: () => void;
}

/** Edits the note on `person`. Besides `saveText`, a pause in typing and an unmount save it. */
export function useUserNoteEditing(person: Person): UserNoteEditing {
  const { notes } = useStores();
  const file = useOpenFileStore((state) => state.openFile);
  const text = useUserNoteText(person);
  const hasSaveFailed = useNotesStore((state) => state.saveFailureCount > 0);
  const saveText = useCallback(() => void notes.getState().saveChanges(), [notes]);

  useEffect(() => {
    const timer = setTimeout(saveText, SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, saveText]);

  useEffect(() => {
    return () => saveText();
  }, [saveText]);

  function editText(nextText: string): void {
    if (file) notes.getState().editNote(file, person, nextText);
  }

  return { text, hasSaveFailed, editText, saveText };
}
