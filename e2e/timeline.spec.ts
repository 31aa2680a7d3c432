import { expect, test, type Page } from '@playwright/test';

import { buildGedcomText } from '@tests/builders/buildGedcomText';

import { createTextFile, getButton, pickFile, selectTab, tapButton } from './support/appActions';

/** More rows than the list holds at once: 60 births in each year from 1700 to 1899. */
const PERSON_COUNT = 12_000;
const BIRTHS_PER_YEAR = 60;

async function tapHistogram(page: Page, widthFraction: number) {
  const histogram = page.getByRole('slider', { name: 'Jump to a period' });
  const width = await histogram.evaluate((element) => element.clientWidth);
  await histogram.tap({ position: { x: width * widthFraction, y: 20 } });
}

test.beforeEach(async ({ page }) => {
  const entries = Array.from({ length: PERSON_COUNT }, (_, index) => [
    `I${index}`,
    { birthDate: String(1700 + Math.floor(index / BIRTHS_PER_YEAR)) },
  ]);
  const text = buildGedcomText({ people: Object.fromEntries(entries) });
  await page.goto('/');
  await pickFile(page, createTextFile('births.ged', text));
  await expect(getButton(page, 'Change view')).toBeVisible();
  await selectTab(page, 'More');
  await tapButton(page, 'Timeline');
});

test('a tap on the histogram jumps to a period beyond the loaded rows', async ({ page }) => {
  await tapHistogram(page, 0.99);

  await expect(getButton(page, 'I11400 Test')).toBeInViewport();
});

test('the rows before a jump target are reached by scrolling up', async ({ page }) => {
  await tapHistogram(page, 0.99);
  await getButton(page, 'I11400 Test').hover();

  await page.mouse.wheel(0, -300);

  await expect(getButton(page, 'I11399 Test')).toBeInViewport();
});
