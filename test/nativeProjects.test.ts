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

/** The manifests of the libraries that Gradle would link, and so merge into the app's. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(tool('expo-modules-autolinking', [command, '-p', 'android', '--json'], mobile));
  return [
    ...linked('resolve').modules.flatMap((module) => module.projects),
    ...Object.values(linked('react-native-config').dependencies).map((library) => library.platforms.android),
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
  test('asks only for the camera and the network, also once the libraries are merged in', () => {
    const own = permissionTags(manifest());
    const fromLibraries = libraryManifests().flatMap(permissionTags);
    const removed = own.filter((tag) => tag.includes('tools:node="remove"')).map(permissionName);
    const merged = [...own, ...fromLibraries].map(permissionName).filter((name) => !removed.includes(name));

    expect(fromLibraries.map(permissionName)).toContain('WRITE_EXTERNAL_STORAGE');
    expect([...new Set(merged)].sort()).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET']);
  });

  test('starts at Android 10, where the camera needs no storage permission', () => {
    expect(generated('android/gradle.properties')).toMatch(/^android\.minSdkVersion=29$/m);
  });

  test.each(['cloud-backup', 'device-transfer'])('leaves the records and photos out of %s', (way) => {
    const rules = generated('android/app/src/main/res/xml/data_extraction_rules.xml').split(way)[1];

    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    for (const domain of ['root', 'file', 'database'])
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

  test('stays light when the phone is dark', () => {
    expect(generated('android/app/src/main/res/values/styles.xml')).toContain(
      '<style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">',
    );
  });
});

describe('the iOS project', () => {
  test('explains the camera, and asks for nothing else', () => {
    const explanations = Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(explanations).toEqual([['NSCameraUsageDescription', expect.stringContaining('photograph devices')]]);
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
