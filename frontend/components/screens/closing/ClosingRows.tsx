import chevronRight from '@iconify-icons/mdi/chevron-right';
import tablet from '@iconify-icons/mdi/tablet';
import type {
  ClosablePerson,
  ExceptionKind,
  Period,
  PeriodException,
  Signer,
} from '@prumo/core/contracts/closing/periods';
import type { ComponentProps, ReactNode } from 'react';
import { hardwareClockIcon } from '../../../constants/screen-icons';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { clockTexts } from '../../../locales/clocks/clocks';
import { closingTexts } from '../../../locales/closing/closing';
import { personClosingTexts } from '../../../locales/closing/person';
import { Avatar } from '../../common/Avatar';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';
import { Quote } from '../../requests/Quote';
import { PeriodFacts } from './ClosingSummary';
import { periodLooks } from '../../closing/period-looks';

type LinkProps = Pick<ComponentProps<typeof Avatar>, 'icon'> & {
  name: string;
  detail: string;
  onPress?: () => void;
  children?: ReactNode;
};

const LinkRow = ({ name, icon, detail, onPress, children }: LinkProps) => (
  <Card onPress={onPress} style={{ padding: 12 }}>
    <Row gap={12}>
      <Avatar name={name} icon={icon} size={40} />
      <Stack fill gap={0}>
        <Text bold>{name}</Text>
        <Text tone="neutral">{detail}</Text>
      </Stack>
      {onPress && <Icon icon={chevronRight} />}
    </Row>
    {children}
  </Card>
);

interface ExceptionProps {
  kind: ExceptionKind;
  exception: PeriodException;
  onOpenPunch: (id: string) => void;
}

/** Opens the place where the exception is fixed. */
export function ExceptionRow({ kind, exception, onOpenPunch }: ExceptionProps) {
  const t = useTexts(closingTexts);
  const tClock = useTexts(clockTexts);
  const format = useFormat();
  const screens = useScreens();
  const member = useMember();
  const { id, employeeId, name, date } = exception;
  const at = exception.at ? format.dateTime(exception.at) : '';

  const managesDevices = member.can('terminals:manage');
  if (kind === 'unread_clock') {
    const open = managesDevices ? () => screens.navigate('ClockImport', { id }) : undefined;
    const detail = at ? tClock('readUntil', { at }) : tClock('neverRead');
    return <LinkRow name={name} icon={hardwareClockIcon} detail={detail} onPress={open} />;
  }
  if (!employeeId) {
    const open = managesDevices ? () => screens.navigate('Terminals') : undefined;
    return <LinkRow name={name} icon={tablet} detail={t('lastHeard', { at })} onPress={open} />;
  }
  if (kind === 'pending_request' || !exception.at) {
    // One's own request is in somebody else's queue.
    const isInQueue = kind === 'pending_request' && employeeId !== member.employeeId;
    return (
      <LinkRow
        name={name}
        detail={format.longDate(date)}
        onPress={() =>
          isInQueue
            ? screens.navigate('Approvals', { employeeId })
            : screens.navigate('Day', { employeeId, date })
        }
      />
    );
  }
  return <LinkRow name={name} detail={at} onPress={() => onOpenPunch(id)} />;
}

export function SignerRow({ signer, month }: { signer: Signer; month: string }) {
  const t = useTexts(closingTexts);
  const format = useFormat();
  const screens = useScreens();
  const { employeeId, name, signedAt, remindedAt } = signer;
  const waiting = remindedAt
    ? t('remindedAt', { at: format.dateTime(remindedAt) })
    : t('notSigned');
  return (
    <LinkRow
      name={name}
      detail={signedAt ? t('signedAt', { at: format.dateTime(signedAt) }) : waiting}
      onPress={() => screens.navigate('Mirror', { employeeId, month })}
    >
      <Quote text={signer.objection} />
    </LinkRow>
  );
}

export function ClosableRow({ person, month }: { person: ClosablePerson; month: string }) {
  const t = useTexts(personClosingTexts);
  const format = useFormat();
  const screens = useScreens();
  const { employeeId, name, terminatedOn } = person;
  return (
    <LinkRow
      name={name}
      detail={terminatedOn ? t('lastDay', { date: format.date(terminatedOn) }) : t('open')}
      onPress={() => screens.navigate('Mirror', { employeeId, month })}
    />
  );
}

export function TeamRow({ period }: { period: Period }) {
  const t = useTexts(closingTexts);
  const screens = useScreens();
  const look = periodLooks[period.status];
  return (
    <Card stripe={look.tone} onPress={() => screens.setParams({ teamId: period.teamId })}>
      <Row>
        <Text fill variant="titleMedium">
          {period.teamName}
        </Text>
        <Tag {...look} label={t(`status.${period.status}`)} />
        <Icon icon={chevronRight} />
      </Row>
      <PeriodFacts periods={[period]} />
    </Card>
  );
}
