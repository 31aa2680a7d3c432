import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { Rankings } from '@/domain/analysis/statistics/statisticsIndex';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { BarChart } from './BarChart';
import { ChartSection } from './ChartSection';
import { createPeopleBar } from './createPeopleBar';

interface RankingSectionsProps {
  readonly rankings: Rankings;
  readonly scope: PersonScope;
}

export function RankingSections({ rankings, scope }: RankingSectionsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const navigation = useAppNavigation();
  const { topSurnames, topPlaces } = rankings;

  const surnameBars = topSurnames.map(({ item: { name }, count }) => ({
    ...createPeopleBar(name, count),
    onPress: () => navigation.push('Surname', { surname: name, scope }),
  }));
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
        <BarChart bars={surnameBars} labelWidth="34%" />
      </ChartSection>
      <ChartSection
        title={t('places.title')}
        caption={t('places.caption')}
        isEmpty={placeBars.length === 0}
        emptyMessage={t('places.empty')}
      >
        <BarChart bars={placeBars} labelWidth="100%" />
      </ChartSection>
    </>
  );
}
