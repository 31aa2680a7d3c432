import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import type { Century } from '@/domain/analysis/statistics/measureLives';
import { DETAIL_SEPARATOR } from '@/i18n/format/formatText';
import { formatDecadeOrCentury } from '@/i18n/format/formatYearRange';

import { BarChart } from './BarChart';
import { ChartSection } from './ChartSection';
import { DistributionChart } from './DistributionChart';
import { selectPeakCenturies } from './selectPeakCenturies';

/** Births and lifespans, over the same centuries. */
export function CenturySections({
  centuries,
}: {
  readonly centuries: readonly Century[];
}): ReactNode {
  const { t } = useTranslation('statistics');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCenturies = isExpanded ? centuries : selectPeakCenturies(centuries);
  const hiddenCount = centuries.length - visibleCenturies.length;
  const birthBars = visibleCenturies.map((century) => {
    const label = formatDecadeOrCentury(century);
    const count = century.birthCount;
    return { label, value: count, accessibilityLabel: t('centuries.bar', { label, count }) };
  });
  const lifespanBars = visibleCenturies
    .filter(({ lifeCount }) => lifeCount > 0)
    .map((century) => {
      const label = formatDecadeOrCentury(century);
      const count = century.lifeCount;
      const value = Math.round(century.totalAgeYears / count);
      const detail = DETAIL_SEPARATOR + t('lifespans.sampleSize', { count });
      return {
        label,
        detail,
        value,
        accessibilityLabel: t('lifespans.bar', { label, age: value, count }),
      };
    });
  return (
    <>
      <ChartSection
        title={t('centuries.title')}
        isEmpty={centuries.length === 0}
        emptyMessage={t('centuries.empty')}
      >
        <DistributionChart bars={birthBars} />
        {hiddenCount > 0 && (
          <AppButton
            mode="text"
            label={t('centuries.showMore', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChartSection>
      <ChartSection
        title={t('lifespans.title')}
        caption={t('lifespans.caption')}
        isEmpty={lifespanBars.length === 0}
      >
        <BarChart bars={lifespanBars} labelWidth="42%" />
      </ChartSection>
    </>
  );
}
