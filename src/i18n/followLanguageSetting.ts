import type { LocaleService } from '@/services/Services';
import { LANGUAGES, type Language } from '@/storage/languages';
import { selectSettings } from '@/stores/createSettingsStore';
import type { Stores } from '@/stores/createStores';

import { activateLanguage } from './i18n';

/** Returns the first of the device's preferred languages that the app has, or else English. */
export function getDeviceLanguage(locale: LocaleService): Language {
  return locale.getLanguageCodes().find(isLanguage) ?? 'en';
}

/**
 * Activates the language that the setting selects, now and after each change of the setting or of
 * the device's languages. Returns the function that unsubscribes.
 */
export function followLanguageSetting(
  settings: Stores['settings'],
  locale: LocaleService,
): () => void {
  function applySetting(): void {
    const { language } = selectSettings(settings.getState());
    activateLanguage(language === 'system' ? getDeviceLanguage(locale) : language);
  }

  applySetting();
  const unsubscribeCallbacks = [settings.subscribe(applySetting), locale.subscribe(applySetting)];
  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
