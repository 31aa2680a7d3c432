// Hermes has neither class. The polyfills need Intl.Locale, which Hermes also lacks, only to match
// a tag that has no data of its own, so pass them a `Language` and never a tag with a region.
import '@formatjs/intl-listformat/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/storage/languages';

import { addPluralAliases } from './addPluralAliases';
import { formatNumberPlaceholder } from './formatNumberPlaceholder';
import { loadLocale } from './loadLocale';
import type { Locale } from './Locale';
import type { catalog } from './locales/en/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof catalog;
  }
}

/** Has no messages until `activateLanguage` is called, so no module may translate at import. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  defaultNS: 'common',
  resources: {},
  // catalogs.test.ts ensures that every catalog is complete.
  fallbackLng: false,
  initAsync: false,
  // Text components do not interpret markup.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('number', formatNumberPlaceholder);

let active: { readonly language: Language; readonly locale: Locale } | null = null;

/** Loads `language` and makes it the language of all text. It takes effect before it returns. */
export function activateLanguage(language: Language): void {
  if (language === active?.language) return;
  const locale = loadLocale(language);
  for (const [namespace, messages] of Object.entries(locale.catalog)) {
    i18n.addResourceBundle(language, namespace, addPluralAliases(messages, locale.pluralAliases));
  }
  for (const [name, format] of Object.entries(locale.formats ?? {})) {
    i18n.services.formatter?.add(name, format);
  }
  active = { language, locale };
  // Without a backend, the change is synchronous.
  void i18n.changeLanguage(language);
}

/** Calls `listener` after each change of language. Returns the function that unsubscribes. */
export function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function getActiveLanguage(): Language {
  return getActive().language;
}

export function getActiveLocale(): Locale {
  return getActive().locale;
}

function getActive(): NonNullable<typeof active> {
  if (!active) throw new Error('No language is active: call activateLanguage first');
  return active;
}
