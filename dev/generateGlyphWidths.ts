// Rewrites the glyph widths with which printed text is measured. Run it after changing a font.
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/preview';

const OUTPUT_PATH = 'src/printing/text/glyphWidths.json';
const FACES = { regular: '400Regular', semibold: '600SemiBold', italic: '400Regular_Italic' };
/** Latin, Greek, Cyrillic, Vietnamese and punctuation, as inclusive ranges of code points. */
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x218, 0x21b],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2026],
] as const;

const CHARACTERS = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).filter((character) => !/\p{C}/u.test(character));

/** Runs in the browser. Returns the characters by their advance, in hundredths of an em. */
async function measureFace([base64, characters]: readonly [string, string[]]): Promise<object> {
  document.fonts.add(await new FontFace('face', `url(data:font/ttf;base64,${base64})`).load());
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas');
  context.font = '1000px face, serif';
  const charactersByWidth: Record<number, string> = {};
  for (const character of characters) {
    const width = Math.ceil(context.measureText(character).width / 10);
    charactersByWidth[width] = (charactersByWidth[width] ?? '') + character;
  }
  return charactersByWidth;
}

async function writeGlyphWidths(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const widthsByFont: Record<string, object> = {};
  for (const [font, face] of Object.entries(FACES)) {
    const fontPath = `node_modules/@expo-google-fonts/source-serif-4/${face}/SourceSerif4_${face}.ttf`;
    const page = await browser.newPage();
    const base64 = readFileSync(fontPath, 'base64');
    widthsByFont[font] = await page.evaluate(measureFace, [base64, CHARACTERS] as const);
  }
  await browser.close();
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(widthsByFont, null, 2)}\n`);
}

void writeGlyphWidths();
