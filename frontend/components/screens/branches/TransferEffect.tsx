import type { transferEmployee } from '@prumo/core/contracts/branches/branches';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { PersonEffect, Preview } from '@prumo/core/contracts/previews/effect';
import { addDays } from '@prumo/core/time/calendar';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { radii } from '../../../constants/theme';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useMember } from '../../../hooks/useMember';
import { useTexts } from '../../../hooks/useTexts';
import { branchTexts } from '../../../locales/branches/branches';
import { Callout } from '../../common/Callout';
import { LabelledValue } from '../../common/Fact';
import { Text } from '../../common/Text';
import { Stack } from '../../layouts/Stack';
import { PersonChanges } from '../../previews/PersonChanges';

function AtBranch({
  name,
  effect,
  children,
}: {
  name: string;
  effect: PersonEffect | undefined;
  children: ReactNode;
}) {
  const borderColor = useAppTheme().colors.outlineVariant;
  return (
    <Stack gap={2} style={{ padding: 10, borderWidth: 1, borderColor, borderRadius: radii.field }}>
      <Text variant="titleSmall">{name}</Text>
      {children}
      {effect && <Divider style={{ marginVertical: 4 }} />}
      {effect && <PersonChanges person={effect} daysShown={false} />}
    </Stack>
  );
}

interface Props {
  person: Employee;
  destination: string;
  date: string;
  /** The employee as they would be there. */
  preview: Preview<typeof transferEmployee>;
}

/** What a transfer does at each of the two branches. */
export function TransferEffect({ person, destination, date, preview }: Props) {
  const t = useTexts(branchTexts);
  const format = useFormat();
  const isAhead = date > useCurrentDate();
  const { bank, effect } = preview;
  const effectOn = ({ id }: Employee) => effect.people.find(({ employeeId }) => employeeId === id);
  const lostAgreement = preview.agreementId ? null : person.agreementName;
  return (
    <>
      <AtBranch name={useMember().branchName} effect={effectOn(person)}>
        <LabelledValue label={t('lastDay')} value={format.date(addDays(date, -1))} />
        <LabelledValue label={t('bankLeft')} value={formatDuration(0)} />
      </AtBranch>
      <AtBranch name={destination} effect={effectOn(preview)}>
        <LabelledValue label={t('firstDay')} value={format.date(date)} />
        <LabelledValue label={t('hiredOn')} value={format.date(preview.hiredOn)} />
        <LabelledValue label={t('bank')} value={formatBalance(bank.balanceMin)} />
        {bank.dueMin > 0 && <LabelledValue label={t('due')} value={formatDuration(bank.dueMin)} />}
        {bank.nextExpiryOn && (
          <LabelledValue label={t('nextExpiry')} value={format.date(bank.nextExpiryOn)} />
        )}
      </AtBranch>
      {isAhead && <Callout text={t('bankLater')} />}
      {lostAgreement && (
        <Callout tone="warning" text={t('agreementLost', { name: lostAgreement })} />
      )}
      {person.shiftId && !preview.shiftId && <Callout tone="warning" text={t('shiftLost')} />}
      <Text tone="neutral">{t('goes')}</Text>
      <Text tone="neutral">{t('stays')}</Text>
    </>
  );
}
