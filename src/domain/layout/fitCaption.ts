import {
  fitText,
  fitWords,
  splitNameTokens,
  type FittedText,
  type TextConstraints,
} from './fitText';

/** The text of a person in a chart. Any part may be empty. */
export interface Caption {
  readonly givenName: string;
  /** The rest of the name, with any suffix. */
  readonly surname: string;
  readonly isSurnameFirst: boolean;
  readonly lifeSpan: string;
}

type CaptionPart = 'givenName' | 'surname' | 'lifeSpan' | 'place';

export interface CaptionLine extends FittedText {
  readonly part: CaptionPart;
}

interface CaptionConstraints extends TextConstraints {
  /** Years are never cut: a life span that needs less is left out. The default is `minFontSize`. */
  readonly minLifeSpanFontSize?: number;
}

export const LINE_HEIGHT_RATIO = 1.2;

/** The given name is set in the serif, whose lowercase letters are wider than estimated. */
const SERIF_WIDTH_RATIO = 1.06;
const SURNAME_FONT_RATIO = 12 / 13;
const LIFE_SPAN_FONT_RATIO = 11 / 13;

/** Returns up to `maxLineCount` lines, omitting first the life span and then the surname. */
export function fitCaption(
  caption: Caption,
  maxLineCount: number,
  constraints: CaptionConstraints,
): CaptionLine[] {
  const { minFontSize, minLifeSpanFontSize = minFontSize } = constraints;
  const getDetailConstraints = (fontRatio: number): TextConstraints => ({
    ...constraints,
    maxFontSize: Math.max(constraints.maxFontSize * fontRatio, minFontSize),
  });

  const givenName: CaptionLine = {
    part: 'givenName',
    ...fitWords(caption.givenName, {
      ...constraints,
      maxWidth: constraints.maxWidth / SERIF_WIDTH_RATIO,
    }),
  };
  // Without a surname, the words that the given name dropped take its line.
  const surnameText = caption.surname || getDroppedWords(caption.givenName, givenName.text);
  const surname: CaptionLine = {
    part: 'surname',
    ...fitText(surnameText, getDetailConstraints(SURNAME_FONT_RATIO)),
  };
  const lifeSpan: CaptionLine = {
    part: 'lifeSpan',
    ...fitText(caption.lifeSpan, { ...getDetailConstraints(LIFE_SPAN_FONT_RATIO), minFontSize: 0 }),
  };
  const lifeSpanLines = lifeSpan.fontSize >= minLifeSpanFontSize ? [lifeSpan] : [];

  const nameLines =
    caption.isSurnameFirst && maxLineCount > 1 ? [surname, givenName] : [givenName, surname];
  return [...nameLines, ...lifeSpanLines].filter((line) => line.text !== '').slice(0, maxLineCount);
}

function getDroppedWords(text: string, fittedText: string): string {
  return splitNameTokens(text).slice(splitNameTokens(fittedText).length).join(' ');
}
