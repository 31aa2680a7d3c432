import { toHex } from '@exodus/bytes/hex.js';

import type { Services } from '@/services/Services';

import { browserFileService } from './browserFileService';
import { browserIncomingFileService } from './browserIncomingFileService';
import { browserKeyValueStorage } from './browserKeyValueStorage';
import { browserPrintingService } from './browserPrintingService';
import { browserSharingService } from './browserSharingService';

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

async function computeSha256(bytes: Uint8Array): Promise<string> {
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())));
}
