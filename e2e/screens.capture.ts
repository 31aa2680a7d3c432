// Writes output/screenshots/<display>-<theme>/<group>-<scene>.png. SCREENSHOT_FILES adds a group
// for each GEDCOM file in it; its paths are separated as in PATH.
import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { createFileScenes, SCENE_GROUPS } from './scenes/catalog';
import { COLOR_SCHEMES, visitScenes, waitUntilIdle } from './scenes/visitScenes';
import { emulateFontScale } from './support/emulateFontScale';
import { OUTPUT_DIRECTORY } from './support/preview';

/** The last viewport is the one in which the steps of the next scene run. */
const VIEWPORTS = {
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
  'phone-320': { width: 320, height: 568 },
  'phone-390': { width: 390, height: 844 },
};
const LARGE_FONT_SCALE = 2;

async function captureScene(page: Page, fileName: string) {
  async function saveScreenshot(directoryName: string) {
    await waitUntilIdle(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots', directoryName, fileName),
    });
  }

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(`${viewportName}-${colorScheme}`);
    }
    const restoreFontScale = await emulateFontScale(page, LARGE_FONT_SCALE);
    await saveScreenshot(`large-text-${colorScheme}`);
    await restoreFontScale();
  }
}

// A mobile browser zooms the page when a resize makes its content overflow for a frame.
test.use({ isMobile: false });

const extraFilePaths = process.env.SCREENSHOT_FILES?.split(path.delimiter) ?? [];
const extraGroups = extraFilePaths.map(
  (filePath) => [path.parse(filePath).name, createFileScenes(filePath)] as const,
);

for (const [groupName, scenes] of [...Object.entries(SCENE_GROUPS), ...extraGroups]) {
  test(groupName, ({ page }) =>
    visitScenes(page, scenes, (sceneName) => captureScene(page, `${groupName}-${sceneName}.png`)),
  );
}
