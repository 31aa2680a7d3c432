import { removeContactDetails } from './contactDetails';
import type { RedactionIndex } from './redactionIndex';
import { isContactStructure } from '../../gedcom/contactTags';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import { removePrivateValue } from '../../gedcom/privateMarkup';
import { isRestricted } from '../../gedcom/restrictionTags';
import { mapChildren } from '../../model/editNodes';
import type { GedNode } from '../../model/GedNode';

/** These hold text of their own, so that they can be removed without their parent. */
const ATTACHMENT_TAGS: ReadonlySet<string> = new Set(['NOTE', 'SNOTE', 'TEXT', 'OBJE', 'SOUR']);
/** Their digits resemble a phone number. */
const UNSCANNED_TAG = /^(?:_?UID|_APID|LATI|LONG)$/;

/**
 * Returns a note, a citation or a fact outside the allowlist, without its private text, contact
 * details and sensitive attachments. Returns null when any other part of it is sensitive: the date
 * and place of "Wedding of Emma Hart" must go with its title.
 */
export function redactDetail(
  originalNode: GedNode,
  parentTag: string,
  index: RedactionIndex,
): GedNode | null {
  const node = removePrivateValue(originalNode);
  const isWhollyPrivate = node.value === '' && originalNode.value !== '';
  if (isWhollyPrivate || isRestricted(node) || isContactStructure(node, parentTag)) return null;
  if (containsSensitiveText(node, index) || pointsToHiddenPerson(node, index)) return null;
  return mapChildren(node, (child) => redactDetail(child, node.tag, index));
}

/** `isClose` is whether a hidden person or a close relative uses it. Null removes the record. */
export function redactSupportingRecord(
  node: GedNode,
  isClose: boolean,
  index: RedactionIndex,
): GedNode | null {
  if (!isClose) return redactDetail(node, '', index);
  if (node.tag !== 'SOUR' && node.tag !== 'REPO') return null;
  // Older programs put the text of a source in the line value of its record.
  const children = node.children.filter(({ tag }) => !ATTACHMENT_TAGS.has(tag));
  return redactDetail({ ...node, value: '', children }, '', index);
}

/** Returns whether the value has a hidden person's full name, an e-mail address or a number. */
export function hasSensitiveText(
  { tag, value }: Pick<GedNode, 'tag' | 'value'>,
  { hiddenNames }: RedactionIndex,
): boolean {
  if (value === '' || UNSCANNED_TAG.test(tag)) return false;
  const texts = [value];
  // A path can join the words of a name in camel case, and markup can split or escape them.
  if (tag === 'FILE') texts.push(value.replace(/([a-z])(?:%20)?([A-Z])/g, '$1 $2'));
  if (/[<&]/.test(value)) texts.push(convertToPlainText(value));
  return texts.some((text) => removeContactDetails(text) !== text || hiddenNames.hasFullName(text));
}

function containsSensitiveText(node: GedNode, index: RedactionIndex): boolean {
  return (
    hasSensitiveText(node, index) ||
    node.children.some(
      (child) =>
        !ATTACHMENT_TAGS.has(child.tag) &&
        !isContactStructure(child, node.tag) &&
        containsSensitiveText(child, index),
    )
  );
}

/** An association or an alias discloses data about its target. */
function pointsToHiddenPerson({ pointer }: GedNode, index: RedactionIndex): boolean {
  const person = pointer === null ? undefined : index.tree.peopleByXref.get(pointer);
  return person !== undefined && index.hiddenPeople.has(person);
}
