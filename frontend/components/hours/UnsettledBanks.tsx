import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { getBankStandings } from '@prumo/core/contracts/hours/bank-settlements';
import { owedMinOf } from '@prumo/core/rules/hours/bank/settlement';
import { formatBalance } from '@prumo/core/time/minutes';
import { useState } from 'react';
import { useApiQuery } from '../../hooks/api/useApi';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { unsettledTexts } from '../../locales/hours/unsettled-banks';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const NAMES_AT_FIRST = 5;

type Props = QueryOf<typeof getBankStandings> & {
  /** Closes the dialog that it is in. */
  onLeave?: () => void;
};

/** Names those whose bank should be in a month's payroll and is not, and offers to settle it. */
export function UnsettledBanks({ onLeave, ...query }: Props) {
  const t = useTexts(unsettledTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const { can, currentMonth } = useMember();
  const maySettle = can('bank:post');
  const [shown, setShown] = useState(NAMES_AT_FIRST);
  const { data, error, refetch } = useApiQuery(
    getBankStandings,
    { query: { ...query, overdue: true } },
    { enabled: query.month <= currentMonth },
  );
  if (!data) {
    return (
      <Callout tone="warning" text={error && t('failed')}>
        <Button
          mode="outlined"
          tone="warning"
          label={common('retry')}
          onPress={() => void refetch()}
        />
      </Callout>
    );
  }

  const unpaid = data.people.filter(({ obstacle }) => obstacle !== 'settled_later');
  if (unpaid.length === 0) return null;
  const names = unpaid
    .slice(0, shown)
    .map((person) => `${person.name} (${formatBalance(owedMinOf(person) || -person.debtMin)})`)
    .join(', ');
  const unshown = Math.max(0, unpaid.length - shown);
  const isClosed = unpaid.every(({ obstacle }) => obstacle === 'period_closed');
  const advice = isClosed ? 'settleLater' : maySettle ? 'settleFirst' : 'askAdmin';

  function settle() {
    onLeave?.();
    screens.navigate('BankSettlement', query);
  }
  return (
    <Callout
      tone="warning"
      title={t('title', { count: unpaid.length })}
      text={`${t('names', { names, count: unshown })} ${t(advice)}`}
    >
      {maySettle && <Button mode="outlined" tone="warning" label={t('settle')} onPress={settle} />}
      {unshown > 0 && (
        <Button
          mode="text"
          tone="warning"
          label={t('showAll')}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Callout>
  );
}
