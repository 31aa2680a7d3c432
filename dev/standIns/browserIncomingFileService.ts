import type { IncomingFileService } from '@/services/FileService';

import { createExternalFile } from './browserExternalFiles';

/** A file dropped on the page stands in for a file sent by another app. */
export const browserIncomingFileService: IncomingFileService = {
  getLaunchFile: () => Promise.resolve(null),
  subscribe(listener) {
    const controller = new AbortController();
    const { signal } = controller;

    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) listener(createExternalFile(file));
    }

    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
