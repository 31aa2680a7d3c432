import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/hooks/useSnackbar';
import type { OpenFile } from '@/stores/OpenFile';
import { useAnnotationsStore } from '@/stores/StoresContext';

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
  const dismissPair = useAnnotationsStore((state) => state.dismissPair);
  const undismissPair = useAnnotationsStore((state) => state.undismissPair);

  const addDismissal: Change = () => dismissPair(openFile, first, second);
  const removeDismissal: Change = () => undismissPair(openFile, first, second);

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
