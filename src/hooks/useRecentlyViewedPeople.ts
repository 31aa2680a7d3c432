import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { Person } from '@/domain/model/records';
import { useFilePreferencesStore, useOpenFileStore, useStores } from '@/stores/StoresContext';

/** Returns the people of the open file whose details were opened, the most recent first. */
export function useRecentlyViewedPeople(): readonly Person[] {
  const openFile = useOpenFileStore((state) => state.openFile);
  const xrefs = useFilePreferencesStore(
    ({ records }) => records.get(openFile?.fileHash ?? '')?.recentlyViewedXrefs,
  );
  return useMemo(
    () => (xrefs ?? []).flatMap((xref) => openFile?.tree.peopleByXref.get(xref) ?? []),
    [openFile, xrefs],
  );
}

/** Records a view of `person` whenever the calling screen gains the focus. */
export function useRecordPersonView(person: Person): void {
  const { openFile, filePreferences } = useStores();
  useFocusEffect(
    useCallback(() => {
      const file = openFile.getState().openFile;
      if (file?.tree.people[person.index] !== person) return;
      void filePreferences.getState().recordPersonView(file.fileHash, person.xref);
    }, [openFile, filePreferences, person]),
  );
}
