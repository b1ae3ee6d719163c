import lock from '@iconify-icons/mdi/lock-outline';
import { countPeriodExceptions, listClosablePeople } from '@prumo/core/contracts/closing/periods';
import type { ClosablePerson } from '@prumo/core/contracts/closing/periods';
import { useState } from 'react';
import { useApiQuery } from '../../hooks/api/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { closingTexts } from '../../locales/closing/closing';
import { personClosingTexts } from '../../locales/closing/person';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { UnsettledBanks } from '../hours/UnsettledBanks';
import { CloseDialog } from './CloseDialog';
import { ClosingCard } from './ClosingCard';
import { periodLooks } from './period-looks';

function ClosableCard({ person, month }: { person: ClosablePerson; month: string }) {
  const t = useTexts(personClosingTexts);
  const closing = useTexts(closingTexts);
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const { employeeId, name, terminatedOn } = person;
  const counts = useApiQuery(countPeriodExceptions, { query: { month, employeeId } }).data;
  const pending = counts?.pending_request ?? 0;
  return (
    <ClosingCard
      {...periodLooks.open}
      title={t('open')}
      text={terminatedOn ? t('lastDay', { date: format.date(terminatedOn) }) : t('closesWithTeam')}
      actions={
        <Button
          mode="tonal"
          icon={lock}
          label={t('close')}
          disabled={!counts || pending > 0}
          onPress={() => setAsking(true)}
        />
      }
    >
      {pending > 0 && <Callout tone="warning" text={closing('blocked', { count: pending })} />}
      {asking && counts && (
        <CloseDialog
          scope={{ month, employeeIds: [employeeId] }}
          counts={counts}
          title={t('closeTitle', { name })}
          text={t('closeText')}
          onClose={() => setAsking(false)}
        >
          <UnsettledBanks month={month} employeeId={employeeId} onLeave={() => setAsking(false)} />
        </CloseDialog>
      )}
    </ClosingCard>
  );
}

/** For a leader, once the month is over or the person has left. */
export function ClosePersonPanel(query: { employeeId: string; month: string }) {
  const person = useApiQuery(listClosablePeople, { query }).data?.items[0];
  return person ? <ClosableCard person={person} month={query.month} /> : null;
}
