export interface RenderedText {
  text: string;
  /** The words that an ellipsis, a line limit, an ancestor or the viewport hides, also in part. */
  hiddenWords: string[];
  /** The words that continue on the next line without a hyphen. */
  brokenWords: string[];
}

/** Runs in the page. Returns each visible text, placeholder and accessibility label. */
export function readRenderedTexts(): RenderedText[] {
  const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
  const TOLERANCE = 0.5;
  /** The box of a glyph may be taller than its line. */
  const VERTICAL_TOLERANCE_RATIO = 0.3;
  const UNBOUNDED = { left: -Infinity, right: Infinity, top: -Infinity, bottom: Infinity };

  /** Content that the user can scroll or pan into view does not count as clipped. */
  function getClipBounds(element: Element) {
    const bounds = { ...UNBOUNDED };
    let scrollsX = false;
    let scrollsY = false;
    for (let node: Element | null = element; node; node = node.parentElement) {
      const { overflowX, overflowY, position, transform } = getComputedStyle(node);
      const isRoot = node === document.body;
      const rect = isRoot
        ? new DOMRect(0, 0, innerWidth, innerHeight)
        : node.getBoundingClientRect();
      scrollsX ||= /auto|scroll/.test(overflowX);
      scrollsY ||= /auto|scroll/.test(overflowY);
      // CSS lets a word overflow the parent of its text, where a phone would break it.
      const isParent = node === element.parentElement && rect.width > 0;
      if (!scrollsX && (isRoot || isParent || overflowX !== 'visible')) {
        bounds.left = Math.max(bounds.left, rect.left);
        bounds.right = Math.min(bounds.right, rect.right);
      }
      if (!scrollsY && (isRoot || overflowY !== 'visible')) {
        bounds.top = Math.max(bounds.top, rect.top);
        bounds.bottom = Math.min(bounds.bottom, rect.bottom);
      }
      const isMapLabel = node === element && position === 'absolute';
      const isPanned =
        isMapLabel ||
        node.matches('[data-testid=chart-scene], [data-testid=map-pin]') ||
        (transform !== 'none' && !new DOMMatrix(transform).isIdentity);
      if (isRoot || isPanned) break;
    }
    return bounds;
  }

  function* measureWords(element: Element) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        // The first rectangle after a soft hyphen may be that of the hyphen, on the previous line.
        const isAfterSoftHyphen = node.textContent?.[index - 1] === '\u00ad';
        yield { word, rects: isAfterSoftHyphen && rects.length > 1 ? rects.slice(1) : rects };
      }
    }
  }

  function readText(element: Element): RenderedText {
    const bounds = getClipBounds(element);
    const isClipped = ({ left, right, top, bottom, height }: DOMRect) =>
      Math.max(bounds.left - left, right - bounds.right) > TOLERANCE ||
      Math.max(bounds.top - top, bottom - bounds.bottom) > height * VERTICAL_TOLERANCE_RATIO;
    const spansLines = ([first, ...others]: DOMRect[]) =>
      others.some(({ top }) => first && top - first.top > first.height / 2);
    const words = [...measureWords(element)];
    return {
      text: element.textContent ?? '',
      hiddenWords: words.filter(({ rects }) => rects.some(isClipped)).map(({ word }) => word),
      brokenWords: words.filter(({ rects }) => spansLines(rects)).map(({ word }) => word),
    };
  }

  function readPlaceholder(input: HTMLInputElement): RenderedText {
    const text = input.placeholder;
    const { font, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = Object.assign(new OffscreenCanvas(1, 1).getContext('2d')!, { font });
    const width = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const hiddenWords = [...text.matchAll(WORD_PATTERN)]
      .filter(
        ({ 0: word, index }) =>
          context.measureText(text.slice(0, index + word.length)).width > width + TOLERANCE,
      )
      .map(([word]) => word);
    return { text, hiddenWords, brokenWords: [] };
  }

  // An inactive tab stays visible, behind the active one.
  const inactiveTabs = [...document.querySelectorAll('[aria-hidden=true]')].filter(
    (element) =>
      element.clientHeight > innerHeight / 2 &&
      element.clientWidth === innerWidth &&
      !element.closest('[data-testid=chart-scene]'),
  );

  function listVisible<Type extends Element>(selector: string) {
    return [...document.querySelectorAll<Type>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
        !inactiveTabs.some((tab) => tab.contains(element)),
    );
  }

  const unmeasuredTexts = [
    ...listVisible('[aria-label]').map((element) => element.ariaLabel),
    ...listVisible('svg text').map((element) => element.textContent),
  ];
  return [
    ...listVisible('[dir=auto]:not(input, textarea)').map(readText),
    ...listVisible<HTMLInputElement>('input:placeholder-shown').map(readPlaceholder),
    ...unmeasuredTexts.map((text) => ({ text: text ?? '', hiddenWords: [], brokenWords: [] })),
  ];
}
