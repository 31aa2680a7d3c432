import type { KnownCalendar } from './calendars';
import {
  FRENCH_REPUBLICAN_MONTH_NAMES,
  GREGORIAN_MONTH_NAMES,
  HEBREW_MONTH_NAMES,
} from './monthNames';
import type { Era } from '../../model/GedDate';

export type WrittenQualifier = 'abt' | 'est' | 'bef' | 'aft' | 'bet' | 'from' | 'to';

export type DateKeyword =
  /** `calendar` is null for the months that the Gregorian and Julian calendars share. */
  | { readonly kind: 'month'; readonly value: number; readonly calendar: KnownCalendar | null }
  | { readonly kind: 'romanNumeral'; readonly value: number }
  | { readonly kind: 'qualifier'; readonly qualifier: WrittenQualifier }
  | { readonly kind: 'calendar'; readonly calendar: KnownCalendar }
  | { readonly kind: 'era'; readonly era: Era }
  | { readonly kind: 'and' | 'dash' | 'slash' | 'description' | 'ignored' | 'unknown' };

/** Spellings separated by vertical bars, and the keyword that they stand for. */
type KeywordEntry = readonly [spellings: string, keyword: DateKeyword];

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv';

const KEYWORD_ENTRIES: readonly KeywordEntry[] = [
  ...Object.values(GREGORIAN_MONTH_NAMES).flatMap((names) => createMonthEntries(names, null)),
  ...createMonthEntries(HEBREW_MONTH_NAMES, 'hebrew'),
  ...createMonthEntries(FRENCH_REPUBLICAN_MONTH_NAMES, 'frenchRepublican'),
  ...ROMAN_NUMERALS.split(' ').map((numeral, index): KeywordEntry => [
    numeral,
    { kind: 'romanNumeral', value: index + 1 },
  ]),
  [
    'abt|about|around|approx|approximately|circa|cir|ca|c|probably|possibly|perhaps|~|?|um|etwa|gegen|ungefähr|omstreeks|rond|ongeveer|omkring|omkr|cirka|vers|environ|env|hacia|aprox|alrededor|cerca|verso|intorno|około|ok|kolem|asi|cca|körül|kb|noin|около|ок',
    { kind: 'qualifier', qualifier: 'abt' },
  ],
  [
    'est|estimated|cal|calc|calculated|int|geschätzt|errechnet|berechnet|geschat|berekend|estimé|calculé|estimado|calculado|stimato|calcolato',
    { kind: 'qualifier', qualifier: 'est' },
  ],
  [
    'bef|before|by|ante|<|vor|voor|före|før|avant|av|antes|prima|przed|před|előtt|ennen|до',
    { kind: 'qualifier', qualifier: 'bef' },
  ],
  [
    'aft|after|post|>|nach|na|efter|etter|après|ap|después|depois|após|dopo|po|után|jälkeen|после',
    { kind: 'qualifier', qualifier: 'aft' },
  ],
  [
    'bet|between|betw|btw|zwischen|zw|tussen|mellan|mellem|mellom|entre|tra|fra|między|mezi|между',
    { kind: 'qualifier', qualifier: 'bet' },
  ],
  [
    'from|since|von|vom|seit|van|vanaf|från|depuis|desde|dal|od|с',
    { kind: 'qualifier', qualifier: 'from' },
  ],
  ['to|until|till|bis|tot|til|jusqu|hasta|até|do|по', { kind: 'qualifier', qualifier: 'to' }],
  ['and|or|&|und|oder|en|och|og|et|ou|à|au|y|e|al|и', { kind: 'and' }],
  ['gregorian|@#dgregorian@', { kind: 'calendar', calendar: 'gregorian' }],
  ['julian|@#djulian@', { kind: 'calendar', calendar: 'julian' }],
  ['hebrew|@#dhebrew@', { kind: 'calendar', calendar: 'hebrew' }],
  ['french_r|@#dfrench r@', { kind: 'calendar', calendar: 'frenchRepublican' }],
  ['bc|bce', { kind: 'era', era: 'BCE' }],
  ['ad|ce', { kind: 'era', era: 'CE' }],
  ['-|–|—', { kind: 'dash' }],
  ['/', { kind: 'slash' }],
  // Repeated spaces leave empty words.
  ['', { kind: 'ignored' }],
  // Ordinal suffixes, articles, prepositions and words for "year".
  ['st|nd|rd|th|er|º|the|of|on|in|am|im|den|le|du|an|de|del|el|il|r|г|года', { kind: 'ignored' }],
  ['年|月|日', { kind: 'ignored' }],
  ['monday|tuesday|wednesday|thursday|friday|saturday|sunday', { kind: 'ignored' }],
  // Family Tree Maker writes "WFT Est. 1700-1750".
  ['wft', { kind: 'ignored' }],
  // These narrow a date in a way that its bounds do not record.
  ['early|mid|late|soon|shortly|spring|summer|autumn|fall|winter', { kind: 'description' }],
  // Programs write these in place of a date.
  ['unknown|unk|deceased|dead|living|private|unbekannt|onbekend|inconnue', { kind: 'description' }],
];

/** The keys are in upper case and without diacritics. */
export const DATE_KEYWORDS: ReadonlyMap<string, DateKeyword> = new Map(
  KEYWORD_ENTRIES.flatMap(([spellings, keyword]) =>
    removeDiacritics(spellings.toUpperCase())
      .split('|')
      .map((spelling) => [spelling, keyword] as const),
  ),
);

export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

function createMonthEntries(names: string, calendar: KnownCalendar | null): KeywordEntry[] {
  return names
    .split(' ')
    .map((spellings, index) => [spellings, { kind: 'month', value: index + 1, calendar }]);
}
