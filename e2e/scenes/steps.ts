import type { FileChooser, Locator, Page } from '@playwright/test';

import { createMessagePattern, type MessageKey, type PlaceholderValues } from '../support/catalogs';

export type Step = (page: Page, language: string) => Promise<unknown>;
/** Maps each scene's name to the steps that reach it from the previous scene. */
export type SceneGroup = Record<string, Step[]>;
export type PickedFile = Parameters<FileChooser['setFiles']>[0];

/** The app's own text is named by its key, and text from the open file by a regular expression. */
type Label = MessageKey | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const MENU_REOPEN_DELAY_MS = 30;
const LARGE_FILE_IMPORT_TIMEOUT_MS = 120_000;

function createNamePattern(language: string, label: Label, values?: PlaceholderValues) {
  if (label instanceof RegExp) return label;
  return new RegExp(`^${createMessagePattern(language, label, values)}$`);
}

/**
 * Locates the visible elements whose name, or one of whose texts, matches `name`. Screens below the
 * top of the stack stay mounted, but are not visible.
 */
function locateControls(page: Page, role: Role, name: RegExp): Locator {
  const byText = page.getByRole(role).filter({ has: page.getByText(name) });
  return page.getByRole(role, { name }).or(byText).filter({ visible: true });
}

function locateButtons(page: Page, language: string, label: Label) {
  return locateControls(page, 'button', createNamePattern(language, label));
}

function tapControl(role: Role, label: Label, values?: PlaceholderValues): Step {
  return (page, language) =>
    locateControls(page, role, createNamePattern(language, label, values))
      .first()
      .tap();
}

export function combineSteps(...steps: Step[]): Step {
  return async (page, language) => {
    for (const step of steps) await step(page, language);
  };
}

export function tapButton(label: Label, values?: PlaceholderValues): Step {
  return tapControl('button', label, values);
}

/** A button of a modal comes after those of the screen below it. */
export function tapLastButton(label: Label): Step {
  return (page, language) => locateButtons(page, language, label).last().tap();
}

export function selectChoice(label: Label): Step {
  return tapControl('radio', label);
}

export function selectChoiceAt(index: number): Step {
  return (page) => page.getByRole('radio').nth(index).tap();
}

export function selectSection(key: MessageKey): Step {
  return tapControl('tab', key);
}

export function selectMenuItem(key: MessageKey): Step {
  return tapControl('menuitem', key);
}

export function toggleSwitch(key: MessageKey): Step {
  return (page, language) =>
    page
      .getByLabel(new RegExp(`^${createMessagePattern(language, key)}`))
      .last()
      .tap();
}

export function fillField(key: MessageKey, text: string): Step {
  return (page, language) =>
    page
      .getByLabel(createNamePattern(language, key))
      .and(page.locator('input, textarea'))
      .last()
      .fill(text);
}

export function waitForText(label: Label): Step {
  return (page, language) =>
    page
      .getByText(
        label instanceof RegExp ? label : new RegExp(createMessagePattern(language, label)),
      )
      .filter({ visible: true })
      .first()
      .waitFor();
}

export function scrollToHeading(key: MessageKey): Step {
  return (page, language) =>
    locateControls(page, 'heading', createNamePattern(language, key))
      .first()
      .evaluate((heading) => heading.scrollIntoView());
}

/** A menu closes when the viewport is resized, so this reopens it until the next launch. */
export function keepMenuOpen(buttonKey: MessageKey): Step {
  return (page, language) =>
    locateButtons(page, language, buttonKey)
      .first()
      .evaluate((button: HTMLElement, delayMs) => {
        button.click();
        visualViewport?.addEventListener('resize', () => setTimeout(() => button.click(), delayMs));
      }, MENU_REOPEN_DELAY_MS);
}

export const launchApp: Step = (page) => page.goto('/');
export const goBack = tapLastButton('common:actions.back');
export const cancelDialog = tapLastButton('common:actions.cancel');
export const closeDialog = tapButton('common:actions.close');
export const openViewSheet = tapButton('tree:views.change');

/** Waits for the details, because the Tree tab has buttons with the same labels. */
export const openFocusPerson = combineSteps(
  tapButton('tree:bar.openDetails'),
  waitForText('person:actions.centerTree'),
);

/** The middle of the backdrop may be behind the sheet. */
export const closeSheet: Step = (page, language) =>
  locateButtons(page, language, 'common:actions.close')
    .first()
    .tap({ position: { x: 8, y: 8 } });

export function selectTab(name: 'Home' | 'Tree' | 'People' | 'More'): Step {
  return tapControl('tab', `common:tabs.${name}`);
}

export function selectTreeView(viewName: string): Step {
  return combineSteps(openViewSheet, selectChoice(`tree:views.${viewName}`));
}

/** Taps the row of More that opens `routeName`. */
export function openTool(routeName: string): Step {
  return tapButton(`more:${routeName}.title`);
}

/** Searches for `name` in the open person picker, and taps the first match. */
export function pickPerson(name: string): Step {
  const tapRow: Step = (page) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}\\b`) })
      .first()
      .tap();
  // The People tab has a field of the same name, which is there before the picker opens.
  const fillPickerSearch: Step = (page) =>
    page.getByRole('dialog').getByRole('searchbox').fill(name);
  return combineSteps(fillPickerSearch, tapRow);
}

/** Picks `file` in the picker that a button opens, without waiting for the import. */
export function pickFile(file: PickedFile, buttonKey: MessageKey = 'home:openFile'): Step {
  return async (page, language) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tapButton(buttonKey)(page, language),
    ]);
    await fileChooser.setFiles(file);
  };
}

function waitForTree(timeout?: number): Step {
  return (page, language) =>
    locateButtons(page, language, 'tree:views.change').first().waitFor({ timeout });
}

export const openSampleTree = combineSteps(launchApp, tapButton('home:openSample'), waitForTree());

/** A `file` that is given by its path may be large. */
export function openFile(file: PickedFile): Step {
  const timeout = typeof file === 'string' ? LARGE_FILE_IMPORT_TIMEOUT_MS : undefined;
  return combineSteps(launchApp, pickFile(file), waitForTree(timeout));
}
