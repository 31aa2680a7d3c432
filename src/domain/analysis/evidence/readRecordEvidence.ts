import { findCitationNodes } from './findCitationNodes';
import { readAssociations } from './readAssociations';
import { readEvidence, type Evidence } from './readEvidence';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { FAMILY_LINK_TAGS } from '../../gedcom/familyLinkTags';
import { inlineLinkedRecords } from '../../gedcom/inlineLinkedRecords';
import { NOTE_TAGS } from '../../gedcom/noteTags';
import { readRecord } from '../../gedcom/readRecord';
import { parsePedigree, PEDIGREE_TAGS } from '../../gedcom/records/parsePedigree';
import { parseSex } from '../../gedcom/records/parsePerson';
import { parseEventStatement } from '../../gedcom/records/unionStatements';
import { createNode } from '../../model/editNodes';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';
import { getRecordPeople } from '../../model/relatives';

interface FileNote {
  readonly text: string;
  readonly citationNodes: readonly GedNode[];
}

export interface RecordEvidence extends Evidence {
  readonly record: Person | Family;
  readonly notes: readonly FileNote[];
}

/** Reads `record` with its linked records, and without the events that are someone's life events. */
export function readRecordWithoutEvents(tree: FamilyTree, record: Person | Family): GedNode {
  const node = readRecord(tree, record);
  const lifeEvents = getRecordPeople(record).length > 0 ? record.events : [];
  const eventIndices = new Set(lifeEvents.map(({ nodeIndex }) => nodeIndex));
  const children = node.children.filter((_child, index) => !eventIndices.has(index));
  return inlineLinkedRecords(tree, { ...node, children: children.map(convertStatusEvent) });
}

/** `node` comes from `readRecordWithoutEvents`, and `nameNodes` are shown as names. */
export function readRecordEvidence(
  tree: FamilyTree,
  record: Person | Family,
  node: GedNode,
  nameNodes: readonly GedNode[],
): RecordEvidence {
  const { children } = node;
  const noteNodes = children.filter(({ tag }) => NOTE_TAGS.includes(tag));
  const notes = noteNodes
    .map((note) => ({
      text: convertToPlainText(note.value),
      citationNodes: findCitationNodes(note),
    }))
    .filter(({ text }) => text !== '');
  const values = [
    ...noteNodes,
    ...children.filter((child) => isShownSex(child, record)),
    ...children.flatMap(findShownLinkNodes),
    ...children.filter(isBareMarriage),
    ...readAssociations(tree, node, record, null).flatMap(({ valueNodes }) => valueNodes),
  ];
  const { citationNodes, details } = readEvidence(tree, node, { values, structures: nameNodes });
  return { record, notes, citationNodes, details };
}

/** Turns a MARR or EVEN that only states a couple's status into a status line. */
function convertStatusEvent(node: GedNode): GedNode {
  if (node.tag !== 'MARR' && node.tag !== 'EVEN') return node;
  const statusNode = [node, ...node.children].find(({ value }) => parseEventStatement(value));
  if (!statusNode) return node;
  const otherChildren = node.children.filter((child) => child !== statusNode);
  return createNode('_STAT', statusNode.value, otherChildren);
}

/** Programs write "MARR Y" for any couple, and a status line then overrides it. */
function isBareMarriage({ tag, value }: GedNode): boolean {
  return tag === 'MARR' && value.trim().toUpperCase() === 'Y';
}

function isShownSex({ tag, value }: GedNode, record: Person | Family): boolean {
  if (tag !== 'SEX' || record.kind !== 'person') return false;
  const isUnknown = /^u(?:nknown)?$/i.test(value.trim());
  return record.sex === 'U' ? isUnknown : parseSex(value.trim()) === record.sex;
}

/** The relatives' rows show a link, and "Father" or "Adoptive father" states its type. */
function findShownLinkNodes(node: GedNode): GedNode[] {
  if (node.pointer === null || !FAMILY_LINK_TAGS.has(node.tag)) return [];
  return [node, ...node.children.filter(isShownPedigree)];
}

/** A longer value, such as "Adopted in 1902", has more information than the row. */
function isShownPedigree({ tag, value }: GedNode): boolean {
  const type = value.trim().toLowerCase();
  const pedigree = parsePedigree(type);
  return pedigree === 'birth' || (PEDIGREE_TAGS.has(tag) && pedigree === type && type !== 'other');
}
