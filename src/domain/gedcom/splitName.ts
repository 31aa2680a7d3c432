import type { Person } from '../model/records';

type PersonalName = Pick<Person, 'givenName' | 'surname' | 'fullName'>;

/** Matches "Tam/Tom " in "Tam/Tom /Venn/". Any other inner slash separates two surnames. */
const GIVEN_NAME_WITH_SLASH = /^[^/]*[^/ ]\/[^/]+ (?=\/)/;

/** Splits a NAME value. The values of its GIVN and SURN fill the parts that it does not mark. */
export function splitName(value: string, givenNamePiece = '', surnamePiece = ''): PersonalName {
  let name = splitAtSlashes(collapseWhitespace(value));
  if (name.surname === '' && surnamePiece !== '') name = addSurname(name.fullName, surnamePiece);
  if (name.givenName === '' && !name.fullName.includes(givenNamePiece)) {
    return {
      ...name,
      givenName: givenNamePiece,
      fullName: joinWords(givenNamePiece, name.fullName),
    };
  }
  return name;
}

function splitAtSlashes(text: string): PersonalName {
  let openingIndex = text.indexOf('/');
  const closingIndex = text.lastIndexOf('/');
  if (openingIndex === closingIndex) {
    // "Tam /Venn" lacks its closing slash, whereas "Tam/Tom" gives two given names.
    const isUnclosed = openingIndex === 0 || text[openingIndex - 1] === ' ';
    return isUnclosed
      ? splitAtSlashes(`${text}/`)
      : { givenName: text, surname: '', fullName: text };
  }
  let surname = text.slice(openingIndex + 1, closingIndex).trim();
  if (surname.includes('/')) {
    openingIndex = GIVEN_NAME_WITH_SLASH.exec(text)?.[0].length ?? openingIndex;
    surname = collapseWhitespace(text.slice(openingIndex, closingIndex).replaceAll('/', ' '));
  }
  const textBefore = text.slice(0, openingIndex).trim();
  const textAfter = text.slice(closingIndex + 1).trim();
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
  return (hasExtraWhitespace ? text.replace(/\s+/g, ' ') : text).trim();
}

function joinWords(first: string, second: string): string {
  if (first === '' || second === '') return first || second;
  return second[0] === ',' ? first + second : `${first} ${second}`;
}
