import { joinAddress, removeAddressParts } from './addresses';
import { convertToPlainText } from '../../gedcom/convertToPlainText';
import {
  getDetailLabel,
  isGroupingTag,
  isMarkerLabel,
  type DetailLabel,
} from '../../gedcom/details/detailLabels';
import { isExempt } from '../../gedcom/details/exemptTags';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';

const WEB_ADDRESS = /^https?:\/\/\S+$/i;
/** These labels say less about a web address than `webAddress` does. */
const GENERAL_LABELS: readonly DetailLabel[] = ['other', 'note', 'reference', 'file'];
/** A shown value up to this length is repeated above its details, to say what they refer to. */
const MAX_REPEATED_TEXT_LENGTH = 80;

export interface DetailLine {
  readonly tag: string;
  readonly label: DetailLabel;
  /** Empty for a line that only has qualifiers or a `record`. */
  readonly text: string;
  /** The person or family that the line points to. */
  readonly record: Person | Family | null;
}

export interface Detail extends DetailLine {
  /** The lines below this one at any depth, in file order. */
  readonly qualifiers: readonly DetailLine[];
}

/** What the caller of `readDetails` shows by other means. */
export interface ShownNodes {
  /** The value of each is shown, but not its substructures. */
  readonly values?: readonly GedNode[];
  /** Each is shown together with its substructures. */
  readonly structures?: readonly GedNode[];
}

/**
 * Returns every value below `root` that is neither in `shownNodes` nor exempt, whatever its tag.
 * `root` must come from `inlineLinkedRecords`.
 */
export function readDetails(tree: FamilyTree, root: GedNode, shownNodes: ShownNodes): Detail[] {
  const shownValues = new Set(shownNodes.values);
  const shownStructures = new Set(shownNodes.structures);

  function readChildren(parent: GedNode): Detail[] {
    return parent.children
      .filter((node) => !shownStructures.has(node) && !isExempt(node, parent.tag))
      .flatMap((node) => readStructure(node, parent.tag));
  }

  function readStructure(node: GedNode, parentTag: string): Detail[] {
    const details = readChildren(node.tag === 'ADDR' ? removeAddressParts(node) : node);
    const line = readLine(tree, node, parentTag);
    const isEmpty = line.text === '' && line.record === null;
    if (isEmpty && isGroupingTag(node.tag)) return details;
    const isShown = shownValues.has(node);
    if ((isEmpty || isShown) && details.length === 0) return [];
    const text = isShown && line.text.length > MAX_REPEATED_TEXT_LENGTH ? '' : line.text;
    const qualifiers = details.flatMap((detail) => [detail, ...detail.qualifiers]);
    return [{ ...line, text, qualifiers }];
  }

  return readChildren(root);
}

function readLine(tree: FamilyTree, node: GedNode, parentTag: string): DetailLine {
  const { tag, value, pointer } = node;
  const label = getDetailLabel(tag, parentTag);
  const text = tag === 'ADDR' ? joinAddress(node) : convertToPlainText(value);
  const isWebAddress = GENERAL_LABELS.includes(label) && WEB_ADDRESS.test(text);
  const xref = pointer ?? '';
  return {
    tag,
    label: isWebAddress ? 'webAddress' : label,
    text: text === '' && isMarkerLabel(label) ? 'Y' : text,
    record: tree.peopleByXref.get(xref) ?? tree.familiesByXref.get(xref) ?? null,
  };
}
