import { vi } from 'vitest';

const PRINT_SERVICE = '000018f0-0000-1000-8000-00805f9b34fb';
export const GENERIC_ACCESS = '00001800-0000-1000-8000-00805f9b34fb';

const enumOf = (...names) => Object.fromEntries(names.map((name) => [name, name]));

/** Like a real peripheral, it takes nothing before discovery, past its MTU or after a drop. */
function deviceIn(air, id) {
  let mtu = 23;
  let discovered = false;
  const writer = (allowed) => async (base64) => {
    const bytes = Buffer.from(base64, 'base64');
    if (!allowed || !air.connected || bytes.length > mtu - 3) throw new Error('Write failed');
    if (air.chunks.length === air.failsAtChunk) throw new Error('Link lost');
    air.chunks.push(bytes);
  };
  const channel = {
    isWritableWithResponse: air.acknowledges,
    isWritableWithoutResponse: !air.acknowledges,
    writeWithResponse: writer(air.acknowledges),
    writeWithoutResponse: writer(!air.acknowledges),
  };
  const deviceName = { isWritableWithResponse: true, writeWithResponse: writer(false) };
  return {
    id,
    isConnected: async () => air.connected,
    cancelConnection: async () => void (air.connected = false),
    discoverAllServicesAndCharacteristics: async () => void (discovered = true),
    services: async () => (discovered ? air.services.map((uuid) => ({ uuid })) : []),
    characteristicsForService: async (uuid) =>
      uuid === PRINT_SERVICE ? [{ isNotifiable: true }, channel] : [deviceName],
    async requestMTU(wanted) {
      if (!air.mtu) throw new Error('MTU change failed');
      mtu = Math.min(wanted, air.mtu);
      return { mtu };
    },
  };
}

const managerIn = (air) =>
  class {
    onStateChange(listener) {
      air.states.forEach((state, index) => setTimeout(() => listener(state), index));
      return { remove() {} };
    }
    startDeviceScan = async (_services, _options, listener) => void (air.scanner = listener);
    stopDeviceScan = async () => void (air.scanner = null);
    async connectToDevice(id) {
      if (air.connected) throw new Error('Already connected');
      if (!air.inRange) throw new Error('Timed out');
      air.connected = true;
      air.connections += 1;
      return deviceIn(air, id);
    }
  };

/** The printer on a phone whose library behaves as react-native-ble-plx's types and source say. */
export async function printerWith(conditions = {}) {
  const air = {
    platform: { OS: 'android', Version: 34 },
    permission: 'granted',
    states: ['PoweredOn'],
    services: [GENERIC_ACCESS, PRINT_SERVICE],
    inRange: true,
    acknowledges: true,
    mtu: 512,
    failsAtChunk: -1,
    ...conditions,
    asked: [],
    scanner: null,
    connected: false,
    connections: 0,
    chunks: [],
  };
  vi.resetModules();
  vi.doMock('react-native', () => ({
    Platform: air.platform,
    PermissionsAndroid: {
      PERMISSIONS: enumOf('BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION'),
      requestMultiple: async (names) =>
        Object.fromEntries((air.asked = names).map((name) => [name, air.permission])),
    },
  }));
  vi.doMock('react-native-ble-plx', () => ({
    BleManager: managerIn(air),
    BleErrorCode: { LocationServicesDisabled: 601 },
    State: enumOf('Unknown', 'Resetting', 'Unsupported', 'Unauthorized', 'PoweredOff', 'PoweredOn'),
  }));
  const { bluetoothPrinter } = await import('./bluetooth-printer');
  const { failureOf } = await import('./printer');
  return { air, printer: bluetoothPrinter, failureOf };
}
