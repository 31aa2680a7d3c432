import { estimateTextWidth, fitText } from '@/domain/layout/fitText';
import { getCenter } from '@/domain/model/geometry';
import { i18n } from '@/i18n/i18n';
import type { PrintPage } from '@/services/Services';
import { FAN_SWATCH_OPACITY } from '@/theme/chartStyles';
import { LIGHT_PALETTE as palette } from '@/theme/palettes';

import { FOOTER_HEIGHT, HEADER_HEIGHT, PAGE_MARGIN, type PageLayout } from './choosePageLayout';
import type { Drawing } from './Drawing';
import { createElement, type Markup } from './markup';

const SANS_SERIF_FONTS = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
const SERIF_FONTS = 'Georgia, Noto Serif, serif';
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const TITLE_FONT_SIZES = { maxFontSize: 22, minFontSize: 12 };
const SUBTITLE_FONT_SIZES = { maxFontSize: 11, minFontSize: 8 };
const FOOTER_FONT_SIZE = 9;
const SWATCH_SIZE = 9;
const SWATCH_GAP = 5;
const LEGEND_ENTRY_GAP = 12;
const LEGEND_LABEL_CONSTRAINTS = { maxWidth: 88, maxFontSize: FOOTER_FONT_SIZE, minFontSize: 7 };

/** Puts `drawing` on a light page as one SVG, so that the PDF holds vectors and real text. */
export function createPrintPage(drawing: Drawing, layout: PageLayout): PrintPage {
  const { width, height } = layout;
  const css = `@page{size:${width}pt ${height}pt;margin:0}body{margin:0}svg{display:block;width:100%}`;
  const head = createElement('head', {}, [
    createElement('meta', { charset: 'utf-8' }),
    createElement('meta', {
      httpEquiv: 'Content-Security-Policy',
      content: CONTENT_SECURITY_POLICY,
    }),
    createElement('title', {}, [drawing.title]),
    createElement('style', {}, [css]),
  ]);
  // The SVG ends inside the bottom margin, so that rounding cannot start a second page.
  const viewBox = `0 0 ${width} ${height - PAGE_MARGIN / 2}`;
  const svg = createElement('svg', { viewBox, fontFamily: SANS_SERIF_FONTS }, [
    drawHeader(drawing, layout),
    drawChart(drawing, layout),
    drawFooter(drawing, layout),
  ]);
  const root = createElement('html', { lang: i18n.language }, [
    head,
    createElement('body', {}, [svg]),
  ]);
  return { html: `<!DOCTYPE html>${root.html}`, widthPoints: width, heightPoints: height };
}

function drawHeader(drawing: Drawing, { width }: PageLayout): Markup {
  const maxWidth = width - 2 * PAGE_MARGIN;
  const title = fitText(drawing.title, { maxWidth, ...TITLE_FONT_SIZES });
  const subtitle = fitText(drawing.subtitle, { maxWidth, ...SUBTITLE_FONT_SIZES });
  const titleStyle = { fontSize: title.fontSize, fontFamily: SERIF_FONTS, fontWeight: 600 };
  return createElement(
    'g',
    { transform: `translate(${width / 2} ${PAGE_MARGIN})`, textAnchor: 'middle' },
    [
      createElement('text', { y: 18, fill: palette.onSurface, ...titleStyle }, [title.text]),
      createElement('text', { y: 38, fill: palette.primary, fontSize: subtitle.fontSize }, [
        subtitle.text,
      ]),
    ],
  );
}

function drawChart(drawing: Drawing, { width, height, scale }: PageLayout): Markup {
  const center = getCenter(drawing.bounds);
  const middleY = (height + HEADER_HEIGHT - FOOTER_HEIGHT) / 2;
  const transform = `translate(${width / 2} ${middleY}) scale(${scale}) translate(${-center.x} ${-center.y})`;
  return createElement('g', { transform }, drawing.drawContent());
}

function drawFooter({ legend = [] }: Drawing, { width, height }: PageLayout): Markup {
  const elements = [
    createElement(
      'text',
      { x: width - PAGE_MARGIN, textAnchor: 'end', fontSize: FOOTER_FONT_SIZE },
      [i18n.t('print:page.credit')],
    ),
  ];
  let x = PAGE_MARGIN;
  for (const { label, color } of legend) {
    const { text, fontSize } = fitText(label, LEGEND_LABEL_CONSTRAINTS);
    const swatchFrame = { x, y: 1 - SWATCH_SIZE, width: SWATCH_SIZE, height: SWATCH_SIZE, rx: 2 };
    x += SWATCH_SIZE + SWATCH_GAP;
    elements.push(
      createElement('rect', {
        ...swatchFrame,
        fill: palette[color],
        fillOpacity: FAN_SWATCH_OPACITY,
      }),
      createElement('text', { x, fontSize }, [text]),
    );
    x += estimateTextWidth(text) * fontSize + LEGEND_ENTRY_GAP;
  }
  return createElement(
    'g',
    { transform: `translate(0 ${height - PAGE_MARGIN})`, fill: palette.caption },
    elements,
  );
}
