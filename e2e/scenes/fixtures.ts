import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';

import { buildGedcomText } from '@tests/builders/buildGedcomText';

import { createTextFile } from '../support/appActions';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const LONG_PLACE = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Anglesey, Wales';

export const NON_GEDCOM_FILE = createTextFile('Shopping list.txt', 'Milk\nBread\n');

export const ONE_PERSON_FILE = createTextFile(
  'One person.ged',
  buildGedcomText({ people: { ada: { name: 'Ada' } } }),
);

export const DAMAGED_FILE = createTextFile(
  'Damaged.ged',
  buildGedcomText({
    people: { zoe: { name: 'Zoé /Müller/', birthDate: '31 FEB 1900', lines: ['1 FAMC @F9@'] } },
  })
    .replace('UTF-8', 'ANSI')
    .replace('0 TRLR\n', ''),
);

export const DETAILED_FILE = createTextFile(
  'Pike family.ged',
  buildGedcomText({
    people: {
      nora: {
        name: 'Nora /Pike/',
        sex: 'F',
        lines: [
          '2 NOTE Written Pyke in the parish register',
          ...['1 BURI', '2 DATE 5 JAN 1920', '2 CEME Hill Top Cemetery', '2 PLAC Clun', '3 MAP'],
          ...['4 LATI N52.4214', '4 LONG W3.0297', '2 _SHAN Rev. A. Cole', '3 ROLE Officiant'],
          ...['1 NOTE She wove linen.', '2 SOUR Family bible', '1 REFN 4411', '2 TYPE Card index'],
          ...['1 _GUILD Company of Glovers', '1 ASSO @hugh@', '2 RELA GODF'],
        ],
      },
      hugh: {
        name: 'Hugh /Dale/',
        sex: 'M',
        lines: ['1 CENS', '2 DATE 3 APR 1881', '2 _SHAR @nora@', '3 ROLE Niece'],
      },
    },
  }),
);

/** The sample with Eleanor's death date corrected and her brother Arthur replaced. */
export const NEWER_SAMPLE_FILE = createTextFile(
  'Ashby family, March.ged',
  readFileSync(path.join(ASSET_DIRECTORY, 'sample/ashby-family.ged'), 'utf8')
    .replace('2 NOV 1989', '3 NOV 1989')
    .replace(/Arthur \/Ashby\/.*?(?=\n0 )/s, 'Edmund /Ashby/'),
);

/** Every date is the same day of the year, so that Today in history lists them all on 13 May. */
const LONG_NAME_TEXT = buildGedcomText({
  people: {
    focus: {
      name: 'Maria Theresia Walburga Amalia Christina /von Habsburg-Lothringen-Este/',
      sex: 'F',
      birthDate: '13 MAY 1717',
      birthPlace: LONG_PLACE,
      deathDate: '13 MAY 1780',
      lines: [
        ...['1 OBJE', '2 FILE emblem.png', '2 TITL The family emblem, from the cover of a Bible'],
        ...['1 OBJE', '2 FILE missing.jpg', '2 TITL Wedding'],
      ],
    },
    father: { name: 'Константин Константинович /Багратион-Мухранский/', birthDate: '13 MAY 1710' },
    mother: { name: '/孛兒只斤/ 忽都魯揭里迷失', sex: 'F', birthDate: '13 MAY 1691' },
    spouse: { name: 'عبد الرحمن بن محمد /بن خلدون الحضرمي/', sex: 'M' },
    namesake: { name: 'Maria Theresa Walburga Amalia Christina /von Habsburg-Lothringen-Este/' },
  },
  families: [
    { husband: 'father', wife: 'mother', children: ['focus'] },
    { husband: 'spouse', wife: 'focus', marriageDate: '13 MAY 1736', marriagePlace: LONG_PLACE },
  ],
});

export const LONG_NAME_FILE = {
  name: 'Habsburg-Lothringen and related families, complete export with photos.gdz',
  mimeType: 'application/zip',
  buffer: Buffer.from(
    zipSync({
      'gedcom.ged': strToU8(LONG_NAME_TEXT),
      'emblem.png': readFileSync(path.join(ASSET_DIRECTORY, 'images/icon.png')),
    }),
  ),
};

/** Orla has disproven parents, an adoptive father, a partner, and a husband she married twice. */
export const BLENDED_FAMILY_FILE = createTextFile(
  'Blended family.ged',
  buildGedcomText({
    people: {
      orla: { name: 'Orla /Venn/', sex: 'F', birthDate: '1860', deathDate: '1941' },
      hugh: { name: 'Hugh /Venn/', sex: 'M', birthDate: '1831', deathDate: '1902' },
      ida: { name: 'Ida /Moss/', sex: 'F', birthDate: '1838', deathDate: '1915' },
      bram: { name: 'Bram /Holt/', sex: 'M', birthDate: '1829', deathDate: '1866' },
      tam: { name: 'Tam /Rusk/', sex: 'M', birthDate: '1857', deathDate: '1930' },
      noel: { name: 'Noel /Pike/', sex: 'M', birthDate: '1855', deathDate: '1889' },
      una: { name: 'Una /Pike/', sex: 'F', birthDate: '1887', deathDate: '1970' },
    },
    families: [
      { husband: 'hugh', wife: 'ida', children: ['orla'], lines: ['2 _PEDI Adopted (father)'] },
      { husband: 'bram', children: ['orla'], lines: ['2 STAT disproven'] },
      {
        husband: 'tam',
        wife: 'orla',
        marriageDate: '1880',
        marriagePlace: 'Ludlow, England',
        lines: ['1 DIV', '2 DATE 1885', '1 MARR', '2 DATE 1890'],
      },
      {
        husband: 'noel',
        wife: 'orla',
        children: ['una'],
        marriageDate: '1886',
        lines: ['1 _MSTAT Partners'],
      },
    ],
  }),
);

