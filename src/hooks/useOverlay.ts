import { createContext, use, useLayoutEffect, type Dispatch } from 'react';
import { Keyboard } from 'react-native';

/** Changes the number of open overlays by the given amount. */
export const OverlayCountContext = createContext<Dispatch<number> | null>(null);

/** Closes the keyboard, and makes the screens inert for as long as the overlay is open. */
export function useOverlay(isOpen = true): void {
  const changeOverlayCount = use(OverlayCountContext);
  if (!changeOverlayCount) throw new Error('useOverlay requires an OverlayHost ancestor');

  // A layout effect precedes the mounting of the portal, whose content may take the focus.
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [isOpen, changeOverlayCount]);
}
