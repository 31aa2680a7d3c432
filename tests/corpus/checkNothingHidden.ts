import assert from 'node:assert/strict';

import { convertToPlainText } from '@/domain/gedcom/convertToPlainText';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import { isExempt } from '@/domain/gedcom/details/exemptTags';
import { readRecord } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedNode } from '@/domain/model/GedNode';
import type { Family, Person } from '@/domain/model/records';
import { formatDate } from '@/i18n/format/formatDate';

import { describeEditedRecord, describeRecord, findRecordViewers } from './describeRecord';

/** A shorter value, such as "1" or "M", would be found in the screens' text by chance. */
const MIN_SEARCHED_LENGTH = 4;
const MARKER = 'Qzmarker';
const MAX_REPORTED_COUNT = 20;

/**
 * - `written`: the screens' text holds the value, or the date or coordinate that it stands for.
 * - `reworded`: the screens' text changes when the value is replaced or removed, as for "M" and "Male".
 * - `implied`: the screens say the same without the value, as for a "Natural" child, and they show
 *   an unknown value in its position.
 * - `unattached`: the family has no member, date or place, so only File details leads to it.
 */
type Outcome = 'written' | 'reworded' | 'implied' | 'exempt' | 'unattached' | 'hidden';

interface TextValue {
  readonly node: GedNode;
  /** Such as "BIRT.PLAC". A repeated substructure has its number, as in "BIRT.PLAC#2". */
  readonly path: string;
  readonly isExempt: boolean;
}

/**
 * Fails unless each text value under a person or family, or in a note that they link to, is exempt
 * or reaches the text that `inspect person` prints. Returns the number of values of each outcome.
 */
export function checkNothingHidden(tree: FamilyTree) {
  const counts = { written: 0, reworded: 0, implied: 0, exempt: 0, unattached: 0, hidden: 0 };
  const hiddenLines: string[] = [];
  // An edit needs a parse, so equal values at equal paths share one result.
  const editOutcomes = new Map<string, Outcome>();

  for (const record of [...tree.people, ...tree.families]) {
    const recordNode = readRecord(tree, record);
    const values = listTextValues(tree, recordNode, '', false);
    const screenText = values.length > 0 ? normalizeText(describeRecord(tree, record)) : '';
    const isUnattached = screenText.trim() === '' && findRecordViewers(record).length === 0;

    const findEditOutcome = createEditProbe(tree, record, recordNode);

    function findOutcome({ node, path, isExempt }: TextValue): Outcome {
      if (isExempt) return 'exempt';
      if (isUnattached) return 'unattached';
      if (isWritten(node, screenText)) return 'written';
      const key = `${record.kind} ${path} ${node.value}`;
      const outcome = editOutcomes.get(key) ?? findEditOutcome(node);
      editOutcomes.set(key, outcome);
      return outcome;
    }

    for (const value of values) {
      const outcome = findOutcome(value);
      counts[outcome] += 1;
      if (outcome === 'hidden')
        hiddenLines.push(`${record.xref} ${value.path} ${value.node.value}`);
    }
  }
  const examples = hiddenLines.slice(0, MAX_REPORTED_COUNT).join('\n');
  assert.equal(counts.hidden, 0, `${counts.hidden} values reach no screen:\n${examples}`);
  return counts;
}

function listTextValues(
  tree: FamilyTree,
  parent: GedNode,
  parentPath: string,
  isParentExempt: boolean,
): TextValue[] {
  const countsByTag = new Map<string, number>();
  return parent.children.flatMap((node) => {
    const count = (countsByTag.get(node.tag) ?? 0) + 1;
    countsByTag.set(node.tag, count);
    const path = `${parentPath}${node.tag}${count > 1 ? `#${count}` : ''}`;
    const value = { node, path, isExempt: isParentExempt || isExempt(node, parent.tag) };
    const linkedRecord = tree.supportingRecordsByXref.get(node.pointer ?? '');
    const isNoteLink = linkedRecord?.tag === 'NOTE' || linkedRecord?.tag === 'SNOTE';
    const ownValue = isNoteLink ? { ...value, node: readRecord(tree, linkedRecord) } : value;
    return [
      ...(convertToPlainText(ownValue.node.value) === '' ? [] : [ownValue]),
      ...listTextValues(tree, node, `${path}.`, value.isExempt),
    ];
  });
}

function isWritten({ tag, value }: GedNode, screenText: string) {
  const texts = [convertToPlainText(value)];
  if (tag === 'DATE') texts.push(formatDate(parseDate(value.trim())));
  if (tag === 'LATI' || tag === 'LONG') texts.push(value.replace(/^([NSEW])(.+)/, '$2 $1'));
  return texts
    .map(normalizeText)
    .some((text) => text.trim().length >= MIN_SEARCHED_LENGTH && screenText.includes(text));
}

/** Returns a function that finds the outcome of a node of `recordNode` by editing its value. */
function createEditProbe(tree: FamilyTree, record: Person | Family, recordNode: GedNode) {
  let originalText: string | undefined;
  return (node: GedNode): Outcome => {
    const describeWithValue = (value: string) =>
      describeEditedRecord(tree, record, replaceValue(recordNode, node, value));
    originalText ??= describeEditedRecord(tree, record, recordNode);
    const markedText = describeWithValue(MARKER);
    if (markedText === originalText) return 'hidden';
    if (describeWithValue('') !== originalText) return 'reworded';
    return markedText.includes(MARKER) ? 'implied' : 'hidden';
  };
}

function replaceValue(root: GedNode, target: GedNode, value: string): GedNode {
  if (root === target) return { ...root, value };
  return { ...root, children: root.children.map((child) => replaceValue(child, target, value)) };
}

/** Returns the lower-case words of `text`, with a space on both sides of each. */
function normalizeText(text: string) {
  return ` ${
    text
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.join(' ') ?? ''
  } `;
}
