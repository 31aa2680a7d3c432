import { expect, test, type Page } from '@playwright/test';

import { openSampleTree, selectTab, tapButton } from './support/appActions';
import { MAX_SVG_MEGABYTES, measurePeakSvgMegabytes } from './support/svgBitmaps';
import { getBox, pinchAround } from './support/touch';

function getLargestPin(page: Page) {
  return page.getByTestId('map-pin').first();
}

test.beforeEach(async ({ page }) => {
  await openSampleTree(page);
  await selectTab(page, 'More');
  await tapButton(page, /^Map/);
  await getLargestPin(page).waitFor();
});

test('a tap on a map pin lists its people', async ({ page }) => {
  const { x, y } = await getBox(getLargestPin(page));

  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('dialog').getByRole('heading', { name: 'People' })).toBeVisible();
});

test('a pinch on the map splits a cluster', async ({ page }) => {
  const personCount = Number.parseInt(await getLargestPin(page).innerText());
  const center = await getBox(getLargestPin(page));

  await pinchAround(page, { x: center.x, y: center.y }, 30, 300);

  await expect
    .poll(async () => Number.parseInt(await getLargestPin(page).innerText()))
    .toBeLessThan(personCount);
});

test('the bitmaps of the map stay within the target at every scale', async ({ page }) => {
  expect(await measurePeakSvgMegabytes(page)).toBeLessThan(MAX_SVG_MEGABYTES);
});
