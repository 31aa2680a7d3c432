import path from 'node:path';

import which from 'which';

export const PREVIEW_PORT = 8099;

/** Set PREVIEW_URL to use a running `npm run dev` instead of a production build. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output');

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}
