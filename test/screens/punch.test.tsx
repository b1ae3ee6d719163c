import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openApp, press, takePhoto } from './support/phone';

async function punchFromHome() {
  await press('Punch');
  await press('Punch now');
}

test('an offline punch shows "pending NSR", and on reconnecting its number and legal receipt', async () => {
  const { server, setOnline } = await openApp();
  await setOnline(false);
  await punchFromHome();
  expect(await screen.findByText('pending NSR')).toBeOnTheScreen();

  await setOnline(true);
  expect(await screen.findByText('529.982.247-25')).toBeOnTheScreen();
  expect(screen.getByText('NSR 000000001')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  expect(server.punches).toMatchObject([{ address: 'Rua das Flores, 100', fromBrowser: false }]);
  await waitFor(() => expect([...server.files.keys()]).toEqual([server.punches[0].photoFileId]));
});

test('a punch that the server refuses later stays in view with the reason and a remedy', async () => {
  const { server, setOnline } = await openApp({ metresNorth: 2000 });
  await setOnline(false);
  await punchFromHome();
  await screen.findByText('pending NSR');

  server.parameters.geofenceRequired = true;
  await setOnline(true);
  expect(await screen.findByText('Outside allowed area')).toBeOnTheScreen();
  await press('Back');
  await press(/^1 item refused/);
  expect(await screen.findByRole('button', { name: 'Request a correction' })).toBeOnTheScreen();
});

test.each([
  ['location', 'Allow access to your location'],
  ['camera', 'Allow access to the camera'],
])('a denied %s blocks the punch and links to the settings', async (device, heading) => {
  const { devices } = await openApp({ [device]: 'denied' });
  await press('Punch');
  await press('Open settings');
  expect(devices.openSettings).toHaveBeenCalled();
  expect(screen.getByText(heading)).toBeOnTheScreen();
  expect(screen.queryByText('Punch now')).toBeNull();
});

test('a company that asks for no photo takes a punch without the camera', async () => {
  const { server } = await openApp({ camera: 'denied', parameters: { photoRequired: false } });
  await punchFromHome();
  await screen.findByText('Synced');
  expect(server.punches).toMatchObject([{ photoFileId: null, events: [] }]);
});

test('an approximate location is asked for again and pointed out, and does not block', async () => {
  const { devices } = await openApp({ isPrecise: false });
  await press('Punch');
  await press('Open settings');
  expect(screen.getByText('Turn on precise location')).toBeOnTheScreen();
  expect(devices.location.requestPermission).toHaveBeenCalledTimes(1);
  await press('Punch now');
  await screen.findByText('Synced');
});

test('the watch’s first fix makes the punch, however long a single reading takes', async () => {
  const { devices, position } = await openApp();
  const { watch, position: read } = devices.location;
  read.mockReturnValue(new Promise(() => undefined));
  await punchFromHome();
  await act(async () => watch.mock.lastCall[0](position));
  await screen.findByText('Synced');
  expect(watch.mock.results.map(({ value: stop }) => stop.mock.calls.length)).toEqual([1]);
});

test('on Android the address is looked up only once the photo is taken', async () => {
  const { devices } = await openApp();
  const photo = await takePhoto();
  let lookUpsBeforePhoto;
  takePhoto.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    lookUpsBeforePhoto = devices.location.addressOf.mock.calls.length;
    return photo;
  });
  await punchFromHome();
  await screen.findByText('Synced');
  expect(lookUpsBeforePhoto).toBe(Platform.OS === 'android' ? 0 : 1);
  expect(screen.getByText('Rua das Flores, 100')).toBeOnTheScreen();
});
