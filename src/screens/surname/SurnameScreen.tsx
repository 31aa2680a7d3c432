import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { RequireFile } from '@/components/file/RequireFile';
import { PeopleList } from '@/components/people/PeopleList';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { findSurnameGroup } from '@/domain/analysis/surnames/surnameIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import type { RootScreenProps } from '@/navigation/routes';

export function SurnameScreen({ route }: RootScreenProps<'Surname'>): ReactNode {
  const { t } = useTranslation();
  const { surname } = route.params;
  return (
    <Screen title={surname || t('noSurname')}>
      <RequireFile>{({ tree }) => <SurnamePeople tree={tree} surname={surname} />}</RequireFile>
    </Screen>
  );
}

interface SurnamePeopleProps {
  readonly tree: FamilyTree;
  readonly surname: string;
}

function SurnamePeople({ tree, surname }: SurnamePeopleProps): ReactNode {
  const { t } = useTranslation('people');
  const openPerson = useOpenPerson();
  const state = useChunkedTask(useCallback(() => findSurnameGroup(tree, surname), [tree, surname]));
  return (
    <TaskResult state={state} progressLabel={t('preparing')}>
      {(group) =>
        group ? (
          <PeopleList people={group.people} onSelect={openPerson} showsCount />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('surnameNotFound.title')}
            message={t('surnameNotFound.message')}
          />
        )
      }
    </TaskResult>
  );
}
