import type { GedNode } from '../../model/GedNode';

/**
 * Returns the SOUR structures at any depth of `node`, except those inside another citation or one
 * of `skippedNodes`. Those of linked notes are found once `inlineLinkedRecords` has added them.
 */
export function findCitationNodes(node: GedNode, skippedNodes: readonly GedNode[] = []): GedNode[] {
  const skipped = new Set(skippedNodes);
  const citationNodes: GedNode[] = [];

  function visitNode(descendant: GedNode): void {
    if (skipped.has(descendant)) return;
    if (descendant.tag === 'SOUR') citationNodes.push(descendant);
    else descendant.children.forEach(visitNode);
  }

  visitNode(node);
  return citationNodes;
}
