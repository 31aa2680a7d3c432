import { getChildValue, type GedNode } from '../model/GedNode';

/** Standard tags, and the extensions of programs that predate them. */
const CONTACT_TAG =
  /^_?(?:SSN|IDNO|MILTID|PRMN|ADDR|PHONE?|TEL|MOBILE|CELL|FAX|E_?MAIL?|WWW|WEB|SKYPE(?:ID)?|JABBERID|WT_USER|PGVU)$/;
/** The TYPE with which programs write such data as a generic fact. */
const CONTACT_TYPE =
  /^(?:ssn\b.*|soc(?:ial|\.)? ?sec.*|national id.*|passport (?:number|no\.?)|(?:tele)?phone.*|mobile.*|fax|e-?mail.*|address|web ?(?:site|address))$/i;
/** The address of a church, a cemetery or a public census, and the web address of a source. */
const PUBLIC_ADDRESS_PATH =
  /^(?:(?:BAPM|CHRA?|CONF|MARR|BURI|CREM|CENS)\.ADDR|(?:SOUR|DATA|REPO)\._?(?:WWW|WEB))$/;

/** Returns whether `node`, a child of `parentTag`, is an identity number or a contact detail. */
export function isContactStructure(node: GedNode, parentTag: string): boolean {
  if (CONTACT_TAG.test(node.tag)) return !PUBLIC_ADDRESS_PATH.test(`${parentTag}.${node.tag}`);
  return CONTACT_TYPE.test(getChildValue(node, 'TYPE') ?? '');
}
