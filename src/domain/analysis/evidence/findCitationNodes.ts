import type { GedNode } from '../../model/GedNode';

/** Returns the SOUR structures at any depth of `node`, except those inside another citation. */
export function findCitationNodes(node: GedNode): GedNode[] {
  return node.tag === 'SOUR' ? [node] : node.children.flatMap(findCitationNodes);
}
