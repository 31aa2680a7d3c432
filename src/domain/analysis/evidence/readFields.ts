import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { resolveNode } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { findChild, findChildren, type GedNode } from '../../model/GedNode';

const ADDRESS_PART_TAGS = ['ADR1', 'ADR2', 'ADR3', 'CITY', 'STAE', 'POST', 'CTRY'];
const WEB_ADDRESS_TAG = /^_?(?:WWW|WEB|URL|LINK)$/;
const REMOTE_FILE = /^https?:/i;

/** Returns the distinct, non-empty values of the children with `tag`, without markup. */
export function getPlainTexts(node: GedNode, tag: string): string[] {
  return getDistinctTexts(findChildren(node, tag).map(({ value }) => convertToPlainText(value)));
}

/** Returns the ADDR value, followed by each of its parts that it does not already hold. */
export function getAddress(node: GedNode): string | null {
  const addressNode = findChild(node, 'ADDR');
  if (!addressNode) return null;
  const { value } = addressNode;
  const parts = ADDRESS_PART_TAGS.flatMap((tag) => getPlainTexts(addressNode, tag));
  const lines = [...value.split('\n'), ...parts.filter((part) => !value.includes(part))];
  return getDistinctTexts(lines).join(', ') || null;
}

export function isWebAddress(node: GedNode): boolean {
  return WEB_ADDRESS_TAG.test(node.tag);
}

/** Returns the web addresses of `node`, of its DATA and of its remote media. */
export function readWebAddresses(tree: FamilyTree, node: GedNode): string[] {
  const addressNodes = [node, ...findChildren(node, 'DATA')].flatMap(({ children }) =>
    children.filter(isWebAddress),
  );
  const remoteFileNodes = findChildren(node, 'OBJE')
    .flatMap((link) => findChildren(resolveNode(tree, link) ?? link, 'FILE'))
    .filter(({ value }) => REMOTE_FILE.test(value));
  return getDistinctTexts([...addressNodes, ...remoteFileNodes].map(({ value }) => value));
}

function getDistinctTexts(texts: readonly string[]): string[] {
  return [...new Set(texts.map((text) => text.trim()))].filter((text) => text !== '');
}
