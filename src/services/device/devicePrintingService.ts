import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createSafeFileName } from '../fileNames';
import type { PrintingService, PrintJob } from '../Services';
import { hasErrorCode } from './hasErrorCode';
import { loadBundledFile } from './readBundledAsset';
import { renderPortrait } from './renderPortrait';
import { createTemporaryDirectory } from './temporaryFiles';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODES = ['ERR_PRINT_INCOMPLETE'];
/** Without it, Android's WebView applies the system font scale to the chart's labels. */
const TEXT_ZOOM_PERCENT = 100;

export const devicePrintingService: PrintingService = {
  readFont,
  renderPortrait,
  printPdf,
  sharePdf,
};

async function readFont(assetId: number): Promise<string> {
  return (await loadBundledFile(assetId)).base64();
}

async function printPdf(job: PrintJob): Promise<void> {
  // The print dialog scales a PDF to the chosen paper, whereas Android would paginate HTML anew.
  const { uri } = await renderPdf(job);
  const { width, height } = job.pageSize;
  const orientation = width > height ? Orientation.landscape : Orientation.portrait;
  try {
    await printAsync({ uri, orientation });
  } catch (error) {
    if (!hasErrorCode(error, PRINT_CANCELLED_CODES)) throw error;
  }
}

async function sharePdf(job: PrintJob, fileName: string): Promise<void> {
  const renderedFile = await renderPdf(job);
  const namedFile = new File(createTemporaryDirectory(), createSafeFileName(fileName));
  await renderedFile.move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf' });
}

/** Both platforms take the page size from these options, and add no margin by default. */
async function renderPdf({ html, pageSize }: PrintJob): Promise<File> {
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: TEXT_ZOOM_PERCENT });
  return new File(uri);
}
