import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The Bluetooth plugin declares location again, only up to Android 11. Punches need it on all. */
const withOneLocationPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    delete android.modResults.manifest['uses-permission-sdk-23'];
    return android;
  });

/** Google Play infers these from the permissions, and hides the app from a tablet that lacks one. */
const OPTIONAL_HARDWARE = [
  'camera',
  'camera.autofocus',
  'location',
  'location.gps',
  'location.network',
  'bluetooth',
  'bluetooth_le',
].map((name) => `android.hardware.${name}`);

const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return android;
  });

const LAUNCH = '    let delegate = ReactNativeDelegate()\n';
const EXCLUDE_DATABASE = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(notBackedUp)

`;

/** The queue holds photos and positions, and expo-sqlite keeps it where iCloud would copy it. */
const withQueueOutOfBackups: ConfigPlugin = (config) =>
  withAppDelegate(config, (ios) => {
    const source = ios.modResults.contents.replace(EXCLUDE_DATABASE, '');
    if (!source.includes(LAUNCH)) throw new Error('The AppDelegate is not the one expected');
    ios.modResults.contents = source.replace(LAUNCH, EXCLUDE_DATABASE + LAUNCH);
    return ios;
  });

/** The notifications plugin always asks for Apple's push service. Reminders are local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

/** A phone build is made for one server. The web app needs no address: its server serves it. */
export default ({ config }: { config: ExpoConfig }) =>
  withPlugins({ ...config, extra: { serverUrl: process.env.PUBLIC_URL } }, [
    withOneLocationPermission,
    withOptionalHardware,
    withQueueOutOfBackups,
    withoutPush,
  ]);
