import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { NoFileState } from '@/components/file/RequireFile';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { EVERYONE, type PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import { listScopePeople } from '@/domain/analysis/toFind/listScopePeople';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { useHomePerson } from '@/hooks/useHomePerson';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';
import { useFocusStore, useOpenFileStore } from '@/stores/StoresContext';

import { ShareToFindButton } from './ShareToFindButton';
import { ToFindView } from './ToFindView';
import type { ToFindGroup } from './useToFindRequest';

export function ToFindScreen(): ReactNode {
  const { t } = useTranslation('toFind');
  const file = useOpenFileStore((state) => state.openFile);
  if (file) return <ScopedToFind key={file.openId} tree={file.tree} />;
  return (
    <Screen title={t('title')}>
      <NoFileState />
    </Screen>
  );
}

function ScopedToFind({ tree }: { readonly tree: FamilyTree }): ReactNode {
  const { t } = useTranslation('toFind');
  const { scope, setScope, membersIndex } = usePersonScope(tree, useInitialScope());
  const createTask = useCallback(
    function* (members: ScopeMembers): ChunkedTask<ToFindGroup> {
      return { members, people: yield* listScopePeople(tree, scope.kind, members) };
    },
    [tree, scope.kind],
  );
  const task = useScopedTask(tree, membersIndex, createTask);
  const group = task.status === 'done' && task.result.people.length > 0 ? task.result : null;
  return (
    <Screen
      title={t('title')}
      actions={group && <ShareToFindButton tree={tree} group={group} scope={scope} />}
    >
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
      </ChipRow>
      <TaskResult state={task} progressLabel={t('preparing')}>
        {() =>
          group ? <ToFindView tree={tree} group={group} /> : <EmptyScopeState onChange={setScope} />
        }
      </TaskResult>
    </Screen>
  );
}

/** Returns the ancestors of the home person, or else of the focus person. */
function useInitialScope(): PersonScope {
  const homePerson = useHomePerson();
  const focusPerson = useFocusStore((state) => state.focusPerson);
  if (homePerson) return { kind: 'myAncestors' };
  return focusPerson ? { kind: 'ancestors', xref: focusPerson.xref } : EVERYONE;
}
