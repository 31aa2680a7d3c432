import { createContext, use, useMemo } from 'react';

import type { HomeRelationships } from '@/domain/analysis/relationship/homeRelationshipIndex';
import type { Relationship } from '@/domain/analysis/relationship/Relationship';
import type { Person } from '@/domain/model/records';

/** Null without a home person, and until the index is built. */
export const HomeRelationshipsContext = createContext<HomeRelationships | null>(null);

/** Returns what `person` is to the home person, from the index. It is quick enough for each row. */
export function useRelationshipToHome(person: Person): Relationship | null {
  const relationships = use(HomeRelationshipsContext);
  return useMemo(() => relationships?.getRelationship(person) ?? null, [relationships, person]);
}
