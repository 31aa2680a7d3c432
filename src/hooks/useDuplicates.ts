import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DuplicatePair, DuplicateResult } from '@/domain/analysis/duplicates/DuplicatePair';
import { excludeDismissedPairs } from '@/domain/analysis/duplicates/findDuplicates';
import { getCachedDuplicates, loadDuplicates } from '@/domain/analysis/duplicates/loadDuplicates';
import { getPairKey } from '@/storage/recordIds';
import { countFileAnnotations } from '@/stores/annotations/countAnnotations';
import type { OpenFile } from '@/stores/OpenFile';
import { useFileAnnotations, useOpenFileStore, useStores } from '@/stores/StoresContext';

import type { TaskState } from './useAsyncTask';
import { useChunkedTask } from './useChunkedTask';

/** Each partial result may reorder the list that the user is reading. */
const PARTIAL_RESULT_INTERVAL_MS = 1500;
/** A scan that ends sooner shows its final order at once. */
const FIRST_PARTIAL_RESULT_DELAY_MS = 500;

interface DuplicateScan {
  readonly state: TaskState<DuplicateResult>;
  /** What the scan has found so far, without dismissed pairs; null before the first results. */
  readonly result: DuplicateResult | null;
}

/** Scans `openFile` while the calling component is mounted, or returns its finished scan. */
export function useDuplicateScan({ tree, fileHash }: OpenFile): DuplicateScan {
  const { annotations } = useStores();
  const [partialResult, setPartialResult] = useState<DuplicateResult | null>(null);

  const createTask = useCallback(() => {
    const dismissedCount = countFileAnnotations(annotations.getState().records, fileHash).pairCount;
    let nextUpdateTime = performance.now() + FIRST_PARTIAL_RESULT_DELAY_MS;
    return loadDuplicates(tree, dismissedCount, (getResult) => {
      if (performance.now() < nextUpdateTime) return;
      nextUpdateTime = performance.now() + PARTIAL_RESULT_INTERVAL_MS;
      setPartialResult(getResult());
    });
  }, [annotations, fileHash, tree]);

  const state = useChunkedTask(createTask);
  const result = useUndismissedPairs(state.status === 'done' ? state.result : partialResult);
  return { state, result };
}

/**
 * Returns the number of possible duplicates from the open file's last finished scan, or null
 * without one. It starts no scan, and the end of a scan causes no render.
 */
export function useDuplicateCount(): number | null {
  const openFile = useOpenFileStore((state) => state.openFile);
  const result = useUndismissedPairs(openFile && getCachedDuplicates(openFile.tree));
  return result && result.totalCount - result.unlikelyCount;
}

function useUndismissedPairs(result: DuplicateResult | null): DuplicateResult | null {
  const dismissedKeys = useFileAnnotations(
    useShallow(({ dismissedPairsByKey }) => new Set(dismissedPairsByKey.keys())),
  );
  return useMemo(() => {
    const isDismissed = ({ first, second }: DuplicatePair): boolean =>
      dismissedKeys.has(getPairKey(first.xref, second.xref));
    return result && excludeDismissedPairs(result, isDismissed);
  }, [dismissedKeys, result]);
}
