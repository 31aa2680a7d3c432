import type { Services } from '../Services';
import { deviceAppearanceService } from './deviceAppearanceService';
import { deviceFileService } from './deviceFileService';
import { deviceHapticsService } from './deviceHapticsService';
import { deviceHashingService } from './deviceHashingService';
import { deviceIncomingFileService } from './deviceIncomingFileService';
import { deviceKeyValueStorage } from './deviceKeyValueStorage';
import { devicePrintingService } from './devicePrintingService';
import { deviceSharingService } from './deviceSharingService';

export function createDeviceServices(): Services {
  return {
    files: deviceFileService,
    incomingFiles: deviceIncomingFileService,
    keyValueStorage: deviceKeyValueStorage,
    hashing: deviceHashingService,
    sharing: deviceSharingService,
    printing: devicePrintingService,
    haptics: deviceHapticsService,
    appearance: deviceAppearanceService,
    clock: { getCurrentDate: () => new Date() },
  };
}
