import { expect, type Page } from '@playwright/test';

import * as actions from '../support/appActions';

export type Step = (page: Page) => Promise<unknown>;
export type PickedFile = Parameters<typeof actions.pickFile>[1];

const MENU_REOPEN_DELAY_MS = 30;
const IMPORT_TIMEOUT_MS = 120_000;
const MIN_SNACKBAR_DURATION_MS = 4000;

export const launchApp: Step = (page) => page.goto('/');

/** The button of a modal is the last one, after that of the screen below it. */
export const goBack: Step = (page) =>
  page
    .getByRole('button', { name: /^Back$/ })
    .last()
    .tap();

export function tapButton(name: string | RegExp): Step {
  return (page) => actions.tapButton(page, name);
}

export function selectTab(name: Parameters<typeof actions.selectTab>[1]): Step {
  return (page) => actions.selectTab(page, name);
}

export function selectTreeView(name: string): Step {
  return (page) => actions.selectTreeView(page, name);
}

/** A menu closes when the viewport is resized, so this reopens it until the next launch. */
export function keepMenuOpen(buttonName: string): Step {
  return (page) =>
    actions.getButton(page, buttonName).evaluate((button: HTMLElement, delayMs) => {
      button.click();
      visualViewport?.addEventListener('resize', () => setTimeout(() => button.click(), delayMs));
    }, MENU_REOPEN_DELAY_MS);
}

export function selectMenuItem(name: string): Step {
  return (page) => page.getByRole('menuitem', { name }).tap();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function scrollToHeading(name: string): Step {
  return (page) => actions.getHeading(page, name).evaluate((heading) => heading.scrollIntoView());
}

export function pickFile(file: PickedFile, buttonName?: string): Step {
  return (page) => actions.pickFile(page, file, buttonName);
}

export function openFile(file: PickedFile): Step {
  return async (page) => {
    await page.goto('/');
    await actions.pickFile(page, file);
    await expect(actions.getButton(page, 'Change view')).toBeVisible({
      timeout: IMPORT_TIMEOUT_MS,
    });
  };
}

/** An import then stays in progress until the next launch. */
export const suspendHashing: Step = (page) =>
  page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => undefined);
  });

/** A task then reports the progress of its first step, and stays there until the next launch. */
export const suspendTasks: Step = (page) =>
  page.evaluate(() => {
    let timeMs = 0;
    window.performance = Object.create(performance, { now: { value: () => (timeMs += 1000) } });
    window.requestIdleCallback = () => 0;
  });

/** Parsing the first line of a record then throws, until the next launch. */
export const failRecordReading: Step = (page) =>
  page.evaluate(() => {
    const parseInteger = parseInt;
    window.parseInt = (text, radix) => {
      if (/^0 @/.test(text)) throw new Error('Simulated read failure');
      return parseInteger(text, radix);
    };
  });

/** Rendering the links of a family chart then throws, until the next launch. */
export const failChartRendering: Step = (page) =>
  page.evaluate(() => {
    Math.hypot = () => {
      throw new Error('Simulated render error');
    };
  });

/** A snackbar then stays until it is replaced, or until the next launch. */
export const suspendSnackbarTimeouts: Step = (page) =>
  page.evaluate((minDelayMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (target, _, args) => (args[1] >= minDelayMs ? 0 : Reflect.apply(target, window, args)),
    });
  }, MIN_SNACKBAR_DURATION_MS);

export const failStorageWrites: Step = (page) =>
  page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Simulated full storage', 'QuotaExceededError');
    };
  });

export const deleteStoredFiles: Step = (page) =>
  page.evaluate(() => void indexedDB.deleteDatabase('goldbough-files'));
