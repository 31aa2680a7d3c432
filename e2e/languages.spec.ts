// Each test also writes its faults to output/text-faults/<language>/<group>.txt.
//
// TEXT_LANGUAGES  comma-separated language codes; the default is de,fr
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { SCENE_GROUPS } from './scenes/catalog';
import { visitDisplays } from './scenes/displays';
import { findScroller, measureScroller, scrollTo } from './scenes/scroller';
import type { SceneGroup } from './scenes/steps';
import { visitScenes } from './scenes/visitScenes';
import { OUTPUT_DIRECTORY } from './support/preview';
import { createUntranslatedTextFinder } from './textFaults/createUntranslatedTextFinder';
import { findCutText } from './textFaults/findCutText';
import { readRenderedTexts } from './textFaults/readRenderedTexts';

const LANGUAGES = (process.env.TEXT_LANGUAGES ?? 'de,fr').split(',');
const DISPLAY_NAMES = ['phone-320', 'large-text-320'] as const;
const LIST_SCROLL_FRACTIONS = [1, 0.5];

/** A list mounts only the rows near the viewport. Other content is measured without scrolling. */
async function visitListRows(page: Page, onRows: () => Promise<void>) {
  await onRows();
  const scroller = await findScroller(page);
  if (!scroller) return;
  const { scrollTop, maxScrollTop, text } = await measureScroller(scroller);
  for (const fraction of LIST_SCROLL_FRACTIONS) {
    await scrollTo(page, scroller, maxScrollTop * fraction);
    if ((await measureScroller(scroller)).text === text) break;
    await onRows();
  }
  await scrollTo(page, scroller, scrollTop);
}

/** Returns one line for each fault, with the first scene and display that show it. */
async function findTextFaults(page: Page, language: string, scenes: SceneGroup) {
  const findUntranslatedText =
    language === 'en' ? () => [] : createUntranslatedTextFinder(language);
  const locationsByFault = new Map<string, string>();

  async function inspectView(location: string) {
    for (const rendered of await page.evaluate(readRenderedTexts)) {
      for (const problem of [
        ...findCutText(rendered, language),
        ...findUntranslatedText(rendered.text),
      ]) {
        const fault = `${problem} in ${JSON.stringify(rendered.text)}`;
        if (!locationsByFault.has(fault)) locationsByFault.set(fault, location);
      }
    }
  }

  // A failed step ends the group, and must not hide the faults of the scenes before it.
  const failures = await visitScenes(page, scenes, (sceneName) =>
    visitDisplays(page, DISPLAY_NAMES, (displayName) =>
      visitListRows(page, () => inspectView(`${sceneName}, ${displayName}`)),
    ),
  ).then(
    () => [],
    (error: Error) => [error.message],
  );
  return [
    ...[...locationsByFault].map(([fault, location]) => `${location}: ${fault}`),
    ...failures,
  ];
}

function saveFaults(language: string, groupName: string, faults: string[]) {
  const directory = path.join(OUTPUT_DIRECTORY, 'text-faults', language);
  mkdirSync(directory, { recursive: true });
  const lines = faults.map((fault) => `${groupName}/${fault}\n`);
  writeFileSync(path.join(directory, `${groupName}.txt`), lines.join(''));
}

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const language of LANGUAGES) {
  test.describe(language, () => {
    // A mobile browser zooms the page when a resize makes its content overflow for a frame.
    test.use({ isMobile: false, locale: language });

    for (const [groupName, scenes] of Object.entries(SCENE_GROUPS)) {
      test(
        `no text is cut or untranslated in the ${groupName} scenes`,
        { tag: `@${groupName}` },
        async ({ page }) => {
          const faults = await findTextFaults(page, language, scenes);
          saveFaults(language, groupName, faults);

          expect(faults).toEqual([]);
        },
      );
    }
  });
}
