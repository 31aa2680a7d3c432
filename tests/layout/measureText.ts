import { PixelRatio, StyleSheet, type TextStyle } from 'react-native';
import type { TestInstance } from 'test-renderer';

/** An estimate of the mean advance of a glyph of the system fonts, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.5;
const ICON_FONT_FAMILY = 'ionicons';
const LINE_HEIGHT_RATIO = 1.2;
const DEFAULT_FONT_SIZE = 14;

export function getTextContent(element: TestInstance | string): string {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

/** Wraps the text of a host `Text` at `maxWidth`, with the same width for every glyph. */
export function measureText(element: TestInstance, maxWidth: number) {
  const { glyphWidth, lineHeight } = getFontMetrics(element);
  const text = getTextContent(element);
  // Yoga's 32-bit floats can return a measured width slightly reduced.
  const maxLineLength = Math.max(1, Math.floor(maxWidth / glyphWidth + 0.01));
  const lines = text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, maxLineLength));
  const visibleLineCount = Math.min(lines.length, element.props.numberOfLines || Infinity);
  return {
    width: Math.max(...lines.map((line) => line.length)) * glyphWidth,
    height: visibleLineCount * lineHeight,
    lineCount: lines.length,
    isTruncated: visibleLineCount < lines.length,
    hasSplitWord: text.split(/\s/).some((word) => word.length > maxLineLength),
  };
}

function getFontMetrics({ props }: TestInstance) {
  const style: TextStyle = StyleSheet.flatten(props.style) ?? {};
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight = fontSize * LINE_HEIGHT_RATIO } = style;
  if (style.fontFamily === ICON_FONT_FAMILY) return { glyphWidth: fontSize, lineHeight: fontSize };
  const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale || Infinity);
  return {
    glyphWidth: fontSize * fontScale * GLYPH_WIDTH_RATIO,
    lineHeight: lineHeight * fontScale,
  };
}

/** Breaks after the last word that fits, or inside a word that is longer than a line. */
function wrapParagraph(paragraph: string, maxLineLength: number) {
  if (paragraph.length <= maxLineLength) return [paragraph];
  const linePattern = new RegExp(`\\S.{0,${maxLineLength - 1}}(?= |$)|\\S{${maxLineLength}}`, 'g');
  return paragraph.match(linePattern) ?? [''];
}
