import { Camera as ExpoCamera } from 'expo-camera';
import { Linking, Platform } from 'react-native';
import type { AlarmClock } from './alarms/alarm-clock';
import { alarmClock } from './alarms/local-notifications';
import type { Camera } from './camera/camera';
import { CameraPreview } from './camera/CameraPreview';
import { location, type Locator } from './location';
import { permissionThrough } from './permission';

export type { CameraHandle } from './camera/camera';

/** What every phone, tablet and browser has. */
export interface PersonalDevices {
  camera: Camera;
  location: Locator;
  /** A browser has none. */
  alarmClock: AlarmClock | null;
  /** Opens the app's page in the system's settings. A web page has no such link. */
  openSettings: (() => Promise<void>) | null;
}

export const personalDevices: PersonalDevices = {
  camera: {
    ...permissionThrough(
      ExpoCamera.getCameraPermissionsAsync,
      ExpoCamera.requestCameraPermissionsAsync,
    ),
    Preview: CameraPreview,
  },
  location,
  alarmClock,
  openSettings: Platform.OS === 'web' ? null : () => Linking.openSettings(),
};
