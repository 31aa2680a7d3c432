import { toBase64 } from '@exodus/bytes/base64.js';
import { Asset } from 'expo-asset';

import { computePortraitRegion } from '@/domain/analysis/photos/crop';
import type { PrintingService } from '@/services/Services';

import { downloadFile } from './browserSharingService';

export const browserPrintingService: PrintingService = {
  async readFont(assetId) {
    const response = await fetch(Asset.fromModule(assetId).uri);
    return toBase64(new Uint8Array(await response.arrayBuffer()));
  },
  async renderPortrait({ uri, crop }, sidePixels) {
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const { left, top, width, height } = computePortraitRegion(crop, image);
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = sidePixels;
    const imageSize = [sidePixels / width, sidePixels / height] as const;
    canvas
      .getContext('2d')
      ?.drawImage(image, -left * imageSize[0], -top * imageSize[1], ...imageSize);
    return canvas.toDataURL();
  },
  async printPdf({ html }) {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    document.body.append(frame);
    await new Promise((resolve) => frame.addEventListener('load', resolve));
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  },
  // A page cannot render a PDF without the print dialog, so this downloads the PDF's source.
  async sharePdf({ html }, fileName) {
    const bytes = new TextEncoder().encode(html);
    downloadFile({ fileName: fileName.replace(/\.pdf$/, '.html'), mimeType: 'text/html', bytes });
  },
};
