import { test, type Page } from '@playwright/test';

import { measureAction, waitUntilMainThreadIdle, type ExpectedContent } from './measureAction';
import { printRow } from '../../benchmarks/printReport';

const CPU_THROTTLING_RATE = 4;

type Action = () => Promise<void>;

/** Launches the app with CPU throttling, and prints the heading of the test's table. */
export async function startTimings(page: Page): Promise<void> {
  await page.goto('/', { waitUntil: 'networkidle' });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  printRow(`${test.info().title}, ${CPU_THROTTLING_RATE}x throttling`, ['total ms', 'max task']);
}

/** Waits until the app is idle, and then prints the timing of `performAction`. */
export async function timeAction(
  page: Page,
  name: string,
  performAction: Action,
  expected: ExpectedContent,
): Promise<void> {
  await waitUntilMainThreadIdle(page);
  await timeActionImmediately(page, name, performAction, expected);
}

export async function timeActionImmediately(
  page: Page,
  name: string,
  performAction: Action,
  expected: ExpectedContent,
): Promise<void> {
  const { contentMs, longestTaskMs } = await measureAction(page, performAction, expected);
  printRow(name, [Math.round(contentMs), longestTaskMs ?? '<50']);
}
