import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** The Bluetooth plugin declares location again, only up to Android 11. Punches need it on all. */
const withOneLocationPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    delete android.modResults.manifest['uses-permission-sdk-23'];
    return android;
  });

/** A phone build is made for one server. The web app needs no address: its server serves it. */
export default ({ config }: { config: ExpoConfig }) =>
  withOneLocationPermission({
    ...config,
    extra: { serverUrl: process.env.PUBLIC_URL },
  });
