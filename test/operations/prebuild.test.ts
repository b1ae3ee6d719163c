import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { EXPO_CLI, expoEnvironment } from '@prumo/dev/server/metro';
import { expect, test } from 'vitest';
import { scratchFolder } from './programs';

/** Generates one native project from a copy of the app's settings, and gives a reader of its files. */
function prebuild(platform) {
  const folder = scratchFolder();
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'assets']) {
    cpSync(join('frontend', name), join(folder, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install', '--platform', platform], {
    cwd: folder,
    env: expoEnvironment(),
    stdio: 'pipe',
  });
  return (path) => readFileSync(join(folder, platform, path), 'utf8');
}

const allIn = (text, pattern) => [...text.matchAll(pattern)].map(([, ...groups]) => groups);

test('the Android project asks once for each permission that it uses, requires no hardware, and allows no plain HTTP', () => {
  const read = prebuild('android');
  const manifest = read('app/src/main/AndroidManifest.xml');
  const asked = allIn(
    manifest,
    /<uses-permission\S* android:name="[\w.]+\.(\w+)"([^>]*)\/>/g,
  ).filter(([, attributes]) => !attributes.includes('tools:node="remove"'));
  const onOldPhones = expect.stringContaining('maxSdkVersion');
  expect(asked).toEqual([
    ['ACCESS_COARSE_LOCATION', ''],
    ['ACCESS_FINE_LOCATION', ''],
    ['BLUETOOTH', ''],
    ['BLUETOOTH_ADMIN', ''],
    ['BLUETOOTH_CONNECT', ''],
    ['BLUETOOTH_SCAN', expect.stringContaining('neverForLocation')],
    ['CAMERA', ''],
    ['INTERNET', ''],
    ['MODIFY_AUDIO_SETTINGS', ''],
    ['NFC', ''],
    ['READ_EXTERNAL_STORAGE', onOldPhones],
    ['SCHEDULE_EXACT_ALARM', ''],
    ['VIBRATE', ''],
    ['WRITE_EXTERNAL_STORAGE', onOldPhones],
  ]);
  expect(
    allIn(
      manifest,
      /<uses-feature android:name="android.hardware.(.*?)" android:required="(\w+)"/g,
    ),
  ).toEqual([
    ['camera', 'false'],
    ['camera.autofocus', 'false'],
    ['location', 'false'],
    ['location.gps', 'false'],
    ['location.network', 'false'],
    ['bluetooth', 'false'],
    ['bluetooth_le', 'false'],
  ]);
  expect(manifest).toContain('c2dm.permission.RECEIVE" tools:node="remove"');
  expect(manifest).not.toContain('usesCleartextTraffic');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:scheme="prumo"');
  expect(read('build.gradle')).toContain('api.mapbox.com');
});

test('the iOS project explains each permission in both languages, allows no plain HTTP, starts in a scene and backs up no queue', () => {
  const read = prebuild('ios');
  const info = read('Prumo/Info.plist');
  const reasons = allIn(info, /<key>(\w+)UsageDescription<\/key>\s*<string>(.*)</g);
  // The development client's own, which it removes from a release.
  const { NSLocalNetwork, ...portuguese } = Object.fromEntries(reasons);
  const english = read('Prumo/Supporting/en.lproj/InfoPlist.strings');

  expect(Object.keys(portuguese)).toEqual([
    'NFCReader',
    'NSBluetoothAlways',
    'NSCamera',
    'NSLocationWhenInUse',
    // Never asked for, but Apple rejects a build that links expo-location without this text.
    'NSMotion',
    'NSPhotoLibrary',
  ]);
  for (const [permission, reason] of Object.entries(portuguese)) {
    expect(reason).toMatch(/^O Prumo /);
    expect(english).toMatch(new RegExp(`${permission}UsageDescription"? = "Prumo `));
  }
  expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(info).not.toContain('UIBackgroundModes');
  expect(allIn(read('Prumo/Prumo.entitlements'), /<(?:key|string)>(.*)</g).flat()).toEqual([
    'com.apple.developer.nfc.readersession.formats',
    'TAG',
  ]);
  expect(read('Podfile')).toContain('$RNMapboxMaps.post_install');

  const appDelegate = read('Prumo/AppDelegate.swift');
  expect(info).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  expect(appDelegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('UIWindow(frame:');

  const databaseFolder = 'appendingPathComponent("SQLite"';
  expect(readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8')).toContain(
    `documentDirectory?.${databaseFolder}`,
  );
  expect(appDelegate).toContain(`documentsDirectory.${databaseFolder}`);
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});
