import { createLineReader, findRecordLocation } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { VOID_POINTER } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';
import type { ChunkedTask } from '../../task/ChunkedTask';

/** The pointers that are resolved on demand. The parser itself warns about family links. */
const POINTER_TAGS = new Set(['ALIA', 'ASSO', 'NOTE', 'OBJE', 'REPO', 'SNOTE', 'SOUR', 'SUBM']);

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

  for (const chunkIndex of tree.chunks.keys()) {
    const reader = createLineReader(tree, { chunkIndex, characterOffset: 0 });
    let owner: Person | Family | null = null;
    while (reader.hasLine()) {
      if (reader.level === 0) owner = getNextOwner(reader.tag);
      const xref = POINTER_TAGS.has(reader.tag) ? reader.getPointer() : null;
      if (xref && xref !== VOID_POINTER && !findRecordLocation(tree, xref)) visitOwner(owner);
      reader.skipLine();
    }
    yield chunkIndex / tree.chunks.length;
  }
}
