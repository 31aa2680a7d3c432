import { i18n } from '@/i18n/i18n';

import type { ChartBar } from './ChartBar';

export function createPeopleBar(label: string, count: number): ChartBar {
  return {
    label,
    value: count,
    accessibilityLabel: i18n.t('statistics:peopleBar', { label, count }),
  };
}
