import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PeopleList } from '@/components/people/PeopleList';
import { TaskResult } from '@/components/TaskResult';
import { collectEventPeople } from '@/domain/analysis/places/placeEvents';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedEvent } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useSearchTask } from '@/hooks/useSearchTask';

interface PlacePeopleListProps {
  readonly tree: FamilyTree;
  readonly events: readonly GedEvent[];
}

export function PlacePeopleList({ tree, events }: PlacePeopleListProps): ReactNode {
  const { t } = useTranslation(['places', 'people']);
  const openPerson = useOpenPerson();
  const state = useSearchTask(useCallback(() => collectEventPeople(tree, events), [tree, events]));
  return (
    <TaskResult state={state} progressLabel={t('people:preparing')}>
      {(people) =>
        people.length > 0 ? (
          <PeopleList people={people} onSelect={openPerson} showsCount />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('noPeople.title')}
            message={t('noPeople.message')}
          />
        )
      }
    </TaskResult>
  );
}
