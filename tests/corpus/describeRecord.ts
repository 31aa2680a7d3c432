import { serializeRecord } from '@/domain/export/serializeRecord';
import { findRecordLocation, readRecord } from '@/domain/gedcom/readRecord';
import { getEventDate } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { hasYear } from '@/domain/model/GedDate';
import type { GedNode } from '@/domain/model/GedNode';
import type { Family, Person } from '@/domain/model/records';
import { getRecordPeople } from '@/domain/model/relatives';
import { formatEventType } from '@/i18n/format/formatEvent';

import { describeEvent } from '../../dev/inspect/describeEvidence';
import { describePerson } from '../../dev/inspect/describePerson';
import { parseBytes } from '../builders/parseLines';

/** Two links lead from a person to their parents, spouses and children. */
const LINK_DEPTH = 2;
/** A file without a person is refused. */
const FILE_START = '0 HEAD\n1 CHAR UTF-8\n0 @UNRELATED@ INDI\n';

/** A person's text is needed again for each of their families. */
const textsByPerson = new WeakMap<Person, string>();

/** Returns whose details show `record`: its partners, or else its first child. */
export function findRecordViewers(record: Person | Family): Person[] {
  const people = getRecordPeople(record);
  if (people.length > 0 || record.kind === 'person') return people;
  return [...record.childLinks, ...record.disprovenChildLinks]
    .slice(0, 1)
    .map(({ child }) => child);
}

/** Returns the text of the screens that show `record`. */
export function describeRecord(tree: FamilyTree, record: Person | Family) {
  const viewers = findRecordViewers(record);
  if (viewers.length > 0) return viewers.map((person) => getPersonText(tree, person)).join('\n');
  // Only the Timeline and the places lead to the events of a family without members.
  return record.events
    .filter((event) => hasYear(getEventDate(event)) || event.place !== null)
    .flatMap((event) => [formatEventType(event), ...describeEvent(tree, event)])
    .join('\n');
}

/** Returns the screens' text for `record` in a file of `editedNode` and the records near it. */
export function describeEditedRecord(
  tree: FamilyTree,
  record: Person | Family,
  editedNode: GedNode,
) {
  const nodesByXref = new Map([[record.xref, editedNode]]);
  for (let depth = 0; depth < LINK_DEPTH; depth++) {
    for (const xref of [...nodesByXref.values()].flatMap(listPointers)) {
      const location = nodesByXref.has(xref) ? null : findRecordLocation(tree, xref);
      if (location) nodesByXref.set(xref, readRecord(tree, location));
    }
  }
  const recordTexts = [...nodesByXref].map(([xref, node]) => serializeRecord(node, xref));
  const text = [FILE_START, ...recordTexts, '0 TRLR\n'].join('');
  const editedTree = parseBytes(new TextEncoder().encode(text));
  const { peopleByXref, familiesByXref } = editedTree;
  return describeRecord(
    editedTree,
    (peopleByXref.get(record.xref) ?? familiesByXref.get(record.xref))!,
  );
}

function getPersonText(tree: FamilyTree, person: Person) {
  const text = textsByPerson.get(person) ?? describePerson(tree, person);
  textsByPerson.set(person, text);
  return text;
}

function listPointers(node: GedNode): string[] {
  return [...(node.pointer === null ? [] : [node.pointer]), ...node.children.flatMap(listPointers)];
}
