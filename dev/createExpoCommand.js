const ONLINE_OPTION = '--online';

/** Headless mode stops the DevTools download and mDNS, but it also hides Expo's own QR code. */
const HEADLESS_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/**
 * Returns the arguments and environment variables of the Expo CLI for those of `npm run dev`.
 * Offline, the CLI omits the signed-in username from the manifest, and Expo Go on iOS requires it.
 */
function createExpoCommand(devArguments) {
  const isOnline = devArguments.includes(ONLINE_OPTION);
  return {
    expoArguments: ['start', __dirname, ...devArguments.filter((name) => name !== ONLINE_OPTION)],
    environment: { ...HEADLESS_ENVIRONMENT, EXPO_OFFLINE: isOnline ? '0' : '1' },
  };
}

module.exports = { createExpoCommand };
