import { getChunkText } from './readRecord';
import type { FamilyTree } from '../model/FamilyTree';

/** Returns those of the upper-case `tags` that a chunk may have, without decoding it. */
export function listChunkTags(
  tree: FamilyTree,
  chunkIndex: number,
  tags: readonly string[],
): string[] {
  return tags.filter((tag) => tree.tagsByChunk[chunkIndex]?.has(tag));
}

/** Returns the text of a chunk, or null if it certainly has none of the upper-case `tags`. */
export function findChunkText(
  tree: FamilyTree,
  chunkIndex: number,
  tags: readonly string[],
): string | null {
  const chunkTags = listChunkTags(tree, chunkIndex, tags);
  if (chunkTags.length === 0) return null;
  const text = getChunkText(tree, chunkIndex);
  return mayHaveTag(text, chunkTags) ? text : null;
}

/** A prefilter: it also finds one of the upper-case `tags` in a value. */
export function mayHaveTag(text: string, tags: readonly string[]): boolean {
  const upperCaseText = text.toUpperCase();
  return tags.some((tag) => upperCaseText.includes(tag));
}
