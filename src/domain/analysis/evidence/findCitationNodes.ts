import type { GedNode } from '../../model/GedNode';

/** Returns the SOUR structures at any depth of `node`, except those inside another citation. */
export function findCitationNodes(node: GedNode): GedNode[] {
  const citationNodes: GedNode[] = [];
  appendCitationNodes(node, citationNodes);
  return citationNodes;
}

function appendCitationNodes(node: GedNode, citationNodes: GedNode[]): void {
  if (node.tag === 'SOUR') citationNodes.push(node);
  else for (const child of node.children) appendCitationNodes(child, citationNodes);
}
