import { expect, test, vi } from 'vitest';

/** The reader on a phone whose library behaves as react-native-nfc-manager's types and source say. */
async function readerOn(OS, { supported = true, enabled = true } = {}) {
  const phone = { started: false, listener: null, readerMode: null, sheet: null, tag: null };
  vi.resetModules();
  vi.doMock('react-native', () => ({ Platform: { OS } }));
  vi.doMock('react-native-nfc-manager', () => ({
    NfcEvents: { DiscoverTag: 'NfcManagerDiscoverTag' },
    NfcTech: { MifareIOS: 'mifare', Iso15693IOS: 'iso15693', IsoDep: 'IsoDep' },
    NfcAdapter: {
      FLAG_READER_NFC_A: 0x1,
      FLAG_READER_NFC_B: 0x2,
      FLAG_READER_NFC_F: 0x4,
      FLAG_READER_NFC_V: 0x8,
      FLAG_READER_SKIP_NDEF_CHECK: 0x80,
      FLAG_READER_NO_PLATFORM_SOUNDS: 0x100,
    },
    default: {
      isSupported: async () => supported,
      isEnabled: async () => enabled,
      start: async () => void (phone.started = true),
      setEventListener: (_name, listener) => void (phone.listener = listener),
      registerTagEvent: async (options) => void (phone.readerMode = phone.started && options),
      unregisterTagEvent: async () => void (phone.readerMode = null),
      requestTechnology: (_technologies, { alertMessage }) =>
        new Promise((resolve, reject) => (phone.sheet = { alertMessage, resolve, reject })),
      getTag: async () => phone.tag,
      cancelTechnologyRequest: async () => void (phone.sheet = null),
    },
  }));
  const { nfcReader } = await import('./nfc-reader');

  async function listen() {
    const tags = [];
    const controller = new AbortController();
    const onTag = (id) => tags.push(id);
    const ended = nfcReader.listen({ prompt: 'Aproxime', onTag, signal: controller.signal });
    await new Promise((resolve) => setTimeout(resolve));
    return { tags, ended, stop: () => controller.abort() };
  }
  return { phone, nfcReader, listen };
}

test.each([
  [{ supported: false }, 'absent'],
  [{ enabled: false }, 'off'],
  [{}, 'on'],
])('with the hardware %o the reader is %s', async (hardware, state) => {
  const { nfcReader } = await readerOn('android', hardware);
  expect(await nfcReader.state()).toBe(state);
});

test('Android reads tag after tag with no touch, until it is stopped', async () => {
  const { phone, nfcReader, listen } = await readerOn('android');
  const { tags, ended, stop } = await listen();
  expect(nfcReader.handsFree).toBe(true);
  expect(phone.readerMode).toEqual({ isReaderModeEnabled: true, readerModeFlags: 0x18f });

  for (const tag of [{ id: '04A1' }, {}, { id: '04B2' }]) phone.listener(tag);
  stop();
  await ended;
  expect(tags).toEqual(['04A1', '04B2']);
  expect(phone).toMatchObject({ listener: null, readerMode: null });
});

test('a screen that is closing does not switch off the reader of the one that is opening', async () => {
  const { phone, listen } = await readerOn('android');
  (await listen()).stop();
  const { tags } = await listen();
  phone.listener({ id: '04A1' });
  expect(tags).toEqual(['04A1']);
  expect(phone.readerMode).toBeTruthy();
});

test('an iPhone reads one tag under its sheet, and closes it', async () => {
  const { phone, listen } = await readerOn('ios');
  const { tags, ended } = await listen();
  expect(phone.sheet.alertMessage).toBe('Aproxime');
  phone.tag = { id: '04A1' };
  phone.sheet.resolve('mifare');
  await ended;
  expect(tags).toEqual(['04A1']);
  expect(phone.sheet).toBeNull();
});

test.each(['the person', 'the app'])('a sheet closed by %s reads nothing', async (closer) => {
  const { phone, listen } = await readerOn('ios');
  const { tags, ended, stop } = await listen();
  phone.tag = { id: 'stale' };
  if (closer === 'the app') stop();
  else phone.sheet.reject(new Error('UserCancel'));
  await ended;
  expect(tags).toEqual([]);
  expect(phone.sheet).toBeNull();
});

test('an iPhone gives an ISO 15693 id as Android does', async () => {
  const { phone, listen } = await readerOn('ios');
  const { tags, ended } = await listen();
  phone.tag = { id: 'E004015012345678' };
  phone.sheet.resolve('iso15693');
  await ended;
  expect(tags).toEqual(['78563412500104E0']);
});
