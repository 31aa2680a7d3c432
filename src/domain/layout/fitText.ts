const ELLIPSIS = '…';
const NAME_TOKEN = /(?:\([^()]*\)|\[[^[\]]*\]|[^ ])+/g;

/** Estimates of glyph widths in the semibold serif and in the system font, in em. */
const NARROW_WIDTH = 0.32;
const SEMI_NARROW_WIDTH = 0.42;
const REGULAR_WIDTH = 0.57;
const CAPITAL_WIDTH = 0.68;
const WIDE_WIDTH = 0.88;
const FULL_WIDTH = 1;

const NARROW_CHARACTERS = " .,'’-ijl";
const SEMI_NARROW_CHARACTERS = '()Ifrt';
const WIDE_CHARACTERS = `MWmwЖМФШЩЫЮжмфшщыю${ELLIPSIS}`;
/** Chinese, Japanese and Korean characters start here. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';

export interface FittedText {
  readonly text: string;
  readonly fontSize: number;
}

export interface TextConstraints {
  readonly maxWidth: number;
  readonly maxFontSize: number;
  readonly minFontSize: number;
}

/** Shrinks `text` until it fits, and truncates it once it reaches `minFontSize`. */
export function fitText(text: string, constraints: TextConstraints): FittedText {
  const { maxWidth, maxFontSize, minFontSize } = constraints;
  const fontSize = Math.min(maxFontSize, maxWidth / estimateTextWidth(text));
  if (fontSize >= minFontSize) return { text, fontSize };
  return { text: truncateText(text, maxWidth / minFontSize), fontSize: minFontSize };
}

/** Like `fitText`, but drops trailing words, such as middle names, before it shrinks much. */
export function fitWords(text: string, constraints: TextConstraints): FittedText {
  const { maxWidth, maxFontSize, minFontSize } = constraints;
  const maxWidthEm = maxWidth / ((maxFontSize + minFontSize) / 2);
  const [firstWord = '', ...laterWords] = splitNameTokens(text);
  let keptText = firstWord;
  for (const word of laterWords) {
    if (estimateTextWidth(`${keptText} ${word}`) > maxWidthEm) break;
    keptText += ` ${word}`;
  }
  return fitText(keptText, constraints);
}

/** Splits `name` at the spaces where it can be shortened, which excludes those inside brackets. */
export function splitNameTokens(name: string): string[] {
  return name.match(NAME_TOKEN) ?? [];
}

/** Returns the width in em. Layout code has no access to font metrics. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width;
}

function truncateText(text: string, maxWidthEm: number): string {
  let keptText = '';
  let width = estimateCharacterWidth(ELLIPSIS);
  for (const character of text) {
    width += estimateCharacterWidth(character);
    if (width > maxWidthEm) break;
    keptText += character;
  }
  return keptText.trimEnd() + ELLIPSIS;
}

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.includes(character)) return NARROW_WIDTH;
  if (SEMI_NARROW_CHARACTERS.includes(character)) return SEMI_NARROW_WIDTH;
  if (WIDE_CHARACTERS.includes(character)) return WIDE_WIDTH;
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return FULL_WIDTH;
  return character === character.toLowerCase() ? REGULAR_WIDTH : CAPITAL_WIDTH;
}
