import * as fc from 'fast-check';

import { STANDARD_TAGS } from '@/domain/gedcom/lines/standardTags';

export const MARKER = 'QXZMARK';

// The allowlist is restated here from docs/privacy.md, so that the test does not depend on the
// code's own tables.
const NAME_TAGS = ['NAME', 'NICK', 'ALIA', 'FONE', 'ROMN', 'TRAN'];
const NAME_PIECE_TAGS = ['NPFX', 'GIVN', 'SPFX', 'SURN', 'NSFX'];
const PERSON_EVENT_TAGS = ['BIRT', 'CHR', 'BAPM', 'DEAT', 'BURI', 'CREM'];
const FAMILY_EVENT_TAGS = ['MARR', 'DIV'];

const UNKNOWN_TAGS = ['_OBIT', '_MDCL', '_PRIM', '_PROOF', '_STAT', '_NMR', '_FREL', 'XYZ', '_X1'];
const ALL_TAGS = [...STANDARD_TAGS, ...UNKNOWN_TAGS].filter((tag) => !/^CON[CT]$/.test(tag));
const POINTERS = ['@S1@', '@N1@', '@O1@', '@U1@', `@${MARKER}X@`];

const valueArbitrary = fc.oneof(fc.constant(MARKER), fc.constantFrom(...POINTERS));

/** Gives a marked line for each tag outside `allowedTags`, in any order and with marked children. */
function createMarkedLines(level: number, allowedTags: readonly string[] = []) {
  const tags = ALL_TAGS.filter((tag) => !allowedTags.includes(tag));
  const childTagArbitrary = fc.constantFrom(
    'DATE',
    'PLAC',
    'NAME',
    'TYPE',
    'NOTE',
    ...UNKNOWN_TAGS,
  );
  return fc
    .tuple(fc.shuffledSubarray(tags, { minLength: tags.length }), valueArbitrary, childTagArbitrary)
    .map(([shuffledTags, value, childTag]) =>
      shuffledTags.flatMap((tag) => [
        `${level} ${tag} ${value}`,
        `${level + 1} ${childTag} ${MARKER}`,
      ]),
    );
}

type Lines = string | fc.Arbitrary<string[]>;

function joinLines(...parts: Lines[]) {
  const arbitraries = parts.map((part) => (typeof part === 'string' ? fc.constant([part]) : part));
  return fc.tuple(...arbitraries).map((lines) => lines.flat());
}

function createEvent(tag: string, year: number, place: string) {
  // A page may show the cemetery. That of a close relative, whose place is marked, is scrubbed.
  const allowedTags = tag === 'BURI' && !place.includes(MARKER) ? ['PLAC', 'ADDR'] : ['PLAC'];
  const dates = [`${year} (${MARKER})`, `INT ${year} (${MARKER})`, `${MARKER} ${year}`, `${year}`];
  return joinLines(
    `1 ${tag} ${MARKER}`,
    fc.constantFrom(...dates).map((date) => [`2 DATE ${date}`]),
    createMarkedLines(3),
    `2 PLAC ${place}`,
    createMarkedLines(3),
    createMarkedLines(2, allowedTags),
  );
}

/** The marker is the hidden person's given name, so a close relative has it in a place too. */
function createVisiblePerson(xref: string, year: number, isClose: boolean, link: string) {
  const place = isClose ? `Home of ${MARKER}, ${MARKER}VILLE 12, Leeds` : 'Leeds';
  return joinLines(
    `0 ${xref} INDI ${MARKER}`,
    '1 NAME Ada /Cole/',
    '2 GIVN Ada',
    createMarkedLines(3, [...NAME_TAGS, ...NAME_PIECE_TAGS]),
    createMarkedLines(2, [...NAME_TAGS, ...NAME_PIECE_TAGS]),
    ...PERSON_EVENT_TAGS.map((tag) => createEvent(tag, year, place)),
    link,
    createMarkedLines(2),
    createMarkedLines(1, NAME_TAGS),
  );
}

const hidingLinesArbitrary = fc.constantFrom(
  [],
  ['1 DEAT'],
  ['1 DEAT', '2 DATE Living'],
  ['1 DEAT Y', '1 RESN confidential'],
  ['1 DEAT Y', '1 _HID Y'],
);

const hiddenPersonArbitrary = joinLines(
  `0 @${MARKER}@ INDI`,
  `1 NAME ${MARKER} /${MARKER}SON/`,
  createEvent('BIRT', 1990, MARKER),
  hidingLinesArbitrary,
  '1 FAMC @F3@',
  createMarkedLines(2),
  createMarkedLines(1, ['DEAT']),
);

function createFamily(xref: string, husbandXref: string, childXref: string, place: string) {
  return joinLines(
    `0 ${xref} FAM`,
    `1 HUSB ${husbandXref}`,
    createMarkedLines(2),
    `1 CHIL ${childXref}`,
    createMarkedLines(2),
    ...FAMILY_EVENT_TAGS.map((tag) => createEvent(tag, 1950, place)),
    createMarkedLines(1, ['WIFE']),
  );
}

/**
 * Gives a line of five people: three visible, a hidden one and a visible one. `MARKER` is in every
 * structure that is outside the allowlist.
 */
export const markedFileArbitrary = joinLines(
  '0 HEAD',
  '1 GEDC',
  fc.constantFrom(['2 VERS 5.5.1'], ['2 VERS 7.0']),
  '1 CHAR UTF-8',
  createMarkedLines(1, ['GEDC', 'CHAR']),
  createVisiblePerson('@I1@', 1900, false, '1 FAMS @F1@'),
  createVisiblePerson(`@${MARKER}2@`, 1930, true, '1 FAMC @F1@'),
  createVisiblePerson('@I3@', 1960, true, '1 FAMS @F3@'),
  hiddenPersonArbitrary,
  createVisiblePerson('@I5@', 2015, true, `1 FAMC @F${MARKER}@`),
  createFamily('@F1@', '@I1@', `@${MARKER}2@`, `${MARKER} ${MARKER}SON, Leeds`),
  createFamily('@F2@', `@${MARKER}2@`, '@I3@', `${MARKER}, Leeds`),
  createFamily('@F3@', '@I3@', `@${MARKER}@`, `${MARKER}, Leeds`),
  createFamily(`@F${MARKER}@`, `@${MARKER}@`, '@I5@', `${MARKER}VILLE`),
  ...['@S1@ SOUR', '@N1@ NOTE', '@O1@ OBJE', '@U1@ SUBM', `@${MARKER}X@ _ANY`].map((record) =>
    joinLines(`0 ${record} ${MARKER}`, `1 NAME ${MARKER}`, `1 TITL ${MARKER}`),
  ),
  '0 TRLR',
).map((lines) => lines.join('\n'));
