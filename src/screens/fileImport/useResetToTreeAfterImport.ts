import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/stores/StoresContext';

/** The reset also closes the detail screens, whose xrefs belong to the previous file. */
export function useResetToTreeAfterImport(): void {
  const navigation = useAppNavigation();
  const openFileStore = useStores().openFile;

  useEffect(
    () =>
      openFileStore.subscribe(({ openFile }, previousState) => {
        const isNewlyOpened = openFile !== null && openFile !== previousState.openFile;
        if (!isNewlyOpened || previousState.activeImport?.mode !== 'foreground') return;
        navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Tree' } }] });
      }),
    [navigation, openFileStore],
  );
}
