// Checks that the phone bundles hold only the app's source. It reads the output of
// `expo export -p android -p ios --source-maps`: tsx tests/native/checkPhoneBundles.ts DIRECTORY
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVICE_SERVICES_SOURCE = '/src/services/device/createDeviceServices.ts';
const DEVELOPMENT_SOURCE =
  /^\/(dev|tests|e2e|benchmarks|node_modules\/(react-native-web|idb-keyval))\//;

const [exportDirectory = 'dist'] = process.argv.slice(2);

for (const platform of PLATFORMS) {
  const sourceMapPaths = globSync(path.join(exportDirectory, '_expo/static/js', platform, '*.map'));
  const sources = sourceMapPaths.flatMap(
    (sourceMapPath): string[] => JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  );

  assert.ok(
    sources.includes(DEVICE_SERVICES_SOURCE),
    `No ${platform} source map in ${exportDirectory} lists ${DEVICE_SERVICES_SOURCE}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none for development only`);
}
