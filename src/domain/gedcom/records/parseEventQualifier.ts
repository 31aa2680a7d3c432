import type { Mutable } from './TreeDraft';
import { isBlankText } from '../../model/death';
import type { EventQualifiers } from '../../model/EventQualifiers';
import { isDisproven } from '../../model/events';
import { getChildValue, type GedNode } from '../../model/GedNode';
import type { GedEvent } from '../../model/records';
import { isUnsetFlag } from '../flagValues';
import type { LineReader } from '../lines/LineReader';
import { readNode } from '../lines/readNode';

type QualifierParser = (event: Mutable<GedEvent>, value: string, node: GedNode) => void;

const PARSERS_BY_TAG: ReadonlyMap<string, QualifierParser> = new Map([
  ['AGE', parseOwnAge],
  ['CAUS', parseCause],
  ['HUSB', createPartnerAgeParser('husbandAgeText')],
  ['WIFE', createPartnerAgeParser('wifeAgeText')],
  ['SDATE', parseSortDate],
  ['_SDATE', parseSortDate],
  ['_PREF', parsePrimaryFlag],
  ['_PRIM', parsePrimaryFlag],
  ['_PROOF', parseProof],
]);

/** Consumes a substructure of an event, and applies it to `event` if it is a qualifier. */
export function parseEventQualifier(reader: LineReader, event: Mutable<GedEvent>): void {
  const parseQualifier = PARSERS_BY_TAG.get(reader.line.tag);
  if (parseQualifier === undefined) {
    reader.skipStructure();
    return;
  }
  const node = readNode(reader);
  parseQualifier(event, node.value.trim(), node);
}

export function addQualifiers(event: Mutable<GedEvent>, qualifiers: EventQualifiers): void {
  event.qualifiers = { ...event.qualifiers, ...qualifiers };
}

function parseOwnAge(event: Mutable<GedEvent>, value: string, node: GedNode): void {
  const ageText = value || getChildValue(node, 'PHRASE');
  if (ageText === null) return;
  event.isAsserted = true;
  addQualifiers(event, { ageText });
}

function createPartnerAgeParser(field: 'husbandAgeText' | 'wifeAgeText'): QualifierParser {
  return (event, _value, node) => {
    const ageText = getChildValue(node, 'AGE');
    if (ageText !== null) addQualifiers(event, { [field]: ageText });
  };
}

function parseCause(event: Mutable<GedEvent>, value: string): void {
  if (!isBlankText(value)) event.isAsserted = true;
}

/** RootsMagic repeats the date of every event as its sort date. */
function parseSortDate(event: Mutable<GedEvent>, value: string): void {
  if (value !== '' && value !== event.dateText) addQualifiers(event, { sortDateText: value });
}

function parsePrimaryFlag(event: Mutable<GedEvent>, value: string): void {
  if (isUnsetFlag(value) || isDisproven(event)) return;
  addQualifiers(event, { mark: 'primary' });
}

function parseProof(event: Mutable<GedEvent>, value: string): void {
  if (value.toLowerCase() === 'disproven') addQualifiers(event, { mark: 'disproven' });
}
