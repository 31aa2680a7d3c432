import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createSafeFileName } from '../fileNames';
import type { PrintingService, PrintPage } from '../Services';
import { hasErrorCode } from './hasErrorCode';
import { createTemporaryDirectory } from './temporaryFiles';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODES = ['ERR_PRINT_INCOMPLETE'];
/** Without it, Android's WebView applies the system font scale to the chart's labels. */
const TEXT_ZOOM_PERCENT = 100;

export const devicePrintingService: PrintingService = { printPage, sharePdf };

async function printPage(page: PrintPage): Promise<void> {
  // The print dialog scales a PDF to the chosen paper, whereas Android would paginate HTML anew.
  const { uri } = await renderPdf(page);
  const isLandscape = page.widthPoints > page.heightPoints;
  const orientation = isLandscape ? Orientation.landscape : Orientation.portrait;
  try {
    await printAsync({ uri, orientation });
  } catch (error) {
    if (!hasErrorCode(error, PRINT_CANCELLED_CODES)) throw error;
  }
}

async function sharePdf(page: PrintPage, fileName: string): Promise<void> {
  const renderedFile = await renderPdf(page);
  const namedFile = new File(createTemporaryDirectory(), createSafeFileName(fileName));
  await renderedFile.move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
}

async function renderPdf({ html, widthPoints, heightPoints }: PrintPage): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    // Android truncates both to integers, which would push the last line to a second page.
    width: Math.ceil(widthPoints),
    height: Math.ceil(heightPoints),
    textZoom: TEXT_ZOOM_PERCENT,
  });
  return new File(uri);
}
