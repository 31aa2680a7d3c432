import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { FilterChip } from '@/components/FilterChip';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { EVERYONE } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';
import { useTodayKey } from '@/hooks/useTodayKey';

import { buildMonthRows } from './buildMonthRows';
import { MonthList } from './MonthList';

export function ComingUpScreen(): ReactNode {
  const { t } = useTranslation('today');
  return (
    <Screen title={t('comingUp.title')}>
      <RequireFile>{({ tree }) => <FilteredAnniversaries tree={tree} />}</RequireFile>
    </Screen>
  );
}

function FilteredAnniversaries({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation(['today', 'people']);
  const todayKey = useTodayKey();
  const [isCelebratedOnly, setIsCelebratedOnly] = useState(false);
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const task = useScopedTask(
    tree,
    membersIndex,
    useCallback(
      (members: ScopeMembers) => buildMonthRows(tree, members, todayKey, isCelebratedOnly),
      [tree, todayKey, isCelebratedOnly],
    ),
  );

  function clearFilters(): void {
    setScope(EVERYONE);
    setIsCelebratedOnly(false);
  }

  const emptyState =
    isCelebratedOnly || scope.kind !== 'everyone' ? (
      <EmptyState
        icon="funnel-outline"
        title={t('empty.title')}
        message={t('comingUp.noMatch')}
        action={{ label: t('people:scope.empty.action'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState icon="calendar-outline" title={t('empty.title')} message={t('empty.message')} />
    );
  return (
    <>
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
        <FilterChip
          label={t('comingUp.living')}
          icon="gift-outline"
          isSelected={isCelebratedOnly}
          onPress={() => setIsCelebratedOnly(!isCelebratedOnly)}
        />
      </ChipRow>
      <TaskResult state={task} progressLabel={t('searching')}>
        {(result) =>
          result.rows.length > 0 ? <MonthList {...result} todayKey={todayKey} /> : emptyState
        }
      </TaskResult>
    </>
  );
}
