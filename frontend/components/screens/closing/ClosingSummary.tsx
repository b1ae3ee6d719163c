import accountGroup from '@iconify-icons/mdi/account-group-outline';
import bell from '@iconify-icons/mdi/bell-outline';
import drawPen from '@iconify-icons/mdi/draw-pen';
import lock from '@iconify-icons/mdi/lock-outline';
import {
  countPeople,
  countSigners,
  periodStatuses,
  remindSigners,
  type Period,
} from '@prumo/core/contracts/closing/periods';
import { useApiMutation } from '../../../hooks/api/useApi';
import type { ClosingProgress } from '../../../hooks/closing/useClosing';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { closingTexts } from '../../../locales/closing/closing';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { Heading, Text } from '../../common/Text';
import { UnsettledBanks } from '../../hours/UnsettledBanks';
import { Row, Stack } from '../../layouts/Stack';
import { CloseButton } from './CloseButton';
import { periodLooks } from '../../closing/period-looks';
import { ReopenButton } from '../../closing/ReopenButton';

/** The headcount, closing and signatures of one period, or of several together. */
export function PeriodFacts({ periods }: { periods: Period[] }) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const closedTeams = periods.filter(({ status }) => status !== 'open');
  const [{ closedAt, closedByName } = {}] = closedTeams;
  const [total, closed] = [countPeople(periods, 'total'), countPeople(periods, 'closed')];
  const signed = countPeople(periods, 'signed');
  const signers = countSigners(periods);

  function describeClosing() {
    if (!closedAt) return t('peopleClosed', { closed, total });
    if (periods.length > 1)
      return t('teamsClosed', { closed: closedTeams.length, total: periods.length });
    return t('closedBy', { name: closedByName ?? '', at: format.dateTime(closedAt) });
  }
  return (
    <Row wrap gap={4} style={{ columnGap: 16 }}>
      <Fact icon={accountGroup} text={t('people', { count: total })} />
      {signers > 0 && <Fact icon={drawPen} text={t('signatures', { signed, total: signers })} />}
      {closedAt || closed > 0 ? <Fact icon={lock} text={describeClosing()} /> : null}
    </Row>
  );
}

interface Props {
  closing: ClosingProgress;
  first: Period;
}

function ClosingActions({ closing, first }: Props) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const member = useMember();
  const { scope, periods, open, counts } = closing;
  const { mutateAsync, data: sent } = useApiMutation(remindSigners);
  const reminder = useAction(() => mutateAsync({ body: scope }));
  const isUnderWay = open.length > 0 && scope.month >= member.currentMonth;
  const isBlocked = counts.pending_request > 0;
  const hasClosed = open.length === 0 || countPeople(periods, 'closed') > 0;
  const mayReopen = periods.length === 1 && hasClosed && member.can('periods:reopen');

  if (isUnderWay) return <Callout text={t('notOver', { to: format.date(first.to) })} />;
  if (open.length === 0 && counts.unsigned === 0 && !mayReopen) return null;
  return (
    <>
      {isBlocked && (
        <Callout tone="warning" text={t('blocked', { count: counts.pending_request })} />
      )}
      {sent && (
        <Callout
          tone={sent.reminded > 0 ? 'success' : 'neutral'}
          text={t('reminded', { count: sent.reminded })}
        />
      )}
      {sent && sent.withoutEmail > 0 && (
        <Callout tone="warning" text={t('withoutEmail', { count: sent.withoutEmail })} />
      )}
      {open.length > 0 && <UnsettledBanks {...scope} />}
      <Row wrap justify="flex-end">
        {mayReopen && <ReopenButton period={first} />}
        {counts.unsigned > 0 && (
          <Button
            mode="tonal"
            icon={bell}
            label={t('remind')}
            busy={reminder.busy}
            onPress={reminder.run}
          />
        )}
        {open.length > 0 && <CloseButton closing={closing} disabled={isBlocked} />}
      </Row>
    </>
  );
}

export function ClosingSummary({ closing, first }: Props) {
  const t = useTexts(closingTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { periods } = closing;
  const leastAdvanced =
    periodStatuses.find((status) => periods.some((period) => period.status === status)) ?? 'open';
  const look = periodLooks[leastAdvanced];
  return (
    <Card stripe={look.tone} style={{ gap: 12 }}>
      <Row wrap align="flex-start">
        <Stack fill gap={0} style={{ minWidth: 160 }}>
          <Heading variant="titleLarge">
            {periods.length > 1 ? common('allTeams') : first.teamName}
          </Heading>
          <Text tone="neutral">
            {t('range', { from: format.date(first.from), to: format.date(first.to) })}
          </Text>
        </Stack>
        <Tag {...look} label={t(`status.${leastAdvanced}`)} />
      </Row>
      <PeriodFacts periods={periods} />
      <ClosingActions
        key={`${first.id} ${periods.length} ${leastAdvanced}`}
        closing={closing}
        first={first}
      />
    </Card>
  );
}
