import { redactRecord } from './redactRecord';
import { replaceFamilyLinks } from './replaceFamilyLinks';
import type { Branch } from './selectBranch';
import { convertVersion7Record } from './version7/convertVersion7Record';
import type { Redaction } from '../analysis/privacy/createRedactor';
import { redactSupportingRecord } from '../analysis/privacy/redactDetail';
import { hasRestrictedParentage } from '../analysis/privacy/restrictions';
import { findRecordLocation, readRecord } from '../gedcom/readRecord';
import { createNode, mapChildren } from '../model/editNodes';
import type { FamilyTree, SupportingRecord } from '../model/FamilyTree';
import type { GedNode } from '../model/GedNode';
import type { Family, Person } from '../model/records';

const PERSON_POINTER_TAGS: ReadonlySet<string> = new Set(['HUSB', 'WIFE', 'CHIL', 'ASSO', 'ALIA']);
const FAMILY_POINTER_TAGS: ReadonlySet<string> = new Set(['FAMC', 'FAMS']);

export type ExportRecord = Person | Family | SupportingRecord;

export interface ExportRedaction extends Redaction {
  /** From `getCloseXrefIndex`. Without `includesDetails` no pointer leads to such a record. */
  readonly closeXrefs: ReadonlySet<string>;
}

export interface ExportContext {
  readonly tree: FamilyTree;
  readonly branch: Branch;
  /** Null when nothing is hidden. */
  readonly redaction: ExportRedaction | null;
}

/** Reads `record`, redacts it and converts it to 5.5.1. Returns null when it is left out whole. */
export function prepareRecord(context: ExportContext, record: ExportRecord): GedNode | null {
  const { tree, branch, redaction } = context;
  const originalNode = readRecord(tree, record);
  const redactedNode = redaction ? redactAnyRecord(originalNode, record, redaction) : originalNode;
  if (redactedNode === null) return null;
  const node = tree.majorVersion >= 7 ? convertVersion7Record(redactedNode) : redactedNode;
  if ('tag' in record) return node;
  const linkedNode = replaceFamilyLinks(node, record, branch, (child) =>
    showsLinkTypes(context, child),
  );
  return record.kind === 'person' ? normalizeSex(linkedNode, record) : linkedNode;
}

/**
 * Replaces each pointer in `node` with the xref that `getXref` returns for its target. A structure
 * is removed when its target is missing or `getXref` returns null.
 */
export function mapPointers(
  tree: FamilyTree,
  node: GedNode,
  getXref: (target: ExportRecord) => string | null,
): GedNode {
  return mapChildren(node, (child) => {
    if (child.pointer === null) return mapPointers(tree, child, getXref);
    const target = findPointerTarget(tree, child.tag, child.pointer);
    const pointer = target ? getXref(target) : null;
    return pointer === null ? null : mapPointers(tree, { ...child, pointer }, getXref);
  });
}

/** The tag decides, because some files give the same xref to records of different types. */
function findPointerTarget(tree: FamilyTree, tag: string, xref: string): ExportRecord | null {
  if (PERSON_POINTER_TAGS.has(tag)) return tree.peopleByXref.get(xref) ?? null;
  if (FAMILY_POINTER_TAGS.has(tag)) return tree.familiesByXref.get(xref) ?? null;
  return findRecordLocation(tree, xref);
}

function redactAnyRecord(
  node: GedNode,
  record: ExportRecord,
  redaction: ExportRedaction,
): GedNode | null {
  return 'tag' in record
    ? redactSupportingRecord(node, redaction.closeXrefs.has(record.xref), redaction)
    : redactRecord(node, record, redaction);
}

function showsLinkTypes({ tree, redaction }: ExportContext, child: Person): boolean {
  if (redaction === null) return true;
  return !redaction.hiddenPeople.has(child) && !hasRestrictedParentage(readRecord(tree, child));
}

/** 5.5.1 allows only M, F and U. Any other value is kept in an extension. */
function normalizeSex(node: GedNode, person: Person): GedNode {
  return mapChildren(node, (child) => {
    if (child.tag !== 'SEX' || child.value === person.sex) return child;
    const isLossy = person.sex === 'U' && child.value !== '';
    const extensions = isLossy ? [createNode('_SEX', child.value)] : [];
    return createNode('SEX', person.sex, [...extensions, ...child.children]);
  });
}
