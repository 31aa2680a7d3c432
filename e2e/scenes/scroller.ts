import type { ElementHandle, Page } from '@playwright/test';

import { waitUntilIdle } from './visitScenes';

export type Scroller = ElementHandle<Element>;

/** Returns the frontmost element that scrolls vertically, or null if all content is in view. */
export async function findScroller(page: Page): Promise<Scroller | null> {
  const handle = await page.evaluateHandle(() => {
    const MAX_END_PADDING = 24;
    const isScroller = (element: Element) =>
      element.scrollHeight > element.clientHeight + MAX_END_PADDING &&
      /auto|scroll/.test(getComputedStyle(element).overflowY);

    for (const heightFraction of [0.5, 0.7, 0.3, 0.85]) {
      let element = document.elementFromPoint(innerWidth / 2, innerHeight * heightFraction);
      while (element && !isScroller(element)) element = element.parentElement;
      if (element) return element;
    }
    return null;
  });
  return handle.asElement();
}

export function measureScroller(scroller: Scroller) {
  return scroller.evaluate(({ scrollTop, scrollHeight, clientHeight, textContent }) => ({
    scrollTop,
    maxScrollTop: scrollHeight - clientHeight,
    text: textContent,
  }));
}

export async function scrollTo(page: Page, scroller: Scroller, top: number) {
  await scroller.evaluate((element, scrollTop) => (element.scrollTop = scrollTop), top);
  await waitUntilIdle(page);
}
