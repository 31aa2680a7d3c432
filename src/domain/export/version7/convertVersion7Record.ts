import { convertAgeValue, convertMediaType, convertRestrictionList } from './convertValues';
import { NOTE_TAGS } from '../../gedcom/noteTags';
import { createNode, mapChildren } from '../../model/editNodes';
import { findChildren, getChildValue, VOID_POINTER, type GedNode } from '../../model/GedNode';

/** Receives a node whose children are converted, and returns its replacement. */
type NodeConverter = (node: GedNode) => GedNode | GedNode[];

const ROLE_DESCRIPTIONS: ReadonlyMap<string, string> = new Map([
  ['CHIL', 'child'],
  ['FATH', 'father'],
  ['GODP', 'godparent'],
  ['HUSB', 'husband'],
  ['MOTH', 'mother'],
  ['MULTIPLE', 'sibling of a multiple birth'],
  ['NGHBR', 'neighbor'],
  ['SPOU', 'spouse'],
  ['WITN', 'witness'],
]);

const ORDINANCE_STATUSES: ReadonlyMap<string, string> = new Map([
  ['DNS_CAN', 'DNS/CAN'],
  ['PRE_1970', 'PRE-1970'],
]);

/** These structures can repeat, so each of their translations becomes a sibling. */
const REPEATABLE_TAGS: ReadonlySet<string> = new Set(['NAME', 'NOTE', 'FILE']);

/** A key is a tag, or "PARENT.TAG", which takes precedence. */
const CONVERTERS: ReadonlyMap<string, NodeConverter> = new Map<string, NodeConverter>([
  ['AGE', (node) => ({ ...node, value: convertAgeValue(node.value) })],
  ['ASSO', (node) => convertAssociation(node, '_ASSO')],
  ['INDI.ASSO', (node) => convertAssociation(node, 'ASSO')],
  ['ASSO.ROLE', convertRole],
  ['CHAN.DATE', (node) => mapChildren(node, removeUtcSuffix)],
  ['CREA.DATE', (node) => node],
  ['DATE', convertDate],
  ['EXID', (node) => ({ ...node, tag: 'REFN' })],
  ['PLAC.EXID', (node) => node],
  ['FAMC.PEDI', convertPedigree],
  ['FAMC.STAT', convertEnumeration],
  ['FILE.FORM', (node) => ({ ...node, value: convertMediaType(node.value) })],
  ['FORM.MEDI', (node) => ({ ...convertEnumeration(node), tag: 'TYPE' })],
  ['CALN.MEDI', convertEnumeration],
  ['NAME.TYPE', convertEnumeration],
  ['FAM.FACT', (node) => ({ ...node, tag: 'EVEN' })],
  ['LANG', (node) => ({ ...node, tag: '_LANG' })],
  ['NO', convertNonEvent],
  ['OBJE', (node) => renameChildren(node, 'TITL', '_TITL')],
  ['RESN', (node) => ({ ...node, value: convertRestrictionList(node.value) })],
  ['SOUR', convertCitation],
  ['STAT', (node) => ({ ...node, value: ORDINANCE_STATUSES.get(node.value) ?? node.value })],
]);

/** Rewrites the 7.0 structures of `node` as their closest 5.5.1 equivalents. */
export function convertVersion7Record(node: GedNode): GedNode {
  if (node.children.length === 0) return node;
  const children = node.children.flatMap(expandTranslations).flatMap((child) => {
    const convertNode = CONVERTERS.get(`${node.tag}.${child.tag}`) ?? CONVERTERS.get(child.tag);
    const convertedChild = convertVersion7Record(child);
    return convertNode ? convertNode(convertedChild) : convertedChild;
  });
  return { ...node, children };
}

function expandTranslations(node: GedNode): GedNode[] {
  if (!REPEATABLE_TAGS.has(node.tag)) return [node];
  const translations = findChildren(node, 'TRAN').map((child) => ({ ...child, tag: node.tag }));
  return [removeChildren(node, ['TRAN']), ...translations];
}

function convertDate(node: GedNode): GedNode {
  const date = renameChildren(node, 'TIME', '_TIME');
  const phrase = getChildValue(node, 'PHRASE');
  if (phrase === null || node.value.trim() !== '') return date;
  return { ...removeChildren(date, ['PHRASE']), value: `(${phrase})` };
}

function removeUtcSuffix(node: GedNode): GedNode {
  return node.tag === 'TIME' ? { ...node, value: node.value.replace(/Z$/, '') } : node;
}

/** 5.5.1 writes enumerations in lower case, and free text in place of OTHER. */
function convertEnumeration(node: GedNode): GedNode {
  const phrase = getChildValue(node, 'PHRASE');
  if (node.value === 'OTHER' && phrase !== null) return createNode(node.tag, phrase);
  return { ...node, value: node.value.toLowerCase() };
}

function convertPedigree(node: GedNode): GedNode {
  const isStandard = /^(?:ADOPTED|BIRTH|FOSTER|SEALING)$/i.test(node.value);
  return { ...convertEnumeration(node), tag: isStandard ? 'PEDI' : '_PEDI' };
}

function convertRole(node: GedNode): GedNode {
  const description = getChildValue(node, 'PHRASE') ?? ROLE_DESCRIPTIONS.get(node.value);
  return createNode('RELA', description ?? node.value.toLowerCase());
}

/** 5.5.1 has no null pointer, so an associate without a record becomes a note. */
function convertAssociation(node: GedNode, tag: string): GedNode[] {
  const name = getChildValue(node, 'PHRASE');
  if (node.pointer !== VOID_POINTER || name === null) return [{ ...node, tag }];
  return convertToNote(node, `${name} (${getChildValue(node, 'RELA') ?? 'associate'})`);
}

/** As an extension with a date, `NO MARR` would read as an event that happened. */
function convertNonEvent(node: GedNode): GedNode[] {
  const period = getChildValue(node, 'DATE') ?? '';
  const notes = convertToNote(node, `No ${node.value} event ${period}`.trim());
  return node.value === 'MARR' && period === '' ? [createNode('_NMR', 'Y'), ...notes] : notes;
}

function convertToNote(node: GedNode, summary: string): GedNode[] {
  const notes = node.children.filter((child) => NOTE_TAGS.includes(child.tag));
  return [createNode('NOTE', summary, findChildren(node, 'SOUR')), ...notes];
}

/** A citation without a source record describes its source in the line value. */
function convertCitation(node: GedNode): GedNode {
  if (node.pointer !== VOID_POINTER) return node;
  const texts = findChildren(node, 'DATA').flatMap((data) => findChildren(data, 'TEXT'));
  const { children } = removeChildren(node, ['PAGE', 'DATA', 'EVEN']);
  return createNode('SOUR', getChildValue(node, 'PAGE') ?? '', [...texts, ...children]);
}

function removeChildren(node: GedNode, tags: readonly string[]): GedNode {
  return { ...node, children: node.children.filter((child) => !tags.includes(child.tag)) };
}

function renameChildren(node: GedNode, oldTag: string, tag: string): GedNode {
  return mapChildren(node, (child) => (child.tag === oldTag ? { ...child, tag } : child));
}
