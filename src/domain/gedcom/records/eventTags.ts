import { STANDARD_TAGS } from '../lines/standardTags';

/** What a vendor's tag or a generic event's TYPE stands for. */
export interface EventKind {
  readonly type: string;
  /** The TYPE that a standard event needs to mean the same. */
  readonly typeDescription?: string;
}

const STANDARD_EVENT_TAGS = new Set(
  [
    'ADOP BAPM BARM BASM BIRT BLES BURI CENS CHR CHRA CONF CREM DEAT EMIG EVEN FCOM GRAD IMMI NATU',
    'ORDN PROB RETI WILL',
    // Family events
    'ANUL DIV DIVF ENGA MARB MARC MARL MARR MARS',
    // Attributes
    'CAST DSCR EDUC FACT IDNO NATI NCHI NMR OCCU PROP RELI RESI SSN TITL',
    // Latter-day Saint ordinances
    'BAPL CONL ENDL INIL SLGC SLGS',
  ].flatMap((tags) => tags.split(' ')),
);

/** Vendors' tags for events and facts, with the standard type or else a type in words. */
export const KINDS_BY_VENDOR_TAG: ReadonlyMap<string, EventKind> = new Map(
  Object.entries({
    // Aldfaer
    MARR_CIVIL: { type: 'MARR', typeDescription: 'Civil' },
    MARR_PARTNERS: { type: 'MARR', typeDescription: 'Registered partnership' },
    MARR_RELIGIOUS: { type: 'MARR', typeDescription: 'Religious' },
    MARR_UNKNOWN: { type: 'MARR' },
    // Ancestry, Family Tree Maker
    _CIRC: { type: 'CIRCUMCISION' },
    _DCAUSE: { type: 'CAUSE_OF_DEATH' },
    _DEG: { type: 'DEGREE' },
    _DEST: { type: 'DESTINATION' },
    _DETS: { type: 'DEATH_OF_SPOUSE' },
    _DNA: { type: 'DNA' },
    _ELEC: { type: 'ELECTION' },
    _EMPLOY: { type: 'EMPLOYMENT' },
    _EXCM: { type: 'EXCOMMUNICATION' },
    _FUN: { type: 'FUNERAL' },
    _INIT: { type: 'INIL' },
    _MDCL: { type: 'MEDICAL' },
    _MILT: { type: 'MILITARY_SERVICE' },
    _MILTID: { type: 'MILITARY_ID' },
    _MISN: { type: 'MISSION' },
    _NAMS: { type: 'NAMESAKE' },
    _ORDI: { type: 'ORDINANCE' },
    _ORIG: { type: 'ORIGIN' },
    _SEPR: { type: 'SEPARATION' },
    // Family Tree Maker for Windows has 13 numbered facts.
    ...Object.fromEntries(
      Array.from({ length: 13 }, (_, index) => [`_FA${index + 1}`, { type: 'FACT' }]),
    ),
    // Brother's Keeper
    _ADPF: { type: 'ADOPTION_BY_FATHER' },
    _ADPM: { type: 'ADOPTION_BY_MOTHER' },
    _BRTM: { type: 'BRIT_MILAH' },
    _COML: { type: 'COMMON_LAW_MARRIAGE' },
    _EYEC: { type: 'EYE_COLOR' },
    _FNRL: { type: 'FUNERAL' },
    _HAIR: { type: 'HAIR_COLOR' },
    _HEIG: { type: 'HEIGHT' },
    _INTE: { type: 'BURI', typeDescription: 'Interment' },
    _MARI: { type: 'MARRIAGE_INTENTION' },
    _MBON: { type: 'MARRIAGE_BOND' },
    _MEDC: { type: 'MEDICAL' },
    _MILI: { type: 'MILITARY_SERVICE' },
    _NLIV: { type: 'NOT_LIVING' },
    _NMAR: { type: 'NEVER_MARRIED' },
    _WEIG: { type: 'WEIGHT' },
    _YART: { type: 'YAHRZEIT' },
    // Family Historian
    _ATTR: { type: 'FACT' },
    // GEDKeeper
    _AWARD: { type: 'AWARD' },
    _BGRO: { type: 'BLOOD_GROUP' },
    _EYES: { type: 'EYE_COLOR' },
    _HOBBY: { type: 'HOBBY' },
    _MDNA: { type: 'DNA' },
    _MILI_DIS: { type: 'MILITARY_DISCHARGE' },
    _MILI_IND: { type: 'MILITARY_INDUCTION' },
    _MILI_RANK: { type: 'MILITARY_RANK' },
    _TRAVEL: { type: 'TRAVEL' },
    _YDNA: { type: 'DNA' },
    // MacFamilyTree
    RACE: { type: 'RACE' },
    // PhpGedView
    _HOL: { type: 'HOLOCAUST' },
    // Reunion
    CITN: { type: 'CITIZENSHIP' },
    _LEGA: { type: 'LEGATEE' },
    _PURC: { type: 'LAND_PURCHASE' },
    _SALE: { type: 'LAND_SALE' },
  }).flatMap(([tag, kind]): [string, EventKind][] => [
    [tag, kind],
    // An export writes a tag that is not standard as an extension tag.
    [tag.replace(/^_?/, '_'), kind],
  ]),
);

/** The substructures of a burial that name its cemetery. */
export const CEMETERY_TAGS: readonly string[] = ['CEME', '_CEME', '_CEMETERY'];

/** Extensions whose DATE is about the research or the record, not about the person. */
const BOOKKEEPING_TAGS = new Set(
  '_CHAN _CRE _CREA _CREAT _CREATED _LOG _NEW _PHOTO _TASK _TODO _UID _UPD'.split(' '),
);

export function getTagKind(eventTag: string): EventKind {
  return KINDS_BY_VENDOR_TAG.get(eventTag) ?? { type: eventTag };
}

/** A structure with such a tag is an event, dated or not. */
export function isEventTag(tag: string): boolean {
  return STANDARD_EVENT_TAGS.has(tag) || KINDS_BY_VENDOR_TAG.has(tag);
}

export function isStandardEventTag(tag: string): boolean {
  return STANDARD_EVENT_TAGS.has(tag);
}

/** A structure with such a tag is an event when it has a date or a place. */
export function isUnknownTag(tag: string): boolean {
  return !STANDARD_TAGS.has(tag) && !BOOKKEEPING_TAGS.has(tag);
}
