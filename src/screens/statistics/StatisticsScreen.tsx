import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { Deferred } from '@/components/Deferred';
import { RequireFile } from '@/components/file/RequireFile';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TaskResult } from '@/components/TaskResult';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import { loadStatistics } from '@/domain/analysis/statistics/statisticsIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';

import { CenturySections } from './CenturySections';
import { FamilySections } from './FamilySections';
import { RankingSections } from './RankingSections';
import { RecordsSection } from './RecordsSection';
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
        {(result) =>
          result.personCount === 0 && scope.kind !== 'everyone' ? (
            <EmptyScopeState onChange={setScope} />
          ) : (
            <ScreenScrollView>
              <Totals {...result} />
              <RecordsSection
                longestLife={result.longestLife}
                largestFamily={result.familySizes.largestFamily}
              />
              <CenturySections centuries={result.centuries} />
              <Deferred>
                <FamilySections {...result} />
                <RankingSections statistics={result} scope={scope} />
              </Deferred>
            </ScreenScrollView>
          )
        }
      </TaskResult>
    </>
  );
}
