import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';
import { PrinterError, type PrinterFailure } from './printer';

const ANDROID_12 = 31;
const WAKE_UP_MS = 15_000;

const failures: Partial<Record<State, PrinterFailure>> = {
  [State.Unsupported]: 'no_bluetooth',
  [State.Unauthorized]: 'not_allowed',
};

async function askAndroid() {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.some((permission) => answers[permission] !== 'granted')) {
    throw new PrinterError('not_allowed');
  }
}

/** iOS answers "unknown" until its radio is awake and the person has answered the prompt. */
const settledState = (manager: BleManager) =>
  new Promise<State>((resolve) => {
    const finish = (state: State) => {
      clearTimeout(timer);
      subscription.remove();
      resolve(state);
    };
    const timer = setTimeout(() => finish(State.Unknown), WAKE_UP_MS);
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) finish(state);
    }, true);
  });

let manager: BleManager | undefined;

/** Made on first use, since making it shows iOS's Bluetooth prompt, which few people need. */
export async function readyRadio(): Promise<BleManager> {
  await askAndroid();
  manager ??= new BleManager();
  const state = await settledState(manager);
  if (state !== State.PoweredOn) throw new PrinterError(failures[state] ?? 'bluetooth_off');
  return manager;
}
