import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid } from '@/components/FigureGrid';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { YearRange } from '@/domain/model/yearPeriods';
import { formatTreeTotals } from '@/i18n/format/formatTreeTotals';
import { formatYearRange } from '@/i18n/format/formatYearRange';

interface TotalsProps {
  readonly tree: FamilyTree;
  readonly yearRange: YearRange | null;
}

export function Totals({ tree, yearRange }: TotalsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const totals = [
    ...formatTreeTotals(tree),
    {
      label: t('totals.years'),
      value: yearRange ? formatYearRange(yearRange) : t('totals.noYears'),
    },
  ];
  return <FigureGrid figures={totals} columnCount={2} />;
}
