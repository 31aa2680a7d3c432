import { createSafeFileName } from '@/services/fileNames';
import type { OutputFile, SharingService } from '@/services/Services';

/** A download stands in for the share sheet, the document viewer and the directory picker. */
export const browserSharingService: SharingService = {
  async openDocument({ uri, fileName }) {
    downloadUrl(uri, fileName);
  },
  async shareText(text) {
    const bytes = new TextEncoder().encode(text);
    downloadFile({ fileName: 'Shared text.txt', mimeType: 'text/plain', bytes });
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareFile(file) {
    downloadFile(file);
  },
  saveFile: async (file) => downloadFile(file),
};

/** Returns the name that is suggested to the browser. */
export function downloadFile({ fileName, mimeType, bytes }: OutputFile): string {
  const url = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  const suggestedName = downloadUrl(url, fileName);
  URL.revokeObjectURL(url);
  return suggestedName;
}

function downloadUrl(url: string, fileName: string): string {
  const link = document.createElement('a');
  link.href = url;
  link.download = createSafeFileName(fileName);
  link.click();
  return link.download;
}
