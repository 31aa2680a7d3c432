import type { Caption, CaptionLine } from '../fitCaption';
import { estimateTextWidth, fitText, type FittedText } from '../fitText';

/** Multiples of the name's largest font size. */
const PREFERRED_MIN_NAME_RATIO = 0.86;
const MIN_FONT_RATIO = 0.7;
const DETAIL_FONT_RATIO = 0.85;

/** Returns the name on one line, then the life span and `place`. Years shrink and are never cut. */
export function fitPedigreeCaption(
  caption: Caption,
  place: string,
  maxWidth: number,
  maxFontSize: number,
): CaptionLine[] {
  const detailConstraints = {
    maxWidth,
    maxFontSize: maxFontSize * DETAIL_FONT_RATIO,
    minFontSize: maxFontSize * MIN_FONT_RATIO,
  };
  const lines: CaptionLine[] = [
    { part: 'givenName', ...fitName(caption, maxWidth, maxFontSize) },
    { part: 'lifeSpan', ...fitText(caption.lifeSpan, { ...detailConstraints, minFontSize: 0 }) },
    { part: 'place', ...fitText(place, detailConstraints) },
  ];
  return lines.filter((line) => line.text !== '');
}

/** Drops middle names before it shrinks the name much, since the surname must stay. */
function fitName(caption: Caption, maxWidth: number, maxFontSize: number): FittedText {
  const { givenName, surname, isSurnameFirst } = caption;
  const joinName = (words: readonly string[]): string =>
    (isSurnameFirst ? [surname, ...words] : [...words, surname]).join(' ').trim();
  const maxWidthEm = maxWidth / (maxFontSize * PREFERRED_MIN_NAME_RATIO);
  const [firstWord = '', ...laterWords] = givenName.split(' ');
  const keptWords = [firstWord];
  for (const word of laterWords) {
    // Without a surname, the later words are what tells namesakes apart.
    if (surname !== '' && estimateTextWidth(joinName([...keptWords, word])) > maxWidthEm) break;
    keptWords.push(word);
  }
  const minFontSize = maxFontSize * MIN_FONT_RATIO;
  return fitText(joinName(keptWords), { maxWidth, maxFontSize, minFontSize });
}
