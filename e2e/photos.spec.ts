import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { getButton, getHeading, pickFile, selectTab, tapButton } from './support/appActions';
import { getBox, moveFingers, pinchAround } from './support/touch';
import { buildGedcomText } from '../tests/builders/buildGedcomText';

/** 1,024 pixels square. */
const IMAGE_PATH = path.join(__dirname, '../assets/images/icon.png');
const PHOTO_LINES = [
  ...['1 OBJE', '2 FILE photo.png', '2 TITL Whole'],
  ...['1 OBJE', '2 FILE photo.png', '2 TITL Detail', '2 CROP', '3 WIDTH 256', '3 HEIGHT 256'],
];

/** The avatars of the linked people follow it. */
function getViewerImage(page: Page) {
  return page.getByRole('dialog').locator('img').first();
}

function getViewerImageBox(page: Page) {
  return getBox(getViewerImage(page));
}

test.beforeEach(async ({ page }) => {
  const archive = zipSync({
    'gedcom.ged': strToU8(
      buildGedcomText({ people: { ada: { name: 'Ada /Cole/', lines: PHOTO_LINES } } }),
    ),
    'photo.png': readFileSync(IMAGE_PATH),
  });
  await page.goto('/');
  await pickFile(page, {
    name: 'ada.gdz',
    mimeType: 'application/zip',
    buffer: Buffer.from(archive),
  });
  await expect(getButton(page, 'Change view')).toBeVisible();
  await selectTab(page, 'People');
  await tapButton(page, /^Ada Cole/);
  await tapButton(page, 'Whole');
  await expect(getViewerImage(page)).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  const box = await getViewerImageBox(page);

  await pinchAround(page, box, 80, 320);

  await expect
    .poll(async () => (await getViewerImageBox(page)).width)
    .toBeGreaterThan(2 * box.width);
});

test('a swipe shows the next photo', async ({ page }) => {
  const { x, y } = await getViewerImageBox(page);

  await moveFingers(page, [
    [
      { x: x + 100, y },
      { x: x - 100, y },
    ],
  ]);

  await expect(getHeading(page, '2 of 2')).toBeVisible();
});

test('a CROP of a quarter of the width is shown at four times the size', async ({ page }) => {
  const { width } = await getViewerImageBox(page);

  await tapButton(page, /^Next$/);

  await expect.poll(async () => (await getViewerImageBox(page)).width).toBeCloseTo(4 * width);
});
