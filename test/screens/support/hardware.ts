// The libraries under the app's own camera, tag reader and voice, as far as the app uses them.

const mockGranted = async () => ({ status: 'granted', granted: true });

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: mockGranted, requestCameraPermissionsAsync: mockGranted },
  CameraView: class extends jest.requireActual('react').Component {
    componentDidMount() {
      this.starting = setTimeout(() => {
        this.started = true;
        this.props.onCameraReady?.();
      }, 500);
    }
    componentWillUnmount = () => clearTimeout(this.starting);
    // As on Android, a capture that comes too early is never answered.
    takePictureAsync = () =>
      new Promise((resolve) => {
        if (this.started) resolve({ uri: 'file:///cache/large.jpg', width: 720, height: 1280 });
      });
    render = () => null;
  },
}));

jest.mock('expo-image-manipulator', () => {
  const release = () => undefined;
  const base64 =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
  const image = { release, saveAsync: async () => ({ uri: 'file:///cache/small.jpg', base64 }) };
  const editor = { release, resize: () => editor, renderAsync: async () => image };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => editor } };
});

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  NfcAdapter: {},
  NfcEvents: {},
  NfcTech: {},
  default: {
    isSupported: async () => true,
    isEnabled: async () => true,
    start: jest.fn(),
    setEventListener: jest.fn(),
    registerTagEvent: jest.fn(),
    unregisterTagEvent: jest.fn(),
    requestTechnology: async () => 'mifare',
    getTag: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
  },
}));

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [
    { identifier: 'pt-pt-x-jfb-local', language: 'pt-PT' },
    { identifier: 'pt-br-x-afs-network', language: 'pt-BR' },
    { identifier: 'pt-br-x-afs-local', language: 'pt-BR' },
  ],
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-notifications', () => {
  const pending = [];
  return {
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: mockGranted,
    requestPermissionsAsync: mockGranted,
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    scheduleNotificationAsync: async (request) => void pending.push(request),
    cancelAllScheduledNotificationsAsync: async () => void pending.splice(0),
    getAllScheduledNotificationsAsync: async () => [...pending],
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
});
