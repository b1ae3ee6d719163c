import type { ReactNode } from 'react';
import { useOwnDay } from '../../../../hooks/punches/useOwnDay';
import { useToday } from '../../../../hooks/punches/useToday';
import { useKeptReasons } from '../../../../hooks/requests/useReasons';
import { useFormat } from '../../../../hooks/useFormat';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { homeTexts } from '../../../../locales/punches/home';
import { commonTexts } from '../../../../locales/common';
import { useServerState } from '../../../../services/api/server-state';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Heading, Text } from '../../../common/Text';
import { Page } from '../../../layouts/Page';
import { Stack } from '../../../layouts/Stack';
import { Loading } from '../../../layouts/States';
import { StorageNotice } from '../../../sync/StorageNotice';
import { UnsentPunches } from '../../../sync/UnsentPunches';
import { DayFigures } from './DayFigures';
import { NextPunchCard } from './NextPunchCard';
import { Reminders } from './Reminders';
import { TodaysPunches } from './TodaysPunches';

/** `team` is how a leader's team stands. */
export function EmployeeHome({ team }: { team?: ReactNode }) {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { profile, employeeId } = useMember();
  const [name = ''] = profile.name.split(' ');
  const { data: today, error, refetch } = useToday();
  const { now, outlook, unsentIds } = useOwnDay(today);
  // Kept from here, for a request that is first made with no connection.
  useKeptReasons();
  // The figures are worked out here, and by older rules they could be wrong.
  const isOutdated = useServerState(({ isNewer }) => isNewer);
  const date = format.dateOf(now);

  return (
    <Page>
      <Stack gap={0}>
        <Heading variant="headlineSmall" tone="primary">
          {t('greeting', { name })}
        </Heading>
        <Text variant="bodyLarge" tone="neutral">
          {format.longDate(date)}
        </Text>
      </Stack>
      <StorageNotice />
      <NextPunchCard outlook={outlook} now={now} />
      {outlook?.limits.map(({ code, at, passed }) => (
        <Callout
          key={code}
          tone="warning"
          text={t(passed ? `limit.${code}.passed` : `limit.${code}`, { time: format.time(at) })}
        />
      ))}
      <Reminders />
      {team}
      {today && outlook && (
        <>
          {date > today.validThrough && <Callout tone="warning" text={t('stalePlan')} />}
          <TodaysPunches
            outlook={outlook}
            isToday={outlook.day.date === date}
            known={today.punches}
            unsentIds={unsentIds}
          />
          {!isOutdated && <DayFigures outlook={outlook} today={today} />}
        </>
      )}
      {!today && <UnsentPunches employeeId={employeeId} />}
      {!today && !error && <Loading />}
      {!today && error && (
        <Callout tone="neutral" text={t('noDayYet')}>
          <Button mode="outlined" label={common('retry')} onPress={() => void refetch()} />
        </Callout>
      )}
    </Page>
  );
}
