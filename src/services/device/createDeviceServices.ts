import { ASSET_IDS } from '../assetIds';
import type { Services } from '../Services';
import { deviceAppearanceService } from './deviceAppearanceService';
import { deviceFileService } from './deviceFileService';
import { deviceHapticsService } from './deviceHapticsService';
import { deviceHashingService } from './deviceHashingService';
import { deviceIncomingFileService } from './deviceIncomingFileService';
import { deviceKeyValueStorage } from './deviceKeyValueStorage';
import { deviceLocaleService } from './deviceLocaleService';
import { devicePrintingService } from './devicePrintingService';
import { deviceSharingService } from './deviceSharingService';
import { readBundledAsset } from './readBundledAsset';

export function createDeviceServices(): Services {
  return {
    files: deviceFileService,
    incomingFiles: deviceIncomingFileService,
    keyValueStorage: deviceKeyValueStorage,
    hashing: deviceHashingService,
    sharing: deviceSharingService,
    printing: devicePrintingService,
    assets: { readAsset: (name) => readBundledAsset(ASSET_IDS[name]) },
    haptics: deviceHapticsService,
    appearance: deviceAppearanceService,
    locale: deviceLocaleService,
    clock: { getCurrentDate: () => new Date() },
  };
}
