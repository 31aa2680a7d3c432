import type { LocaleService } from '@/services/Services';

function listLocales(): Intl.Locale[] {
  return navigator.languages.map((tag) => new Intl.Locale(tag));
}

export const browserLocaleService: LocaleService = {
  getLanguageCodes: () => listLocales().map(({ language }) => language),
  getRegionCode: () => listLocales().find(({ region }) => region)?.region ?? null,
  subscribe(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
};
