import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RequireFile } from '@/components/file/RequireFile';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import { statisticsIndex } from '@/domain/analysis/statistics/statisticsIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useTreeIndex } from '@/hooks/useTreeIndex';

import { CenturyChart, PlaceChart, SurnameChart } from './StatisticsCharts';
import { Totals } from './Totals';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation('statistics');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <Dashboard tree={tree} />}</RequireFile>
    </Screen>
  );
}

function Dashboard({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('statistics');
  const statistics = useTreeIndex(statisticsIndex, tree);
  return (
    <TaskResult state={statistics} progressLabel={t('counting')}>
      {({ yearRange, centuries, topSurnames, topPlaces }) => (
        <ScreenScrollView>
          <Totals tree={tree} yearRange={yearRange} />
          <ChartSection name="centuries" isEmpty={centuries.length === 0}>
            <CenturyChart centuries={centuries} />
          </ChartSection>
          <ChartSection name="surnames" isEmpty={topSurnames.length === 0}>
            <SurnameChart surnames={topSurnames} />
          </ChartSection>
          <ChartSection name="places" isEmpty={topPlaces.length === 0}>
            <PlaceChart places={topPlaces} />
          </ChartSection>
        </ScreenScrollView>
      )}
    </TaskResult>
  );
}

interface ChartSectionProps {
  readonly name: 'centuries' | 'surnames' | 'places';
  readonly isEmpty: boolean;
  readonly children: ReactNode;
}

function ChartSection({ name, isEmpty, children }: ChartSectionProps): ReactNode {
  const { t } = useTranslation('statistics');
  return (
    <Section title={t(`${name}.title`)}>
      {isEmpty ? (
        <Card>
          <AppText>{t(`${name}.empty`)}</AppText>
        </Card>
      ) : (
        children
      )}
    </Section>
  );
}
