import { useMemo } from 'react';

import type { OpenFile } from '@/stores/OpenFile';
import { useFileAnnotations } from '@/stores/StoresContext';

import type { PersonPair } from './formatPair';

/** Returns the file's pairs marked "Not a duplicate", the most recent first. */
export function useDismissedPairs({ tree }: OpenFile): PersonPair[] {
  const pairsByKey = useFileAnnotations(({ dismissedPairsByKey }) => dismissedPairsByKey);
  return useMemo(() => {
    const pairs = [...pairsByKey.values()].flatMap(([pair]) => {
      const first = pair && tree.peopleByXref.get(pair.ownerXref);
      const second = pair && tree.peopleByXref.get(pair.otherXref);
      return first && second ? [{ first, second }] : [];
    });
    return pairs.reverse();
  }, [pairsByKey, tree]);
}
