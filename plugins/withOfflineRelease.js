const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the INTERNET permission from Android release builds. `blockedPermissions` would also
 * remove it from debug builds, which load their bundle from Metro.
 */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, ['android', writeReleaseManifest]);
};

async function writeReleaseManifest(config) {
  const releaseDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/release');
  await mkdir(releaseDirectory, { recursive: true });
  await writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
  return config;
}
