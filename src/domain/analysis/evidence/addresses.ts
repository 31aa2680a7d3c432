import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { CEMETERY_TAGS } from '../../gedcom/records/eventTags';
import { findChild, getChildValue, type GedNode } from '../../model/GedNode';

const ADDRESS_PART_TAGS = ['ADR1', 'ADR2', 'ADR3', 'CITY', 'STAE', 'POST', 'CTRY'];

/** Returns the cemetery of an event, else its address. */
export function getEventLocation(eventNode: GedNode): string | null {
  const cemetery = CEMETERY_TAGS.map((tag) => getChildValue(eventNode, tag)).find(Boolean);
  return cemetery ?? getAddress(eventNode);
}

export function getAddress(node: GedNode): string | null {
  const addressNode = findChild(node, 'ADDR');
  return (addressNode && joinAddress(addressNode)) || null;
}

/** Returns the lines of the ADDR value, followed by each of its parts that they do not hold. */
export function joinAddress({ value, children }: GedNode): string {
  const parts = ADDRESS_PART_TAGS.flatMap((tag) => children.filter((child) => child.tag === tag))
    .map((part) => part.value)
    .filter((part) => !value.includes(part));
  const lines = [value, ...parts].flatMap((text) => text.split('\n')).map(convertToPlainText);
  return [...new Set(lines)].filter((line) => line !== '').join(', ');
}

export function removeAddressParts(address: GedNode): GedNode {
  const children = address.children.flatMap((child) =>
    ADDRESS_PART_TAGS.includes(child.tag) ? child.children : [child],
  );
  return { ...address, children };
}
