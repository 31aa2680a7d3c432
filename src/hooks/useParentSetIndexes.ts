import type { ParentSetIndexes } from '@/domain/analysis/lineage/getFollowedParents';
import { useFocusStore } from '@/stores/StoresContext';

/** Returns the sets of parents that the user chose in the family chart. */
export function useParentSetIndexes(): ParentSetIndexes {
  return useFocusStore((state) => state.parentSetIndexes);
}
