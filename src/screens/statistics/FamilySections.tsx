import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  Bin,
  FamilySizes,
  MarriageAges,
  Sum,
} from '@/domain/analysis/statistics/measureFamilies';
import { joinDetails } from '@/i18n/format/formatText';

import type { ChartBar } from './ChartBar';
import { ChartSection } from './ChartSection';
import { DistributionChart } from './DistributionChart';

interface FamilySectionsProps {
  readonly marriageAges: MarriageAges;
  readonly familySizes: FamilySizes;
}

export function FamilySections({ marriageAges, familySizes }: FamilySectionsProps): ReactNode {
  const { t } = useTranslation('statistics');

  function createBars(name: 'marriageAges' | 'familySizes', bins: readonly Bin[]): ChartBar[] {
    return bins.map(({ min, max, count }) => {
      const rangeKey = max === Infinity ? 'bins.from' : 'bins.range';
      const label = t(min === max ? 'bins.single' : rangeKey, { min, max });
      return { label, value: count, accessibilityLabel: t(`${name}.bar`, { label, count }) };
    });
  }

  const averageAges = (['M', 'F'] as const).map((sex) => {
    const sum = marriageAges.sumsBySex[sex];
    return sum.count > 0
      ? t(`marriageAges.average.${sex}`, { average: computeAverage(sum) })
      : null;
  });
  return (
    <>
      <ChartSection
        title={t('marriageAges.title')}
        caption={joinDetails(averageAges)}
        isEmpty={marriageAges.bins.every(({ count }) => count === 0)}
      >
        <DistributionChart bars={createBars('marriageAges', marriageAges.bins)} />
      </ChartSection>
      <ChartSection
        title={t('familySizes.title')}
        caption={t('familySizes.caption', { average: computeAverage(familySizes.sum) })}
        isEmpty={familySizes.sum.count === 0}
      >
        <DistributionChart bars={createBars('familySizes', familySizes.bins)} />
      </ChartSection>
    </>
  );
}

/** Rounds to one decimal place. */
function computeAverage({ total, count }: Sum): number {
  return Math.round((10 * total) / count) / 10;
}
