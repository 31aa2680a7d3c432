import { FILE_TEXT, listWords } from './fileText';
import { createLiteralPattern, getCatalog, PLACEHOLDER_PATTERN } from '../support/catalogs';

const LEFTOVER_PATTERN = /\{\{|\}\}|\$t\(|<\/?\w+ ?\/?>|\bundefined\b|\bNaN\b|\[object /;
/** A shorter phrase may be the same in two languages: "Version", "Unicode (UTF-8)". */
const MAX_COGNATE_WORD_COUNT = 2;
/** Kinship terms are in no catalog, and this French one contains an English word. */
const KINSHIP_COGNATE = 'issue de germain';

function createPhrasePattern(phrases: string[]) {
  return new RegExp(
    `(?<![\\p{L}\\u00ad])(?:${phrases.map(createLiteralPattern).join('|')})(?![\\p{L}\\u00ad])`,
    'u',
  );
}

/** The parts of the English messages that neither a translation nor a file has reason to contain. */
function listEnglishPhrases(language: string) {
  const translatedText = [...getCatalog(language).values()].join('\n').replaceAll('\u00ad', '');
  const phrases = [...getCatalog('en').values()]
    .flatMap((message) => message.split(PLACEHOLDER_PATTERN))
    .filter((part) => !PLACEHOLDER_PATTERN.test(part))
    .map((part) => part.replace(/^\P{L}+|\P{L}+$/gu, ''))
    .filter((phrase) => phrase.length > 1 && !FILE_TEXT.includes(phrase))
    .filter(
      (phrase) =>
        listWords(phrase).length > MAX_COGNATE_WORD_COUNT || !translatedText.includes(phrase),
    );
  return [...new Set(phrases)].sort((first, second) => second.length - first.length);
}

/** i18next shows a key without its namespace. A key that is one lowercase word looks like text. */
function listRawKeys() {
  return [...getCatalog('en').keys()]
    .map((key) => key.replace(/^\w+:|_[a-z_]+$/g, ''))
    .filter((key) => /[.A-Z]/.test(key));
}

/** Returns a function that describes what is untranslated in a text shown in `language`. */
export function createUntranslatedTextFinder(language: string) {
  const patternsByFault = {
    'raw key': createPhrasePattern(listRawKeys()),
    placeholder: LEFTOVER_PATTERN,
    English: createPhrasePattern(listEnglishPhrases(language)),
  };
  return (text: string) =>
    Object.entries(patternsByFault).flatMap(([fault, pattern]) => {
      const match = pattern.exec(text.replaceAll(KINSHIP_COGNATE, ''));
      return match ? [`${fault} "${match[0]}"`] : [];
    });
}
