import { convertToPlainText } from './convertToPlainText';
import { readRecordByXref } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';
import type { GedNode } from '../model/GedNode';

/** Returns the NOTE and SNOTE children of `node` as plain text, without empty or missing ones. */
export function readNotes(tree: FamilyTree, node: GedNode): string[] {
  return node.children
    .filter((child) => child.tag === 'NOTE' || child.tag === 'SNOTE')
    .map((note) => (note.pointer === null ? note : readRecordByXref(tree, note.pointer)))
    .map((note) => convertToPlainText(note?.value ?? ''))
    .filter((text) => text !== '');
}
