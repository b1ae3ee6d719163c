import { screen, waitFor } from '@testing-library/react-native';
import { openApp, press } from './support/phone';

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
