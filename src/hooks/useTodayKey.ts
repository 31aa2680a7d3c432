import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createLocalDateKey } from '@/domain/model/GedDate';
import type { Clock } from '@/services/Services';
import { useServices } from '@/stores/StoresContext';

/** Returns the key of the local date, and renders again when midnight or a resume changes it. */
export function useTodayKey(): number {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDateChanges(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => createLocalDateKey(clock.getCurrentDate()));
}

function subscribeToDateChanges(clock: Clock, listener: () => void): () => void {
  let timer = setTimeout(notifyAndReschedule, getMsUntilMidnight(clock.getCurrentDate()));

  function notifyAndReschedule(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, getMsUntilMidnight(clock.getCurrentDate()));
    listener();
  }

  // Timers are suspended in the background, where the time zone may change too.
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function getMsUntilMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}
