import { fitText, fitWords, type FittedText, type TextConstraints } from './fitText';

/** The text of a person in a chart. Any part may be empty. */
export interface Caption {
  readonly givenName: string;
  /** The rest of the name, with any suffix. */
  readonly surname: string;
  readonly isSurnameFirst: boolean;
  readonly lifeSpan: string;
}

type CaptionPart = 'givenName' | 'surname' | 'lifeSpan';

export interface CaptionLine extends FittedText {
  readonly part: CaptionPart;
}

export const LINE_HEIGHT_RATIO = 1.2;

const SURNAME_FONT_RATIO = 12 / 13;
const LIFE_SPAN_FONT_RATIO = 11 / 13;

/** Returns up to `maxLineCount` lines, omitting first the life span and then the surname. */
export function fitCaption(
  caption: Caption,
  maxLineCount: number,
  constraints: TextConstraints,
): CaptionLine[] {
  const fitDetail = (part: CaptionPart, text: string, fontRatio: number): CaptionLine => {
    const maxFontSize = Math.max(constraints.maxFontSize * fontRatio, constraints.minFontSize);
    return { part, ...fitText(text, { ...constraints, maxFontSize }) };
  };

  const givenName: CaptionLine = { part: 'givenName', ...fitWords(caption.givenName, constraints) };
  // Without a surname, the words that the given name dropped take its line.
  const surnameText = caption.surname || getDroppedWords(caption.givenName, givenName.text);
  const surname = fitDetail('surname', surnameText, SURNAME_FONT_RATIO);
  const lifeSpan = fitDetail('lifeSpan', caption.lifeSpan, LIFE_SPAN_FONT_RATIO);

  const nameLines =
    caption.isSurnameFirst && maxLineCount > 1 ? [surname, givenName] : [givenName, surname];
  return [...nameLines, lifeSpan].filter((line) => line.text !== '').slice(0, maxLineCount);
}

function getDroppedWords(text: string, fittedText: string): string {
  return text.split(' ').slice(fittedText.split(' ').length).join(' ');
}
