import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/storage/languages';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 300_000;
const MAIN_ACTIVITY_PATH = 'android/app/src/main/java/app/goldbough/MainActivity.kt';
const GEDCOM_MIME_TYPES = [
  'application/octet-stream',
  'application/x-gedcom',
  'text/vnd.familysearch.gedcom',
  'application/zip',
];

let projectRoot: string;

// Prebuild runs on a copy, so that it cannot touch a developer's android/ and ios/ directories.
beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'goldbough-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

describe('Android', () => {
  function readManifest(sourceSet = 'main') {
    return readAndroidManifestAsync(
      path.join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    );
  }

  async function readIntentData(actionName: string) {
    const filters = getMainActivityOrThrow(await readManifest())['intent-filter'] ?? [];
    return filters
      .filter(
        ({ action }) => action?.[0]?.$['android:name'] === `android.intent.action.${actionName}`,
      )
      .flatMap(({ data = [] }) => data.map((element) => element.$));
  }

  async function readPermissions(sourceSet: string) {
    const elements = (await readManifest(sourceSet)).manifest['uses-permission'] ?? [];
    return Object.fromEntries(
      elements.map(({ $ }) => [
        $['android:name'].replace('android.permission.', ''),
        $['tools:node'] ?? 'request',
      ]),
    );
  }

  test.each(['VIEW', 'SEND'])(
    'receives GEDCOM files and archives through %s',
    async (actionName) => {
      const mimeTypes = (await readIntentData(actionName)).map((data) => data['android:mimeType']);

      expect(mimeTypes).toEqual(expect.arrayContaining(GEDCOM_MIME_TYPES));
    },
  );

  test('matches content URIs whatever their path', async () => {
    const intentData = await readIntentData('VIEW');

    expect(intentData).toContainEqual({ 'android:scheme': 'content' });
    expect(intentData.flatMap(Object.keys)).not.toContain('android:pathPattern');
  });

  test('requests no storage or overlay permission', async () => {
    expect(await readPermissions('main')).toEqual({
      INTERNET: 'request',
      VIBRATE: 'request',
      READ_EXTERNAL_STORAGE: 'remove',
      WRITE_EXTERNAL_STORAGE: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
    });
  });

  test('has no INTERNET permission in a release build', async () => {
    expect(await readPermissions('release')).toEqual({ INTERNET: 'remove' });
  });

  test('is excluded from backups', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$['android:allowBackup']).toBe('false');
  });

  test('does not mirror its layout in a right-to-left locale', async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$['android:supportsRtl']).toBe('false');
  });

  test('offers each language in the per-app language setting', () => {
    const localeConfig = readGeneratedFile('android/app/src/main/res/xml/locales_config.xml');

    expect(localeConfig.match(/(?<=android:name=")\w+/g)).toEqual(LANGUAGES);
  });

  test('drops a replayed launch intent before React Native and expo-sharing read it', () => {
    const [beforeSuperCall] = readGeneratedFile(MAIN_ACTIVITY_PATH).split('super.onCreate(');

    expect(beforeSuperCall).toMatch(
      /fun onCreate.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent = Intent\(Intent\.ACTION_MAIN\)/s,
    );
  });

  test('keeps a new intent for Linking.getInitialURL', () => {
    expect(readGeneratedFile(MAIN_ACTIVITY_PATH)).toMatch(
      /override fun onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\.onNewIntent\(intent\)/,
    );
  });

  test('raises the size limit of AsyncStorage', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=100$/m,
    );
  });
});

describe('iOS', () => {
  function readInfoPlist() {
    return plist.parse(readGeneratedFile('ios/Goldbough/Info.plist'));
  }

  test('opens GEDCOM, GEDZIP and ZIP documents', () => {
    expect(readInfoPlist().CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['app.goldbough.gedcom', 'app.goldbough.gedzip'] },
      { LSItemContentTypes: ['public.zip-archive'] },
    ]);
  });

  test('offers each language in the per-app language setting', () => {
    expect(readInfoPlist().CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)('names each document type in %s', (language) => {
    const strings = readGeneratedFile(
      `ios/Goldbough/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    expect(strings.match(/(?<=^")[^"]+/gm)).toEqual([
      'GEDCOM family tree',
      'GEDZIP family tree',
      'ZIP archive',
    ]);
  });

  test('declares the types of .ged and .gdz files', () => {
    expect(readInfoPlist().UTImportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: 'app.goldbough.gedcom',
        UTTypeTagSpecification: { 'public.filename-extension': ['ged', 'gedcom'] },
      },
      {
        UTTypeIdentifier: 'app.goldbough.gedzip',
        UTTypeTagSpecification: { 'public.filename-extension': ['gdz'] },
      },
    ]);
  });

  test('includes AsyncStorage in the device backup, as it does the trees', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('receives copies instead of opening documents in place', () => {
    expect(readInfoPlist().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});
