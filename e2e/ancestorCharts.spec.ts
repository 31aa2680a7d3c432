import { expect, test, type Page } from '@playwright/test';

import { buildGedcomText } from '@tests/builders/buildGedcomText';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';

import {
  createTextFile,
  getButton,
  pickFile,
  selectTreeView,
  tapButton,
} from './support/appActions';
import { MAX_SVG_MEGABYTES, measurePeakSvgMegabytes } from './support/svgBitmaps';

const SCREEN_HEIGHT = 844;

function getLongestSvgSide(page: Page) {
  return page
    .getByTestId('chart-viewport')
    .locator('svg')
    .evaluateAll((svgs) => Math.max(...svgs.flatMap((svg) => [svg.clientWidth, svg.clientHeight])));
}

async function showDeepestChart(page: Page, viewName: string) {
  await selectTreeView(page, viewName);
  await tapButton(page, 'Change view');
  while (await getButton(page, /^Increase/).isEnabled()) await tapButton(page, /^Increase/);
  await page.touchscreen.tap(8, 8);
}

// The fan lowers the resolution of its shapes according to the density.
test.use({ deviceScaleFactor: 3 });

test.beforeEach(async ({ page }) => {
  const text = buildGedcomText({ people: { p1: {} }, families: buildPedigreeFamilies(8) });
  await page.goto('/');
  await pickFile(page, createTextFile('complete.ged', text));
});

test('a pedigree starts with three whole generations on the screen', async ({ page }) => {
  await selectTreeView(page, 'Pedigree');

  for (const number of [1, 8, 15]) {
    await expect(getButton(page, new RegExp(`^p${number} Test, `))).toBeInViewport({ ratio: 0.99 });
  }
});

for (const viewName of ['Fan', 'Pedigree']) {
  test(`the bitmaps of the deepest ${viewName} stay within the target`, async ({ page }) => {
    await showDeepestChart(page, viewName);

    const megabytes = await measurePeakSvgMegabytes(page);

    console.log(`Peak of the ${viewName} view's Svg bitmaps: ${megabytes.toFixed(0)} MB`);
    expect(megabytes).toBeLessThan(MAX_SVG_MEGABYTES);
  });
}

test('no Svg of a seven-generation fan exceeds the screen at 3×', async ({ page }) => {
  await showDeepestChart(page, 'Fan');

  while (await getButton(page, 'Zoom in').isEnabled()) await tapButton(page, 'Zoom in');

  expect(await getLongestSvgSide(page)).toBeLessThan(SCREEN_HEIGHT);
});
