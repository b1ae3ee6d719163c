import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

// With a cold cache, Jest compiles a screen's libraries while a test waits for that screen.
configure({ asyncUtilTimeout: 90_000 });

// The clock and the outbox update screens by themselves, at moments that no `act` can wrap.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// The preset reports version 1000, on which the drawer takes a deprecated path that no phone does.
Platform.constants.reactNativeVersion = ReactNativeVersion;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    linkingUri: 'prumo://',
    expoConfig: { scheme: 'prumo', extra: { serverUrl: 'https://prumo.example' } },
  },
}));

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = new (jest.requireActual('node-sqlite3-wasm').Database)();
    return {
      getAllAsync: async (statement, params) => database.all(statement, params),
      runAsync: async (statement, params) => database.run(statement, params),
      execAsync: async (script) => database.exec(script),
    };
  },
}));

jest.mock('expo-file-system', () => {
  const contents = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = () => contents.set(this.uri, Buffer.alloc(0));
    write = (content, options) => contents.set(this.uri, Buffer.from(content, options?.encoding));
    bytes = async () => contents.get(this.uri);
    base64 = async () => contents.get(this.uri).toString('base64');
    get size() {
      return contents.get(this.uri).length;
    }
    get type() {
      return `image/${this.uri.split('.').at(-1)}`;
    }
    delete = () => contents.delete(this.uri);
  }
  return { File, Paths: { cache: 'file:///cache' } };
});

// The phone's own FormData, which takes a file by its address.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
