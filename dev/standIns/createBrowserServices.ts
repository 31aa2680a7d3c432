import { ASSET_IDS } from '@/services/assetIds';
import type { Services } from '@/services/Services';

import { browserFileService } from './browserFileService';
import { browserIncomingFileService } from './browserIncomingFileService';
import { browserKeyValueStorage } from './browserKeyValueStorage';
import { browserLocaleService } from './browserLocaleService';
import { browserPrintingService } from './browserPrintingService';
import { browserSharingService } from './browserSharingService';
import { computeSha256 } from './computeSha256';
import { fetchBundledAsset } from './fetchBundledAsset';

export function createBrowserServices(): Services {
  return {
    files: browserFileService,
    incomingFiles: browserIncomingFileService,
    keyValueStorage: browserKeyValueStorage,
    hashing: { computeSha256 },
    sharing: browserSharingService,
    printing: browserPrintingService,
    assets: { readAsset: (name) => fetchBundledAsset(ASSET_IDS[name]) },
    haptics: { playLightImpact: () => undefined },
    appearance: { setColorScheme: () => undefined },
    locale: browserLocaleService,
    clock: { getCurrentDate: () => new Date() },
  };
}
