import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import type { Chart } from '@/domain/layout/Chart';

export function getChildId(parentId: number): number {
  return Math.floor(parentId / 2);
}

/** Returns the Ahnentafel numbers of the parents whom a page may mark as not by birth. */
export function listNonBirthParentIds({ nodes }: Chart, privacy: PrintPrivacy): number[] {
  const openChildIds = new Set(
    nodes.filter(({ person }) => privacy.getPerson(person).showsLinkTypes).map(({ id }) => id),
  );
  return nodes
    .filter(({ relation }) => relation !== null && relation.pedigree !== 'birth')
    .map(({ id }) => id)
    .filter((id) => openChildIds.has(getChildId(id)));
}
