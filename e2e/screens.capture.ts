// Writes output/screenshots/<language>/<display>-<theme>/<group>-<number>-<scene>.png. Scrolling
// content follows in `.full.png`, or the end of a long list in `.end.png`, once for each content.
//
// SCREENSHOT_LANGUAGE  a language code; the default is en
// SCREENSHOT_DISPLAYS  comma-separated keys of DISPLAYS; the default is all
// SCREENSHOT_THEMES    light, dark, or the default light,dark
// SCREENSHOT_FILES     GEDCOM files, separated as in PATH, each of which adds a group
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test, type CDPSession, type Page } from '@playwright/test';

import { SCENE_GROUPS } from './scenes/catalog';
import {
  DISPLAYS,
  resizeViewport,
  visitDisplays,
  type Display,
  type DisplayName,
} from './scenes/displays';
import { createFileScenes } from './scenes/fileScenes';
import { findScroller, measureScroller, scrollTo, type Scroller } from './scenes/scroller';
import type { SceneGroup } from './scenes/steps';
import { COLOR_SCHEMES, visitScenes, waitUntilIdle } from './scenes/visitScenes';
import { OUTPUT_DIRECTORY } from './support/preview';

/** At a font scale of 1. Only a list of uniform rows is longer. */
const MAX_FULL_HEIGHT = 3600;

function readChoices<Choice extends string>(variableName: string, choices: readonly Choice[]) {
  const values = process.env[variableName]?.split(',') ?? choices;
  const unknownValue = values.find((value) => !choices.includes(value as Choice));
  if (unknownValue !== undefined) {
    throw new RangeError(`${variableName} takes ${choices.join(', ')}, got ${unknownValue}`);
  }
  return choices.filter((choice) => values.includes(choice));
}

const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const displayNames = readChoices('SCREENSHOT_DISPLAYS', Object.keys(DISPLAYS) as DisplayName[]);
const colorSchemes = readChoices('SCREENSHOT_THEMES', COLOR_SCHEMES);
const extraGroups = (process.env.SCREENSHOT_FILES?.split(path.delimiter) ?? []).map(
  (filePath) => [path.parse(filePath).name, createFileScenes(filePath)] as const,
);

/** `page.screenshot` has no option for the faster PNG encoding. */
async function saveScreenshot(session: CDPSession, relativePath: string) {
  const { data } = await session.send('Page.captureScreenshot', { optimizeForSpeed: true });
  const filePath = path.join(OUTPUT_DIRECTORY, 'screenshots', language, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data, 'base64');
}

/** Makes the viewport as tall as the scrolling content, or else scrolls to its end. */
async function revealScrollingContent(
  page: Page,
  scroller: Scroller,
  display: Display,
  onRevealed: (extent: 'full' | 'end') => Promise<void>,
) {
  const { scrollTop, maxScrollTop } = await measureScroller(scroller);
  const fullHeight = display.height + maxScrollTop;
  if (fullHeight <= MAX_FULL_HEIGHT * display.fontScale) {
    await resizeViewport(page, { ...display, height: fullHeight });
    // A list had only estimated the rows that were not mounted, and a dialog keeps a margin.
    const remainingHeight = (await measureScroller(scroller)).maxScrollTop;
    await resizeViewport(page, { ...display, height: fullHeight + remainingHeight });
    await onRevealed('full');
    await resizeViewport(page, display);
  } else {
    await scrollTo(page, scroller, maxScrollTop);
    await onRevealed('end');
  }
  await scrollTo(page, scroller, scrollTop);
}

async function captureScenes(page: Page, groupName: string, scenes: SceneGroup) {
  const session = await page.context().newCDPSession(page);
  const revealedContents = new Set<string>();

  async function captureDisplay(display: Display, directoryName: string, baseName: string) {
    const basePath = path.join(directoryName, baseName);
    await saveScreenshot(session, `${basePath}.png`);
    const scroller = await findScroller(page);
    if (!scroller) return;
    const content = directoryName + (await measureScroller(scroller)).text;
    if (revealedContents.has(content)) return;
    revealedContents.add(content);
    await revealScrollingContent(page, scroller, display, (extent) =>
      saveScreenshot(session, `${basePath}.${extent}.png`),
    );
  }

  await visitScenes(page, scenes, async (sceneName) => {
    const sceneNumber = String(Object.keys(scenes).indexOf(sceneName) + 1).padStart(2, '0');
    const baseName = `${groupName}-${sceneNumber}-${sceneName}`;
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilIdle(page);
      await visitDisplays(page, displayNames, (displayName) =>
        captureDisplay(DISPLAYS[displayName], `${displayName}-${colorScheme}`, baseName),
      );
    }
  });
}

// A mobile browser zooms the page when a resize makes its content overflow for a frame.
test.use({ isMobile: false, locale: language });

for (const [groupName, scenes] of [...Object.entries(SCENE_GROUPS), ...extraGroups]) {
  test(groupName, { tag: `@${groupName}` }, ({ page }) => captureScenes(page, groupName, scenes));
}
