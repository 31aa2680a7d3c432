import { expect, test } from '@playwright/test';

import { buildGedcomText } from '@tests/builders/buildGedcomText';

import { createTextFile, getButton, pickFile, tapButton } from './support/appActions';
import { MAX_SVG_MEGABYTES, measureSvgMegabytes } from './support/svgBitmaps';

test('the bitmaps of the preview stay within the target on every sheet', async ({ page }) => {
  const children = Array.from({ length: 120 }, (_, index) => `child${index}`);
  const text = buildGedcomText({
    people: { father: {} },
    families: [{ husband: 'father', children }],
  });
  await page.goto('/');
  await pickFile(page, createTextFile('wide.ged', text));
  await tapButton(page, /^More/);
  await page.getByRole('menuitem', { name: 'Print or share' }).tap();

  while (await getButton(page, /^Previous/).isEnabled()) await tapButton(page, /^Previous/);

  const totals = [];
  while (await getButton(page, /^Next/).isEnabled()) {
    await tapButton(page, /^Next/);
    totals.push(await measureSvgMegabytes(page));
  }

  const megabytes = Math.max(...totals);
  console.log(`Peak of the print preview's Svg bitmaps: ${megabytes.toFixed(0)} MB`);
  expect(totals.length).toBeGreaterThan(5);
  expect(megabytes).toBeLessThan(MAX_SVG_MEGABYTES);
});
