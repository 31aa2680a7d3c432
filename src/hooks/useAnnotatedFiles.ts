import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import {
  groupAnnotationsByFile,
  type AnnotatedFile,
} from '@/stores/annotations/groupAnnotationsByFile';
import {
  useBookmarksStore,
  useDismissedDuplicatesStore,
  useHomePeopleStore,
  useNotesStore,
} from '@/stores/StoresContext';

/** Returns the annotations of every file, also of those that are gone. */
export function useAnnotatedFiles(): readonly AnnotatedFile[] {
  // A screen beneath Person details would otherwise regroup on every keystroke of a note.
  const notes = useValueWhileFocused(useNotesStore((state) => state.records));
  const bookmarks = useBookmarksStore((state) => state.records);
  const dismissedDuplicates = useDismissedDuplicatesStore((state) => state.records);
  const homePeople = useHomePeopleStore((state) => state.records);
  return useMemo(
    () =>
      groupAnnotationsByFile({
        notes: [...notes.values()],
        bookmarks: [...bookmarks.values()],
        dismissedDuplicates: [...dismissedDuplicates.values()],
        homePeople: [...homePeople.values()],
      }),
    [notes, bookmarks, dismissedDuplicates, homePeople],
  );
}

/** Returns `value` while the screen is focused, and its last such value otherwise. */
function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
