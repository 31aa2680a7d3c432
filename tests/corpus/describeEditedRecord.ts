import { associationIndex } from '@/domain/analysis/evidence/associationIndex';
import { serializeRecord } from '@/domain/export/serializeRecord';
import { findRecordLocation, readRecord } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedNode } from '@/domain/model/GedNode';
import type { Family, Person } from '@/domain/model/records';
import { getRecordPeople } from '@/domain/model/relatives';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { describePerson } from '../../dev/inspect/describePerson';
import { parseBytes } from '../builders/parseLines';

/** Two links lead from a person to their parents, spouses and children. */
const LINK_DEPTH = 2;

/** Returns whose details must show `record`. Without partners, a child or a witness has to. */
export function findRecordViewers(tree: FamilyTree, record: Person | Family): Person[] {
  const people = getRecordPeople(record);
  if (people.length > 0 || record.kind === 'person') return people;
  const children = [...record.childLinks, ...record.disprovenChildLinks].map(({ child }) => child);
  const { associationsBySubject } = runTaskToCompletion(associationIndex.load(tree));
  const associates = (associationsBySubject.get(record) ?? []).map(({ associate }) => associate);
  return [...children, ...associates].filter((person) => typeof person !== 'string').slice(0, 1);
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
  const text = ['0 HEAD\n1 CHAR UTF-8\n', ...recordTexts, '0 TRLR\n'].join('');
  const editedTree = parseBytes(new TextEncoder().encode(text));
  return findRecordViewers(tree, record)
    .flatMap(({ xref }) => editedTree.peopleByXref.get(xref) ?? [])
    .map((person) => describePerson(editedTree, person))
    .join('\n');
}

function listPointers(node: GedNode): string[] {
  return [...(node.pointer === null ? [] : [node.pointer]), ...node.children.flatMap(listPointers)];
}
