import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { punchReminderTexts } from '../../../locales/notices/punch-reminders';
import { createSerialQueue } from '../../serial-queue';
import { permissionThrough } from '../permission';
import type { Alarm, AlarmClock } from './alarm-clock';

const channelId = 'punch-reminders';

/** iOS keeps no more for one app. */
const MOST_PENDING = 64;

const inTurn = createSerialQueue();

/** Android 13 offers its permission only to an app that has a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: punchReminderTexts.t('channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function replaceAll(alarms: Alarm[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (alarms.length === 0) return;
  await openChannel();
  for (const { inSeconds: seconds, title, body } of alarms.slice(0, MOST_PENDING)) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds,
        channelId,
      },
    });
  }
}

// Without a handler, one that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: false,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const alarmClock: AlarmClock | null = {
  ...permissionThrough(Notifications.getPermissionsAsync, () =>
    openChannel().then(() => Notifications.requestPermissionsAsync()),
  ),
  set: (alarms) => inTurn(() => replaceAll(alarms)),
  onTap(listener) {
    const answer = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) answer();
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    return () => subscription.remove();
  },
};
