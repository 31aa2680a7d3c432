import { expect, type FileChooser, type Page } from '@playwright/test';

/** Screens below the top of the stack stay mounted, so locators keep to visible elements. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).filter({ visible: true }).first();
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true }).filter({ visible: true }).first();
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

/** The items of the rail, which replaces the tab bar in a wide window, are buttons. */
export async function selectTab(page: Page, name: 'Home' | 'Tree' | 'People' | 'More') {
  const railItem = page.getByRole('button', { name, exact: true });
  await page.getByRole('tab', { name }).or(railItem).tap();
}

export async function selectTreeView(page: Page, name: string) {
  await tapButton(page, 'Change view');
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function openSampleTree(page: Page) {
  await page.goto('/');
  await tapButton(page, 'Explore a sample tree');
  await expect(getButton(page, 'Change view')).toBeVisible();
}

/** Picks `file` in the picker that a button opens, without waiting for the import. */
export async function pickFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  buttonName = 'Open a GEDCOM file',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function createTextFile(name: string, text: string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}
