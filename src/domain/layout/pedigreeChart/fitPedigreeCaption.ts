import type { Size } from '../../model/geometry';
import { LINE_HEIGHT_RATIO, type Caption, type CaptionLine } from '../fitCaption';
import { estimateTextWidth, fitText } from '../fitText';

/** Multiples of the name's largest font size. */
const MIN_ONE_LINE_NAME_RATIO = 0.84;
const MIN_FONT_RATIO = 0.7;
const DETAIL_FONT_RATIO = 0.85;

/** A name in the serif font can be wider than its estimate, most of all in Cyrillic. */
const NAME_WIDTH_RATIO = 0.93;

/**
 * Returns the name, the life span and `place` within `size`. A long name takes the place's line.
 * Years shrink and are never cut.
 */
export function fitPedigreeCaption(
  caption: Caption,
  place: string,
  size: Size,
  maxFontSize: number,
): CaptionLine[] {
  const nameWidth = size.width * NAME_WIDTH_RATIO;
  const nameTexts = breakName(caption, nameWidth / (maxFontSize * MIN_ONE_LINE_NAME_RATIO));
  const placeText = nameTexts.length === 1 ? place : '';
  const lineCount = [...nameTexts, caption.lifeSpan, placeText].filter(Boolean).length;
  const maxLineFontSize = size.height / lineCount / LINE_HEIGHT_RATIO;
  const minFontSize = maxFontSize * MIN_FONT_RATIO;

  const widthFontSizes = nameTexts.map((text) => nameWidth / estimateTextWidth(text));
  const nameFontSize = Math.max(
    Math.min(maxFontSize, maxLineFontSize, ...widthFontSizes),
    minFontSize,
  );
  const nameConstraints = { maxWidth: nameWidth, maxFontSize: nameFontSize, minFontSize };
  const detailConstraints = {
    maxWidth: size.width,
    maxFontSize: Math.min(maxFontSize * DETAIL_FONT_RATIO, maxLineFontSize),
    minFontSize,
  };
  const lines: CaptionLine[] = [
    ...nameTexts.map((text): CaptionLine => ({
      part: 'givenName',
      ...fitText(text, nameConstraints),
    })),
    { part: 'lifeSpan', ...fitText(caption.lifeSpan, { ...detailConstraints, minFontSize: 0 }) },
    { part: 'place', ...fitText(placeText, detailConstraints) },
  ];
  return lines.filter((line) => line.text !== '');
}

/** Returns the name on one line, without middle names if need be, or else on two even lines. */
function breakName({ givenName, surname, isSurnameFirst }: Caption, maxWidthEm: number): string[] {
  const joinName = (text: string): string =>
    (isSurnameFirst ? `${surname} ${text}` : `${text} ${surname}`).trim();
  const [firstWord = ''] = givenName.split(' ');
  // Without a surname, the later words are what tells namesakes apart.
  const shortName = joinName(surname === '' ? givenName : firstWord);
  const fittingName = [joinName(givenName), shortName].find(
    (name) => estimateTextWidth(name) <= maxWidthEm,
  );
  const words = shortName.split(' ');
  if (fittingName !== undefined || words.length === 1) return [fittingName ?? shortName];

  const getWidth = (lines: string[]): number => Math.max(...lines.map(estimateTextWidth));
  return words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')])
    .reduce((best, lines) => (getWidth(lines) < getWidth(best) ? lines : best));
}
