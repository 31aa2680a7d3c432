import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

interface TouchOptions {
  /** The number of move events. */
  stepCount?: number;
  /** How long the fingers rest before they lift. */
  holdMs?: number;
}

const FRAME_SECONDS = 1 / 60;

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
}

/** Moves one finger along each of `paths` at the same time. Playwright itself only taps. */
export async function moveFingers(
  page: Page,
  paths: [Point, Point][],
  { stepCount = 20, holdMs = 0 }: TouchOptions = {},
) {
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps make the velocity independent of the machine's load.
  const startTime = Date.now() / 1000;
  const createEvent = (stepIndex: number) => {
    const fraction = stepIndex / Math.max(stepCount, 1);
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
    return { touchPoints, timestamp: startTime + stepIndex * FRAME_SECONDS };
  };

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', ...createEvent(0) });
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      ...createEvent(stepIndex),
    });
  }
  await page.waitForTimeout(holdMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Changes the horizontal distance between two fingers around `center`. */
export async function pinchAround(
  page: Page,
  center: Point,
  startSpan: number,
  endSpan: number,
  { stepCount = 40 }: TouchOptions = {},
) {
  const createPath = (side: number): [Point, Point] => [
    { x: center.x + (side * startSpan) / 2, y: center.y },
    { x: center.x + (side * endSpan) / 2, y: center.y },
  ];
  await moveFingers(page, [createPath(-1), createPath(1)], { stepCount });
}
