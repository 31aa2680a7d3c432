import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureGrid } from '@/components/FigureGrid';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { YearRange } from '@/domain/model/yearPeriods';
import { formatNumber } from '@/i18n/format/formatText';
import { formatYearRange } from '@/i18n/format/formatYearRange';

interface TotalsProps {
  readonly tree: FamilyTree;
  readonly yearRange: YearRange | null;
}

export function Totals({ tree, yearRange }: TotalsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const totals = [
    { label: t('totals.people'), value: formatNumber(tree.people.length) },
    { label: t('totals.families'), value: formatNumber(tree.families.length) },
    { label: t('totals.events'), value: formatNumber(tree.eventCount) },
    {
      label: t('totals.years'),
      value: yearRange ? formatYearRange(yearRange) : t('totals.noYears'),
    },
  ];
  return <FigureGrid figures={totals} columnCount={2} />;
}
