import { useLinkTo } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { usePunchReminders, useWantsReminders } from '../hooks/notices/usePunchReminders';
import { useDevices } from '../hooks/useDevices';
import { MemberContext } from '../hooks/useMember';
import type { AlarmClock } from '../services/devices/alarms/alarm-clock';

function Reminding({ alarmClock }: { alarmClock: AlarmClock }) {
  const linkTo = useLinkTo();
  usePunchReminders(alarmClock);
  useEffect(() => alarmClock.onTap(() => linkTo('/punch')), [alarmClock, linkTo]);
  return null;
}

/** Keeps the phone's reminders to those of whoever is signed in and wants them. */
export function PunchReminders() {
  const { alarmClock } = useDevices();
  const wanted = useWantsReminders(useContext(MemberContext)?.employeeId);
  useEffect(() => {
    if (!wanted) alarmClock?.set([]).catch(console.error);
  }, [alarmClock, wanted]);
  return alarmClock && wanted ? <Reminding alarmClock={alarmClock} /> : null;
}
