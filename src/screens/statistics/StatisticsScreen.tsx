import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChipRow } from '@/components/ChipRow';
import { RequireFile } from '@/components/file/RequireFile';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { TaskResult } from '@/components/TaskResult';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import { loadStatistics } from '@/domain/analysis/statistics/statisticsIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';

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
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const statistics = useScopedTask(
    tree,
    membersIndex,
    useCallback((members: ScopeMembers) => loadStatistics(tree, members), [tree]),
  );
  return (
    <>
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
      </ChipRow>
      <TaskResult state={statistics} progressLabel={t('counting')}>
        {({ centuries, topSurnames, topPlaces, ...totals }) =>
          totals.personCount === 0 && scope.kind !== 'everyone' ? (
            <EmptyScopeState onChange={setScope} />
          ) : (
            <ScreenScrollView>
              <Totals {...totals} />
              <ChartSection name="centuries" isEmpty={centuries.length === 0}>
                <CenturyChart key={centuries.length} centuries={centuries} />
              </ChartSection>
              <ChartSection name="surnames" isEmpty={topSurnames.length === 0}>
                <SurnameChart surnames={topSurnames} scope={scope} />
              </ChartSection>
              <ChartSection name="places" isEmpty={topPlaces.length === 0}>
                <PlaceChart places={topPlaces} scope={scope} />
              </ChartSection>
            </ScreenScrollView>
          )
        }
      </TaskResult>
    </>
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
