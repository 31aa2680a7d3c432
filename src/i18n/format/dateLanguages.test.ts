import { parseDate } from '@/domain/gedcom/date/parseDate';
import type { RecordedAge } from '@/domain/model/recordedAge';
import type { Sex } from '@/domain/model/records';
import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildPerson } from '@tests/builders/buildTree';

import { activateLanguage } from '../i18n';
import { formatAge, formatAgeAtDeath } from './formatAge';
import { formatDate, formatMonthAndYear, formatYearCaption } from './formatDate';
import { formatLifeSpan } from './formatLifeSpan';
import { formatDecadeOrCentury } from './formatYearRange';

/** The order of each row's expected texts. */
const LANGUAGES = ['fr', 'de', 'es', 'it', 'pt'] as const;

type Row<Input> = [input: Input, expectedTexts: [string, string, string, string, string]];

const DATES: Row<string>[] = [
  [
    '12 MAR 1904',
    [
      '12 mars 1904',
      '12. März 1904',
      '12 de marzo de 1904',
      '12 marzo 1904',
      '12 de março de 1904',
    ],
  ],
  [
    '1 MAR 1904',
    ['1er mars 1904', '1. März 1904', '1 de marzo de 1904', '1º marzo 1904', '1º de março de 1904'],
  ],
  ['MAR 1904', ['mars 1904', 'März 1904', 'marzo de 1904', 'marzo 1904', 'março de 1904']],
  ['ABT 1790', ['vers 1790', 'um 1790', 'hacia 1790', 'circa 1790', 'por volta de 1790']],
  ['BEF 1851', ['avant 1851', 'vor 1851', 'antes de 1851', 'prima del 1851', 'antes de 1851']],
  [
    'BEF 12 MAR 1851',
    [
      'avant le 12 mars 1851',
      'vor dem 12. März 1851',
      'antes del 12 de marzo de 1851',
      'prima del 12 marzo 1851',
      'antes de 12 de março de 1851',
    ],
  ],
  [
    'AFT 11 MAY 1851',
    [
      'après le 11 mai 1851',
      'nach dem 11. Mai 1851',
      'después del 11 de mayo de 1851',
      'dopo l’11 maggio 1851',
      'depois de 11 de maio de 1851',
    ],
  ],
  ['BEF 814', ['avant 814', 'vor 814', 'antes de 814', 'prima dell’814', 'antes de 814']],
  [
    'BET 1702 AND 1710',
    [
      'entre 1702 et 1710',
      'zwischen 1702 und 1710',
      'entre 1702 y 1710',
      'tra il 1702 e il 1710',
      'entre 1702 e 1710',
    ],
  ],
  [
    'FROM APR 1702 TO 1710',
    [
      'd’avril 1702 à 1710',
      'von April 1702 bis 1710',
      'de abril de 1702 a 1710',
      'da aprile 1702 al 1710',
      'de abril de 1702 a 1710',
    ],
  ],
  [
    'FROM 8 MAY 1702 TO 18 MAY 1702',
    [
      'du 8 mai 1702 au 18 mai 1702',
      'vom 8. Mai 1702 bis zum 18. Mai 1702',
      'del 8 de mayo de 1702 al 18 de mayo de 1702',
      'dall’8 maggio 1702 al 18 maggio 1702',
      'de 8 de maio de 1702 a 18 de maio de 1702',
    ],
  ],
  ['70 BC', ['70 av.\u00a0J.-C.', '70 v.\u00a0Chr.', '70 a.\u00a0C.', '70 a.C.', '70 a.C.']],
  [
    '@#DFRENCH R@ 3 GERM 5',
    [
      '3 germinal an V (23 mars 1797)',
      '3. Germinal Jahr V (23. März 1797)',
      '3 de germinal del año V (23 de marzo de 1797)',
      '3 germinale anno V (23 marzo 1797)',
      '3 de germinal do ano V (23 de março de 1797)',
    ],
  ],
];

