import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import plist from '@expo/plist';

const root = join(__dirname, '..');
const mobile = join(root, 'apps/mobile');
const copy = mkdtempSync(join(tmpdir(), 'parchi-native-'));

const tool = (name, args, cwd) =>
  execFileSync(join(root, 'node_modules/.bin', name), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
const generated = (file) => readFileSync(join(copy, file), 'utf8');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => plist.parse(generated('ios/Parchi/Info.plist'));

const permissionTags = (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [];
const permissionName = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];

const linked = (command, platform) =>
  JSON.parse(tool('expo-modules-autolinking', [command, '-p', platform, '--json'], mobile));

/** The manifests of the libraries that Gradle would link, and so merge into the app's. */
function libraryManifests() {
  return [
    ...linked('resolve', 'android').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config', 'android').dependencies).map((library) => library.platforms.android),
  ]
    .map((project) => join(project.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
}

beforeAll(() => {
  const leftOut = ['android', 'ios', 'node_modules', 'src', 'test'];
  cpSync(mobile, copy, { recursive: true, filter: (path) => !leftOut.includes(basename(path)) });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  tool('expo', ['prebuild', '--no-install'], copy);
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  test('asks only for the camera, the network and an old camera’s storage, also once the libraries are merged in', () => {
    const own = permissionTags(manifest());
    const fromLibraries = libraryManifests().flatMap(permissionTags);
    const removed = own.filter((tag) => tag.includes('tools:node="remove"')).map(permissionName);
    const merged = [...own, ...fromLibraries].map(permissionName).filter((name) => !removed.includes(name));

    expect(fromLibraries.map(permissionName)).toContain('WRITE_EXTERNAL_STORAGE');
    expect([...new Set(merged)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    // These come with androidx.biometric, which Gradle downloads for expo-secure-store.
    expect(removed).toEqual(expect.arrayContaining(['USE_BIOMETRIC', 'USE_FINGERPRINT']));
  });

  test('starts at Android 8, and holds the storage permission only up to Android 9', () => {
    const storage = permissionTags(manifest()).filter((tag) => permissionName(tag) === 'WRITE_EXTERNAL_STORAGE');

    expect(generated('android/gradle.properties')).toMatch(/^android\.minSdkVersion=26$/m);
    expect(storage).toEqual([expect.stringContaining('android:maxSdkVersion="28"')]);
    // The libraries say 32, and the merge stops at a difference that nobody settles.
    expect(storage[0]).toContain('tools:replace="android:maxSdkVersion"');
  });

  test.each(['cloud-backup', 'device-transfer'])('leaves the records, photos, error log and keys out of %s', (way) => {
    const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml').split(way)[1];

    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    for (const domain of ['root', 'file', 'database', 'sharedpref'])
      expect(rules).toContain(`<exclude domain="${domain}" path="." />`);
  });

  test('takes out the service that would upload ML Kit’s usage reports', () => {
    expect(manifest()).toMatch(/<service android:name="[\w.]+TransportBackendDiscovery" tools:node="remove"/);
  });

  test('is named Parchi, stands upright and looks for no updates', () => {
    expect(generated('android/app/src/main/res/values/strings.xml')).toContain('name="app_name">Parchi<');
    expect(manifest()).toContain('android:screenOrientation="portrait"');
    expect(manifest()).toContain('android:name="expo.modules.updates.ENABLED" android:value="false"');
  });

  test('never mirrors its layout, and keeps its screen when the phone’s language changes', () => {
    expect(generated('android/app/src/main/res/values/strings.xml')).toMatch(/supportsRTL"[^>]*>false</);
    expect(manifest()).toMatch(/android:configChanges="[^"]*\|locale/);
  });

  test('stays light when the phone is dark', () => {
    expect(generated('android/app/src/main/res/values/styles.xml')).toContain(
      '<style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">',
    );
  });
});

describe('the iOS project', () => {
  test('uses the scene life cycle, without which a build from Xcode 27 stops at launch', () => {
    const [scene] = infoPlist().UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
    expect(generated('ios/Parchi/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('explains the camera and the photo library that the picker links, and nothing else', () => {
    const explanations = Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(explanations)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('photograph devices'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('never reads'),
    });
  });

  test('keeps Documents, with the records, photos and error log, out of iCloud from its start', () => {
    const source = (path) => readFileSync(join(root, path), 'utf8');

    expect(JSON.stringify(linked('resolve', 'apple'))).toContain('"ParchiDeviceModule"');
    expect(source('apps/mobile/modules/parchi-device/ios/ParchiDeviceModule.swift')).toMatch(
      /OnCreate \{.*URL\.documentsDirectory.*isExcludedFromBackup = true.*setResourceValues/s,
    );
    expect(source('node_modules/expo-sqlite/ios/SQLiteModule.swift')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  test('may look for the UPI apps', () => {
    expect(infoPlist().LSApplicationQueriesSchemes).toEqual(['phonepe', 'gpay', 'paytmmp']);
  });

  test('is named Parchi, light and upright, and refuses plain HTTP on the internet', () => {
    expect(infoPlist()).toMatchObject({
      CFBundleDisplayName: 'Parchi',
      UIUserInterfaceStyle: 'Light',
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationPortraitUpsideDown'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    });
  });
});

test('Reanimated keeps a settled value across a pause, and `expo install --fix` leaves it at that version', () => {
  const { dependencies, expo } = require('../apps/mobile/package.json');

  expect(dependencies['react-native-reanimated'].localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThan(-1);
  expect(expo.install.exclude).toContain('react-native-reanimated');
});
