import type { Language } from '@/storage/languages';

import { getActiveLanguage } from '../i18n';

/** The rules for dates that a catalog cannot express. */
interface DateGrammar {
  /** Replacements for a preposition or article whose form depends on the date that follows it. */
  readonly elisions: readonly (readonly [pattern: RegExp, replacement: string])[];
  /** Whether "1900s" can name 1900 to 1999. Ordinal centuries begin a year later. */
  readonly namesCenturyByFirstYear: boolean;
  /** Whether a French Republican year is written as "V" instead of "5". */
  readonly usesRomanRepublicanYears: boolean;
}

const DEFAULT_GRAMMAR: DateGrammar = {
  elisions: [],
  namesCenturyByFirstYear: false,
  usesRomanRepublicanYears: true,
};

/** Looks ahead for what begins with a vowel in Italian: 8, 11, 80 to 89, 800 to 899 and "anno". */
const ITALIAN_VOWEL_LOOKAHEAD = String.raw`(?=(?:8\d{0,2}|11)\b|anno )`;

const GRAMMARS_BY_LANGUAGE: Record<Language, DateGrammar> = {
  de: DEFAULT_GRAMMAR,
  en: { elisions: [], namesCenturyByFirstYear: true, usesRomanRepublicanYears: false },
  es: DEFAULT_GRAMMAR,
  fr: {
    ...DEFAULT_GRAMMAR,
    elisions: [
      [/\ben (?=an )/g, 'à '],
      [/(^|\s)(vers|avant|après|entre|et|de|depuis|à|jusqu’à) an /g, '$1$2 l’an '],
      [/\bde (?=[aeiou])/g, 'd’'],
    ],
  },
  it: {
    ...DEFAULT_GRAMMAR,
    elisions: [
      [new RegExp(String.raw`\b(al|dal|del) ${ITALIAN_VOWEL_LOOKAHEAD}`, 'g'), '$1l’'],
      [new RegExp(String.raw`\bil ${ITALIAN_VOWEL_LOOKAHEAD}`, 'g'), 'l’'],
    ],
  },
  pt: DEFAULT_GRAMMAR,
};

export function getDateGrammar(): DateGrammar {
  return GRAMMARS_BY_LANGUAGE[getActiveLanguage()];
}

/** Returns "d’avril 1904" for "de avril 1904", and "dall’8 marzo" for "dal 8 marzo". */
export function applyElisions(dateText: string): string {
  return getDateGrammar().elisions.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    dateText,
  );
}
