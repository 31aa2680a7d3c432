import { useCallback, useSyncExternalStore } from 'react';

import type { ReadProblem } from '@/stores/createRecordStore';
import { useStores } from '@/stores/StoresContext';

interface StorageStatus {
  readonly readProblem: ReadProblem | null;
  readonly saveFailureCount: number;
  readonly isValueTooLarge: boolean;
}

/** Returns the first read problem and the total of the failed writes of the persisted stores. */
export function useStorageStatus(): StorageStatus {
  const { persistedStores } = useStores();

  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = persistedStores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [persistedStores],
  );

  const readProblem = useSyncExternalStore(
    subscribe,
    () => persistedStores.map((store) => store.getState().readProblem).find(Boolean) ?? null,
  );
  const saveFailureCount = useSyncExternalStore(subscribe, () =>
    persistedStores.reduce((total, store) => total + store.getState().saveFailureCount, 0),
  );
  const isValueTooLarge = useSyncExternalStore(subscribe, () =>
    persistedStores.some((store) => store.getState().saveProblem === 'valueTooLarge'),
  );
  return { readProblem, saveFailureCount, isValueTooLarge };
}
