import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { SCENE_GROUPS } from './scenes/catalog';
import { COLOR_SCHEMES, visitScenes, waitUntilIdle } from './scenes/visitScenes';

async function findSeriousViolations(page: Page) {
  // The app has no frames, and the default mode opens another page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test.describe.configure({ mode: 'parallel', timeout: 300_000 });

for (const [groupName, scenes] of Object.entries(SCENE_GROUPS)) {
  test(`axe finds nothing serious in the ${groupName} scenes`, ({ page }) =>
    visitScenes(page, scenes, async (sceneName) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilIdle(page);

        expect.soft(await findSeriousViolations(page), `${sceneName}, ${colorScheme}`).toEqual([]);
      }
    }));
}
