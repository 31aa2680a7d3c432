import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { RankedItem } from '@/domain/analysis/statistics/rankItems';
import type { Statistics } from '@/domain/analysis/statistics/statisticsIndex';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { capitalizeText } from '@/i18n/format/formatText';

import { BarChart } from './BarChart';
import type { ChartBar } from './ChartBar';
import { ChartSection } from './ChartSection';

interface RankingSectionsProps {
  readonly statistics: Statistics;
  readonly scope: PersonScope;
}

export function RankingSections({ statistics, scope }: RankingSectionsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const { topSurnames, topGivenNames, topOccupations, topPlaces } = statistics;

  function createPeopleBar({ item: label, count }: RankedItem<string>): ChartBar {
    return { label, value: count, accessibilityLabel: t('peopleBar', { label, count }) };
  }

  const surnameBars = topSurnames.map(({ item: { name }, count }) => ({
    ...createPeopleBar({ item: name, count }),
    onPress: () => navigation.push('Surname', { surname: name, scope }),
  }));
  const occupationBars = topOccupations.map(({ item, count }) =>
    createPeopleBar({ item: capitalizeText(item), count }),
  );
  const placeBars = topPlaces.map(({ item: { name, fullName }, count }) => ({
    label: name,
    detail: fullName.slice(name.length),
    value: count,
    accessibilityLabel: t('places.bar', { label: fullName, count }),
    onPress: () => navigation.push('Place', { name: fullName, scope, initialView: 'events' }),
  }));
  return (
    <>
      <ChartSection
        title={t('surnames.title')}
        isEmpty={surnameBars.length === 0}
        emptyMessage={t('surnames.empty')}
      >
        <BarChart bars={surnameBars} color="gold" labelWidth="34%" />
      </ChartSection>
      <ChartSection title={t('givenNames.title')} isEmpty={topGivenNames.length === 0}>
        <BarChart bars={topGivenNames.map(createPeopleBar)} color="gold" labelWidth="34%" />
      </ChartSection>
      <ChartSection title={t('occupations.title')} isEmpty={occupationBars.length === 0}>
        <BarChart bars={occupationBars} color="category2" labelWidth="55%" />
      </ChartSection>
      <ChartSection
        title={t('places.title')}
        caption={t('places.caption')}
        isEmpty={placeBars.length === 0}
        emptyMessage={t('places.empty')}
      >
        <BarChart bars={placeBars} color="category5" labelWidth="100%" />
      </ChartSection>
    </>
  );
}
