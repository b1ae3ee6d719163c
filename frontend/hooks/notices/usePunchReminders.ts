import { punchesDue } from '@prumo/core/rules/notices/punch-reminders';
import { MINUTE_MS } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import { useEffect } from 'react';
import { punchReminderTexts } from '../../locales/notices/punch-reminders';
import { deviceClock } from '../../services/clock/device-clock';
import { useConnectivity } from '../../services/connectivity';
import type { AlarmClock } from '../../services/devices/alarms/alarm-clock';
import { timesheetWith } from '../../services/punches/own-day';
import { usePreferences } from '../../stores/preferences';
import { useLocalPunches } from '../punches/useOwnDay';
import { useToday } from '../punches/useToday';
import { useTexts } from '../useTexts';

export const REMINDER_LEAD_MIN = 5;

export const useWantsReminders = (employeeId: string | null | undefined) =>
  usePreferences(({ remindedEmployeeIds }) => remindedEmployeeIds.includes(employeeId ?? ''));

export function wantReminders(employeeId: string, wanted: boolean) {
  const others = usePreferences.getState().remindedEmployeeIds.filter((id) => id !== employeeId);
  usePreferences.setState({ remindedEmployeeIds: wanted ? [...others, employeeId] : others });
}

/** Sets the reminders afresh after each punch, each change of plan and each return to the app. */
export function usePunchReminders(alarmClock: AlarmClock) {
  const t = useTexts(punchReminderTexts);
  const today = useToday().data;
  const local = useLocalPunches();
  const foreground = useConnectivity((connectivity) => connectivity.foreground);

  useEffect(() => {
    // The system may suspend the app halfway through, once it is in the background.
    if (!today || !foreground) return;
    const now = deviceClock.now();
    const timesheet = timesheetWith(today, local, now);
    const alarms = punchesDue(timesheet, now, today.validThrough).map(({ kind, at }) => ({
      inSeconds: Math.floor((at - REMINDER_LEAD_MIN * MINUTE_MS - now) / 1000),
      title: t('title'),
      body: t(kind, { time: localTimeOf(at, timesheet.zone) }),
    }));
    alarmClock.set(alarms.filter(({ inSeconds }) => inSeconds > 0)).catch(console.error);
  }, [alarmClock, t, today, local, foreground]);
}
