import type { Person } from '../model/records';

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

/**
 * Returns whether the name identifies nobody, such as "", "? /Venn/", "Unknown //" or
 * "Son_2 /Tudor/". The surname is examined only when there is no given name.
 */
export function isPlaceholderName(name: Pick<Person, 'givenName' | 'surname'>): boolean {
  const text = (name.givenName || name.surname).toLowerCase();
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    if (!PLACEHOLDER_WORDS.has(match[0])) return false;
  }
  return true;
}
