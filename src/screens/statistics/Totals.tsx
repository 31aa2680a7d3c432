import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid } from '@/components/FigureGrid';
import type { ScopeTotals } from '@/domain/analysis/statistics/countTotals';
import { formatTotals } from '@/i18n/format/formatTreeTotals';
import { formatYearRange } from '@/i18n/format/formatYearRange';

export function Totals({ yearRange, ...counts }: ScopeTotals): ReactNode {
  const { t } = useTranslation('statistics');
  const totals = [
    ...formatTotals(counts),
    {
      label: t('totals.years'),
      value: yearRange ? formatYearRange(yearRange) : t('totals.noYears'),
    },
  ];
  return <FigureGrid figures={totals} columnCount={2} />;
}
