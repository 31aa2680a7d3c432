// Draws the sample's media, and packs them with the sample tree into the archive that the app ships.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { strToU8, zipSync, type Zippable } from 'fflate';

import { addMediaRecords } from './addMediaRecords';
import { HEADING_FONT_FAMILY, SCRIPT_FONT_FAMILY } from './drawDocument';
import { SAMPLE_MEDIA, type SampleMedia } from './sampleMedia';
import { findChromium } from '../../e2e/support/preview';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/sample');
const IMAGE_WIDTH = 720;
const JPEG_QUALITY = 72;
/** A fixed time keeps the entries' headers the same between runs. */
const ENTRY_TIME = '2020-01-01T12:00:00';

const PAGE_STYLE = [
  createFontFace(HEADING_FONT_FAMILY, '600SemiBold'),
  createFontFace(SCRIPT_FONT_FAMILY, '400Regular_Italic'),
  `body { margin: 0 } svg { display: block; width: ${IMAGE_WIDTH}px }`,
].join('\n');

function createFontFace(family: string, variant: string): string {
  const fontPath = require.resolve(
    `@expo-google-fonts/source-serif-4/${variant}/SourceSerif4_${variant}.ttf`,
  );
  const dataUri = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: ${family}; src: url(${dataUri}) }`;
}

async function renderMedia(page: Page, { filePath, svg }: SampleMedia): Promise<Uint8Array> {
  await page.setContent(`<style>${PAGE_STYLE}</style>${svg}`);
  await page.evaluate('document.fonts.ready');
  const drawing = page.locator('svg');
  if (!filePath.endsWith('.pdf'))
    return drawing.screenshot({ type: 'jpeg', quality: JPEG_QUALITY });
  const { height } = (await drawing.boundingBox()) ?? {};
  return page.pdf({ width: IMAGE_WIDTH, height, pageRanges: '1' });
}

async function generateSample(): Promise<void> {
  const gedcomText = readFileSync(path.join(SAMPLE_DIRECTORY, 'ashby-family.ged'), 'utf8');
  const entries: Zippable = { 'gedcom.ged': strToU8(addMediaRecords(gedcomText, SAMPLE_MEDIA)) };
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const media of SAMPLE_MEDIA) entries[media.filePath] = await renderMedia(page, media);
  } finally {
    await browser.close();
  }
  const archive = zipSync(entries, { mtime: ENTRY_TIME });
  writeFileSync(path.join(SAMPLE_DIRECTORY, 'ashby-family.gdz'), archive);
}

void generateSample();
