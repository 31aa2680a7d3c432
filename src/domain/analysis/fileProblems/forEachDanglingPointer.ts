import { findChunkText } from '../../gedcom/chunkTags';
import { createLineReader, findRecordLocation } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { VOID_POINTER } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** The pointers that are resolved on demand. The parser itself warns about family links. */
const POINTER_TAGS = new Set(['SOUR', 'NOTE', 'OBJE', 'ALIA', 'ASSO', 'REPO', 'SNOTE', 'SUBM']);

/** Calls `visitOwner` for each pointer to a missing record, with null outside INDI and FAM. */
export function* forEachDanglingPointer(
  tree: FamilyTree,
  visitOwner: (owner: Person | Family | null) => void,
): ChunkedTask<void> {
  let personIndex = 0;
  let familyIndex = 0;

  function getNextOwner(recordTag: string): Person | Family | null {
    if (recordTag === 'INDI') return tree.people[personIndex++] ?? null;
    return recordTag === 'FAM' ? (tree.families[familyIndex++] ?? null) : null;
  }

  function skipOwnersBefore(chunkIndex: number): void {
    while ((tree.people[personIndex]?.chunkIndex ?? Infinity) < chunkIndex) personIndex += 1;
    while ((tree.families[familyIndex]?.chunkIndex ?? Infinity) < chunkIndex) familyIndex += 1;
  }

  function checkChunk(chunkIndex: number): void {
    skipOwnersBefore(chunkIndex);
    const reader = createLineReader(tree, { chunkIndex, characterOffset: 0 });
    let owner: Person | Family | null = null;
    while (reader.hasLine()) {
      if (reader.line.level === 0) owner = getNextOwner(reader.line.tag);
      const xref = POINTER_TAGS.has(reader.line.tag) ? reader.getPointer() : null;
      if (xref && isMissing(tree, xref)) visitOwner(owner);
      reader.skipLine();
    }
  }

  for (const chunkIndex of tree.chunks.keys()) {
    const text = findChunkText(tree, chunkIndex, [...POINTER_TAGS]);
    if (text !== null && mayHoldMissingXref(tree, text)) checkChunk(chunkIndex);
    yield chunkIndex / tree.chunks.length;
  }
}

/** Takes each pair of at signs for an xref, which costs far less than reading the lines. */
function mayHoldMissingXref(tree: FamilyTree, text: string): boolean {
  let startOffset = text.indexOf('@');
  while (startOffset >= 0) {
    const endOffset = text.indexOf('@', startOffset + 1);
    if (endOffset < 0 || isMissing(tree, text.slice(startOffset, endOffset + 1))) return true;
    startOffset = text.indexOf('@', endOffset + 1);
  }
  return false;
}

function isMissing(tree: FamilyTree, xref: string): boolean {
  return !findRecordLocation(tree, xref) && xref !== VOID_POINTER;
}
