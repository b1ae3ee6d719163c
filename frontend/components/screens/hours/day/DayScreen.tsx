import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import lock from '@iconify-icons/mdi/lock-outline';
import { getDay } from '@prumo/core/contracts/hours/mirror';
import { addDays } from '@prumo/core/time/calendar';
import { GUTTER } from '../../../../constants/theme';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useWarningText } from '../../../../hooks/hours/useWarningText';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useMember } from '../../../../hooks/useMember';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { dayDetailTexts } from '../../../../locales/hours/day-details';
import { dayTexts } from '../../../../locales/hours/days';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Tag } from '../../../common/Tag';
import { showsBalance } from '../../../hours/DayRow';
import { DayTags } from '../../../hours/DayTags';
import { HoursBanner } from '../../../hours/HoursBanner';
import { Page } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { UnsentPunches } from '../../../sync/UnsentPunches';
import { DayRequestsPanel, FixDayPrompt } from '../../../requests/DayRequestsPanel';
import { PlanChangeButton } from '../../schedules/plans/PlanChangeButton';
import { DayPunches } from './DayPunches';
import type { DayProps } from './Step';
import { WhyThisBalance } from './WhyThisBalance';

function DayStepper({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const screens = useScreens();
  const move = (days: number) => screens.setParams({ date: addDays(day.date, days) });
  return (
    <Row wrap justify="space-between" style={{ margin: -8 }}>
      <Button
        repeats
        mode="text"
        icon={chevronLeft}
        label={t('previousDay')}
        onPress={() => move(-1)}
      />
      <Button
        repeats
        mode="text"
        icon={chevronRight}
        label={t('nextDay')}
        onPress={() => move(1)}
        style={{ flexDirection: 'row-reverse', marginLeft: 'auto' }}
      />
    </Row>
  );
}

function DayHead({ day }: DayProps) {
  const t = useTexts(dayDetailTexts);
  const nameOf = useTexts(dayTexts);
  const describe = useWarningText();
  return (
    <Stack gap={8}>
      <HoursBanner
        title={useFormat().longDate(day.date)}
        subtitle={day.employee.name}
        balanceLabel={t('dayBalance')}
        balanceMin={showsBalance(day) ? day.balanceMin : null}
      />
      <Row wrap gap={6}>
        {day.frozen && <Tag icon={lock} label={t('closed')} />}
        <DayTags day={{ ...day, warnings: [] }} />
      </Row>
      {day.warnings.map((warning) => (
        <Callout
          key={warning.code}
          tone="warning"
          title={nameOf(`warning.${warning.code}`)}
          text={describe(warning)}
        />
      ))}
    </Stack>
  );
}

function DayBody({ day }: DayProps) {
  const { roomy } = useLayout();
  const employeeId = day.employee.id;
  const { can } = useMember();
  const mayChangePlan = can('hours:change') && !day.frozen;
  return (
    <>
      <DayStepper day={day} />
      <DayHead day={day} />
      {can('requests:file') && <FixDayPrompt employeeId={employeeId} day={day} />}
      <Row gap={GUTTER} align="flex-start">
        <Stack fill gap={GUTTER}>
          <DayPunches day={day} />
          {!roomy && <WhyThisBalance day={day} />}
          {mayChangePlan && <PlanChangeButton employeeId={employeeId} date={day.date} />}
          {can('records:read') && <DayRequestsPanel employeeId={employeeId} day={day} />}
        </Stack>
        {roomy && (
          <Stack fill>
            <WhyThisBalance day={day} />
          </Stack>
        )}
      </Row>
    </>
  );
}

export function DayScreen() {
  const { employeeId, date } = useParams<'Day'>();
  const query = useApiQuery(getDay, { params: { id: employeeId, date } }, { keepPrevious: true });
  return (
    <Page width="full">
      <UnsentPunches employeeId={employeeId} />
      <Loaded query={query}>{(day) => <DayBody day={day} />}</Loaded>
    </Page>
  );
}
