import { getTagKind, isEventTag, type EventKind } from './eventTags';
import type { GedEvent } from '../../model/records';

interface DescribedKind extends EventKind {
  /** The event is another version of the fact of its type. */
  readonly isAlternative?: true;
}

/** Descriptions in lower case, separated by vertical bars, and what they stand for. */
type Entry<Value> = readonly [descriptions: string, value: Value];

/** The TYPE values with which programs write a known event as EVEN or FACT. */
const KINDS_BY_DESCRIPTION = createTable<DescribedKind>([
  // Legacy, Ancestry
  ['alt. birth|alt birth|alternate birth', { type: 'BIRT', isAlternative: true }],
  ['alt. christening|alternate christening', { type: 'CHR', isAlternative: true }],
  ['alt. marriage|alt marriage|alternate marriage', { type: 'MARR', isAlternative: true }],
  ['alt. death|alt death|alternate death', { type: 'DEAT', isAlternative: true }],
  ['alt. burial|alt burial|alternate burial', { type: 'BURI', isAlternative: true }],
  ['baptism', { type: 'BAPM' }],
  ['christening', { type: 'CHR' }],
  ['cause of death|causeofdeath', { type: 'CAUSE_OF_DEATH' }],
  [
    'funeral|funeral service|memorial service|trauerfeier|funérailles|obsèques|uitvaart',
    { type: 'FUNERAL' },
  ],
  ['cremation', { type: 'CREM' }],
  ['burial', { type: 'BURI' }],
  ['interment', { type: 'BURI', typeDescription: 'Interment' }],
  ['reburial|reinterment|re-interment', { type: 'BURI', typeDescription: 'Reburial' }],
  ['obituary', { type: 'OBITUARY' }],
  ['probate', { type: 'PROB' }],
  ['census', { type: 'CENS' }],
  ['residence', { type: 'RESI' }],
  ['occupation', { type: 'OCCU' }],
  ['immigration|immi', { type: 'IMMI' }],
  ['emigration|emig', { type: 'EMIG' }],
  // FamilySearch
  ['militaryservice|military service|military', { type: 'MILITARY_SERVICE' }],
  ['physicaldescription', { type: 'DSCR' }],
  ['titleofnobility|title of nobility|title (nobility)', { type: 'TITLE_OF_NOBILITY' }],
  ['afn', { type: 'ANCESTRAL_FILE_NUMBER' }],
  // Family Tree Maker for Windows
  ['unknown-begin|private-begin|other-begin', { type: 'START_OF_RELATIONSHIP' }],
  ['none-ending|unknown-ending|private-ending|other-ending', { type: 'END_OF_RELATIONSHIP' }],
]);

type EventSubtype = 'civilMarriage' | 'religiousMarriage' | 'interment' | 'reburial';

/** The TYPE values that change the name of a standard event, by its type. */
const SUBTYPES_BY_TYPE: Partial<Record<string, ReadonlyMap<string, EventSubtype>>> = {
  MARR: createTable([
    ['civil|civil marriage|civil ceremony|standesamtlich|burgerlijk', 'civilMarriage'],
    ['reli|religious|religious marriage|church|kirchlich|religieux|kerkelijk', 'religiousMarriage'],
  ]),
  BURI: createTable([
    ['interment', 'interment'],
    ['reburial|reburied|reinterment|re-interment', 'reburial'],
  ]),
};

function createTable<Value>(entries: readonly Entry<Value>[]): ReadonlyMap<string, Value> {
  return new Map(
    entries.flatMap(([descriptions, value]) =>
      descriptions.split('|').map((description) => [description, value] as const),
    ),
  );
}

/** Returns what the TYPE of an EVEN or FACT stands for. Some programs write a tag there. */
export function findDescribedKind(description: string): DescribedKind | undefined {
  if (isEventTag(description)) return getTagKind(description);
  return KINDS_BY_DESCRIPTION.get(description.toLowerCase());
}

export function findEventSubtype({
  type,
  typeDescription,
}: Pick<GedEvent, 'type' | 'typeDescription'>): EventSubtype | undefined {
  if (typeDescription === null) return undefined;
  return SUBTYPES_BY_TYPE[type]?.get(typeDescription.toLowerCase());
}
