import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListHeading } from '@/components/ListHeading';
import { PagedList } from '@/components/PagedList';
import { TaskResult } from '@/components/TaskResult';
import { buildToFindList } from '@/domain/analysis/toFind/buildToFindList';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useSearchTask } from '@/hooks/useSearchTask';

import { ToFindCard } from './ToFindCard';
import { useToFindRequest, type ToFindGroup } from './useToFindRequest';

interface ToFindViewProps {
  readonly tree: FamilyTree;
  readonly group: ToFindGroup;
}

/** A card for each person of `group` about whom something is missing. */
export function ToFindView({ tree, group }: ToFindViewProps): ReactNode {
  const { t } = useTranslation('toFind');
  const request = useToFindRequest(tree, group);
  const task = useSearchTask(useCallback(() => buildToFindList(request), [request]));
  const order = t(group.members.root ? 'closestFirst' : 'byName');
  return (
    <TaskResult state={task} progressLabel={t('preparing')}>
      {({ entries, itemCount }) =>
        entries.length > 0 ? (
          <PagedList
            data={entries}
            // An edited note gives new entries, and must not move the list.
            resetKey={group}
            header={<ListHeading title={order} detail={t('itemCount', { count: itemCount })} />}
            renderItem={({ item }) => <ToFindCard entry={item} />}
          />
        ) : (
          <EmptyState
            icon="checkmark-done-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )
      }
    </TaskResult>
  );
}
