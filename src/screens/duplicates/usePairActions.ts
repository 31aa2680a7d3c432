import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { OpenFile } from '@/stores/OpenFile';
import { useStores } from '@/stores/StoresContext';

import { formatPairNames, type PersonPair } from './formatPair';

interface PairActions {
  readonly dismissPair: (pair: PersonPair) => void;
  readonly restorePair: (pair: PersonPair) => void;
}

/** Returns "Not a duplicate" and its reverse, for a whole list. Each offers the other as its Undo. */
export function usePairActions(openFile: OpenFile): PairActions {
  const { t } = useTranslation(['duplicates', 'common']);
  const showSnackbar = useSnackbar();
  const acceptTap = useDoubleTapGuard();
  const { annotations } = useStores();

  return useMemo(() => {
    /** Resolves to whether the change was saved. The store reports a failure to the user. */
    function saveDismissal({ first, second }: PersonPair, isDismissed: boolean): Promise<boolean> {
      const { dismissPair, undismissPair } = annotations.getState();
      return (isDismissed ? dismissPair : undismissPair)(openFile, first, second);
    }

    async function saveWithUndo(pair: PersonPair, isDismissed: boolean): Promise<void> {
      if (!acceptTap() || !(await saveDismissal(pair, isDismissed))) return;
      showSnackbar({
        message: t(isDismissed ? 'dismissedMessage' : 'dismissed.restoredMessage', {
          names: formatPairNames(pair),
        }),
        action: {
          label: t('common:actions.undo'),
          onPress: () => void saveDismissal(pair, !isDismissed),
        },
      });
    }

    return {
      dismissPair: (pair) => void saveWithUndo(pair, true),
      restorePair: (pair) => void saveWithUndo(pair, false),
    };
  }, [acceptTap, annotations, openFile, showSnackbar, t]);
}
