import { useWindowDimensions } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

/** Returns the factor, 1 or more, by which a control of a fixed size grows with its text. */
export function useControlScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_CONTROL_FONT_SCALE);
}
