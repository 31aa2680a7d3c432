import type { RowChild, RowNode } from './Row';
import type { ChildLink } from '../../model/records';

/** A child is drawn as a birth child only if every recorded parent is a birth parent. */
export function createRowChild(node: RowNode, link: ChildLink): RowChild {
  const { family, husbandPedigree, wifePedigree } = link;
  const isBirthChild =
    (!family.husband || husbandPedigree === 'birth') && (!family.wife || wifePedigree === 'birth');
  return { node, isBirthChild };
}
