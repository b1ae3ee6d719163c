import badge from '@iconify-icons/mdi/badge-account-horizontal-outline';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import { screenIcons } from '../../../constants/screen-icons';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { employeeTexts } from '../../../locales/employees/employees';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { RecordCard } from '../../lists/RecordCard';

interface Props {
  person: Employee;
  onPress: () => void;
}

/** Only what departs from an ordinary employee who is at work and has signed in. */
export function StandingTags({ person }: Pick<Props, 'person'>) {
  const t = useTexts(employeeTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const { role, signIn, started, terminatedOn, authUserId } = person;
  const lastDay = terminatedOn ? (
    <Tag label={t('lastDayOn', { date: format.date(terminatedOn) })} />
  ) : null;
  if (!person.employed) return lastDay;
  return (
    <>
      {lastDay}
      {role !== 'employee' && <Tag tone="primary" label={common(`role.${role}`)} />}
      {!authUserId && (
        <Tag tone={signIn === 'none' ? 'warning' : 'primary'} label={t(`signIn.${signIn}`)} />
      )}
      {person.refusedMail && <Tag tone="danger" label={t('mailRefused')} />}
      {!started && <Tag label={t('notStarted')} />}
    </>
  );
}

export function EmployeeCard({ person, onPress }: Props) {
  const t = useTexts(employeeTexts);
  const { wide } = useLayout();
  const { name, registration, teamName, shiftName } = person;
  return (
    <RecordCard title={name} leading={wide && <Avatar name={name} />} onPress={onPress}>
      <Fact icon={badge} text={registration} />
      <Fact icon={screenIcons.Teams} text={teamName} />
      <Fact icon={screenIcons.Shifts} text={shiftName ?? t('noShift')} />
      <StandingTags person={person} />
    </RecordCard>
  );
}
