import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { LocaleService } from '../Services';

export const deviceLocaleService: LocaleService = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  // Android lists the per-app language first, and that entry may have no region.
  getRegionCode: () => getLocales().find(({ regionCode }) => regionCode)?.regionCode ?? null,
  // expo-localization reports changes only through a hook. The user leaves the app to make one.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
