import { expect, test, type Page } from '@playwright/test';

import { buildGedcomText } from '@tests/builders/buildGedcomText';

import {
  measureHeapBytes,
  openFile,
  PERSON_ROW,
  SURNAME_ROW,
  tapTool,
  TOOLS,
  visitTabsAndTools,
  writeGeneratedFile,
} from './performance/largeFiles';
import { measureAction, waitUntilMainThreadIdle } from './performance/measureAction';
import { createTextFile, getButton, pickFile, selectTab, tapButton } from './support/appActions';

const PERSON_COUNT = 20_000;
const MAX_MOUNTED_BUTTON_COUNT = 400;
/** Allows for newly compiled code. A second tree, even without its indexes, gives over 1.5. */
const MAX_HEAP_GROWTH_FACTOR = 1.3;

/** Every list row and every chart node is a button. */
async function countMountedButtons(page: Page) {
  await waitUntilMainThreadIdle(page);
  return page.locator('[role=button]').count();
}

test.beforeEach(({ page }) => page.goto('/'));

test('the People list mounts a bounded number of rows while it scrolls', async ({ page }) => {
  await openFile(page, writeGeneratedFile(PERSON_COUNT));
  await selectTab(page, 'People');
  await getButton(page, PERSON_ROW.text).hover();

  for (let scrollCount = 0; scrollCount < 20; scrollCount++) await page.mouse.wheel(0, 3000);

  expect(await countMountedButtons(page)).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
});

test('the surname index mounts a bounded number of rows', async ({ page }) => {
  await openFile(page, writeGeneratedFile(PERSON_COUNT));
  await selectTab(page, 'People');

  await measureAction(page, () => tapButton(page, 'Surnames'), SURNAME_ROW);

  expect(await countMountedButtons(page)).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
});

for (const toolName of ['Timeline', 'Places', 'Duplicate finder'] as const) {
  test(`${toolName} mounts a bounded number of rows`, async ({ page }) => {
    await openFile(page, writeGeneratedFile(PERSON_COUNT));
    await selectTab(page, 'More');

    await measureAction(page, () => tapTool(page, toolName), TOOLS[toolName]);

    expect(await countMountedButtons(page)).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
  });
}

test('the tree of 5,000 children mounts a bounded number of nodes', async ({ page }) => {
  const children = Array.from({ length: 5000 }, (_, index) => `child${index}`);
  const text = buildGedcomText({ families: [{ husband: 'father', children }] });
  await pickFile(page, createTextFile('children.ged', text));

  do await tapButton(page, 'Zoom out');
  while (await getButton(page, 'Zoom out').isEnabled());

  expect(await countMountedButtons(page)).toBeLessThan(MAX_MOUNTED_BUTTON_COUNT);
});

test('opening five large files in turn retains only one', async ({ page }) => {
  test.slow();
  const initialBytes = await measureHeapBytes(page);

  async function measureGrowthAfterFile(seed: number) {
    await openFile(page, writeGeneratedFile(PERSON_COUNT, seed));
    await visitTabsAndTools(page);
    return (await measureHeapBytes(page)) - initialBytes;
  }

  const oneFileBytes = await measureGrowthAfterFile(1);
  for (const seed of [2, 3, 4]) await measureGrowthAfterFile(seed);

  expect(await measureGrowthAfterFile(5)).toBeLessThan(MAX_HEAP_GROWTH_FACTOR * oneFileBytes);
});
