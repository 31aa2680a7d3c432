/** Lower-case characters that Unicode normalisation does not decompose. */
const FOLDING_TABLE: Readonly<Record<string, string>> = {
  _: ' ',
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

const APOSTROPHES = "'`‘’ʼʻ׳";

const FOLDABLE_CHARACTER = new RegExp(
  `[${Object.keys(FOLDING_TABLE).join('')}${ACCENT_RANGES}${APOSTROPHES}]`,
  'g',
);

const NON_ASCII_CHARACTER = /[^\0-\x7f]/;
/** Without any of these, a text only needs its case changed. */
const SPECIAL_CHARACTER = /[_'`\x80-\uffff]/;

/**
 * A run without white space and punctuation. Chinese and Japanese names are typed without spaces,
 * so each Han character is a word.
 */
const WORD =
  /[\u3400-\u9fff]|[^\s!-/:-@[-`{-~\u00a1-\u00bf\u05be\u060c\u2000-\u206f\u3001-\u3003\u3008-\u3011\u30fb\u3400-\u9fff]+/g;

const NON_PLAIN_CHARACTER = /[^a-z ]/;

/**
 * Returns `text` in lower case and without accents and apostrophes, for comparison: "O'Væßen" gives
 * "ovaessen".
 */
export function foldText(text: string): string {
  if (!SPECIAL_CHARACTER.test(text)) return text.toLowerCase();
  // On Android, each call of `normalize` enters Java.
  const decomposedText = NON_ASCII_CHARACTER.test(text) ? text.normalize('NFKD') : text;
  return decomposedText
    .toLowerCase()
    .replace(FOLDABLE_CHARACTER, (character) => FOLDING_TABLE[character] ?? '');
}

/** Returns the folded words of `text`. A text of punctuation alone, such as "?", is one word. */
export function splitFoldedWords(text: string): string[] {
  const foldedText = foldText(text);
  // Most names have only letters and spaces, and on Hermes `split` is much faster than `match`.
  if (!NON_PLAIN_CHARACTER.test(foldedText)) return foldedText.split(' ').filter(Boolean);
  return foldedText.match(WORD) ?? foldedText.match(/\S+/g) ?? [];
}
