import type { GedNode } from './GedNode';

export function createNode(tag: string, value = '', children: readonly GedNode[] = []): GedNode {
  return { tag, value, pointer: null, children };
}

export function createPointerNode(
  tag: string,
  pointer: string,
  children: readonly GedNode[] = [],
): GedNode {
  return { tag, value: '', pointer, children };
}

/** Returns a copy of `node` with each child replaced by the result of `mapChild`; null removes it. */
export function mapChildren(node: GedNode, mapChild: (child: GedNode) => GedNode | null): GedNode {
  if (node.children.length === 0) return node;
  const children = node.children.map(mapChild).filter((child) => child !== null);
  return { tag: node.tag, value: node.value, pointer: node.pointer, children };
}
