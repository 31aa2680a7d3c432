import { STANDARD_TAGS } from '../../gedcom/lines/standardTags';
import { isEventTag, isUnknownTag } from '../../gedcom/records/eventTags';
import { findChild, getChildValue, type GedNode } from '../../model/GedNode';

/** Standard tags, and the extensions of programs that predate them. */
const PERSONAL_DATA_TAG =
  /^_?(?:SSN|IDNO|ADDR|PHONE?|TEL|MOBILE|CELL|FAX|E_?MAIL?|SKYPE(?:ID)?|JABBERID|WT_USER)$/;
/** The TYPE with which programs write such data as a generic fact. */
const PERSONAL_DATA_TYPE =
  /^(?:ssn\b.*|soc(?:ial|\.)? ?sec.*|national id.*|passport (?:number|no\.?)|(?:tele)?phone.*|mobile.*|fax|e-?mail.*|address|web ?(?:site|address))$/i;

/** The ADDR of these events names a church or a cemetery, or comes from a public census. */
const PUBLIC_ADDRESS_EVENT_TAGS: ReadonlySet<string> = new Set(
  'BAPM CHR CHRA CONF MARR BURI CREM CENS'.split(' '),
);
/** Programs write a description in the line value of these events. */
const DESCRIBED_EVENT_TAGS: ReadonlySet<string> = new Set(
  'EVEN FACT RESI CENS MARR DIV DEAT BURI CREM WILL PROB _FUN'.split(' '),
);

const FREE_TEXT_TAGS: ReadonlySet<string> = new Set(['NOTE', 'SNOTE', 'TEXT', 'OBJE']);
/** Extensions that hold an identifier, a pedigree type or a name of the record's own person. */
const STRUCTURED_EXTENSION_TAGS: ReadonlySet<string> = new Set(
  '_UID _APID _FSFTID _PEDI _FREL _MREL _MARNM _AKA _AKAN _RUFNAME'.split(' '),
);

/** Returns whether `node` is an identity number or a contact detail. */
export function isPersonalData(node: GedNode): boolean {
  if (PERSONAL_DATA_TAG.test(node.tag)) return true;
  const type = node.children.length > 0 && getChildValue(node, 'TYPE');
  return typeof type === 'string' && PERSONAL_DATA_TYPE.test(type);
}

export function isPublicAddress(node: GedNode, parent: GedNode): boolean {
  return node.tag === 'ADDR' && PUBLIC_ADDRESS_EVENT_TAGS.has(parent.tag);
}

export function hasEventDescription({ tag, value }: GedNode): boolean {
  return value !== '' && DESCRIBED_EVENT_TAGS.has(tag);
}

/** Returns whether `node` is a note, citation text, media, or an extension of unknown content. */
export function isFreeText(node: GedNode): boolean {
  if (node.tag === 'SOUR') return node.pointer === null;
  if (STANDARD_TAGS.has(node.tag)) return FREE_TEXT_TAGS.has(node.tag);
  return !STRUCTURED_EXTENSION_TAGS.has(node.tag) && !isCustomEvent(node);
}

function isCustomEvent(node: GedNode): boolean {
  if (isEventTag(node.tag)) return true;
  return isUnknownTag(node.tag) && (findChild(node, 'DATE') ?? findChild(node, 'PLAC')) !== null;
}
