import { createContext, useContext } from 'react';

/** Below this scaled width, a row with an icon and a chevron has space for about 15 letters. */
const MIN_REGULAR_WIDTH = 250;

/** A context, so that each text does not subscribe to the window's dimensions. */
export const ScaledWindowWidthContext = createContext(Infinity);

/** Returns the window width divided by the font scale. */
export function useScaledWindowWidth(): number {
  return useContext(ScaledWindowWidthContext);
}

/** True for large text on a phone, where a row gives its whole width to its text. */
export function useIsCompactLayout(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
