import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openSampleTree, selectTab, tapButton } from './support/appActions';

test('saves a branch with as many people as its preview', async ({ page }) => {
  await openSampleTree(page);
  await selectTab(page, 'More');
  await tapButton(page, /^Export/);
  const previewText = await page
    .getByText(/^\d+ people$/)
    .filter({ visible: true })
    .innerText();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Save file…'),
  ]);

  const text = await readFile(await download.path(), 'utf8');
  expect(text.match(/ INDI$/gm)).toHaveLength(Number.parseInt(previewText, 10));
});
