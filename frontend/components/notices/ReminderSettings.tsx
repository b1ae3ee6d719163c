import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import {
  REMINDER_LEAD_MIN,
  useWantsReminders,
  wantReminders,
} from '../../hooks/notices/usePunchReminders';
import { useOwnEmployeeId } from '../../hooks/punches/useToday';
import { useAction } from '../../hooks/useAction';
import { useDevices } from '../../hooks/useDevices';
import { useTexts } from '../../hooks/useTexts';
import { noticeTexts } from '../../locales/notices/notices';
import type { AlarmClock } from '../../services/devices/alarms/alarm-clock';
import { Switch } from '../choices/Toggles';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { FormSection } from '../layouts/FormSection';

function ReminderSwitch({ alarmClock }: { alarmClock: AlarmClock }) {
  const t = useTexts(noticeTexts);
  const { openSettings } = useDevices();
  const employeeId = useOwnEmployeeId();
  const wanted = useWantsReminders(employeeId);
  // It is read again on coming back from the system's settings.
  const permission = useQuery({
    queryKey: ['notification permission'],
    queryFn: () => alarmClock.permission(),
    staleTime: 0,
  });
  const choice = useAction(async (on: boolean) => {
    if (on) await alarmClock.requestPermission().then(() => permission.refetch());
    wantReminders(employeeId, on);
  });
  const isBlocked = permission.data !== undefined && permission.data !== 'granted';
  return (
    <>
      <Switch
        label={t('remindMe')}
        hint={t('remindMeHint', { minutes: REMINDER_LEAD_MIN })}
        value={wanted}
        onChange={choice.run}
      />
      {wanted && (isBlocked || Platform.OS === 'android') && (
        <Callout
          tone={isBlocked ? 'warning' : 'neutral'}
          text={t(isBlocked ? 'blocked' : 'exactAlarms')}
        >
          <Button mode="outlined" label={t('openSettings')} onPress={() => void openSettings?.()} />
        </Callout>
      )}
    </>
  );
}

export function ReminderSettings() {
  const t = useTexts(noticeTexts);
  const { alarmClock } = useDevices();
  return (
    <FormSection legend={t('reminders')}>
      {alarmClock ? (
        <ReminderSwitch alarmClock={alarmClock} />
      ) : (
        <Text tone="neutral" style={{ paddingHorizontal: 4 }}>
          {t('phonesOnly')}
        </Text>
      )}
    </FormSection>
  );
}
