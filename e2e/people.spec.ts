import { expect, test, type Page } from '@playwright/test';

import { buildGedcomText } from '@tests/builders/buildGedcomText';

import { createTextFile, getButton, pickFile, selectTab, tapButton } from './support/appActions';
import { getBox, moveFingers } from './support/touch';

const INITIALS = [...'ABCDEFGHIJ'];

/** Opens 10,000 surnames, from "A000" to "J999": two pages of the list. */
async function openSurnameIndex(page: Page) {
  const surnames = INITIALS.flatMap((initial) =>
    Array.from({ length: 1000 }, (_, index) => initial + String(index).padStart(3, '0')),
  );
  const people = Object.fromEntries(surnames.map((name) => [name, { name: `Tam /${name}/` }]));
  await page.goto('/');
  await pickFile(page, createTextFile('surnames.ged', buildGedcomText({ people })));
  await expect(getButton(page, 'Change view')).toBeVisible();
  await selectTab(page, 'People');
  await tapButton(page, 'Surnames');
}

async function dragAlongIndexBar(page: Page, startInitial: string, endInitial: string) {
  const getLabelBox = (initial: string) => getBox(page.getByRole('slider').getByText(initial));
  await moveFingers(page, [[await getLabelBox(startInitial), await getLabelBox(endInitial)]]);
}

test('a tap on the index bar jumps to its initial', async ({ page }) => {
  await openSurnameIndex(page);

  await page.getByRole('slider').getByText('C').tap();

  await expect(getButton(page, 'C000')).toBeInViewport();
});

test('a drag along the index bar reaches an initial beyond the first page', async ({ page }) => {
  await openSurnameIndex(page);

  await dragAlongIndexBar(page, 'A', 'H');

  await expect(getButton(page, 'H000')).toBeInViewport();
});

test('the header of a section stays in view while its surnames scroll', async ({ page }) => {
  await openSurnameIndex(page);
  await getButton(page, 'A001').hover();

  await page.mouse.wheel(0, 3000);

  await expect(getButton(page, 'A001')).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'A', exact: true }).last()).toBeInViewport();
});

test('the index keeps its scroll position while a surname is open', async ({ page }) => {
  await openSurnameIndex(page);
  await page.getByRole('slider').getByText('C').tap();
  await tapButton(page, 'C000');
  await expect(getButton(page, 'Tam C000')).toBeVisible();

  await tapButton(page, 'Back');

  await expect(getButton(page, 'C001')).toBeInViewport();
});
