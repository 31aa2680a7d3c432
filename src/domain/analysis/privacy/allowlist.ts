import { removeContactDetails } from './contactDetails';
import { serializeDate } from '../../gedcom/date/serializeDate';
import { NAME_PIECES_BY_TAG } from '../../gedcom/nameTags';
import { findEventSubtype } from '../../gedcom/records/eventDescriptions';
import { createNode } from '../../model/editNodes';
import { getPreferredEvent } from '../../model/events';
import { findChild, getChildValue, type GedNode } from '../../model/GedNode';
import { NAME_KINDS_BY_TAG } from '../../model/NameKind';
import type { GedEvent } from '../../model/records';

/** What a structure on the allowlist keeps. Every other structure is a detail. */
export interface AllowRule {
  /** Returns null when nothing of the value is allowed, which removes the structure. */
  readonly getValue: (node: GedNode, scrubPlace: (place: string) => string) => string | null;
  readonly getChildRule?: (tag: string) => AllowRule | undefined;
}

export const ALLOWED_EVENT_TYPES = {
  person: ['BIRT', 'CHR', 'BAPM', 'DEAT', 'BURI', 'CREM'],
  family: ['MARR', 'DIV'],
};

const SEX_RULE = allowValues(/^(?:[MFUX]|male|female)$/i);
/** A TYPE is free text, so only the values that a standard lists are allowed. */
const NAME_TYPE_RULE = allowValues(
  /^(?:aka|birth|immigrant|maiden|married|professional|hangul|kana|pinyin|romaji|wadegiles)$/i,
);

const NAME_RULE: AllowRule = {
  getValue: ({ value, pointer }) => (pointer === null ? removeContactDetails(value).trim() : null),
  getChildRule(tag) {
    if (tag === 'TYPE') return NAME_TYPE_RULE;
    return NAME_PIECES_BY_TAG.has(tag) || NAME_KINDS_BY_TAG.has(tag) ? NAME_RULE : undefined;
  },
};

const EVENT_CHILD_RULES = new Map<string, AllowRule>([
  // GEDCOM 7.0 puts a date that its syntax cannot express in a PHRASE.
  ['DATE', { getValue: (node) => serializeDate(node.value || getPhrase(node)) }],
  ['PLAC', { getValue: ({ value }, scrubPlace) => scrubPlace(value) || null }],
]);

const EVENT_RULE: AllowRule = {
  getValue: () => '',
  getChildRule: (tag) => EVENT_CHILD_RULES.get(tag),
};

/** Returns the rule for a substructure of INDI that is no event. */
export function getPersonRule(tag: string): AllowRule | undefined {
  if (tag === 'SEX') return SEX_RULE;
  return NAME_KINDS_BY_TAG.has(tag) ? NAME_RULE : undefined;
}

/** The event's type decides and not its tag, since a MARR can state that there was no marriage. */
export function getEventRule(event: GedEvent): AllowRule | undefined {
  const { owner, type, qualifiers } = event;
  const isRejected = qualifiers?.mark === 'alternative' && event !== getPreferredEvent(owner, type);
  return ALLOWED_EVENT_TYPES[owner.kind].includes(type) && !isRejected ? EVENT_RULE : undefined;
}

/** A TYPE from a closed list, such as "Civil", tells two ceremonies from two versions of one. */
export function addSubtype(node: GedNode, event: GedEvent): GedNode {
  if (!event.typeDescription || !findEventSubtype(event) || findChild(node, 'TYPE')) return node;
  return { ...node, children: [createNode('TYPE', event.typeDescription), ...node.children] };
}

function allowValues(pattern: RegExp): AllowRule {
  return { getValue: ({ value }) => pattern.exec(value.trim())?.[0] ?? null };
}

function getPhrase(node: GedNode): string {
  return `(${getChildValue(node, 'PHRASE') ?? ''})`;
}
