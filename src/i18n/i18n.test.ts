import { LANGUAGES, type Language } from '@/storage/languages';

import { addPluralAliases } from './addPluralAliases';
import type * as I18nModule from './i18n';

// As on Hermes.
Reflect.deleteProperty(Intl, 'Locale');

function launchIn(language: Language): typeof I18nModule {
  jest.resetModules();
  const i18nModule: typeof I18nModule = jest.requireActual('./i18n');
  i18nModule.activateLanguage(language);
  return i18nModule;
}

function formatMessage(language: Language, message: string, values: object): string {
  return launchIn(language).i18n.t('missingKey', { defaultValue: message, ...values });
}

test('a launch evaluates only the module of its language', () => {
  const loadGerman = jest.fn(() => jest.requireActual('./locales/de'));
  const loadEnglish = jest.fn(() => jest.requireActual('./locales/en'));
  jest.doMock('./locales/de', loadGerman);
  jest.doMock('./locales/en', loadEnglish);

  launchIn('de');

  expect(loadGerman).toHaveBeenCalled();
  expect(loadEnglish).not.toHaveBeenCalled();
});

test('a second language takes effect synchronously', () => {
  const { activateLanguage, getActiveLanguage, i18n } = launchIn('en');

  activateLanguage('fr');

  expect([getActiveLanguage(), i18n.language]).toEqual(['fr', 'fr']);
});

test.each([
  ['de', 'A, B und C'],
  ['en', 'A, B, and C'],
  ['es', 'A, B y C'],
  ['fr', 'A, B et C'],
  ['it', 'A, B e C'],
  ['pt', 'A, B e C'],
] as const)('formats a list in %s', (language, expected) => {
  expect(formatMessage(language, '{{names, list}}', { names: ['A', 'B', 'C'] })).toBe(expected);
});

test.each([
  ['de', '12.345'],
  ['en', '12,345'],
  ['fr', '12\u202f345'],
  ['pt', '12.345'],
] as const)('formats a number in %s', (language, expected) => {
  expect(formatMessage(language, '{{total, number}}', { total: 12345 })).toBe(expected);
});

test.each([
  ['style: percent', 0.42, '42%'],
  ['minimumFractionDigits: 2', 1.5, '1.50'],
  ['maximumFractionDigits: 1', 1.26, '1.3'],
  ['maximumSignificantDigits: 2', 12345, '12,000'],
])('formats a number with the option %s', (option, value, expected) => {
  expect(formatMessage('en', `{{value, number(${option})}}`, { value })).toBe(expected);
});

test('messages with different values share one Intl.NumberFormat', () => {
  const { i18n } = launchIn('en');
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');

  for (const name of ['Ann', 'Ben', 'Cleo']) {
    i18n.t('missingKey', { defaultValue: '{{name}}: {{total, number}}', name, total: 2 });
  }

  expect(constructorSpy).toHaveBeenCalledTimes(1);
  constructorSpy.mockRestore();
});

describe('plural forms', () => {
  function selectForm(language: Language, count: number): string {
    const { i18n, getActiveLocale } = launchIn(language);
    const forms = { form_one: 'one', form_other: 'other' };
    i18n.addResourceBundle(
      language,
      'test',
      addPluralAliases(forms, getActiveLocale().pluralAliases),
    );
    return i18n.t('test:form', { count });
  }

  test.each(LANGUAGES)('a million selects the "other" form in %s', (language) => {
    expect(selectForm(language, 1_000_000)).toBe('other');
  });

  test('0 is singular in French', () => {
    expect(selectForm('fr', 0)).toBe('one');
  });

  test('0 is plural in Portuguese', () => {
    expect(selectForm('pt', 0)).toBe('other');
  });
});
