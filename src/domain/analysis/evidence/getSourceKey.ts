import type { GedNode } from '../../model/GedNode';

/** Returns the xref of the cited source, or the text of a source that is given inline. */
export function getSourceKey(citationNode: GedNode): string {
  return citationNode.pointer ?? citationNode.value;
}
