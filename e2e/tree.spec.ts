import { expect, test, type Page } from '@playwright/test';

import { buildGedcomText, type FamilySpec } from '@tests/builders/buildGedcomText';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';

import {
  createTextFile,
  pickFile,
  getButton,
  getHeading,
  openSampleTree,
  tapButton,
} from './support/appActions';
import { MAX_SVG_MEGABYTES, measurePeakSvgMegabytes } from './support/svgBitmaps';
import { getBox, moveFingers, pinchAround } from './support/touch';

const NODE_WIDTH = 86;
const SCREEN_CENTER = { x: 195, y: 422 };
const MOMENTUM_DURATION_MS = 900;

function getFocusNode(page: Page) {
  return getButton(page, /center of the tree/);
}

async function getScale(page: Page) {
  return (await getBox(getFocusNode(page))).width / NODE_WIDTH;
}

function countWholeNodes(page: Page) {
  return page.getByTestId('chart-viewport').evaluate((viewport) => {
    const frame = viewport.getBoundingClientRect();
    return [...viewport.querySelectorAll('[role=button]')].filter((node) => {
      const { left, top, right, bottom } = node.getBoundingClientRect();
      return (
        left >= frame.left && top >= frame.top && right <= frame.right && bottom <= frame.bottom
      );
    }).length;
  });
}

/** Gives `id` and each descendant a spouse and three children, for `generationCount` generations. */
function buildDescendantFamilies(id: string, generationCount: number): FamilySpec[] {
  if (generationCount === 0) return [];
  const children = ['a', 'b', 'c'].map((suffix) => id + suffix);
  return [
    { husband: id, wife: `${id}w`, children },
    ...children.flatMap((child) => buildDescendantFamilies(child, generationCount - 1)),
  ];
}

/** Counts commits through the hook by which React reports to its developer tools. */
async function trackReactCommits(page: Page) {
  const counter = { commitCount: 0 };
  await page.exposeFunction('reportCommit', () => counter.commitCount++);
  await page.addInitScript(`window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => reportCommit(),
  }`);
  return counter;
}

test('a tap moves a grandparent to the centre', async ({ page }) => {
  await openSampleTree(page);

  await tapButton(page, /^Samuel Ashby, grandfather/);

  await expect(getFocusNode(page)).toHaveAccessibleName(/^Samuel Ashby/);
  await expect.poll(async () => (await getBox(getFocusNode(page))).x).toBeCloseTo(SCREEN_CENTER.x);
});

test('a long-press opens Person details and keeps the focus', async ({ page }) => {
  await openSampleTree(page);
  const father = await getBox(getButton(page, /^Thomas Ashby, father/));

  await moveFingers(page, [[father, father]], { stepCount: 0, holdMs: 900 });

  await expect(getHeading(page, 'Thomas Ashby')).toBeVisible();
  await tapButton(page, /^Back$/);
  await expect(getFocusNode(page)).toHaveAccessibleName(/^Eleanor Ashby/);
});

test('a pan moves the tree, and momentum carries it beyond the finger', async ({ page }) => {
  await openSampleTree(page);
  const start = await getBox(getFocusNode(page));
  const end = { x: start.x - 100, y: start.y };

  await moveFingers(page, [[start, end]], { stepCount: 10 });

  await expect.poll(async () => (await getBox(getFocusNode(page))).x).toBeLessThan(end.x);
});

test('after flicks into an empty corner, the camera rests on a person', async ({ page }) => {
  await openSampleTree(page);
  const [start, end] = [
    { x: 340, y: 150 },
    { x: 40, y: 600 },
  ];

  await moveFingers(page, [[start, end]], { stepCount: 6 });
  await moveFingers(page, [[start, end]], { stepCount: 6 });
  await page.waitForTimeout(MOMENTUM_DURATION_MS);

  await expect.poll(() => countWholeNodes(page)).toBeGreaterThan(0);
});

test('searching for the focus person brings them back at a readable scale', async ({ page }) => {
  await openSampleTree(page);
  await pinchAround(page, SCREEN_CENTER, 360, 40);
  await moveFingers(page, [[SCREEN_CENTER, { x: 40, y: 300 }]]);
  await page.waitForTimeout(MOMENTUM_DURATION_MS);

  await tapButton(page, 'Find a person');
  await page.getByLabel('Search people', { exact: true }).fill('Eleanor Ashby');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Eleanor Ashby/ })
    .tap();

  await expect.poll(() => getScale(page)).toBeCloseTo(1);
  await expect.poll(async () => (await getBox(getFocusNode(page))).x).toBeCloseTo(SCREEN_CENTER.x);
});

