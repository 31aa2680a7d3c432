import { getLocales, type Locale } from 'expo-localization';

import { deviceLocaleService } from './deviceLocaleService';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setLocales(...locales: Partial<Locale>[]) {
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
}

test('lists the language codes in order of preference', () => {
  setLocales({ languageCode: 'nl' }, { languageCode: null }, { languageCode: 'fr' });

  expect(deviceLocaleService.getLanguageCodes()).toEqual(['nl', 'fr']);
});

test('takes the region from the system locale when the per-app language has none', () => {
  setLocales({ languageCode: 'fr', regionCode: null }, { languageCode: 'en', regionCode: 'CA' });

  expect(deviceLocaleService.getRegionCode()).toBe('CA');
});
