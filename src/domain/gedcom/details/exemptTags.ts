import { getDetailLabel } from './detailLabels';
import type { GedNode } from '../../model/GedNode';

/** "PARENT.TAG" applies only under PARENT. */
const EXEMPT_TAGS: ReadonlySet<string> = new Set(
  [
    // A program's own identifiers
    'UID _UID RIN _PHOTO_RIN _ASID',
    // When and by whom the record was changed
    'CHAN _CHAN _UPD CREA _CRE _CREA _CREAT _CREATED _NEW _PGVU SUBM ANCI DESI',
    // Sort keys and display settings
    'SDATE _SDATE _SORT _PHOTO _COLOR _EXCL _SIF _SMC CROP _AREA _POSITION _TODO.TYPE',
    // Data formats
    'FORM MIME LANG _FMT BLOB',
    // Sentence and citation templates
    '_SENT _OVER _TMPLT',
  ].flatMap((tags) => tags.split(' ')),
);

const FLAG_VALUE = /^(?:y|n|yes|no)$/i;

/** Whether `node` and its substructures are bookkeeping, which only the raw record shows. */
export function isExempt(node: GedNode, parentTag: string): boolean {
  const { tag, value, children } = node;
  if (EXEMPT_TAGS.has(tag) || EXEMPT_TAGS.has(`${parentTag}.${tag}`)) return true;
  // A yes or no has no information unless its tag has a label.
  const isFlag = children.length === 0 && FLAG_VALUE.test(value.trim());
  return isFlag && getDetailLabel(tag, parentTag) === 'other';
}
