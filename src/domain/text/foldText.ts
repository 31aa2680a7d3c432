/** Lower-case characters that Unicode normalisation does not decompose. */
const FOLDING_TABLE: Readonly<Record<string, string>> = {
  _: ' ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const ACCENT_RANGES = '\\u0300-\\u036f\\u05b0-\\u05bd\\u05c1\\u05c2\\u064b-\\u065f';

const FOLDABLE_CHARACTER = new RegExp(
  `[${Object.keys(FOLDING_TABLE).join('')}${ACCENT_RANGES}]`,
  'g',
);

/** Chinese and Japanese names are typed without spaces, so each Han character is a word. */
const WORD = /[\u3400-\u9fff]|[^\s,\u3400-\u9fff]+/g;

/** A line terminator of GEDCOM, which no parsed value contains. */
const TEXT_SEPARATOR = '\r';

/** Returns `text` in lower case and without accents, for comparison: "Væßen" gives "vaessen". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDABLE_CHARACTER, (character) => FOLDING_TABLE[character] ?? '');
}

/** Folds parsed values as one text, which takes half the time of one call for each. */
export function foldTexts(texts: readonly string[]): string[] {
  return texts.length === 0 ? [] : foldText(texts.join(TEXT_SEPARATOR)).split(TEXT_SEPARATOR);
}

/** Returns the folded words of `text`, which white space and commas separate. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}
