import { createLocalDateKey } from '@/domain/model/GedDate';

import { useClockValue } from './useClockValue';

/** Returns the key of the local date, and renders again when midnight or a resume changes it. */
export function useTodayKey(): number {
  return useClockValue(createLocalDateKey, getMsUntilMidnight);
}

function getMsUntilMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}
