/** Work that ends sooner reports no progress. */
const FIRST_REPORT_DELAY_MS = 100;

/** Each report causes a render, which takes precedence over the work that it reports on. */
export const PROGRESS_INTERVAL_MS = 400;

type ProgressListener = (progress: number) => void;

/** Limits `listener` to one call in each `PROGRESS_INTERVAL_MS`. */
export function throttleProgress(listener: ProgressListener): ProgressListener {
  let nextReportTime = performance.now() + FIRST_REPORT_DELAY_MS;
  return function reportProgress(progress) {
    if (performance.now() < nextReportTime) return;
    nextReportTime = performance.now() + PROGRESS_INTERVAL_MS;
    listener(progress);
  };
}
