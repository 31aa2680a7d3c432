import { emulateIdleCallbacks } from '../../dev/emulateIdleCallbacks';

emulateIdleCallbacks();
