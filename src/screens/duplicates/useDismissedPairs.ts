import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { selectFileRecords } from '@/stores/annotations/selectFileRecords';
import type { OpenFile } from '@/stores/OpenFile';
import { useDismissedDuplicatesStore } from '@/stores/StoresContext';

import type { PersonPair } from './formatPair';

/** Returns the file's pairs marked "Not a duplicate", the most recent first. */
export function useDismissedPairs({ tree, fileHash }: OpenFile): PersonPair[] {
  const records = useDismissedDuplicatesStore(
    useShallow((state) => selectFileRecords(state, fileHash)),
  );
  return useMemo(() => {
    const pairs = records.flatMap(({ xrefA, xrefB }) => {
      const first = tree.peopleByXref.get(xrefA);
      const second = tree.peopleByXref.get(xrefB);
      return first && second ? [{ first, second }] : [];
    });
    return pairs.reverse();
  }, [records, tree]);
}
