import swap from '@iconify-icons/mdi/swap-horizontal';
import { getOwnSchedule, type OwnSchedule } from '@prumo/core/contracts/rosters/own-schedule';
import { chunk } from 'es-toolkit/array/chunk';
import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { useKeptQuery } from '../../../../hooks/sync/useKeptQuery';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { planRequestTexts } from '../../../../locales/rosters/requests';
import { Callout } from '../../../common/Callout';
import { Heading } from '../../../common/Text';
import { NotAnEmployee } from '../../../hours/NotAnEmployee';
import { ActionBar, MainAction } from '../../../layouts/ActionBar';
import { Grid } from '../../../layouts/Grid';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { AskDialog } from './AskDialog';
import { OwnRequestCard } from './OwnRequestCard';
import { WeekCard } from './WeekCard';

function Schedule({ schedule, isOld }: { schedule: OwnSchedule; isOld: boolean }) {
  const t = useTexts(planRequestTexts);
  const today = useCurrentDate();
  const [asking, setAsking] = useState(false);
  const [open, settled] = partition(
    schedule.requests,
    ({ status }) => status === 'offered' || status === 'pending',
  );
  const weeks = chunk(schedule.days, 7)
    .map((days) => days.filter(({ date }) => date >= today))
    .filter((days) => days.length > 0);
  return (
    <>
      <Page intro={t('intro')}>
        {isOld && <Callout tone="neutral" text={t('keptCopy')} />}
        {open.map((request) => (
          <OwnRequestCard key={request.id} request={request} />
        ))}
        <Grid minColumnWidth={320} gap={12}>
          {weeks.map((days) => (
            <WeekCard key={days[0]?.date} days={days} awaitedMonths={schedule.awaitedMonths} />
          ))}
        </Grid>
        {settled.length > 0 && <Heading>{t('decided')}</Heading>}
        {settled.map((request) => (
          <OwnRequestCard key={request.id} request={request} />
        ))}
      </Page>
      <ActionBar>
        <Row>
          <MainAction icon={swap} label={t('ask')} onPress={() => setAsking(true)} />
        </Row>
      </ActionBar>
      {asking && <AskDialog schedule={schedule} onClose={() => setAsking(false)} />}
    </>
  );
}

export function MyScheduleScreen() {
  const query = useKeptQuery(getOwnSchedule, {});
  if (!useMember().employeeId) return <NotAnEmployee />;
  return (
    <Loaded query={query}>
      {(schedule) => <Schedule schedule={schedule} isOld={query.error !== null} />}
    </Loaded>
  );
}
