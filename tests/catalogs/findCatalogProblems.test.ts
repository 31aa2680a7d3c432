import { loadLocale } from '@/i18n/loadLocale';
import type { Messages } from '@/i18n/Locale';

import { findCatalogProblems } from './findCatalogProblems';

const PEOPLE = { n_one: '{{count}} person', n_other: '{{count}} people' };

function findFrenchProblems(english: Messages, french: Messages): string[] {
  const translation = { ...loadLocale('fr'), catalog: { ns: french } };
  return findCatalogProblems('fr', translation, { ns: english });
}

test.each<[string, Messages, Messages, string]>([
  ['a missing key', { a: 'Born' }, {}, 'ns:a: add; English is "Born"'],
  ['an extra key', {}, { a: 'Né' }, 'ns:a: remove; not in English'],
  ['a missing array item', { a: ['x', 'y'] }, { a: ['x'] }, 'ns:a.1: add; English is "y"'],
  ['an empty text', { a: 'Born' }, { a: '' }, 'ns:a: translate "Born"'],
  [
    'a missing plural form',
    PEOPLE,
    { n_other: '{{count}}' },
    'ns:n_one: add; English is "{{count}} person"',
  ],
  [
    'a superfluous plural form',
    PEOPLE,
    { ...PEOPLE, n_few: '{{count}}' },
    'ns:n_few: remove; fr never selects this form',
  ],
  [
    'a missing ordinal form',
    { n_ordinal_other: 'th' },
    { n_ordinal_other: 'e' },
    'ns:n_ordinal_one: add; English is "th"',
  ],
  [
    'a missing plural form of a variant',
    PEOPLE,
    { ...PEOPLE, n_F_one: '{{count}}' },
    'ns:n_F_other: add; English is "{{count}} people"',
  ],
  ['a variant without its base key', { a: 'Born' }, { a_F: 'Née' }, 'ns:a: add; English is "Born"'],
  ['a missing placeholder', { a: '{{name}}' }, { a: 'x' }, 'ns:a: add the placeholder {{name}}'],
  [
    'a missing format',
    { a: '{{n, number}}' },
    { a: '{{n}}' },
    'ns:a: add the placeholder {{n, number}}',
  ],
  [
    'an unknown placeholder',
    { a: 'x' },
    { a: '{{nom}}' },
    'ns:a: remove the unknown placeholder {{nom}}',
  ],
  ['an unpaired brace', { a: 'x' }, { a: '{{x}' }, 'ns:a: correct the unpaired braces'],
  [
    'an unknown nested key',
    { a: 'x' },
    { a: '$t(b)' },
    'ns:a: correct $t(ns:b); there is no such key',
  ],
])('reports %s', (_description, english, french, expectedProblem) => {
  expect(findFrenchProblems(english, french)).toEqual([expectedProblem]);
});

test('accepts variants by sex that English lacks', () => {
  expect(findFrenchProblems({ a: 'Born' }, { a: 'Naissance', a_M: 'Né', a_F: 'Née' })).toEqual([]);
});

test('accepts a form for 0 without the count', () => {
  expect(findFrenchProblems(PEOPLE, { ...PEOPLE, n_zero: 'Personne' })).toEqual([]);
});
