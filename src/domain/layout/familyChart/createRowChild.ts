import type { RowChild, RowNode } from './Row';
import { getFamilyParents, getSetPedigree } from '../../model/parents';
import type { ChildLink } from '../../model/records';

/** A child is drawn as a birth child only if every recorded parent is a birth parent. */
export function createRowChild(node: RowNode, link: ChildLink): RowChild {
  return { node, pedigree: getSetPedigree(getFamilyParents(link)) };
}
