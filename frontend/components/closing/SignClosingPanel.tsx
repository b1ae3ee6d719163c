import drawPen from '@iconify-icons/mdi/draw-pen';
import { listPeriods, type Period } from '@prumo/core/contracts/closing/periods';
import { signPeriod, type PeriodMember } from '@prumo/core/contracts/closing/signatures';
import { useState } from 'react';
import { useApiMutation, useApiQuery, useRefreshAll } from '../../hooks/api/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useMember } from '../../hooks/useMember';
import { useTexts } from '../../hooks/useTexts';
import { closingTexts } from '../../locales/closing/closing';
import { personClosingTexts } from '../../locales/closing/person';
import { notify } from '../../stores/notices';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { Quote } from '../requests/Quote';
import { ClosePersonPanel } from './ClosePersonPanel';
import { ClosingCard } from './ClosingCard';
import { inGroups } from './hash-text';
import { AttachPaperButton, ScanButton } from './PaperSignature';
import { periodLooks } from './period-looks';
import { ReopenButton } from './ReopenButton';
import { SignDialog } from './SignDialog';

interface ClosedMonth {
  period: Period;
  member: PeriodMember;
}

function SignButton({ period, member }: ClosedMonth) {
  const t = useTexts(closingTexts);
  const refreshAll = useRefreshAll();
  const { mutateAsync } = useApiMutation(signPeriod);
  // As it was when the dialog opened, so that only the mirror that was read gets signed.
  const [mirrorHash, setMirrorHash] = useState<string>();
  async function sign(objection?: string) {
    const body = { objection, mirrorHash };
    await mutateAsync({ params: { id: period.id }, body }, { onError: refreshAll });
    notify(t('signed'));
  }
  return (
    <>
      <Button label={t('sign')} onPress={() => setMirrorHash(member.mirrorHash)} />
      {mirrorHash ? (
        <SignDialog period={period} onSign={sign} onClose={() => setMirrorHash(undefined)} />
      ) : null}
    </>
  );
}

function Actions({ period, member }: ClosedMonth) {
  const { can, employeeId } = useMember();
  const isOwn = employeeId === member.employeeId;
  return (
    <>
      {can('periods:reopen') && <ReopenButton period={period} employeeId={member.employeeId} />}
      {member.method === 'paper' && can('records:read') && <ScanButton member={member} />}
      {!member.signedAt && isOwn && <SignButton period={period} member={member} />}
      {!member.signedAt && !isOwn && can('periods:close') && <AttachPaperButton member={member} />}
    </>
  );
}

interface Props {
  employeeId: string;
  month: string;
  incompleteDays?: number;
}

/** On a mirror: whether the person's month is closed and signed, and the ways to get it there. */
export function SignClosingPanel({ employeeId, month, incompleteDays = 0 }: Props) {
  const t = useTexts(closingTexts);
  const personal = useTexts(personClosingTexts);
  const format = useFormat();
  const reader = useMember();
  const periods = useApiQuery(listPeriods, { query: { month, employeeId } }).data?.items;
  const period = periods?.find(({ member }) => member);
  if (!period?.member) {
    return periods && reader.can('periods:close') ? (
      <ClosePersonPanel employeeId={employeeId} month={month} />
    ) : null;
  }

  const { closedByName: name, closedAt, signedAt, method, objection, mirrorHash } = period.member;
  const awaited = reader.employeeId === employeeId ? 'awaitsYou' : 'awaitsEmployee';
  return (
    <ClosingCard
      {...(signedAt ? periodLooks.signed : { ...periodLooks.closed, icon: drawPen })}
      title={
        signedAt
          ? t(objection ? 'objectedOn' : 'signedOn', { at: format.dateTime(signedAt) })
          : t(awaited)
      }
      text={t('closedBy', { name, at: format.dateTime(closedAt) })}
      actions={<Actions period={period} member={period.member} />}
    >
      {method && method !== 'app' && (
        <Text>{personal(`method.${method}`, { name: period.member.recordedByName ?? '' })}</Text>
      )}
      <Quote text={objection} />
      {incompleteDays > 0 && (
        <Callout tone="warning" text={t('incompleteAccepted', { count: incompleteDays, name })} />
      )}
      {signedAt ? (
        <Text selectable variant="bodySmall" tone="neutral">
          {t('mirrorHash', { hash: inGroups(mirrorHash) })}
        </Text>
      ) : null}
    </ClosingCard>
  );
}