test('a second tap during the transition is ignored', async ({ page }) => {
  await openSampleTree(page);
  const { x, y } = await getBox(getButton(page, /^Thomas Ashby, father/));

  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(250);
  await page.touchscreen.tap(x, y);

  await expect(getButton(page, /^Back to/)).toHaveAccessibleName('Back to Eleanor Ashby');
  await expect(getFocusNode(page)).toHaveAccessibleName(/^Thomas Ashby/);
});

test('a pinch stops at 3×', async ({ page }) => {
  await openSampleTree(page);

  await pinchAround(page, await getBox(getFocusNode(page)), 40, 360);

  await expect.poll(() => getScale(page)).toBeCloseTo(3);
});

test('a pinch stops at 0.3×', async ({ page }) => {
  await openSampleTree(page);

  await pinchAround(page, await getBox(getFocusNode(page)), 360, 40);

  await expect.poll(() => getScale(page)).toBeCloseTo(0.3);
});

test('a pinch zooms about the fingers and taps nothing', async ({ page }) => {
  await openSampleTree(page);
  const grandmother = getButton(page, /^Clara Whitlock, grandmother/);
  const before = await getBox(grandmother);

  await pinchAround(page, before, 60, 180);

  const after = await getBox(grandmother);
  expect(after.width).toBeGreaterThan(1.5 * before.width);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(20);
});

test('a tap after a pinch hits the node under the finger', async ({ page }) => {
  await openSampleTree(page);
  await pinchAround(page, SCREEN_CENTER, 240, 120);

  await tapButton(page, /^Odile Roux, grandmother/);

  await expect(getFocusNode(page)).toHaveAccessibleName(/^Odile Roux/);
});

const LONG_GESTURES = {
  pan: (page: Page, stepCount: number) =>
    moveFingers(page, [[SCREEN_CENTER, { x: 40, y: 300 }]], { stepCount }),
  pinch: (page: Page, stepCount: number) =>
    pinchAround(page, SCREEN_CENTER, 100, 240, { stepCount }),
};

for (const [name, performGesture] of Object.entries(LONG_GESTURES)) {
  test(`a ${name} causes no React render per frame`, async ({ page }) => {
    // In a browser, each node that mounts commits once more, whatever the number of frames.
    const stepCount = 200;
    const counter = await trackReactCommits(page);
    await openSampleTree(page);
    await getFocusNode(page).waitFor();
    const initialCommitCount = counter.commitCount;

    await performGesture(page, stepCount);

    expect(initialCommitCount).toBeGreaterThan(0);
    expect(counter.commitCount - initialCommitCount).toBeLessThan(stepCount / 5);
  });
}

test('the Svg bitmaps of a dense chart of the greatest depth stay within the budget', async ({
  page,
}) => {
  const families = [...buildPedigreeFamilies(6), ...buildDescendantFamilies('p1', 5)];
  await page.goto('/');
  await pickFile(
    page,
    createTextFile('dense.ged', buildGedcomText({ people: { p1: {} }, families })),
  );
  await tapButton(page, 'Change view');
  for (let count = 0; count < 3; count++) {
    await tapButton(page, 'Increase Generations up');
    await tapButton(page, 'Increase Generations down');
  }
  await page.touchscreen.tap(8, 8);

  const megabytes = await measurePeakSvgMegabytes(page);

  console.log(`Peak of the family chart's Svg bitmaps: ${megabytes.toFixed(0)} MB`);
  expect(megabytes).toBeLessThan(MAX_SVG_MEGABYTES);
});

test('with reduced motion, a tapped node is centred at once', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSampleTree(page);

  await tapButton(page, /^Samuel Ashby, grandfather/);
  const centerX = await getButton(page, /^Samuel Ashby, center/).evaluate(async (node) => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
    const { left, right } = node.getBoundingClientRect();
    return (left + right) / 2;
  });

  expect(centerX).toBeCloseTo(SCREEN_CENTER.x);
});
