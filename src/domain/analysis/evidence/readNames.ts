import { findChild, getChildValue, type GedNode } from '../../model/GedNode';
import { NAME_KINDS_BY_TAG, type NameKind } from '../../model/NameKind';
import { replaceUnderscores } from '../../model/names';

export interface PersonName {
  /** Without the slashes around the surname. */
  readonly text: string;
  readonly kind: NameKind;
  /** The file's own words for a NAME.TYPE that is not one of `STANDARD_NAME_TYPES`. */
  readonly typeDescription: string | null;
  readonly node: GedNode;
}

const STANDARD_NAME_TYPES: readonly NameKind[] = [
  'aka',
  'birth',
  'immigrant',
  'maiden',
  'married',
  'professional',
];

/** Returns every non-empty name and nickname of an INDI `record`, in file order. */
export function readNames(record: GedNode): PersonName[] {
  const primaryNode = findChild(record, 'NAME');
  return record.children
    .flatMap((node) => (node.tag === 'NAME' ? [node, ...node.children] : [node]))
    .flatMap((node) => {
      const defaultKind = node === primaryNode ? 'primary' : NAME_KINDS_BY_TAG.get(node.tag);
      return defaultKind ? [readName(node, defaultKind)] : [];
    })
    .filter((name) => name.text !== '');
}

function readName(node: GedNode, defaultKind: NameKind): PersonName {
  const text = replaceUnderscores(node.value.replace(/[/\s]+/g, ' ').trim());
  const typeNode = findChild(node, 'TYPE');
  const type = typeNode && (getChildValue(typeNode, 'PHRASE') ?? typeNode.value.trim());
  const standardKind = STANDARD_NAME_TYPES.find((kind) => kind === type?.toLowerCase());
  if (standardKind) return { text, kind: standardKind, typeDescription: null, node };
  return { text, kind: defaultKind, typeDescription: type || null, node };
}
