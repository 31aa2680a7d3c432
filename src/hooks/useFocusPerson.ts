import { useShallow } from 'zustand/react/shallow';

import type { Person } from '@/domain/model/records';
import type { FocusState } from '@/stores/createFocusStore';
import { useFocusStore } from '@/stores/StoresContext';

interface Focus extends Omit<FocusState, 'history'> {
  /** The person to whom `returnToPreviousFocus` moves the focus. */
  readonly previousPerson: Person | null;
}

export function useFocusPerson(): Focus {
  return useFocusStore(
    useShallow(({ history, ...focus }) => ({ ...focus, previousPerson: history.at(-1) ?? null })),
  );
}
