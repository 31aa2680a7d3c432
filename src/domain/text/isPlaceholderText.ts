import { memoize } from '../memoize';

const PLACEHOLDER_WORDS: ReadonlySet<string> = new Set([
  ...['unknown', 'unk', 'unnamed', 'anonymous', 'fnu', 'lnu', 'n', 'nn', 'xx', 'xxx'],
  ...['no', 'not', 'known', 'name', 'living', 'private'],
  ...['son', 'sons', 'daughter', 'daughters', 'dau', 'child', 'children', 'issue'],
  ...['baby', 'infant', 'boy', 'girl', 'twin', 'stillborn'],
  ...['wife', 'husband', 'mr', 'mrs', 'miss'],
  ...['inconnu', 'inconnue', 'unbekannt', 'onbekend', 'desconocido', 'desconocida'],
  ...['sconosciuto', 'sconosciuta', 'okänd', 'ukendt', 'ukjent', 'nieznany', 'nieznana'],
  ...['неизвестно', 'неизвестный', 'неизвестная'],
]);

/** A run without white space, digits, ASCII punctuation, dashes and the ellipsis. */
const WORD = /[^\s!-@[-`{-~–—…]+/g;

const MAX_CACHED_TEXT_COUNT = 5000;

/** Returns whether `text` identifies no person or place, such as "Unknown", "?" or ", , ,". */
export const isPlaceholderText = memoize(hasOnlyPlaceholderWords, MAX_CACHED_TEXT_COUNT);

function hasOnlyPlaceholderWords(text: string): boolean {
  const lowerCaseText = text.toLowerCase();
  WORD.lastIndex = 0;
  for (let match = WORD.exec(lowerCaseText); match; match = WORD.exec(lowerCaseText)) {
    if (!PLACEHOLDER_WORDS.has(match[0])) return false;
  }
  return true;
}
