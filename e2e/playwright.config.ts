import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium, OUTPUT_DIRECTORY, PREVIEW_URL } from './support/preview';

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'e2e'),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', timeout: 600_000, fullyParallel: true },
    { name: 'screen-timings', testMatch: '*.bench.ts', timeout: 1_800_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'npx tsx support/servePreview.ts', url: PREVIEW_URL, timeout: 600_000 },
});
