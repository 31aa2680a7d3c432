import type { StoreApi } from 'zustand/vanilla';

import { throttleProgress } from '@/domain/task/throttleProgress';

import type { ImportListener } from './importMedia';
import type { MediaState } from './MediaState';

/** A new catalog renders every photo on screen again. */
const CATALOG_INTERVAL_MS = 1000;

/** Publishes an import's progress and files in `store`, until `signal` is aborted. */
export function createImportListener(
  { getState, setState }: StoreApi<MediaState>,
  signal: AbortSignal,
): ImportListener {
  const unpublishedEntries: [string, string][] = [];
  let nextCatalogTime = 0;
  let totalCount: number | null = null;

  function publishProgress(storedCount: number): void {
    if (!signal.aborted) setState({ activeImport: { storedCount, totalCount: totalCount ?? 0 } });
  }
  const publishThrottledProgress = throttleProgress(publishProgress);

  return {
    onProgress(progress) {
      const publish = totalCount === null ? publishProgress : publishThrottledProgress;
      totalCount = progress.totalCount;
      publish(progress.storedCount);
    },
    onFileStored(references, uri) {
      for (const reference of references) unpublishedEntries.push([reference, uri]);
      if (signal.aborted || performance.now() < nextCatalogTime) return;
      nextCatalogTime = performance.now() + CATALOG_INTERVAL_MS;
      setState({ catalog: new Map([...getState().catalog, ...unpublishedEntries.splice(0)]) });
    },
  };
}
