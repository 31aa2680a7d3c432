/* eslint-disable @typescript-eslint/no-require-imports -- `import` would evaluate all languages at launch, and `import()` is asynchronous. */
import type { Language } from '@/storage/languages';

import type { Locale } from './Locale';

const MODULE_LOADERS: Record<Language, () => { readonly locale: Locale }> = {
  de: () => require('./locales/de'),
  en: () => require('./locales/en'),
  es: () => require('./locales/es'),
  fr: () => require('./locales/fr'),
  it: () => require('./locales/it'),
  pt: () => require('./locales/pt'),
};

/** Evaluates the module of `language` on the first call. */
export function loadLocale(language: Language): Locale {
  return MODULE_LOADERS[language]().locale;
}
