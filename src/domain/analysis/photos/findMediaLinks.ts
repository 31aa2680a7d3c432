import type { GedNode } from '../../model/GedNode';

export const PRIMARY_LINK_TAG = '_PHOTO';
export const MEDIA_LINK_TAGS: readonly string[] = ['OBJE', PRIMARY_LINK_TAG];

interface MediaLink {
  readonly node: GedNode;
  /** The SOUR structure that holds the link. */
  readonly citation: GedNode | null;
}

/** Returns the multimedia links among `nodes` and their substructures, in file order. */
export function findMediaLinks(nodes: readonly GedNode[]): MediaLink[] {
  const links: MediaLink[] = [];

  function visitNode(node: GedNode, citation: GedNode | null): void {
    if (MEDIA_LINK_TAGS.includes(node.tag)) links.push({ node, citation });
    for (const child of node.children) visitNode(child, node.tag === 'SOUR' ? node : citation);
  }

  for (const node of nodes) visitNode(node, null);
  return links;
}
