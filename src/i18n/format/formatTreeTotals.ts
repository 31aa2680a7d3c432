import type { ScopeTotals } from '@/domain/analysis/statistics/countTotals';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import { i18n } from '../i18n';
import { formatNumber } from './formatText';

interface Total {
  readonly label: string;
  readonly value: string;
}

export function formatTreeTotals({ people, families, eventCount }: FamilyTree): Total[] {
  return formatTotals({ personCount: people.length, familyCount: families.length, eventCount });
}

/** Returns the numbers of people, families and events, each with a label in its plural form. */
export function formatTotals({
  personCount,
  familyCount,
  eventCount,
}: Omit<ScopeTotals, 'yearRange'>): Total[] {
  const totals = [
    { name: 'people', count: personCount },
    { name: 'families', count: familyCount },
    { name: 'events', count: eventCount },
  ] as const;
  return totals.map(({ name, count }) => ({
    label: i18n.t(`totals.${name}`, { count }),
    value: formatNumber(count),
  }));
}
