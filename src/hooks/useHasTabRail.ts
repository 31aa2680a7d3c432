import { useIsLandscape } from './useIsLandscape';
import { useIsWideWindow } from './useIsWideWindow';

/** Returns whether the tabs are a rail on the left, in place of a bar at the bottom. */
export function useHasTabRail(): boolean {
  const isLandscape = useIsLandscape();
  const isWideWindow = useIsWideWindow();
  return isLandscape || isWideWindow;
}
