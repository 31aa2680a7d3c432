import type { Page } from '@playwright/test';

import { getButton, tapButton } from './appActions';

export const MAX_SVG_MEGABYTES = 64;

const PIXEL_DENSITY = 3;
const BYTES_PER_PIXEL = 4;
const ZOOM_TRANSITION_MS = 400;

/** Returns the size of the bitmaps that Android would allocate for every mounted `Svg`. */
export async function measureSvgMegabytes(page: Page) {
  const area = await page
    .locator('svg')
    .evaluateAll((svgs) => svgs.reduce((sum, svg) => sum + svg.clientWidth * svg.clientHeight, 0));
  return (area * PIXEL_DENSITY ** 2 * BYTES_PER_PIXEL) / 1e6;
}

/** Zooms the chart all the way out and then in, and returns the largest total on the way. */
export async function measurePeakSvgMegabytes(page: Page) {
  const totals = [await measureSvgMegabytes(page)];
  for (const buttonName of ['Zoom out', 'Zoom in']) {
    while (await getButton(page, buttonName).isEnabled()) {
      await tapButton(page, buttonName);
      await page.waitForTimeout(ZOOM_TRANSITION_MS);
      totals.push(await measureSvgMegabytes(page));
    }
  }
  return Math.max(...totals);
}
