import { mapInBatches } from '@/domain/task/mapInBatches';
import { runChunkedTask } from '@/domain/task/runChunkedTask';
import type { PrintingService, PrintJob } from '@/services/Services';
import { SERIF_FONT_FAMILIES } from '@/theme/fontFamilies';
import { BUNDLED_FONTS } from '@/theme/typography';

import type { Layer, PageSet, PortraitShape } from '../Page';
import { createHtml } from './createHtml';
import type { PortraitImages } from './svgElements';
import { listPortraitPhotos, type PhotoSource } from '../people/listPortraitPhotos';
import { PRINT_FONTS } from '../text/Paragraph';

/** 300 pixels per inch. */
const PIXELS_PER_POINT = 300 / 72;

/** Returns the HTML of `pageSet`, with its fonts and its photos inside. */
export async function createPrintJob(
  title: string,
  pageSet: PageSet,
  photoSource: PhotoSource,
  printing: PrintingService,
  signal: AbortSignal,
): Promise<PrintJob> {
  const fontEntries = PRINT_FONTS.map(async (font) => {
    return [font, await printing.readFont(BUNDLED_FONTS[SERIF_FONT_FAMILIES[font]])] as const;
  });
  const fonts = new Map(await Promise.all(fontEntries));
  const layers = pageSet.pages.flatMap((page) => page.layers);
  const images = await renderPortraits(layers, photoSource, printing, signal);
  const html = await runChunkedTask(createHtml(title, pageSet, { fonts, images }), { signal });
  return { html, pageSize: pageSet.size };
}

/** Decodes one photo at a time. A person without one that can be decoded prints as a cameo. */
async function renderPortraits(
  layers: readonly Layer[],
  photoSource: PhotoSource,
  printing: PrintingService,
  signal: AbortSignal,
): Promise<PortraitImages> {
  const listTask = mapInBatches(layers, (layer) => listPortraitPhotos(layer, photoSource), 1);
  const images = new Map<PortraitShape, string>();
  for (const { shape, photos, diameter } of (await runChunkedTask(listTask, { signal })).flat()) {
    if (signal.aborted) break;
    const sidePixels = Math.ceil(diameter * PIXELS_PER_POINT);
    for (const photo of photos) {
      const uri = await printing.renderPortrait(photo, sidePixels).catch(() => null);
      if (uri === null) continue;
      images.set(shape, uri);
      break;
    }
  }
  return images;
}