/** Nell has a birth mother and adoptive parents. */
export const ADOPTION_FILE = createTextFile(
  'Adoption.ged',
  buildGedcomText({
    people: {
      nell: {
        name: 'Nell /Garth/',
        sex: 'F',
        birthDate: '1888',
        lines: ['1 FAMC @F1@', '2 PEDI adopted'],
      },
      owen: { name: 'Owen /Garth/', sex: 'M', birthDate: '1851', deathDate: '1927' },
      jane: { name: 'Jane /Pryor/', sex: 'F', birthDate: '1856', deathDate: '1934' },
      rose: { name: 'Rose /Tandy/', sex: 'F', birthDate: '1867', deathDate: '1889' },
    },
    families: [
      { husband: 'owen', wife: 'jane', children: ['nell'] },
      { wife: 'rose', children: ['nell'] },
    ],
  }),
);

const KNIGHTON = 'Knighton, Radnorshire, Wales';

/** A cousin's tree, which shares one family with the sample. */
export const COUSIN_FILE = createTextFile(
  'Bevan family (DNA match).ged',
  buildGedcomText({
    people: {
      sarah: {
        name: 'Sarah /Bevan/',
        sex: 'F',
        birthDate: '14 FEB 1821',
        birthPlace: KNIGHTON,
        deathDate: '10 AUG 1889',
        lines: ['1 CHR', '2 DATE 4 MAR 1821', `2 PLAC ${KNIGHTON}`],
      },
      edwin: { name: 'Edwin /Whitlock/', sex: 'M', birthDate: '5 SEP 1819' },
      alfred: { name: 'Alfred /Whitlock/', sex: 'M', birthDate: '1846' },
      lucy: { name: 'Lucy /Whitlock/', sex: 'F', birthDate: '1849', deathDate: '1920' },
      evan: { name: 'Evan /Bevan/', sex: 'M', birthDate: '1790', deathDate: '1851' },
      gwen: { name: 'Gwen /Pryce/', sex: 'F', birthPlace: 'Clun, Shropshire' },
      owen: { name: 'Owen /Bevan/', sex: 'M', birthDate: '1824', birthPlace: KNIGHTON },
    },
    families: [
      { husband: 'edwin', wife: 'sarah', children: ['alfred', 'lucy'] },
      { husband: 'evan', wife: 'gwen', children: ['sarah', 'owen'] },
    ],
  }),
);

function createColeExport(exportDate: string, birthPlace: string, children: string[]) {
  const text = buildGedcomText({
    people: { ada: { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace } },
    families: [{ husband: 'Hugh', wife: 'Ivy', children }],
  });
  return createTextFile('Cole.ged', text.replace('0 HEAD', `0 HEAD\n1 DATE ${exportDate}`));
}

export const OLDER_COLE_FILE = createColeExport('3 MAR 2024', 'Clun', ['ada']);
export const REDATED_COLE_FILE = createColeExport('4 MAR 2024', 'Clun', ['ada']);
export const NEWER_COLE_FILE = createColeExport('28 SEP 2026', 'Ludlow', ['ada', 'Zoe']);

const SAMPLE_ENTRIES = unzipSync(
  readFileSync(path.join(ASSET_DIRECTORY, 'sample/ashby-family.gdz')),
);

/** The sample without the portraits of Eleanor, John, Odile and Edwin. */
export const INCOMPLETE_FILE = {
  name: 'Ashby export.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(SAMPLE_ENTRIES).filter(([name]) => !name.includes('portrait-i1')),
      ),
    ),
  ),
};

export const NEWER_EXPORT_FILE = createTextFile(
  'Ashby export, March.ged',
  Buffer.from(SAMPLE_ENTRIES['gedcom.ged'] ?? [])
    .toString()
    .replace('2 NOV 1989', '3 NOV 1989'),
);

export const REMOTE_FILE = createTextFile(
  'Online tree.ged',
  buildGedcomText({
    people: {
      ada: { name: 'Ada /Cole/', lines: ['1 OBJE', '2 FILE https://example.com/ada.jpg'] },
    },
  }),
);

export const BACKUP_FILE = createTextFile(
  'Goldbough backup.json',
  '{"format":"goldbough-backup","version":2,"people":[],"files":[],"chosenEncodings":[]}',
);

export const UNDECODABLE_PHOTO_FILE = createTextFile('portrait-i1.jpg', 'image');

export const EMPTY_FILE = createTextFile('Empty.ged', '');

export const UNKNOWN_PLACE_FILE = createTextFile(
  'Unknown place.ged',
  buildGedcomText({
    people: { ada: { name: 'Ada /Cole/', birthDate: '1880', birthPlace: 'Qqq' } },
  }),
);

export const NOTE_TEXT = 'Ask Ruth about the letters.';
