import { readRecord } from './readRecord';
import { memoize } from '../memoize';
import { mapChildren } from '../model/editNodes';
import type { FamilyTree } from '../model/FamilyTree';
import { findChild, type GedNode } from '../model/GedNode';

/**
 * Returns a copy of `root` in which each link to a note, media, place or other supporting record
 * holds that record's text and substructures. A link inside such a record gets only the text, so
 * cycles end. Citations are copied as they are, unless `root` is itself a SOUR structure.
 */
export function inlineLinkedRecords(tree: FamilyTree, root: GedNode): GedNode {
  const readLinkedRecord = memoize((xref: string) => {
    const location = tree.supportingRecordsByXref.get(xref);
    return location ? readRecord(tree, location) : null;
  });

  function inlineNode(node: GedNode, isInLinkedRecord: boolean): GedNode {
    const isCitation = node.tag === 'SOUR';
    if (isCitation && root.tag !== 'SOUR') return node;
    const copy = mapChildren(node, (child) => inlineNode(child, isInLinkedRecord));
    const record = node.pointer === null ? null : readLinkedRecord(node.pointer);
    if (!record) return copy;

    const titleNode = findTitleNode(record);
    const recordChildren = isInLinkedRecord || isCitation ? [] : record.children;
    const inlinedChildren = recordChildren
      .flatMap((child) => (child === titleNode ? child.children : [child]))
      .map((child) => inlineNode(child, true));
    return {
      ...copy,
      value: (titleNode ?? record).value,
      children: [...copy.children, ...inlinedChildren],
    };
  }

  return mapChildren(root, (child) => inlineNode(child, false));
}

/** Returns the substructure that names a `record` without a value of its own. */
function findTitleNode(record: GedNode): GedNode | null {
  if (record.value.trim() !== '') return null;
  return findChild(record, 'TITL') ?? findChild(record, 'NAME') ?? findChild(record, 'ABBR');
}
