import { open, signInAs } from './support/release';
import { navigationRef } from '@prumo/frontend/app/navigation-ref';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  addNotificationResponseReceivedListener,
  getAllScheduledNotificationsAsync,
} from 'expo-notifications';
import { press } from './support/phone';

const pendingReaches = (count) =>
  waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toHaveLength(count));

test('reminders follow the plan once they are turned on, open Punch, and end with the session', async () => {
  await signInAs('employee');
  await open('Profile');
  await pendingReaches(0);

  fireEvent.press(screen.getByText('Remind me to punch'));
  await pendingReaches(64);
  const [first, second] = await getAllScheduledNotificationsAsync();
  expect(first.content.body).toBe('Your break starts at 12:00.');
  expect(first.trigger.seconds).toBeLessThanOrEqual(115 * 60);
  expect(second.trigger.seconds - first.trigger.seconds).toBe(3600);

  await act(async () => addNotificationResponseReceivedListener.mock.lastCall[0]());
  expect(navigationRef.getCurrentRoute().name).toBe('Punch');

  await open('Home');
  await press('My account');
  fireEvent.press(await screen.findByText('Sign out'));
  await pendingReaches(0);
});
