import { useShallow } from 'zustand/react/shallow';

import type { Person } from '@/domain/model/records';
import { useFocusStore } from '@/stores/StoresContext';

/** Returns the people on whom the tree was centred, the latest first and each once. */
export function useRecentPeople(): readonly Person[] {
  return useFocusStore(
    useShallow(({ history, focusPerson }) => [
      ...new Set([...history, ...(focusPerson ? [focusPerson] : [])].reverse()),
    ]),
  );
}
