import { forEachInBatches, type ChunkedTask } from '@/domain/task/ChunkedTask';
import { i18n } from '@/i18n/i18n';
import { SERIF_FONT_FAMILIES } from '@/theme/fontFamilies';

import type { Page, PageSet } from '../Page';
import { createElement, serializeElement, wrapMarkup } from './markup';
import { createDefinitions, createLayerElement, type PortraitImages } from './svgElements';
import type { PrintFont } from '../text/Paragraph';

/** The web view can load nothing that the document does not hold. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:";
/** Each SVG ends this many points above the bottom of its page, so rounding cannot add a page. */
const BOTTOM_CLEARANCE = 10;

export interface HtmlResources {
  /** The Base64 of each TrueType file. */
  readonly fonts: ReadonlyMap<PrintFont, string>;
  readonly images: PortraitImages;
}

/**
 * Returns a document with one SVG for each page, so that the PDF holds vectors and real text. Each
 * fills the page's width, because iOS lays out a printed page at a CSS width of its own choice.
 */
export function* createHtml(
  title: string,
  pageSet: PageSet,
  { fonts, images }: HtmlResources,
): ChunkedTask<string> {
  const { width, height } = pageSet.size;
  const svg = createElement('svg', { viewBox: `0 0 ${width} ${height - BOTTOM_CLEARANCE}` });
  const pageMarkups: string[] = [];
  function addPage({ layers }: Page): void {
    const pageId = `page${pageMarkups.length}`;
    const children = layers.map((layer) => createLayerElement(layer, pageId, images));
    const page = serializeElement({ ...svg, children: [createDefinitions(pageId), ...children] });
    pageMarkups.push(wrapMarkup(createElement('div', {}), page));
  }
  yield* forEachInBatches(pageSet.pages, addPage, 1);

  const css = [
    `@page{size:${width}pt ${height}pt;margin:0}`,
    'body{margin:0}div+div{page-break-before:always}',
    'svg{display:block;width:100%;text-rendering:geometricPrecision}',
    ...[...fonts].map(([font, base64]) => formatFontFace(font, base64)),
  ];
  const head = [
    createElement('meta', { charset: 'utf-8' }),
    createElement('meta', {
      httpEquiv: 'Content-Security-Policy',
      content: CONTENT_SECURITY_POLICY,
    }),
    createElement('title', {}, [title]),
  ].map(serializeElement);
  const markup = `<head>${head.join('')}<style>${css.join('')}</style></head><body>${pageMarkups.join('')}</body>`;
  return `<!DOCTYPE html>${wrapMarkup(createElement('html', { lang: i18n.language }), markup)}`;
}

/** expo-print does not wait for fonts. With `swap`, a late font cannot leave the text invisible. */
function formatFontFace(font: PrintFont, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face{font-family:${SERIF_FONT_FAMILIES[font]};font-display:swap;src:${source}}`;
}
