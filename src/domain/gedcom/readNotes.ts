import { convertToPlainText } from './convertToPlainText';
import { NOTE_TAGS } from './noteTags';
import { resolveNode } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';
import type { GedNode } from '../model/GedNode';

/** Returns the NOTE and SNOTE children of `node` as plain text, without empty or missing ones. */
export function readNotes(tree: FamilyTree, node: GedNode): string[] {
  return node.children
    .filter((child) => NOTE_TAGS.includes(child.tag))
    .map((note) => resolveNode(tree, note))
    .map((note) => convertToPlainText(note?.value ?? ''))
    .filter((text) => text !== '');
}
