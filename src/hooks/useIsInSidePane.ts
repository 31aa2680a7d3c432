import { createContext, use } from 'react';

export const SidePaneContext = createContext(false);

/** Returns whether the screen is drawn beside the tabs, which then stay visible. */
export function useIsInSidePane(): boolean {
  return use(SidePaneContext);
}
