import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { PersonRecords } from '@/stores/annotations/annotationIndex';
import { useAnnotationsStore } from '@/stores/StoresContext';

/**
 * Returns the annotated people of every file while the screen is focused, and the last such value
 * otherwise: a screen beneath Person details must not recompute on every keystroke of a note.
 */
export function useAnnotationRecords(): PersonRecords {
  const records = useAnnotationsStore((state) => state.records);
  const isFocused = useIsFocused();
  const [focusedRecords, setFocusedRecords] = useState(records);
  if (isFocused && focusedRecords !== records) setFocusedRecords(records);
  return isFocused ? records : focusedRecords;
}
