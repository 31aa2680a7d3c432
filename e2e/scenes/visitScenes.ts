import { expect, test, type Page } from '@playwright/test';

import type { SceneGroup } from './catalog';

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Longer than the debounce of a search field. */
const STEP_IDLE_MS = 350;
const LAYOUT_IDLE_MS = 60;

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

export async function visitScenes(
  page: Page,
  scenes: SceneGroup,
  onScene: (sceneName: string) => Promise<void>,
) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  for (const [sceneName, steps] of Object.entries(scenes)) {
    await test.step(sceneName, async () => {
      for (const step of steps) await step(page);
      await waitUntilIdle(page, STEP_IDLE_MS);
      await onScene(sceneName);
      expect(await page.pageErrors()).toEqual([]);
    });
  }
}
