/** The null pointer of GEDCOM 7.0, which names no record. */
export const VOID_POINTER = '@VOID@';

/** One GEDCOM line with its substructures. CONC and CONT are joined and `@@` is unescaped. */
export interface GedNode {
  /** Upper case. */
  readonly tag: string;
  /** The text payload; empty when the line has none or holds a pointer. */
  readonly value: string;
  /** The xref that the line points to, with its `@` signs. */
  readonly pointer: string | null;
  readonly children: readonly GedNode[];
}

export function findChild(node: GedNode, tag: string): GedNode | null {
  return node.children.find((child) => child.tag === tag) ?? null;
}

export function findChildren(node: GedNode, tag: string): GedNode[] {
  return node.children.filter((child) => child.tag === tag);
}

/** Returns the trimmed value of the first child with `tag`, or null when it is absent or empty. */
export function getChildValue(node: GedNode, tag: string): string | null {
  return findChild(node, tag)?.value.trim() || null;
}
