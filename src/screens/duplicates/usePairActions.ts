import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import { getPairRecordId } from '@/storage/recordIds';
import type { OpenFile } from '@/stores/OpenFile';
import { useDismissedDuplicatesStore } from '@/stores/StoresContext';

import type { PersonPair } from './formatPair';

/** Resolves to whether the change was saved. The store reports a failure to the user. */
type Change = () => Promise<boolean>;

interface PairActions {
  readonly dismissPair: () => void;
  readonly restorePair: () => void;
}

/** Returns "Not a duplicate" and its reverse for `pair`. Each offers the other as its Undo. */
export function usePairActions(openFile: OpenFile, { first, second }: PersonPair): PairActions {
  const { t } = useTranslation(['duplicates', 'common']);
  const showSnackbar = useSnackbar();
  const dismissPair = useDismissedDuplicatesStore((state) => state.dismissPair);
  const removeRecords = useDismissedDuplicatesStore((state) => state.removeRecords);

  const addDismissal: Change = () => dismissPair(openFile, first, second);
  const removeDismissal: Change = () =>
    removeRecords([getPairRecordId(openFile.fileHash, first.xref, second.xref)]);

  async function applyWithUndo(
    applyChange: Change,
    undoChange: Change,
    message: string,
  ): Promise<void> {
    if (!(await applyChange())) return;
    showSnackbar({
      message,
      action: { label: t('common:actions.undo'), onPress: () => void undoChange() },
    });
  }

  return {
    dismissPair: () => void applyWithUndo(addDismissal, removeDismissal, t('dismissedMessage')),
    restorePair: () =>
      void applyWithUndo(removeDismissal, addDismissal, t('dismissed.restoredMessage')),
  };
}
