import { loadLocale } from '@/i18n/loadLocale';
import { LANGUAGES } from '@/storage/languages';

import { listMessageForms } from './messageForms';

/** What a row title holds at 320 points and a font scale of 2. */
const MAX_LETTER_COUNT = 12;
const UNTRANSLATED_PATTERN = /\{\{.*?\}\}|\S+\.(com|org)|MacFamilyTree/g;

test.each(LANGUAGES.filter((language) => loadLocale(language).hyphenate))(
  'every long word of the %s catalog can be hyphenated to fit a row',
  (language) => {
    const { catalog, hyphenate } = loadLocale(language);
    const messages = listMessageForms(catalog).map(({ text }) => text);
    const text = messages.join(' ').replace(UNTRANSLATED_PATTERN, ' ');

    const segments = hyphenate!(text, MAX_LETTER_COUNT + 1).split(/\P{L}+/u);

    expect(segments.filter((segment) => segment.length > MAX_LETTER_COUNT)).toEqual([]);
  },
);
