import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Clock } from '@/services/Services';
import { useServices } from '@/stores/StoresContext';

type GetDelayMs = (currentDate: Date) => number;

/**
 * Returns `selectValue` of the current date, and renders again when it has changed. It is checked
 * after each delay that the stable `getDelayMs` returns, and when the app resumes.
 */
export function useClockValue<Value extends number | string>(
  selectValue: (currentDate: Date) => Value,
  getDelayMs: GetDelayMs,
): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(clock, getDelayMs, listener),
    [clock, getDelayMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getCurrentDate()));
}

function subscribeToClock(clock: Clock, getDelayMs: GetDelayMs, listener: () => void): () => void {
  let timer = setTimeout(notifyAndReschedule, getDelayMs(clock.getCurrentDate()));

  function notifyAndReschedule(): void {
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, getDelayMs(clock.getCurrentDate()));
    listener();
  }

  // Timers are suspended in the background, where the time zone may change too.
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
