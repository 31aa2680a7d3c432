import type { NamePieces } from './nameTags';
import { joinWords, type WrittenName } from './splitName';
import { replaceUnderscores } from '../model/names';
import type { Person } from '../model/records';
import { splitFoldedWords } from '../text/foldText';

type CompleteName = WrittenName & Pick<Person, 'nameDetails'>;

const PUNCTUATION = /[,.;:()"_-]/g;

/** Adds to a NAME value those of `pieces` that it lacks. */
export function completeName(writtenName: WrittenName, pieces: NamePieces): CompleteName {
  const name = addGivenName(addSurname(writtenName, pieces.surname), pieces.givenName);
  const baseName = addInnerPieces(name, pieces);
  const suffix = selectIfMissing(pieces.suffix, baseName);
  // A suffix of several words is a title, which a comma sets off from the surname.
  const isTitle = baseName !== '' && /^[^,]+ /.test(suffix);
  const fullName = joinWords(
    joinWords(selectIfMissing(pieces.prefix, baseName), baseName),
    isTitle ? `, ${suffix}` : suffix,
  );
  const otherWords = [pieces.givenName, pieces.callName, pieces.surname]
    .flatMap((piece) => piece?.split(/[\s,]+/) ?? [])
    .filter((word) => selectIfMissing(word, fullName) !== '');
  return {
    givenName: name.givenName,
    surname: name.surname,
    fullName: replaceUnderscores(fullName),
    nameDetails: {
      baseName: replaceUnderscores(baseName),
      prefix: pieces.prefix ?? '',
      callName: pieces.callName ?? '',
      otherWords: [...new Set(otherWords)],
    },
  };
}

/** The text between slashes wins over SURN, which separates several surnames with commas. */
function addSurname(name: WrittenName, surnamePiece = ''): WrittenName {
  if (name.surname !== '' || surnamePiece === '') return name;
  const { fullName } = name;
  const surname = surnamePiece.replace(/, ?/g, ' ');
  const offset = createSearchText(fullName).lastIndexOf(createSearchText(surname));
  if (offset < 0) return { givenName: fullName, surname, fullName: joinWords(fullName, surname) };
  const givenName = fullName.slice(0, offset) || fullName.slice(surname.length);
  return { givenName: givenName.replace(/^[, ]+|[, ]+$/g, ''), surname, fullName };
}

/** Keeps every offset of `text`, shifted by the leading space. */
function createSearchText(text: string): string {
  return ` ${text.replace(PUNCTUATION, ' ').toLowerCase()} `;
}

function addGivenName(name: WrittenName, givenName = ''): WrittenName {
  if (name.givenName !== '' || name.fullName.includes(givenName)) return name;
  return { ...name, givenName, fullName: joinWords(givenName, name.fullName) };
}

/** Inserts the pieces that follow the given name, and the one that precedes the surname. */
function addInnerPieces({ givenName, surname, fullName }: WrittenName, pieces: NamePieces): string {
  const middleNames = joinWords(
    selectIfMissing(pieces.secondGivenName, fullName),
    selectIfMissing(pieces.patronymic, fullName),
  );
  const text = insertWords(fullName, fullName.indexOf(givenName) + givenName.length, middleNames);
  return insertWords(text, text.lastIndexOf(surname), selectIfMissing(pieces.surnamePrefix, text));
}

function insertWords(text: string, offset: number, words: string): string {
  if (words === '') return text;
  return joinWords(joinWords(text.slice(0, offset).trim(), words), text.slice(offset).trim());
}

/** Returns `piece`, or the empty string when `name` has all of its words. */
function selectIfMissing(piece: string | undefined, name: string): string {
  if (!piece) return '';
  const nameWords = splitFoldedWords(name);
  return splitFoldedWords(piece).every((word) => nameWords.includes(word)) ? '' : piece;
}
