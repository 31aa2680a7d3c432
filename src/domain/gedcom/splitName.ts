import type { Person } from '../model/records';

export type WrittenName = Pick<Person, 'givenName' | 'surname' | 'fullName'>;

/** Matches "Tam/Tom " in "Tam/Tom /Venn/". Any other inner slash separates two surnames. */
const GIVEN_NAME_WITH_SLASH = /^[^/]*[^/ ]\/[^/]+ (?=\/)/;

/** Splits a NAME value at the slashes around its surname. */
export function splitName(value: string): WrittenName {
  const text = collapseWhitespace(value);
  const openingIndex = text.indexOf('/');
  const closingIndex = text.indexOf('/', openingIndex + 1);
  const hasTextAfter = closingIndex < text.length - 1;
  if (closingIndex < 0 || (hasTextAfter && text.includes('/', closingIndex + 1))) {
    return splitIrregularName(text.trim());
  }
  return createName(
    text.slice(0, openingIndex).trim(),
    text.slice(openingIndex + 1, closingIndex).trim(),
    hasTextAfter ? text.slice(closingIndex + 1).trim() : '',
  );
}

/** Splits a name that does not have exactly two slashes. */
function splitIrregularName(text: string): WrittenName {
  const firstIndex = text.indexOf('/');
  const closingIndex = text.lastIndexOf('/');
  if (firstIndex === closingIndex) {
    // "Tam /Venn" lacks its closing slash, whereas "Tam/Tom" gives two given names.
    const isUnclosed = firstIndex === 0 || text[firstIndex - 1] === ' ';
    return isUnclosed ? splitName(`${text}/`) : createName(text, '', '');
  }
  const openingIndex = GIVEN_NAME_WITH_SLASH.exec(text)?.[0].length ?? firstIndex;
  return createName(
    text.slice(0, openingIndex).trim(),
    collapseWhitespace(text.slice(openingIndex, closingIndex).replaceAll('/', ' ')).trim(),
    text.slice(closingIndex + 1).trim(),
  );
}

function createName(textBefore: string, surname: string, textAfter: string): WrittenName {
  return {
    givenName: textBefore || textAfter,
    surname,
    fullName: joinWords(joinWords(textBefore, surname), textAfter),
  };
}

export function collapseWhitespace(text: string): string {
  // Few names need the replacement, which is slow on Hermes.
  const hasExtraWhitespace = text.includes('  ') || text.includes('\n');
  return hasExtraWhitespace ? text.replace(/\s+/g, ' ') : text;
}

export function joinWords(first: string, second: string): string {
  if (first === '' || second === '') return first || second;
  return second[0] === ',' ? first + second : `${first} ${second}`;
}
