import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { FilterChip } from '@/components/FilterChip';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import { buildTimeline } from '@/domain/analysis/timeline/buildTimeline';
import { EVENT_CATEGORIES, type EventCategory } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';

import { TimelineList } from './TimelineList';

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <Screen title={t('title')}>
      <RequireFile>{({ tree }) => <FilteredTimeline tree={tree} />}</RequireFile>
    </Screen>
  );
}

function FilteredTimeline({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('timeline');
  const openTab = useOpenTab();
  const [categories, setCategories] = useState<readonly EventCategory[]>(EVENT_CATEGORIES);
  const { scope, setScope, membersIndex } = usePersonScope(tree);
  const task = useScopedTask(
    tree,
    membersIndex,
    useCallback(
      (members: ScopeMembers) => buildTimeline(tree, categories, members),
      [tree, categories],
    ),
  );

  function toggleCategory(category: EventCategory): void {
    setCategories((current) =>
      current.includes(category)
        ? current.filter((other) => other !== category)
        : [...current, category],
    );
  }

  if (task.status === 'done' && !task.result.hasDatedEvents) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => openTab('People') }}
      />
    );
  }
  const noMatchState =
    categories.length === EVENT_CATEGORIES.length ? (
      <EmptyScopeState onChange={setScope} />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{ label: t('noMatch.action'), onPress: () => setCategories(EVENT_CATEGORIES) }}
      />
    );
  return (
    <>
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
        {EVENT_CATEGORIES.map((category) => (
          <FilterChip
            key={category}
            label={t(`categories.${category}`)}
            color={category}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipRow>
      <TaskResult state={task} progressLabel={t('sorting')}>
        {(timeline) =>
          timeline.rows.length > 0 ? <TimelineList timeline={timeline} /> : noMatchState
        }
      </TaskResult>
    </>
  );
}
