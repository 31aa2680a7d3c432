import { expect, test } from '@playwright/test';

import { getButton, getHeading, openSampleTree, selectTab, tapButton } from './support/appActions';
import { getBox } from './support/touch';

test('a snackbar stays above the bar of the focus person', async ({ page }) => {
  await openSampleTree(page);
  await tapButton(page, 'More options');
  await page.getByRole('menuitem', { name: 'Find me in this tree' }).tap();

  await tapButton(page, /^Emma Abbott/);

  const undoButton = await getBox(getButton(page, 'Undo'));
  const focusBar = await getBox(getButton(page, /^Open details of/));
  expect(focusBar.y - undoButton.y).toBeGreaterThan(56);
});

test('a rotation keeps the selected tab and its search', async ({ page }) => {
  await openSampleTree(page);
  await selectTab(page, 'People');
  await page.getByRole('searchbox').fill('ash');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, /^People$/)).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('ash');
});

test('the navigation rail selects a tab in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openSampleTree(page);

  await tapButton(page, /^More$/);

  await expect(getHeading(page, 'More')).toBeVisible();
});

test('the note button puts the cursor in the visible note', async ({ page }) => {
  await openSampleTree(page);
  await tapButton(page, /^Open details of/);

  await tapButton(page, 'Add a note');

  await expect(page.getByRole('textbox', { name: 'Your note' })).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Your note' })).toBeFocused();
});

test('a section link scrolls to its section and stays on the screen', async ({ page }) => {
  await openSampleTree(page);
  await tapButton(page, /^Open details of/);

  await page.getByRole('tab', { name: 'Sources' }).tap();

  await expect(getHeading(page, 'Sources')).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Sources', selected: true })).toBeInViewport();
});

test('on a tablet the person stays open through a rotation', async ({ page }) => {
  await openSampleTree(page);
  await tapButton(page, /^Open details of/);

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(getHeading(page, 'Eleanor Ashby')).toBeInViewport();
  await expect(getHeading(page, 'Family')).toBeInViewport();
});
