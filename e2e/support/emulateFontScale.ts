import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Approximates the system font scale, which react-native-web lacks, by enlarging the mounted text.
 * The limit of each text comes from its React props, since they do not reach the DOM.
 * `useWindowDimensions` still reports a `fontScale` of 1, so a layout that reads it does not adapt.
 * Returns a function that restores the text.
 */
export async function emulateFontScale(page: Page, fontScale: number) {
  const animations = await page.evaluateHandle((targetScale) => {
    function getScale(fiber: Fiber | null): number {
      if (!fiber) return targetScale;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      return Math.min(targetScale, maxFontSizeMultiplier ?? getScale(fiber.return));
    }

    const texts = [...document.querySelectorAll('[dir=auto], span')].map((element) => {
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const scale = getScale(fiber);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const style = {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      };
      return { element, style };
    });
    // Unlike an inline style, an animation leaves the styles that React manages intact.
    return texts.map(({ element, style }) => element.animate(style, { fill: 'forwards' }));
  }, fontScale);

  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
