import undoIcon from '@iconify-icons/mdi/undo';
import {
  listBankSettlements,
  undoBankSettlement,
} from '@prumo/core/contracts/hours/bank-settlements';
import type { Month } from '@prumo/core/time/units';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../../../../hooks/api/useApi';
import { useFormat } from '../../../../../hooks/useFormat';
import { useTexts } from '../../../../../hooks/useTexts';
import { settlementTexts } from '../../../../../locales/hours/bank-settlement';
import { notify } from '../../../../../stores/notices';
import { Button } from '../../../../common/Button';
import { Callout } from '../../../../common/Callout';
import { ReasonDialog } from '../../../../modals/ReasonDialog';
import { useTotalsText } from './useTotalsText';

export function PastSettlements({ month }: { month: Month }) {
  const t = useTexts(settlementTexts);
  const format = useFormat();
  const textOf = useTotalsText();
  const settlements = useApiQuery(listBankSettlements, { query: { month } }).data?.items;
  const undo = useApiMutation(undoBankSettlement);
  const [undoneId, setUndoneId] = useState<string>();
  return (
    <>
      {settlements?.map((each) => (
        <Callout
          key={each.id}
          tone="success"
          title={textOf(each)}
          text={t('settledBy', { name: each.authorName, at: format.dateTime(each.createdAt) })}
        >
          {!each.closed && (
            <Button
              mode="outlined"
              tone="success"
              icon={undoIcon}
              label={t('undo')}
              onPress={() => setUndoneId(each.id)}
            />
          )}
        </Callout>
      ))}
      {undoneId ? (
        <ReasonDialog
          title={t('undoTitle')}
          text={t('undoText')}
          label={t('reason')}
          readers="eachPerson"
          rule={undoBankSettlement.body.shape.reason}
          confirmLabel={t('undo')}
          onConfirm={(reason) =>
            undo
              .mutateAsync({ params: { id: undoneId }, body: { reason } })
              .then(() => notify(t('undone')))
          }
          onClose={() => setUndoneId(undefined)}
        />
      ) : null}
    </>
  );
}
