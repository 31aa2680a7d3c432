import type { Services } from '@/services/Services';

import { browserFileService } from './browserFileService';
import { browserIncomingFileService } from './browserIncomingFileService';
import { browserKeyValueStorage } from './browserKeyValueStorage';
import { browserPrintingService } from './browserPrintingService';
import { browserSharingService } from './browserSharingService';
import { computeSha256 } from './computeSha256';

export function createBrowserServices(): Services {
  return {
    files: browserFileService,
    incomingFiles: browserIncomingFileService,
    keyValueStorage: browserKeyValueStorage,
    hashing: { computeSha256 },
    sharing: browserSharingService,
    printing: browserPrintingService,
    haptics: { playLightImpact: () => undefined },
    appearance: { setColorScheme: () => undefined },
    clock: { getCurrentDate: () => new Date() },
  };
}
