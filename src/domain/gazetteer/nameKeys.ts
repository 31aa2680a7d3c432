import { splitFoldedWords } from '../text/foldText';

const SAINT_WORDS = 'saint sainte sankt sint ste sv sveti sveta szent'.split(' ');
const CANONICAL_WORDS = new Map<string, string>([
  ...SAINT_WORDS.map((word): [string, string] => [word, 'st']),
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['upon', 'on'],
]);

/** Words that say what kind of area a name denotes, matched against `joinFoldedWords`. */
const AREA_PREFIX =
  /^(?:(?:the|royal|metropolitan|politischer|free|city and) )*(?:county|co|borough|district|state|province|provincia|provincie|prov|region|regione|departement|department|departamento|dept|duchy|kingdom|principality|canton|kanton|comte|bezirk|regierungsbezirk|landkreis|kreis|okres|powiat|gemeente|obcina|municipality|estado|comunidad|communaute|herzogtum|konigreich|provinz)(?: (?:of|de|di|du|del|della|des|do|da))? /;
const AREA_SUFFIX =
  / (?:county borough|county|co|cnty|cty|parish|borough|district|dist|province|region|state|territory|colony|oblast|voivodeship|prefecture|governorate|department|municipality|kommun|kommune|lan|fylke|megye|kraj|область|обл|губерния|губ)$/;

/** Returns "st marys" for "St. Mary's". */
export function joinFoldedWords(text: string): string {
  return splitFoldedWords(text).join(' ');
}

/** Returns the key under which the gazetteer lists the result of `joinFoldedWords`. */
export function createNameKey(words: string): string {
  return words
    .split(' ')
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .join('')
    .replace(/borough$/, 'boro');
}

/** Returns "cork" for "co cork" and for "cork county". */
export function removeAreaWords(words: string): string {
  return words.replace(AREA_SUFFIX, '').replace(AREA_PREFIX, '');
}
