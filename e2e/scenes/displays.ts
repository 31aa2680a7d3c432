import type { Page, ViewportSize } from '@playwright/test';

import { waitUntilIdle } from './visitScenes';
import { emulateFontScale } from '../support/emulateFontScale';

export interface Display extends ViewportSize {
  fontScale: number;
}

export const DISPLAYS = {
  tablet: { width: 820, height: 1180, fontScale: 1 },
  landscape: { width: 844, height: 390, fontScale: 1 },
  'phone-390': { width: 390, height: 844, fontScale: 1 },
  'large-text-390': { width: 390, height: 844, fontScale: 2 },
  'phone-320': { width: 320, height: 568, fontScale: 1 },
  'large-text-320': { width: 320, height: 568, fontScale: 2 },
} satisfies Record<string, Display>;

export type DisplayName = keyof typeof DISPLAYS;

export async function resizeViewport(page: Page, { width, height }: ViewportSize) {
  const viewport = page.viewportSize();
  if (viewport?.width === width && viewport.height === height) return;
  await page.setViewportSize({ width, height });
  await waitUntilIdle(page);
}

/** Shows the current scene on each display, then restores the viewport in which the steps run. */
export async function visitDisplays(
  page: Page,
  displayNames: readonly DisplayName[],
  onDisplay: (displayName: DisplayName) => Promise<void>,
) {
  const stepViewport = page.viewportSize();
  for (const displayName of displayNames) {
    const display = DISPLAYS[displayName];
    await resizeViewport(page, display);
    const restoreFontScale = await emulateFontScale(page, display.fontScale);
    if (display.fontScale !== 1) await waitUntilIdle(page);
    await onDisplay(displayName);
    await restoreFontScale();
  }
  if (stepViewport) await resizeViewport(page, stepViewport);
}
