import { STANDARD_TAGS } from '../lines/standardTags';

const EVENT_TAGS = new Set(
  [
    'ADOP BAPM BARM BASM BIRT BLES BURI CENS CHR CHRA CONF CREM DEAT EMIG EVEN FCOM GRAD IMMI NATU',
    'ORDN PROB RETI WILL',
    // Family events
    'ANUL DIV DIVF ENGA MARB MARC MARL MARR MARS',
    // Attributes
    'CAST DSCR EDUC FACT IDNO NATI NCHI NMR OCCU PROP RELI RESI SSN TITL',
    // Latter-day Saint ordinances
    'BAPL CONL ENDL INIL SLGC SLGS',
    // Common extensions
    '_ATTR _DEG _ELEC _EMPLOY _FUN _MDCL _MILI _MILT _SEPR',
  ].flatMap((tags) => tags.split(' ')),
);

/** Extensions whose DATE is about the research or the record, not about the person. */
const BOOKKEEPING_TAGS = new Set(
  '_CHAN _CRE _CREA _CREAT _CREATED _LOG _NEW _PHOTO _TASK _TODO _UID _UPD'.split(' '),
);

export function isEventTag(tag: string): boolean {
  return EVENT_TAGS.has(tag);
}

/** A structure with such a tag is an event when it has a date or a place. */
export function isUnknownTag(tag: string): boolean {
  return !STANDARD_TAGS.has(tag) && !BOOKKEEPING_TAGS.has(tag);
}
