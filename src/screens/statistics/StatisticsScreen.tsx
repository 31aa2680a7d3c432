import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { RequireFile } from '@/components/file/RequireFile';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { TaskResult } from '@/components/TaskResult';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import {
  loadOverview,
  loadRankings,
  type Overview,
} from '@/domain/analysis/statistics/statisticsIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';
import { useTodayKey } from '@/hooks/useTodayKey';

import { CenturySections } from './CenturySections';
import { DemographicSections } from './DemographicSections';
import { RankingSections } from './RankingSections';
import { RecordsSection } from './RecordsSection';
import { Totals } from './Totals';

export function StatisticsScreen(): ReactNode {
  const { t } = useTranslation('statistics');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <StatisticsContent tree={tree} />}</RequireFile>
    </Screen>
  );
}

interface ScopedOverview {
  readonly members: ScopeMembers;
  readonly overview: Overview;
}

function StatisticsContent({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('statistics');
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const todayKey = useTodayKey();
  const createTask = useCallback(
    function* (members: ScopeMembers): ChunkedTask<ScopedOverview> {
      return { members, overview: yield* loadOverview(tree, members, todayKey) };
    },
    [tree, todayKey],
  );
  const task = useScopedTask(tree, membersIndex, createTask);

  return (
    <>
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
      </ChipRow>
      <TaskResult state={task} progressLabel={t('counting')}>
        {(result) =>
          result.overview.personCount === 0 && scope.kind !== 'everyone' ? (
            <EmptyScopeState onChange={setScope} />
          ) : (
            <Sections tree={tree} scope={scope} {...result} />
          )
        }
      </TaskResult>
    </>
  );
}

interface SectionsProps extends ScopedOverview {
  readonly tree: FamilyTree;
  readonly scope: PersonScope;
}

/** Each group of sections starts its task when the one above it is shown, so that none moves. */
function Sections({ tree, scope, members, overview }: SectionsProps): ReactNode {
  const { t } = useTranslation('statistics');
  const task = useChunkedTask(useCallback(() => loadRankings(tree, members), [tree, members]));
  const { longestLife, centuries, familySizes } = overview;

  return (
    <ScreenScrollView>
      <Totals {...overview} />
      <RecordsSection longestLife={longestLife} largestFamily={familySizes.largestFamily} />
      <CenturySections centuries={centuries} />
      <TaskResult state={task} progressLabel={t('counting')}>
        {(rankings) => (
          <>
            <RankingSections rankings={rankings} scope={scope} />
            <DemographicSections tree={tree} members={members} familySizes={familySizes} />
          </>
        )}
      </TaskResult>
    </ScreenScrollView>
  );
}
