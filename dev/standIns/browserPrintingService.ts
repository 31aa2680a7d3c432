import type { PrintingService } from '@/services/Services';

import { downloadFile } from './browserSharingService';

export const browserPrintingService: PrintingService = {
  async printPage({ html }) {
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
