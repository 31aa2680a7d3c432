import { expect, test, type Page } from '@playwright/test';

import { combineSteps, type SceneGroup } from './steps';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Longer than the debounce of a search field. */
const STEP_IDLE_MS = 350;
const LAYOUT_IDLE_MS = 60;
const STEP_TIMEOUT_MS = 15_000;

/** Resolves once the DOM has not changed for `idleMs` and a frame. */
export function waitUntilIdle(page: Page, idleMs = LAYOUT_IDLE_MS) {
  return page.evaluate(async (delayMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    observer.disconnect();
  }, idleMs);
}

/** Runs the steps of each scene in the language of the browser's locale, then calls `onScene`. */
export async function visitScenes(
  page: Page,
  scenes: SceneGroup,
  onScene: (sceneName: string) => Promise<void>,
) {
  const language = await page.evaluate(() => new Intl.Locale(navigator.language).language);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  for (const [sceneName, steps] of Object.entries(scenes)) {
    await test.step(sceneName, async () => {
      await combineSteps(...steps)(page, language).catch((cause: Error) => {
        throw new Error(`${sceneName}: a step failed: ${cause.message}`, { cause });
      });
      await waitUntilIdle(page, STEP_IDLE_MS);
      await onScene(sceneName);
      expect(await page.pageErrors()).toEqual([]);
    });
  }
}
