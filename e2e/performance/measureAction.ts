import { test, type Page } from '@playwright/test';

const CONTENT_TIMEOUT_MS = 300_000;
const IDLE_INTERVAL_MS = 250;
const MAX_BUSY_MS_WHEN_IDLE = 25;

/** What the screen shows once an action is complete. */
export interface ExpectedContent {
  /** Matches a text or an accessibility label that was not in the viewport before the action. */
  readonly text: RegExp;
  /** By default, an action is incomplete while the screen shows a progress bar. */
  readonly allowsProgressBar?: boolean;
}

export interface ActionTiming {
  /** From the input event to the end of the first frame with the expected content. */
  readonly contentMs: number;
  /** The longest main-thread task in that interval; null when all are below 50 ms. */
  readonly longestTaskMs: number | null;
}

/** Calls `performAction` and waits for `expected`. Both ends are timed inside the page. */
export async function measureAction(
  page: Page,
  performAction: () => Promise<void>,
  expected: ExpectedContent,
): Promise<ActionTiming> {
  const probe = await page.evaluateHandle(startProbe, expected);
  await performAction();
  const timing = await test.step(
    `Wait for ${expected.text}`,
    () => probe.evaluate(({ result }) => result),
    { timeout: CONTENT_TIMEOUT_MS },
  );
  await probe.dispose();
  return timing;
}

/** Resolves once the main thread has been nearly idle for `IDLE_INTERVAL_MS`. */
export async function waitUntilMainThreadIdle(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');

  async function getTotalBusyMs(): Promise<number> {
    const { metrics } = await session.send('Performance.getMetrics');
    return 1000 * (metrics.find(({ name }) => name === 'TaskDuration')?.value ?? 0);
  }

  let busyMs: number;
  do {
    const initialBusyMs = await getTotalBusyMs();
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    busyMs = (await getTotalBusyMs()) - initialBusyMs;
  } while (busyMs > MAX_BUSY_MS_WHEN_IDLE);
  await session.detach();
}

/** Runs in the page, so it can refer to nothing else in this module. */
function startProbe({ text, allowsProgressBar }: ExpectedContent): {
  result: Promise<ActionTiming>;
} {
  const getText = (element: Element) => element.ariaLabel ?? element.textContent;
  const isOnActiveScreen = (element: Element) => !element.closest('[aria-hidden=true]');

  function isInViewport(element: Element): boolean {
    const { top, bottom } = element.getBoundingClientRect();
    return bottom > 0 && top < innerHeight;
  }

  function listMatchingTexts(): string[] {
    return [...document.querySelectorAll('[aria-label], [dir=auto]')]
      .filter((element) => text.test(getText(element)))
      .filter((element) => isOnActiveScreen(element) && isInViewport(element))
      .map(getText);
  }

  const initialTexts = listMatchingTexts();

  function isComplete(): boolean {
    const progressBars = [...document.querySelectorAll('[role=progressbar]')];
    if (!allowsProgressBar && progressBars.some(isOnActiveScreen)) return false;
    return listMatchingTexts().some((matchingText) => !initialTexts.includes(matchingText));
  }

  /** A check in every frame would take a large share of the time that is being measured. */
  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      function handleChange(): void {
        mutationObserver.disconnect();
        removeEventListener('scroll', handleChange, { capture: true });
        resolve();
      }
      const mutationObserver = new MutationObserver(handleChange);
      mutationObserver.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      addEventListener('scroll', handleChange, { capture: true });
    });
  }

  async function measureUntilComplete(): Promise<ActionTiming> {
    let inputTime = NaN;
    const listeners = new AbortController();
    for (const type of ['pointerup', 'keydown', 'change']) {
      const options = { capture: true, signal: listeners.signal };
      addEventListener(type, (event) => (inputTime = event.timeStamp), options);
    }
    const longTasks: PerformanceEntry[] = [];
    const observer = new PerformanceObserver((list) => longTasks.push(...list.getEntries()));
    observer.observe({ type: 'longtask' });

    do {
      await waitForChange();
      await new Promise(requestAnimationFrame);
    } while (!isComplete());
    // An animation frame callback precedes the frame's layout and paint.
    await new Promise((resolve) => setTimeout(resolve));
    const contentMs = performance.now() - inputTime;

    const durations = [...longTasks, ...observer.takeRecords()]
      .filter(({ startTime, duration }) => startTime + duration > inputTime)
      .map(({ duration }) => duration);
    observer.disconnect();
    listeners.abort();
    return { contentMs, longestTaskMs: durations.length > 0 ? Math.max(...durations) : null };
  }

  return { result: measureUntilComplete() };
}