const LIFE_SPANS: Row<PersonSpec>[] = [
  [
    { birthDate: 'ABT 1790', deathDate: 'BEF 1851' },
    [
      'v.\u00a01790–av.\u00a01851',
      'um 1790–vor 1851',
      'c. 1790–ant. 1851',
      'ca. 1790–ante 1851',
      'c. 1790–ant. 1851',
    ],
  ],
  [{ sex: 'F', birthDate: '1990' }, ['née en 1990', 'geb. 1990', 'n. 1990', 'n. 1990', 'n. 1990']],
  [
    { sex: 'M', birthDate: 'ABT 1990' },
    ['né v.\u00a01990', 'geb. um 1990', 'n. c. 1990', 'n. ca. 1990', 'n. c. 1990'],
  ],
  [
    { lines: ['1 CHR', '2 DATE 1702', '1 BURI', '2 DATE 1760'] },
    [
      'bapt.\u00a01702–inh.\u00a01760',
      'get. 1702–begr. 1760',
      'baut. 1702–ent. 1760',
      'batt. 1702–sep. 1760',
      'bat. 1702–sep. 1760',
    ],
  ],
];

const AGES: Row<RecordedAge>[] = [
  [{ kind: 'exact', years: 1 }, ['1 an', '1 Jahr', '1 año', '1 anno', '1 ano']],
  [{ kind: 'exact', years: 23 }, ['23 ans', '23 Jahre', '23 años', '23 anni', '23 anos']],
  [
    { kind: 'range', years: 1, maxYears: 3 },
    ['1–3 ans', '1–3 Jahre', '1–3 años', '1–3 anni', '1–3 anos'],
  ],
  [{ kind: 'months', count: 3 }, ['3 mois', '3 Monate', '3 meses', '3 mesi', '3 meses']],
];

const AGES_AT_DEATH: Row<[RecordedAge, Sex]>[] = [
  [
    [{ kind: 'approximate', years: 85 }, 'M'],
    ['environ 85 ans', 'etwa 85 Jahre alt', '85 años aprox.', 'circa 85 anni', 'cerca de 85 anos'],
  ],
  [
    [{ kind: 'stillborn' }, 'F'],
    ['Mort-née', 'Totgeburt', 'Nació sin vida', 'Nata morta', 'Natimorta'],
  ],
];

const PERIODS: Row<[startYear: number, endYear: number]>[] = [
  [
    [1900, 1909],
    ['Années 1900', '1900er', 'Años 1900', 'Anni 1900', 'Anos 1900'],
  ],
  [
    [1900, 1999],
    ['1900–1999', '1900–1999', '1900–1999', '1900–1999', '1900–1999'],
  ],
];

const YEAR_CAPTIONS: Row<string>[] = [
  ['1 FEB 1900', ['1er févr.', '1. Feb.', '1 feb.', '1º feb', '1º fev.']],
];

describe.each(LANGUAGES)('in %s', (language) => {
  const column = LANGUAGES.indexOf(language);

  beforeEach(() => activateLanguage(language));

  test.each(DATES)('formats the date "%s"', (raw, expectedTexts) => {
    expect(formatDate(parseDate(raw))).toBe(expectedTexts[column]);
  });

  test.each(YEAR_CAPTIONS)('formats the year caption of "%s"', (raw, expectedTexts) => {
    expect(formatYearCaption(parseDate(raw))).toBe(expectedTexts[column]);
  });

  test.each(LIFE_SPANS)('formats the life span of %j', (spec, expectedTexts) => {
    expect(formatLifeSpan(buildPerson(spec))).toBe(expectedTexts[column]);
  });

  test.each(AGES)('formats the age %j', (age, expectedTexts) => {
    expect(formatAge(age)).toBe(expectedTexts[column]);
  });

  test.each(AGES_AT_DEATH)('formats the age at death %j', ([age, sex], expectedTexts) => {
    expect(formatAgeAtDeath(age, sex)).toBe(expectedTexts[column]);
  });

  test.each(PERIODS)('names the period %j', ([startYear, endYear], expectedTexts) => {
    expect(formatDecadeOrCentury({ startYear, endYear })).toBe(expectedTexts[column]);
  });
});

test('capitalizes a month heading', () => {
  activateLanguage('es');

  expect(formatMonthAndYear(3, 2027)).toBe('Marzo de 2027');
});

test.each([
  ['fr', /^avant l’an V\b/],
  ['it', /^prima dell’anno V\b/],
] as const)(
  'puts an article before a French Republican year in %s',
  (language, expectedPattern) => {
    activateLanguage(language);

    expect(formatDate(parseDate('BEF @#DFRENCH R@ 5'))).toMatch(expectedPattern);
  },
);
