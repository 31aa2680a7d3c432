import { useCallback, useState } from 'react';

import {
  findRelationships,
  listFoundRelationships,
  type RelationshipResult,
} from '@/domain/analysis/relationship/findRelationships';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import type { TaskState } from '@/hooks/useAsyncTask';
import { useChunkedTask } from '@/hooks/useChunkedTask';

import type { PersonPair } from './PersonPairCard';

export interface RelationshipSearch {
  readonly state: TaskState<RelationshipResult>;
  /** The blood relationships, then the link by marriage or adoption; empty for one person twice. */
  readonly relationships: readonly Relationship[];
  /** The relationship whose path is drawn; null while there is none. */
  readonly selectedRelationship: Relationship | null;
  readonly selectRelationship: (relationship: Relationship) => void;
}

export function useRelationshipSearch({ first, second }: PersonPair): RelationshipSearch {
  const state = useChunkedTask(
    useCallback(() => findRelationships(first, second), [first, second]),
  );
  const [selection, selectRelationship] = useState<Relationship | null>(null);
  const relationships =
    state.status === 'done' && first !== second ? listFoundRelationships(state.result) : [];
  const selectedRelationship =
    relationships.find((relationship) => relationship === selection) ?? relationships[0] ?? null;
  return { state, relationships, selectedRelationship, selectRelationship };
}
