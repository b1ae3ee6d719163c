import calendar from '@iconify-icons/mdi/calendar-outline';
import clock from '@iconify-icons/mdi/clock-outline';
import type {
  BankGroup,
  MemberBank,
  MemberPresence,
  RefusedPunch,
  SilentTerminal,
} from '@prumo/core/contracts/oversight/oversight';
import type { ReactNode } from 'react';
import { screenIcons } from '../../../../constants/screen-icons';
import { useRecentTime } from '../../../../hooks/oversight/useRecentTime';
import { useFormat } from '../../../../hooks/useFormat';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { dayTexts } from '../../../../locales/hours/days';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { Avatar } from '../../../common/Avatar';
import { Card } from '../../../common/Card';
import { Fact } from '../../../common/Fact';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { eventLooks } from '../../../hours/EventTags';
import { Row, Stack } from '../../../layouts/Stack';
import { RecordCard } from '../../../lists/RecordCard';
import { CoverButton } from '../../../rosters/CoverButton';
import { PresenceTag } from '../PresenceTag';
import { bankLooks } from './Figures';

interface MemberProps {
  member: { employeeName: string; teamName: string };
  onPress: () => void;
  children: ReactNode;
}

const MemberCard = ({ member, onPress, children }: MemberProps) => (
  <RecordCard
    title={member.employeeName}
    leading={<Avatar name={member.employeeName} />}
    onPress={onPress}
  >
    {children}
    <Fact icon={screenIcons.Teams} text={member.teamName} />
  </RecordCard>
);

interface PresenceProps {
  member: MemberPresence;
  /** The punch that the card opens. Without one it opens the day. */
  punchId: string | null;
  onOpenPunch: (id: string) => void;
}

export function PresenceCard({ member, punchId, onOpenPunch }: PresenceProps) {
  const t = useTexts(dashboardTexts);
  const tDay = useTexts(dayTexts);
  const screens = useScreens();
  const timeOf = useRecentTime();
  const { employeeId, date, state, lateMin, dueAt, lastPunchAt } = member;
  const moment = lastPunchAt
    ? t('lastPunch', { time: timeOf(lastPunchAt) })
    : dueAt && t('dueAt', { time: timeOf(dueAt) });
  return (
    <Stack gap={4}>
      <MemberCard
        member={member}
        onPress={() =>
          punchId ? onOpenPunch(punchId) : screens.navigate('Day', { employeeId, date })
        }
      >
        <PresenceTag state={state} />
        {lateMin > 0 && <Tag label={tDay('late', { minutes: lateMin })} {...eventLooks.late} />}
        {moment ? <Fact icon={clock} text={moment} /> : null}
      </MemberCard>
      {state === 'absent' && (
        <Row justify="flex-end">
          <CoverButton gap={{ date, absentId: employeeId }} />
        </Row>
      )}
    </Stack>
  );
}

export function BankCard({ member, group }: { member: MemberBank; group: BankGroup }) {
  const t = useTexts(dashboardTexts);
  const screens = useScreens();
  const format = useFormat();
  const { write, ...look } = bankLooks[group];
  const { employeeId, minutes, bank } = member;
  return (
    <MemberCard member={member} onPress={() => screens.navigate('Bank', { employeeId })}>
      <Tag label={write(minutes)} {...look} />
      {bank.nextExpiryOn !== null && (
        <Fact icon={calendar} text={t('nextExpiry', { date: format.date(bank.nextExpiryOn) })} />
      )}
    </MemberCard>
  );
}

export function RefusedPunchCard({ punch }: { punch: RefusedPunch }) {
  const screens = useScreens();
  const format = useFormat();
  const { employeeId, at, terminalName, message } = punch;
  return (
    <MemberCard
      member={punch}
      onPress={() => screens.navigate('Day', { employeeId, date: format.dateOf(at) })}
    >
      <Text tone="danger" style={{ width: '100%' }}>
        {message}
      </Text>
      <Fact icon={clock} text={format.dateTime(at)} />
      <Fact icon={screenIcons.Terminals} text={terminalName} />
    </MemberCard>
  );
}

export function SilentTerminalCard({ terminal }: { terminal: SilentTerminal }) {
  const t = useTexts(dashboardTexts);
  const time = useRecentTime()(terminal.lastSeenAt);
  return (
    <Card stripe="danger">
      <Text variant="titleMedium">{terminal.name}</Text>
      <Row wrap>
        <Fact icon={clock} text={t('lastSeen', { time })} />
        {terminal.queueLength > 0 && (
          <Tag tone="warning" label={t('queued', { count: terminal.queueLength })} />
        )}
      </Row>
    </Card>
  );
}
