import { createSafeFileName } from '@/services/fileNames';
import type { OutputFile, SharingService } from '@/services/Services';

/** A download stands in for the share sheet and for the directory picker. */
export const browserSharingService: SharingService = {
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
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = createSafeFileName(fileName);
  link.click();
  URL.revokeObjectURL(link.href);
  return link.download;
}
