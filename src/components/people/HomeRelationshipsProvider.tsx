import { useCallback, type PropsWithChildren, type ReactNode } from 'react';

import {
  getHomeRelationshipIndex,
  type HomeRelationships,
} from '@/domain/analysis/relationship/homeRelationshipIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useHomePerson } from '@/hooks/useHomePerson';
import { HomeRelationshipsContext } from '@/hooks/useRelationshipToHome';
import { useOpenFileStore } from '@/stores/StoresContext';

/** Builds the home person's relationship index in the background, once for all rows. */
export function HomeRelationshipsProvider({ children }: PropsWithChildren): ReactNode {
  const tree = useOpenFileStore((state) => state.openFile?.tree ?? null);
  const homePerson = useHomePerson();
  const task = useChunkedTask(useCallback(() => loadIndex(tree, homePerson), [tree, homePerson]));
  return (
    <HomeRelationshipsContext value={task.status === 'done' ? task.result : null}>
      {children}
    </HomeRelationshipsContext>
  );
}

function* loadIndex(
  tree: FamilyTree | null,
  homePerson: Person | null,
): ChunkedTask<HomeRelationships | null> {
  return tree && homePerson && (yield* getHomeRelationshipIndex(homePerson.index).load(tree));
}
