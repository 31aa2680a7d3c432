import { existsSync } from 'node:fs';

import { loadLocale } from '@/i18n/loadLocale';
import { LANGUAGES } from '@/storage/languages';

import { findCatalogProblems } from './findCatalogProblems';

const englishCatalog = loadLocale('en').catalog;
const TRANSLATED_LANGUAGES = LANGUAGES.filter(
  (language) =>
    language === 'en' || existsSync(`${__dirname}/../../src/i18n/locales/${language}/catalog.json`),
);

test.each(TRANSLATED_LANGUAGES)(
  'catalog %s has every key, plural form and placeholder',
  (language) => {
    expect(findCatalogProblems(language, loadLocale(language), englishCatalog)).toEqual([]);
  },
);
