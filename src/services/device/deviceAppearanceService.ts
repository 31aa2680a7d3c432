import { Appearance } from 'react-native';

import type { AppearanceService } from '../Services';

export const deviceAppearanceService: AppearanceService = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
  },
};
