import type { FamilyTree } from '@/domain/model/FamilyTree';

import { i18n } from '../i18n';
import { formatNumber } from './formatText';

/** Returns the numbers of people, families and events, each with a label in its plural form. */
export function formatTreeTotals(tree: FamilyTree): { label: string; value: string }[] {
  const totals = [
    { name: 'people', count: tree.people.length },
    { name: 'families', count: tree.families.length },
    { name: 'events', count: tree.eventCount },
  ] as const;
  return totals.map(({ name, count }) => ({
    label: i18n.t(`totals.${name}`, { count }),
    value: formatNumber(count),
  }));
}
