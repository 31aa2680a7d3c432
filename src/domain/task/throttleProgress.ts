const PROGRESS_INTERVAL_MS = 100;

type ProgressListener = (progress: number) => void;

/**
 * Limits `listener`, which causes a render, to one call in each `PROGRESS_INTERVAL_MS`.
 * Work that ends within the first interval reports no progress.
 */
export function throttleProgress(listener: ProgressListener): ProgressListener {
  let nextReportTime = performance.now() + PROGRESS_INTERVAL_MS;
  return function reportProgress(progress) {
    if (performance.now() < nextReportTime) return;
    nextReportTime = performance.now() + PROGRESS_INTERVAL_MS;
    listener(progress);
  };
}
