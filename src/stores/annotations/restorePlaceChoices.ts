import type { StoredPlaceChoice } from '@/storage/schemas';

import type { DeletedAnnotationPolicy } from './restorePeople';

type ChoiceRecords = ReadonlyMap<string, StoredPlaceChoice>;

/** Leaves out the tombstones of undone choices. */
export function listPlaceChoices(records: ChoiceRecords): StoredPlaceChoice[] {
  return [...records.values()].filter(({ choice }) => choice.kind !== 'automatic');
}

/** Returns those of `backupChoices` that replace or add to `records`. The newer choice wins. */
export function selectRestoredChoices(
  records: ChoiceRecords,
  backupChoices: readonly StoredPlaceChoice[],
  policy: DeletedAnnotationPolicy,
): StoredPlaceChoice[] {
  return backupChoices.filter(({ id, updatedAt }) => {
    const stored = records.get(id);
    if (!stored || stored.updatedAt < updatedAt) return true;
    return policy === 'restoreDeleted' && stored.choice.kind === 'automatic';
  });
}
