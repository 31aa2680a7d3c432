import { useCallback, useEffect, useState } from 'react';

import type { Person } from '@/domain/model/records';
import { useAnnotationsStore, useOpenFileStore, useStores } from '@/stores/StoresContext';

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
  const { annotations } = useStores();
  const file = useOpenFileStore((state) => state.openFile);
  // A blank text is not stored, but must stay in the field while the user types.
  const [blankText, setBlankText] = useState('');
  const text = useUserNoteText(person) || blankText;
  const hasSaveFailed = useAnnotationsStore((state) => state.saveFailureCount > 0);
  const saveText = useCallback(() => void annotations.getState().saveChanges(), [annotations]);

  useEffect(() => {
    const timer = setTimeout(saveText, SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, saveText]);

  useEffect(() => {
    return () => saveText();
  }, [saveText]);

  function editText(nextText: string): void {
    setBlankText(nextText.trim() === '' ? nextText : '');
    if (file) annotations.getState().editNote(file, person, nextText);
  }

  return { text, hasSaveFailed, editText, saveText };
}
