import type { Person } from '../model/records';

type PersonalName = Pick<Person, 'givenName' | 'surname' | 'fullName'>;

/** Matches "Tam/Tom " in "Tam/Tom /Venn/". Any other inner slash separates two surnames. */
const GIVEN_NAME_WITH_SLASH = /^[^/]*[^/ ]\/[^/]+ (?=\/)/;

/** Splits a NAME value at the slashes around its surname. */
export function splitName(value: string): PersonalName {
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

/** Fills the parts that a NAME value does not mark with the values of its GIVN and SURN. */
export function completeName(
  writtenName: PersonalName,
  givenNamePiece: string,
  surnamePiece: string,
): PersonalName {
  const lacksSurname = writtenName.surname === '' && surnamePiece !== '';
  const name = lacksSurname ? addSurname(writtenName.fullName, surnamePiece) : writtenName;
  if (name.givenName !== '' || name.fullName.includes(givenNamePiece)) return name;
  return { ...name, givenName: givenNamePiece, fullName: joinWords(givenNamePiece, name.fullName) };
}

/** Splits a name that does not have exactly two slashes. */
function splitIrregularName(text: string): PersonalName {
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

function createName(textBefore: string, surname: string, textAfter: string): PersonalName {
  return {
    givenName: textBefore || textAfter,
    surname,
    fullName: joinWords(joinWords(textBefore, surname), textAfter),
  };
}

function addSurname(text: string, surnamePiece: string): PersonalName {
  // SURN separates several surnames with commas.
  const surname = surnamePiece.replace(/, ?/g, ' ');
  const surnameIndex = ` ${text} `.toLowerCase().lastIndexOf(` ${surname.toLowerCase()} `);
  if (surnameIndex < 0) return { givenName: text, surname, fullName: joinWords(text, surname) };
  const givenName = text.slice(0, surnameIndex) || text.slice(surname.length);
  return { givenName: givenName.trim(), surname, fullName: text };
}

function collapseWhitespace(text: string): string {
  // Few names need the replacement, which is slow on Hermes.
  const hasExtraWhitespace = text.includes('  ') || text.includes('\n');
  return hasExtraWhitespace ? text.replace(/\s+/g, ' ') : text;
}

function joinWords(first: string, second: string): string {
  if (first === '' || second === '') return first || second;
  return second[0] === ',' ? first + second : `${first} ${second}`;
}
