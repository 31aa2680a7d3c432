import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 840;
/** Excludes a large phone in landscape, which is as wide but too low for two panes. */
const MIN_HEIGHT = 480;

/** Returns whether the window has space for two panes. */
export function useIsWideWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH && height >= MIN_HEIGHT;
}
