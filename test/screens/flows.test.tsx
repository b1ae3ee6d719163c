import { company, launch, open, signInAs, type } from './support/release';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { speak } from 'expo-speech';
import { AccessibilityInfo, DeviceEventEmitter, Linking, Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { Rect } from 'react-native-svg';
import { press } from './support/phone';

const isAndroid = Platform.OS === 'android';

const goBack = (button) =>
  isAndroid ? act(async () => DeviceEventEmitter.emit('hardwareBackPress')) : press(button);

async function tapTag(id) {
  if (isAndroid) {
    await waitFor(() => expect(NfcManager.registerTagEvent).toHaveBeenCalled());
    return act(async () => NfcManager.setEventListener.mock.lastCall[1]({ id }));
  }
  NfcManager.getTag.mockResolvedValue({ id });
  return press('Read an NFC tag');
}

test('an employee reaches the mirror by the drawer, and a receipt by its link to share it', async () => {
  await signInAs('employee');
  await press('Open the menu');
  // The drawer is revealed by an animation, which Jest does not play.
  fireEvent.press(screen.getByText('Mirror', { includeHiddenElements: true }));
  expect(await screen.findAllByText('+00:27')).not.toEqual([]);

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => onLink({ url: `prumo://receipts/${company.punch.id}` }));
  await press('Share PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(String(await new File(uri).bytes())).toMatch(/^%PDF/);
});

test('a manager sees the month’s overtime as a chart', async () => {
  await signInAs('manager');
  await open('Reports', { kind: 'overtime', month: '2027-04' });
  const chart = screen.getByLabelText(/^Bar chart by day.*00:27/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });
  await waitFor(() => expect(chart.findAllByType(Rect).length).toBe(1));
  expect(chart.findByType(Rect).props.height).toBeGreaterThan(0);
});

test('a form asks before going back, takes a date from the calendar, and its list shows the save', async () => {
  await signInAs('admin');
  await open('Holidays');
  await press('New holiday');
  await type('Holiday name', 'Padroeira');
  await type('Date', '01/06/2027');
  await goBack('Back');
  await press('Keep editing');

  await press('Open the calendar');
  fireEvent.press(await screen.findByText('24'));
  await screen.findByDisplayValue('24/06/2027');
  await press('Save');
  expect(await screen.findByText('Padroeira')).toBeOnTheScreen();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Record created'),
  );
  await waitFor(() => expect(screen.queryByText('Record created')).not.toBeOnTheScreen());
});

test('a terminal names and photographs a tag’s owner, refuses an unknown code, and guards its settings', async () => {
  launch();
  await press('Use as a terminal');
  await type('Terminal credential', company.credential);
  await press('Enrol');

  await type('Registration number', '10');
  await tapTag('04A1B2C3');
  expect(await screen.findByText('João Araújo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Registration number')).toHaveDisplayValue('');
  expect(screen.getByLabelText(/photo/i)).toBeOnTheScreen();
  expect(speak.mock.lastCall[0]).toMatch(/^João Araújo, 10:\d\d/);

  await act(async () => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ data: 'x' }));
  await press(/Not recognised/);

  await press('Terminal settings');
  await type('Admin PIN', '7531');
  fireEvent(screen.getByLabelText('Admin PIN'), 'submitEditing');
  await screen.findByText('Find printers');
  await goBack('Back to the clock');
  expect(await screen.findByLabelText('Registration number')).toBeOnTheScreen();
});
