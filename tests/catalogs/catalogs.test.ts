import { loadLocale } from '@/i18n/loadLocale';
import { LANGUAGES } from '@/storage/languages';

import { findCatalogProblems } from './findCatalogProblems';

const englishCatalog = loadLocale('en').catalog;

test.each(LANGUAGES)('catalog %s has every key, plural form and placeholder', (language) => {
  expect(findCatalogProblems(language, loadLocale(language), englishCatalog)).toEqual([]);
});
