import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
    minimumFontScale?: number;
  } | null;
}

/** Runs in the page. Returns a function that restores the text. */
function enlargeTexts(fontScale: number) {
  /** The element, three providers of react-native-web, and the `Text`. */
  const MAX_TEXT_DEPTH = 5;
  let animations: Animation[] = [];

  function getFiber(element: Element): Fiber | null {
    return Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] ?? null;
  }

  function getScale(fiber: Fiber | null): number {
    if (!fiber) return fontScale;
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    return Math.min(fontScale, maxFontSizeMultiplier ?? getScale(fiber.return));
  }

  /** The scale that `adjustsFontSizeToFit` applies to a single line that is too wide. */
  function getFittingScale(element: Element) {
    if (element.scrollWidth <= element.clientWidth) return 1;
    let fiber = getFiber(element);
    for (let depth = 0; fiber && depth < MAX_TEXT_DEPTH; depth++, fiber = fiber.return) {
      const { adjustsFontSizeToFit, minimumFontScale = 0 } = fiber.memoizedProps ?? {};
      if (!adjustsFontSizeToFit) continue;
      return Math.max((element.clientWidth - 2) / element.scrollWidth, minimumFontScale);
    }
    return 1;
  }

  function scaleTexts(elements: Element[], getElementScale: (element: Element) => number) {
    const texts = elements.flatMap((element) => {
      const scale = getElementScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const style = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
      // A nested text that does not scale must not inherit the size of its parent.
      return scale === 1 && element.tagName !== 'SPAN' ? [] : [{ element, style }];
    });
    // Unlike an inline style, an animation leaves the styles that React manages intact.
    for (const { element, style } of texts) {
      animations.push(element.animate([style, style], { fill: 'forwards' }));
    }
  }

  function restoreTexts() {
    for (const animation of animations) animation.cancel();
    animations = [];
  }

  function scaleMountedTexts() {
    restoreTexts();
    const texts = [...document.querySelectorAll('[dir=auto], span')].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
    if (fontScale !== 1) scaleTexts(texts, (element) => getScale(getFiber(element)));
    scaleTexts(
      texts.filter((element) => element.tagName !== 'SPAN'),
      getFittingScale,
    );
  }

  function reportFontScale(scale: number) {
    if (fontScale === 1) return;
    document.documentElement.dataset.fontScale = String(scale);
    visualViewport?.dispatchEvent(new Event('resize'));
  }

  const observer = new MutationObserver(scaleMountedTexts);
  observer.observe(document.body, { subtree: true, childList: true });
  reportFontScale(fontScale);
  scaleMountedTexts();

  return () => {
    observer.disconnect();
    restoreTexts();
    reportFontScale(1);
  };
}

/**
 * Approximates the system font scale and `adjustsFontSizeToFit`, which react-native-web lacks. The
 * limits of each text come from its React props, since they do not reach the DOM. The preview's
 * `reportFontScale` passes `fontScale` on to the layouts. Returns a function that restores the text.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  const restoreTexts = await page.evaluateHandle(enlargeTexts, fontScale);
  return () => restoreTexts.evaluate((restore) => restore());
}
