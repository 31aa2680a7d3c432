import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a stable callback that accepts a tap unless it closely follows an accepted one. It serves
 * a list whose next row moves under the finger when a tap removes a row.
 */
export function useDoubleTapGuard(): () => boolean {
  const lastTapTimeRef = useRef(-Infinity);
  return useCallback(function acceptTap() {
    const time = performance.now();
    if (time - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS) return false;
    lastTapTimeRef.current = time;
    return true;
  }, []);
}
