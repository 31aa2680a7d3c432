import { loadLocale } from '@/i18n/loadLocale';
import { LANGUAGES } from '@/storage/languages';

import { listKeyUses, type KeyUse } from './listKeyUses';
import { listMessageForms, listNestedKeys } from './messageForms';

const englishForms = listMessageForms(loadLocale('en').catalog);
const englishKeys = [...new Set(englishForms.map(({ baseKey }) => baseKey))];
const sourceUses = listKeyUses();

/** Returns the English base keys that `use` can select, including those of its contexts. */
function listSelectedKeys({ key, contexts, returnsObjects }: Omit<KeyUse, 'location'>): string[] {
  const suffixes = [
    '',
    ...contexts.map((context) => `_${context}`),
    ...(returnsObjects ? ['\\..+'] : []),
  ];
  const source = `^${key.replaceAll('.', '\\.')}(${suffixes.join('|')})$`;
  const pattern = new RegExp(source.replaceAll('*', '[^.]+'));
  return englishKeys.filter((englishKey) => pattern.test(englishKey));
}

test('the source uses every English key', () => {
  const nestedUses = englishForms
    .flatMap(listNestedKeys)
    .map((key) => ({ key: key.replace(/\{\{.+?\}\}/g, '*'), contexts: [], returnsObjects: false }));
  const usedKeys = new Set([...sourceUses, ...nestedUses].flatMap(listSelectedKeys));

  expect(englishKeys.filter((key) => !usedKeys.has(key))).toEqual([]);
});

test('the English catalog has every key that the source uses', () => {
  const unknownUses = sourceUses.filter((use) => listSelectedKeys(use).length === 0);

  expect(unknownUses.map(({ key, location }) => `${key} at ${location}`)).toEqual([]);
});

test.each(LANGUAGES)(
  'catalog %s has _M and _F only where the source passes a context',
  (language) => {
    const forms = listMessageForms(loadLocale(language).catalog);
    const selectableKeys = new Set([
      ...sourceUses.filter(({ contexts }) => contexts.length > 0).flatMap(listSelectedKeys),
      ...forms.flatMap(listNestedKeys),
    ]);
    const unusedForms = forms.filter(
      ({ baseKey, sexSuffix }) => sexSuffix && !selectableKeys.has(baseKey),
    );

    expect(unusedForms.map(({ key }) => `${key}: remove, or pass context to t()`)).toEqual([]);
  },
);
