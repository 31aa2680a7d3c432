import { addSubtype, getEventRule, getPersonRule, type AllowRule } from './allowlist';
import { splitWords } from './hiddenNames';
import { hasSensitiveText, redactDetail } from './redactDetail';
import type { RedactionIndex } from './redactionIndex';
import { removePrivateText, removePrivateValue } from '../../gedcom/privateMarkup';
import { isRestricted } from '../../gedcom/restrictionTags';
import { mapChildren } from '../../model/editNodes';
import type { GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';
import { getRecordPeople } from '../../model/relatives';
import { PART_SEPARATOR, splitPlaceParts } from '../../text/placeNames';

const DIGIT = /\p{Nd}/u;

/** The two switches that exports and printed pages share. */
export interface PrivacyOptions {
  readonly hidesLivingPeople: boolean;
  /** "Include notes, sources and other facts". It matters only while living people are hidden. */
  readonly includesDetails: boolean;
}

export const DEFAULT_PRIVACY_OPTIONS: PrivacyOptions = {
  hidesLivingPeople: true,
  includesDetails: false,
};

export interface Redaction extends RedactionIndex, Pick<PrivacyOptions, 'includesDetails'> {}

/** Decides what may leave the phone of one person or family. */
export interface Redactor {
  readonly includesDetails: boolean;
  /** Returns what is left of a substructure of the record. `event` is the one that it holds. */
  readonly redactFact: (node: GedNode, event?: GedEvent) => GedNode | null;
  readonly scrubPlace: (place: string) => string;
}

/** Returns null when `record`, whose structure is `recordNode`, keeps only its family links. */
export function createRedactor(
  record: Person | Family,
  recordNode: GedNode,
  redaction: Redaction,
): Redactor | null {
  const isHidden = getRecordPeople(record).some((person) => redaction.hiddenPeople.has(person));
  if (isHidden || isRestricted(recordNode)) return null;
  const nameGroups = redaction.findHiddenRelatives(record);
  const isClose = nameGroups.length > 0;
  const includesDetails = redaction.includesDetails && !isClose;

  function isPublicPlacePart(part: string): boolean {
    if (hasSensitiveText({ tag: 'PLAC', value: part }, redaction)) return false;
    if (!isClose) return true;
    // A possessive may lack its apostrophe: "Emmas Haus".
    const words = splitWords(part).flatMap((word) => [word, word.replace(/s$/, '')]);
    return !DIGIT.test(part) && !words.some((word) => nameGroups.some((names) => names.has(word)));
  }

  function scrubPlace(originalPlace: string): string {
    const place = removePrivateText(originalPlace);
    if (isPublicPlacePart(place)) return place.trim();
    const parts = splitPlaceParts(place);
    const publicParts = parts.filter(isPublicPlacePart);
    return publicParts.length === parts.length ? place.trim() : publicParts.join(PART_SEPARATOR);
  }

  function redactNode(originalNode: GedNode, parentTag: string, rule?: AllowRule): GedNode | null {
    const node = removePrivateValue(originalNode);
    const allowedValue = rule && !isRestricted(node) ? rule.getValue(node, scrubPlace) : null;
    if (allowedValue === null) {
      return includesDetails ? redactDetail(originalNode, parentTag, redaction) : null;
    }
    const value = includesDetails && !hasSensitiveText(node, redaction) ? node.value : allowedValue;
    return mapChildren({ ...node, value, pointer: null }, (child) =>
      redactNode(child, node.tag, rule?.getChildRule?.(child.tag)),
    );
  }

  function redactFact(node: GedNode, event?: GedEvent): GedNode | null {
    const personRule = record.kind === 'person' ? getPersonRule(node.tag) : undefined;
    const fact = redactNode(node, recordNode.tag, event ? getEventRule(event) : personRule);
    return fact && event ? addSubtype(fact, event) : fact;
  }

  return { includesDetails, redactFact, scrubPlace };
}
