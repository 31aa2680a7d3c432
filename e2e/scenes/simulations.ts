// Steps that hold the app in a transient state or make it fail.
import { combineSteps, type Step } from './steps';

const MIN_SNACKBAR_DURATION_MS = 4000;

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

/** Parsing the first line of a record throws while `steps` run. */
export function failRecordReadingDuring(...steps: Step[]): Step {
  return async (page, language) => {
    await page.evaluate(() => {
      window.parseInt = (text, radix) => {
        if (/^0 @/.test(text)) throw new Error('Simulated read failure');
        return Number.parseInt(text, radix);
      };
    });
    await combineSteps(...steps)(page, language);
    await page.evaluate(() => void (window.parseInt = Number.parseInt));
  };
}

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

/** A media import then stays in progress until the next launch. */
export const suspendFileReads: Step = (page) =>
  page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });

/** Saving or sending a file then fails, until the next launch. */
export const failDownloads: Step = (page) =>
  page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated download failure');
    };
  });
