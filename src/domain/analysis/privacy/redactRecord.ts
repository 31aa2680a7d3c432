import type { HiddenReason } from './hiddenPeopleIndex';
import type { NameSet } from './NameSet';
import type { RedactionIndex } from './redactionIndex';
import { isRestricted } from './restrictions';
import {
  hasEventDescription,
  isFreeText,
  isPersonalData,
  isPublicAddress,
} from './sensitiveStructures';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { isEventTag } from '../../gedcom/records/eventTags';
import { createNode, mapChildren } from '../../model/editNodes';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';
import { getPartners } from '../../model/relatives';
import { isWebAddress } from '../evidence/readFields';

const PLACEHOLDER_NAMES: Readonly<Record<HiddenReason, string>> = {
  living: 'Living',
  private: 'Private',
};
const SOCIAL_SECURITY_NUMBER = /(?:^|[^\w-])\d{3}-\d{2}-\d{4}(?![\w-])/;
/** A place can be named like a person, and the other values hold no prose. */
const UNSCANNED_TAGS: ReadonlySet<string> = new Set(
  'PLAC GIVN SURN TIME SEX QUAY UID _UID _FREL _MREL'.split(' '),
);

export interface Redaction extends RedactionIndex {
  readonly tree: FamilyTree;
  /** The names of the visible people in the export. Text that holds one is taken to mean them. */
  readonly visibleNames: NameSet;
}

interface NodeContext {
  readonly redaction: Redaction;
  /** Whether the record is close to a hidden person, so that any of its text may describe them. */
  readonly isClose: boolean;
  readonly isInSource: boolean;
}

/** A hidden person keeps nothing of their record. The caller adds the family links. */
export function redactPerson(node: GedNode, person: Person, redaction: Redaction): GedNode {
  const reason = redaction.hiddenPeople.get(person);
  if (reason) return createNode(node.tag, '', [createNode('NAME', PLACEHOLDER_NAMES[reason])]);
  const isClose = redaction.closeRecords.has(person);
  return redactChildren(node, { redaction, isClose, isInSource: false });
}

export function redactFamily(node: GedNode, family: Family, redaction: Redaction): GedNode {
  const hasHiddenPartner = getPartners(family).some((person) => redaction.hiddenPeople.has(person));
  if (hasHiddenPartner || isRestricted(node)) return createNode(node.tag);
  const isClose = redaction.closeRecords.has(family);
  return redactChildren(node, { redaction, isClose, isInSource: false });
}

/** Returns null when the whole record must be left out. */
export function redactSupportingRecord(
  node: GedNode,
  record: SupportingRecord,
  redaction: Redaction,
): GedNode | null {
  const isClose = redaction.closeSupportingRecords.has(record);
  const isBibliographic = node.tag === 'SOUR' || node.tag === 'REPO';
  if (!isBibliographic && (isClose || containsSensitiveValue(node, redaction))) return null;
  // Older programs put the text of a source in the line value of its record.
  const value =
    isClose || (isBibliographic && hasSensitiveValue(node, redaction)) ? '' : node.value;
  return redactChildren({ ...node, value }, { redaction, isClose, isInSource: isBibliographic });
}

function redactChildren(node: GedNode, context: NodeContext): GedNode {
  return mapChildren(node, (child) =>
    isPersonalData(child) && !isPublicAddress(child, node) ? null : redactNode(child, context),
  );
}

function redactNode(node: GedNode, context: NodeContext): GedNode | null {
  const { redaction, isClose, isInSource } = context;
  if (isRestricted(node)) return null;
  if (!isInSource && isWebAddress(node)) return null;
  if (pointsToHiddenPerson(node, redaction)) return null;
  const isText = isFreeText(node);
  if (isText && (isClose || containsSensitiveValue(node, redaction))) return null;

  const childContext = node.tag === 'SOUR' ? { ...context, isInSource: true } : context;
  const redactedNode = redactChildren(node, childContext);
  if (isText) return redactedNode;
  // A close relative's obituary or will calls a hidden person by their given name alone.
  const describesHiddenPerson =
    isClose && hasEventDescription(node) && redaction.hiddenNames.hasGivenNameIn(node.value);
  if (!describesHiddenPerson && !hasSensitiveValue(node, redaction)) return redactedNode;
  return isInSource ? redactSourceValue(redactedNode) : redactPersonalValue(redactedNode);
}

/** A source needs its TITL, and a repository its NAME. */
function redactSourceValue({ tag }: GedNode): GedNode | null {
  return tag === 'TITL' || tag === 'NAME' ? createNode(tag, PLACEHOLDER_NAMES.private) : null;
}

/** A NAME is that of the record's own person, and an event keeps its date and place. */
function redactPersonalValue(node: GedNode): GedNode | null {
  if (node.tag === 'NAME') return node;
  return isEventTag(node.tag) ? { ...node, value: '' } : null;
}

/** An association or an alias says something about its target. Family links are added later. */
function pointsToHiddenPerson({ pointer }: GedNode, { tree, hiddenPeople }: Redaction): boolean {
  const person = pointer === null ? undefined : tree.peopleByXref.get(pointer);
  return person !== undefined && hiddenPeople.has(person);
}

function containsSensitiveValue(node: GedNode, redaction: Redaction): boolean {
  return (
    hasSensitiveValue(node, redaction) ||
    node.children.some((child) => containsSensitiveValue(child, redaction))
  );
}

function hasSensitiveValue(node: GedNode, { hiddenNames, visibleNames }: Redaction): boolean {
  if (node.value === '' || UNSCANNED_TAGS.has(node.tag)) return false;
  if (SOCIAL_SECURITY_NUMBER.test(node.value)) return true;
  return listTextVariants(node).some((text) => hiddenNames.isMentionedIn(text, visibleNames));
}

/** A path can join the words of a name in camel case, and markup can split or escape them. */
function listTextVariants({ tag, value }: GedNode): string[] {
  if (tag === 'FILE') return [value, value.replace(/([a-z])(?:%20)?([A-Z])/g, '$1 $2')];
  return /[<&]/.test(value) ? [value, convertToPlainText(value)] : [value];
}
