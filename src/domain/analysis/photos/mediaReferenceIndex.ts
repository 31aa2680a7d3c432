import { MEDIA_LINK_TAGS } from './findMediaLinks';
import { findChunkText } from '../../gedcom/chunkTags';
import { LineReader } from '../../gedcom/lines/LineReader';
import { readNode } from '../../gedcom/lines/readNode';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';

/** The distinct, trimmed FILE values of all multimedia structures, in file order. */
export const mediaReferenceIndex = defineTreeIndex(listMediaReferences);

function* listMediaReferences(tree: FamilyTree): ChunkedTask<readonly string[]> {
  const references = new Set<string>();

  function collectReferences({ tag, children }: GedNode): void {
    for (const child of children) {
      const isReference = child.tag === 'FILE' && MEDIA_LINK_TAGS.includes(tag);
      if (isReference && child.value.trim() !== '') references.add(child.value.trim());
      collectReferences(child);
    }
  }

  for (const chunkIndex of tree.chunks.keys()) {
    const text = findChunkText(tree, chunkIndex, ['FILE']);
    if (text !== null) {
      const reader = new LineReader(text, tree.majorVersion);
      while (reader.hasLine()) collectReferences(readNode(reader));
    }
    yield chunkIndex / tree.chunks.length;
  }
  return [...references];
}
