import type { NearbyGivenNames } from './findNearbyGivenNames';
import type { HiddenReason } from './hiddenPeopleIndex';
import type { RedactionIndex } from './redactionIndex';
import { isRestricted } from './restrictions';
import {
  hasEventDescription,
  isFreeText,
  isPersonalData,
  isPublicAddress,
} from './sensitiveStructures';
import { containsSensitiveValue, hasSensitiveValue, type FullNames } from './sensitiveValues';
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

export interface Redaction extends RedactionIndex, FullNames {
  readonly tree: FamilyTree;
  readonly nearbyGivenNames: NearbyGivenNames;
}

interface NodeContext {
  readonly redaction: Redaction;
  /** Whether the record is close to a hidden person, so that any of its text may describe them. */
  readonly isClose: boolean;
  /** The given names that may mean a hidden person in the record's prose. */
  readonly givenNames: ReadonlySet<string> | undefined;
  readonly isInSource: boolean;
}

/** A hidden person keeps nothing of their record. The caller adds the family links. */
export function redactPerson(node: GedNode, person: Person, redaction: Redaction): GedNode {
  const reason = redaction.hiddenPeople.get(person);
  if (reason) return createNode(node.tag, '', [createNode('NAME', PLACEHOLDER_NAMES[reason])]);
  const isClose = redaction.closeRecords.has(person);
  const givenNames = redaction.nearbyGivenNames.get(person);
  return redactChildren(node, { redaction, isClose, givenNames, isInSource: false });
}

export function redactFamily(node: GedNode, family: Family, redaction: Redaction): GedNode {
  const hasHiddenPartner = getPartners(family).some((person) => redaction.hiddenPeople.has(person));
  if (hasHiddenPartner || isRestricted(node)) return createNode(node.tag);
  const isClose = redaction.closeRecords.has(family);
  const givenNames = redaction.nearbyGivenNames.get(family);
  return redactChildren(node, { redaction, isClose, givenNames, isInSource: false });
}

/** Returns null when the whole record must be left out. */
export function redactSupportingRecord(
  node: GedNode,
  record: SupportingRecord,
  redaction: Redaction,
): GedNode | null {
  const isClose = redaction.closeSupportingRecords.has(record);
  const givenNames = redaction.nearbyGivenNames.get(record);
  const isBibliographic = node.tag === 'SOUR' || node.tag === 'REPO';
  if (!isBibliographic && (isClose || containsSensitiveValue(node, redaction, givenNames)))
    return null;
  // Older programs put the text of a source in the line value of its record.
  const value =
    isClose || (isBibliographic && hasSensitiveValue(node, redaction, givenNames))
      ? ''
      : node.value;
  return redactChildren(
    { ...node, value },
    { redaction, isClose, givenNames, isInSource: isBibliographic },
  );
}

function redactChildren(node: GedNode, context: NodeContext): GedNode {
  return mapChildren(node, (child) =>
    isPersonalData(child) && !isPublicAddress(child, node) ? null : redactNode(child, context),
  );
}

function redactNode(node: GedNode, context: NodeContext): GedNode | null {
  const { redaction, isClose, givenNames, isInSource } = context;
  if (isRestricted(node)) return null;
  if (!isInSource && isWebAddress(node)) return null;
  if (pointsToHiddenPerson(node, redaction)) return null;
  const isText = isFreeText(node);
  if (isText && (isClose || containsSensitiveValue(node, redaction, givenNames))) return null;

  const childContext = node.tag === 'SOUR' ? { ...context, isInSource: true } : context;
  const redactedNode = redactChildren(node, childContext);
  if (isText || !mustRedactValue(node, context)) return redactedNode;
  return isInSource ? redactSourceValue(redactedNode) : redactPersonalValue(redactedNode);
}

/** Examines the line value of a structure that is not free text. */
function mustRedactValue(node: GedNode, context: NodeContext): boolean {
  const { redaction, isClose, givenNames, isInSource } = context;
  // Outside a source, a NAME is that of the record's own person.
  if (node.tag === 'NAME' && !isInSource) return false;
  if (!hasEventDescription(node)) return hasSensitiveValue(node, redaction);
  // A relative's obituary or will calls a hidden person by their given name alone.
  if (isClose && redaction.hiddenNames.hasGivenNameIn(node.value)) return true;
  return hasSensitiveValue(node, redaction, givenNames);
}

/** A source needs its TITL, and a repository its NAME. */
function redactSourceValue({ tag }: GedNode): GedNode | null {
  return tag === 'TITL' || tag === 'NAME' ? createNode(tag, PLACEHOLDER_NAMES.private) : null;
}

/** An event keeps its date and place. */
function redactPersonalValue(node: GedNode): GedNode | null {
  return isEventTag(node.tag) ? { ...node, value: '' } : null;
}

/** An association or an alias discloses data about its target. Family links are added later. */
function pointsToHiddenPerson({ pointer }: GedNode, { tree, hiddenPeople }: Redaction): boolean {
  const person = pointer === null ? undefined : tree.peopleByXref.get(pointer);
  return person !== undefined && hiddenPeople.has(person);
}
