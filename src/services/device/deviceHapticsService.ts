import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsService } from '../Services';

export const deviceHapticsService: HapticsService = {
  playLightImpact() {
    // The feedback is optional: a device without a vibrator has nothing to report to the user.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
